import { createId } from '@fineweight/core/common/id';
import { expect, fillFields, getButton, getText, submitSignIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';

test('signing in and signing up', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'auth-welcome');
  await submitSignIn(page, { email: 'nobody@example.com' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');
  await tapButton(page, 'Forgot your password?');
  await tapButton(page, 'Send reset link');
  await expect(getText(page, 'Check your inbox')).toBeVisible();
  await captureScreen(page, 'auth-reset-sent');

  await page.goto('/');
  await tapButton(page, 'Sign up with email');
  await fillFields(page, { Email: `${createId()}@example.com`, Password: 'long enough' });
  await captureScreen(page, 'auth-sign-up');
  await tapButton(page, 'Create account');
  await expect(getButton(page, 'Get started')).toBeVisible();
  await captureScreen(page, 'auth-onboarding');
});
