import { createTestNotification } from '@fineweight/core/test/notificationFixtures';
import { sendNotification } from '../packages/functions/src/notifications/sendNotification';
import {
  expect,
  fillFields,
  getButton,
  getText,
  openTab,
  signIn,
  submitSignIn,
  tapButton,
  tapSheetButton,
  test,
} from './support/app';
import { addHoldings, createMember } from './support/server';

async function signInWithHolding(page) {
  const member = await createMember();
  await addHoldings(member.uid, [{ name: 'Private coin' }]);
  await signIn(page, member);
  await expect(getText(page, 'Private coin')).toBeVisible();
  return member;
}

async function openSettings(page) {
  await openTab(page, 'More');
  await tapButton(page, 'Settings');
}

/** The preview's AsyncStorage is an IndexedDB database. */
async function readDeviceStorage(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('a new currency reaches the Dashboard at once', async ({ page }) => {
  await signInWithHolding(page);
  await openSettings(page);
  await tapButton(page, /^Currency/);
  await tapSheetButton(page, 'Euro (EUR)');
  await tapButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await expect(getButton(page, /^Private coin.*€/)).toBeVisible();
});

test('signing out warns of an unsynced change and leaves nothing for the next member', async ({ page }) => {
  const member = await signInWithHolding(page);
  await sendNotification(member.uid, createTestNotification());
  await page.route('**/syncHoldings', (route) => route.abort());
  await tapButton(page, /^Private coin/);
  await tapButton(page, 'Edit');
  await fillFields(page, { Name: 'Private edit' });
  await tapButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Private edit' })).toBeVisible();
  expect(await readDeviceStorage(page)).toContain('Private edit');

  await tapButton(page, 'Back');
  await openSettings(page);
  await tapButton(page, /^Sign out/);
  await expect(getText(page, '1 change not synced')).toBeVisible();
  await tapSheetButton(page, 'Sign out and lose them');

  await submitSignIn(page, await createMember());
  await expect(getButton(page, 'Add your first holding')).toBeVisible();
  expect(await readDeviceStorage(page)).not.toMatch(new RegExp(`Private (coin|edit)|${member.uid}`));
  expect(await page.evaluate(() => window.fakePush.displayedNotifications)).toEqual([]);
});
