import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { expect, getText, openTab, signIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { createMember } from '../support/server';

test('sample notifications', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await openTab(page, 'More');
  await tapButton(page, /^Notifications/);
  await expect(getText(page, 'Silver is above $60.00')).toBeVisible();
  await captureScreen(page, 'notifications-list');
});

test('no notifications and no permission', async ({ page }) => {
  await signIn(page, await createMember());
  await page.evaluate(() => Object.assign(window.fakePush, { isPermitted: false, grantsPermission: false }));
  await openTab(page, 'More');
  await tapButton(page, 'Notifications');
  await expect(getText(page, 'Nothing new')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
  await tapButton(page, 'Choose what you get');
  const toggle = page.getByRole('switch', { name: 'Price alerts' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await captureScreen(page, 'notifications-settings');
  await toggle.click();
  await expect(getText(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'notifications-settings-denied');
});
