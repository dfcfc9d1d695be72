import { createId } from '@fineweight/core/common/id';
import { reportAs } from '../packages/functions/test/community';
import { expect, fillFields, getText, signIn, tapButton, tapSheetButton, test } from './support/app';
import { chooseRadio, openAdmin, openCommunity } from './support/community';
import { createMember, firestore } from './support/server';

test('a post is hidden by three reports and is visible again after an admin dismisses them', async ({
  page,
  openDevice,
}) => {
  const body = `Eagles ${createId()}`;
  const author = await createMember({ plan: 'premium' });
  await signIn(page, author);
  await openCommunity(page);
  await tapButton(page, 'New post');
  await fillFields(page, { 'Your post': body });
  await tapButton(page, 'Post');
  await expect(getText(page, 'No comments yet.')).toBeVisible();

  const { docs } = await firestore.collection('posts').where('authorId', '==', author.uid).get();
  for (const reason of ['scam', 'spam']) {
    await reportAs((await createMember()).uid, { targetType: 'post', targetId: docs[0].id }, reason);
  }
  const readerPage = await openDevice(await createMember());
  await openCommunity(readerPage);
  await tapButton(readerPage, body);
  await expect(getText(readerPage, 'No comments yet.')).toBeVisible();
  await tapButton(readerPage, 'Post options');
  await tapSheetButton(readerPage, 'Report post');
  await chooseRadio(readerPage, 'Scam or fraud');
  await tapButton(readerPage, 'Send report');
  await expect(getText(readerPage, 'No longer available')).toBeVisible();
  await tapButton(readerPage, 'Back');
  await expect(getText(readerPage, body)).toBeHidden();

  const adminPage = await openDevice(await createMember({ role: 'admin' }));
  await openAdmin(adminPage);
  await tapButton(adminPage, /^Reports/);
  await tapButton(adminPage, new RegExp(`${body}.*Hidden.*Scam or fraud \\(2\\)`));
  await tapButton(adminPage, 'Dismiss');
  await tapSheetButton(adminPage, 'Dismiss reports');
  await expect(getText(adminPage, 'Reports dismissed')).toBeVisible();

  await tapButton(readerPage, 'Back');
  await openCommunity(readerPage);
  await expect(getText(readerPage, body)).toBeVisible();
});

test('an admin suspends a reported member, who sees it at once, and lifts the suspension', async ({
  page,
  openDevice,
}) => {
  const displayName = `Member ${createId().slice(0, 8)}`;
  const member = await createMember({ displayName });
  await reportAs((await createMember()).uid, { targetType: 'user', targetId: member.uid }, 'harassment');
  const memberPage = await openDevice(member);

  await signIn(page, await createMember({ role: 'admin' }));
  await openAdmin(page);
  await tapButton(page, /^Reports/);
  await tapButton(page, new RegExp(displayName));
  await tapButton(page, 'Suspend');
  await tapSheetButton(page, 'Suspend member');
  await expect(getText(page, 'Member suspended')).toBeVisible();
  await tapSheetButton(memberPage, 'I understand');
  await openCommunity(memberPage);
  const suspensionNotice = memberPage.getByText(/You can look, but not make changes/).filter({ visible: true });
  await expect(suspensionNotice).toBeVisible();

  await tapButton(page, 'Back');
  await tapButton(page, /^Suspended members/);
  await tapButton(page, `Lift the suspension of ${displayName}`);
  await tapSheetButton(page, 'Lift suspension');
  await expect(suspensionNotice).toBeHidden();
});
