import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  openTab,
  tapButton,
  tapSheetButton,
  test,
} from './support/app';
import { signInWithHoldingCount, submitNewHolding } from './support/membership';
import { firestore } from './support/server';

const LIMIT_REASON = 'The free plan has room for 50 holdings.';

async function readUser({ uid }) {
  return (await firestore.doc(`users/${uid}`).get()).data();
}

test('the 51st holding opens the Paywall, a purchase saves it, and a lapse keeps it', async ({ page }) => {
  const member = await signInWithHoldingCount(page, 50);

  await submitNewHolding(page, 'Over the limit');
  await expect(getText(page, LIMIT_REASON)).toBeVisible();
  await tapButton(page, 'Continue with Yearly');
  await expect(getButton(page, /Over the limit/)).toBeVisible();
  await expect.poll(() => readUser(member)).toMatchObject({ plan: 'premium', holdingCount: 51 });

  await firestore.doc(`users/${member.uid}`).update({ planRenewsAt: Date.now() - 60_000 });
  await page.reload();
  await expect(getButton(page, /Over the limit/)).toBeVisible();
  await submitNewHolding(page, 'One more');
  await expect(getText(page, LIMIT_REASON)).toBeVisible();
});

test('closing the Paywall returns to the form with its input', async ({ page }) => {
  await signInWithHoldingCount(page, 50);
  await submitNewHolding(page, 'Still typed');

  await tapButton(page, 'Close');

  await expect(getField(page, 'Name')).toHaveValue('Still typed');
  await expect(getButton(page, 'Save')).not.toHaveAttribute('aria-busy', 'true');
});

test('a lapsed member edits and deletes holdings beyond the free limit', async ({ page }) => {
  const member = await signInWithHoldingCount(page, 52, { plan: 'premium', planRenewsAt: Date.now() - 60_000 });
  const renamedHoldings = firestore.collection(`users/${member.uid}/holdings`).where('name', '==', 'Renamed');

  await tapButton(page, /^Round \d+/);
  await tapButton(page, 'Edit');
  await fillFields(page, { Name: 'Renamed' });
  await tapButton(page, 'Save');
  await expect.poll(async () => (await renamedHoldings.get()).size).toBe(1);

  await tapButton(page, 'Delete holding');
  await tapSheetButton(page, 'Delete');
  await expect.poll(() => readUser(member)).toMatchObject({ holdingCount: 51 });
});

test('a paid purchase that did not reach the server is recorded when the app reopens', async ({ page }) => {
  const member = await signInWithHoldingCount(page, 50);
  await page.route('**/recordPurchase', (route) => route.abort());
  await submitNewHolding(page, 'Over the limit');
  await tapButton(page, 'Continue with Yearly');
  await expect(getText(page, 'Paid, but not active yet')).toBeVisible();

  await page.unroute('**/recordPurchase');
  await page.reload();

  await expect.poll(() => readUser(member)).toMatchObject({ plan: 'premium' });
});

test('a member upgrades from Settings, which then offers Manage', async ({ page }) => {
  await signInWithHoldingCount(page, 1);
  await openTab(page, 'More');
  await tapButton(page, 'Settings');

  await tapButton(page, /^Free plan.*Upgrade$/);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await tapButton(page, 'Continue with Monthly');
  await tapButton(page, /^Premium.*Manage$/);

  await expect(getButton(page, 'Manage subscription')).toBeVisible();
});
