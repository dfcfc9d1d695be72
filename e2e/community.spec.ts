import { createId } from '@fineweight/core/common/id';
import { storePosts } from '../packages/functions/dev/storePosts';
import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  signIn,
  tapButton,
  tapSheetButton,
  test,
} from './support/app';
import { openCommunity } from './support/community';
import { addPhoto } from './support/photos';
import { addHoldings, createMember } from './support/server';

test('a Premium member shares a holding as a pickup with a photo, edits the post and deletes it', async ({ page }) => {
  const member = await createMember({ plan: 'premium' });
  await addHoldings(member.uid, [
    { name: 'Gold Sovereign', year: 1912, mint: null, quantity: 37, notes: 'In the safe' },
  ]);
  await signIn(page, member);
  await tapButton(page, /Gold Sovereign/);
  await tapButton(page, /Share as pickup/);
  await expect(getField(page, 'Your post')).toHaveValue('New pickup: 1912 Gold Sovereign');
  await addPhoto(page);
  await tapButton(page, 'Post');
  await expect(getButton(page, 'View photo 1 of 1')).toBeVisible();

  await tapButton(page, 'Post options');
  await tapSheetButton(page, 'Edit post');
  await fillFields(page, { 'Your post': 'It is a 1913 after all' });
  await tapButton(page, 'Save');
  await expect(getText(page, 'just now · edited')).toBeVisible();
  await expect(getText(page, 'It is a 1913 after all')).toBeVisible();

  await tapButton(page, 'Post options');
  await tapSheetButton(page, 'Delete post');
  await tapSheetButton(page, 'Delete');
  await expect(getText(page, 'Post deleted')).toBeVisible();
});

test('a member likes a post, and adds, edits and deletes a comment', async ({ page }) => {
  const body = `Ratio ${createId()}`;
  await storePosts((await createMember()).uid, [{ body }]);
  await signIn(page, await createMember({ plan: 'premium' }));
  await openCommunity(page);
  await tapButton(page, body);
  await expect(getText(page, 'No comments yet.')).toBeVisible();
  await tapButton(page, 'Like, 0 likes');

  await fillFields(page, { 'Add a comment': 'Swapping at 60' });
  await tapButton(page, 'Send comment');
  await tapButton(page, 'Comment options');
  await tapSheetButton(page, 'Edit comment');
  await fillFields(page, { 'Your comment': 'Swapping at 65' });
  await tapButton(page, 'Save');
  await expect(getText(page, 'just now · edited')).toBeVisible();
  await expect(getText(page, '1 comment')).toBeVisible();

  await tapButton(page, 'Comment options');
  await tapSheetButton(page, 'Delete comment');
  await tapSheetButton(page, 'Delete');
  await expect(getText(page, 'No comments yet.')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
});
