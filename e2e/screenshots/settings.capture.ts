import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { expect, fillFields, getButton, getText, openTab, signIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { createMember } from '../support/server';

test('More and Settings', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await openTab(page, 'More');
  await expect(getButton(page, /new stories/)).toBeVisible();
  await captureScreen(page, 'settings-more');
  await tapButton(page, 'Settings');
  await captureScreen(page, 'settings-top');
  await tapButton(page, /^Currency/);
  await captureScreen(page, 'settings-currency');
  await tapButton(page, 'Dismiss');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');
  await tapButton(page, /^Sign out/);
  await captureScreen(page, 'settings-sign-out');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Display name/);
  await fillFields(page, { 'Display name': 'k' });
  await tapButton(page, 'Save');
  await captureScreen(page, 'settings-name-error');
});

test('an admin with a long name, and the app lock', async ({ page }) => {
  const displayName = 'The Honourable Keeper of the Sovereigns';
  await signIn(page, await createMember({ role: 'admin', plan: 'premium' }));
  await openTab(page, 'More');
  await tapButton(page, 'Settings');
  await tapButton(page, /^Display name/);
  await fillFields(page, { 'Display name': displayName });
  await tapButton(page, 'Save');
  await expect(getButton(page, `Display name ${displayName}`)).toBeVisible();
  await tapButton(page, 'Back');
  await captureScreen(page, 'settings-more-admin');
  await tapButton(page, 'Settings');
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await captureScreen(page, 'settings-app-lock-on');
  await page.reload();
  await expect(getText(page, 'Fineweight is locked')).toBeVisible();
  await captureScreen(page, 'settings-locked');
});
