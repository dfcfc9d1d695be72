import { storePosts } from '../packages/functions/dev/storePosts';
import { TEST_PASSWORD } from '../packages/functions/dev/testLogins';
import { expect, fillFields, getText, signIn, submitSignIn, tapButton, tapSheetButton, test } from './support/app';
import { openDeleteAccount } from './support/community';
import { addHoldings, createMember, firestore, runJob } from './support/server';

test('a member deletes their account, which clears the device and the server', async ({ page }) => {
  const member = await createMember();
  await addHoldings(member.uid, [{ name: 'Last sovereign' }]);
  const [post] = await storePosts(member.uid, [{}]);
  await signIn(page, member);
  await expect(getText(page, 'Last sovereign')).toBeVisible();

  await openDeleteAccount(page);
  await fillFields(page, { Password: TEST_PASSWORD });
  await tapButton(page, 'Delete my account');
  await tapSheetButton(page, 'Delete for good');
  await expect(getText(page, 'Your account is deleted')).toBeVisible();

  expect((await firestore.doc(`posts/${post.id}`).get()).exists).toBe(false);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.uid);
  await submitSignIn(page, member);
  await expect(getText(page, "That email and password don't match.")).toBeVisible();

  await runJob('purgeDeletedAccountsJob');
  expect(await firestore.doc(`users/${member.uid}`).listCollections()).toEqual([]);
});
