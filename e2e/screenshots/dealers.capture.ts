import { createTestApplication } from '@fineweight/core/test/dealerFixtures';
import { storeDealerApplication } from '../../packages/functions/dev/storeDealerApplication';
import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { expect, getButton, getText, openTab, signIn, tapButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { createMember } from '../support/server';

async function openMoreRow(page, member, rowPattern) {
  await signIn(page, member);
  await openTab(page, 'More');
  await tapButton(page, rowPattern);
}

test("a member's directory and quotes", async ({ page }) => {
  await openMoreRow(page, TEST_LOGINS.free, /^Dealers/);
  await expect(getText(page, 'Harbor Coin')).toBeVisible();
  await captureScreen(page, 'dealers-directory');
  await tapButton(page, /Harbor Coin/);
  await expect(getButton(page, /Maple Leaf/).first()).toBeVisible();
  await captureScreen(page, 'dealers-profile');
  await tapButton(page, 'Request quote');
  await captureScreen(page, 'dealers-quote-request');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await tapButton(page, 'Quotes');
  await expect(getText(page, 'Old Mill Bullion')).toBeVisible();
  await captureScreen(page, 'dealers-quotes');
  await tapButton(page, /Old Mill Bullion/);
  await expect(getText(page, 'Quote · Answered')).toBeVisible();
  await captureScreen(page, 'dealers-quote-thread');
});

test("a dealer's requests", async ({ page }) => {
  await openMoreRow(page, TEST_LOGINS.dealer, /^Dealers/);
  await tapButton(page, 'Quotes');
  await expect(getText(page, 'stackpine')).toBeVisible();
  await captureScreen(page, 'dealers-requests');
  await tapButton(page, /stackpine/);
  await expect(getButton(page, 'Send price')).toBeVisible();
  await captureScreen(page, 'dealers-request-thread');
  await tapButton(page, 'Send price');
  await captureScreen(page, 'dealers-quote-answer');
});

test('a rejected application', async ({ page }) => {
  const member = await createMember();
  const reason = "We couldn't find this registration number. Check it and apply again.";
  const review = { reviewerId: TEST_LOGINS.admin.uid, reviewedAt: Date.now(), reason };
  await storeDealerApplication(createTestApplication({ id: member.uid, status: 'rejected', review }));
  await openMoreRow(page, member, /^Dealers/);
  await tapButton(page, 'Your dealer application');
  await expect(getText(page, reason)).toBeVisible();
  await captureScreen(page, 'dealers-application-rejected');
  await tapButton(page, 'Edit and apply again');
  await captureScreen(page, 'dealers-application-form');
});

test("an admin's review", async ({ page }) => {
  await openMoreRow(page, TEST_LOGINS.admin, /^Admin/);
  await tapButton(page, /^Dealers/);
  await expect(getText(page, 'Crown and Anchor Coins')).toBeVisible();
  await captureScreen(page, 'dealers-admin-list');
  await tapButton(page, /Crown and Anchor Coins/);
  await expect(getText(page, 'sovereign_fan')).toBeVisible();
  await captureScreen(page, 'dealers-admin-review');
  await tapButton(page, 'Reject');
  await captureScreen(page, 'dealers-admin-reject');
});
