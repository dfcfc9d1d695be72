import { DAY_MS } from '@fineweight/core/common/time';
import { expect, getButton, getText, openTab, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { signInWithHoldingCount, submitNewHolding } from '../support/membership';

test('the Paywall', async ({ page }) => {
  await signInWithHoldingCount(page, 50);
  await submitNewHolding(page, 'Over the limit');
  await expect(getButton(page, 'Continue with Yearly')).toBeVisible();
  await captureScreen(page, 'membership-paywall');

  await page.context().setOffline(true);
  await expect(getText(page, "You're offline. Connect to subscribe.")).toBeVisible();
  await captureScreen(page, 'membership-paywall-offline');
  await page.context().setOffline(false);

  const refusal = { error: { status: 'FAILED_PRECONDITION', details: { code: 'receiptInvalid' } } };
  await page.route('**/recordPurchase', (route) => route.fulfill({ status: 400, json: refusal }));
  await tapButton(page, 'Continue with Yearly');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'membership-paywall-failed');

  await page.route('**/recordPurchase', (route) => route.abort());
  await tapButton(page, 'Continue with Yearly');
  await expect(getButton(page, 'Activate Premium')).toBeVisible();
  await captureScreen(page, 'membership-paywall-unrecorded');
});

test('a Premium membership', async ({ page }) => {
  await signInWithHoldingCount(page, 1, { plan: 'premium', planRenewsAt: Date.now() + 200 * DAY_MS });
  await openTab(page, 'More');
  await tapButton(page, 'Settings');
  await getButton(page, /Manage$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'membership-settings-row');

  await tapButton(page, /Manage$/);
  await expect(getButton(page, 'Manage subscription')).toBeVisible();
  await captureScreen(page, 'membership-premium');
});
