import { EMULATOR_PROJECT_ID } from '@fineweight/core/dev/emulators';
import { expect, fillFields, getField, getText, signIn, submitSignIn, tapButton, test } from './support/app';
import { createMember } from './support/server';

test('a wrong password shows an inline error', async ({ page }) => {
  await page.goto('/');
  await submitSignIn(page, await createMember(), 'wrong password');
  await expect(page.getByRole('alert')).toHaveText("That email and password don't match.");
});

test('signing in without a connection shows an inline error', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'Fineweight')).toBeVisible();
  await page.context().setOffline(true);
  await submitSignIn(page, await createMember());
  await expect(page.getByRole('alert')).toContainText("You're offline");
});

test('a password reset sends a link to the address', async ({ page, request }) => {
  const { email } = await createMember();
  await page.goto('/');
  await tapButton(page, 'Sign in');
  await fillFields(page, { Email: email });
  await tapButton(page, 'Forgot your password?');
  await tapButton(page, 'Send reset link');
  await expect(getText(page, 'Check your inbox')).toBeVisible();

  const response = await request.get(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${EMULATOR_PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a reinstalled app does not resume the session that the keychain kept', async ({ page }) => {
  await signIn(page, await createMember());
  const { origin } = new URL(page.url());
  // An uninstall stops the app before it removes the app's data.
  await page.goto('about:blank');
  // The preview keeps the session in localStorage and the app's own data in IndexedDB.
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('authUser');
  await expect(getText(page, 'Already a member?')).toBeVisible();
});

for (const providerName of ['Apple', 'Google']) {
  test(`a first sign-in with ${providerName} asks for a display name`, async ({ page }) => {
    await page.goto('/');
    await tapButton(page, `Continue with ${providerName}`);
    await expect(getField(page, 'Display name')).toBeVisible();
  });
}
