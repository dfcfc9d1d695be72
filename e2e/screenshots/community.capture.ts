import { SAMPLE_MEMBERS, TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { reportAs, resolveAs } from '../../packages/functions/test/community';
import { expect, fillFields, getText, signIn, tapButton, tapSheetButton, test } from '../support/app';
import { captureScreen } from '../support/capture';
import { chooseRadio, openAdmin, openCommunity, openDeleteAccount } from '../support/community';
import { addPhoto } from '../support/photos';
import { createMember } from '../support/server';

test('the feed and a post', async ({ page }) => {
  await signIn(page, TEST_LOGINS.premium);
  await openCommunity(page);
  await expect(getText(page, 'sovereign_fan')).toBeVisible();
  await captureScreen(page, 'community-feed');
  await chooseRadio(page, 'Pickup');
  await expect(getText(page, 'bar_hound')).toBeVisible();
  await captureScreen(page, 'community-feed-pickups');
  await tapButton(page, /A 1912 Sovereign/);
  await expect(getText(page, 'Harbor Coin')).toBeVisible();
  await captureScreen(page, 'community-post');
  await tapButton(page, 'Post options');
  await captureScreen(page, 'community-post-menu');
  await tapSheetButton(page, 'Report post');
  await chooseRadio(page, 'Scam or fraud');
  await captureScreen(page, 'admin-report-form');
  await tapButton(page, 'Close');
  await tapSheetButton(page, 'Discard');
  await tapButton(page, 'Back');
  await tapButton(page, 'New post');
  await fillFields(page, { 'Your post': 'Found this one at the local shop.' });
  await addPhoto(page);
  await captureScreen(page, 'community-form');
});

test("a free member's hidden post", async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS.tubeFiller);
  await openCommunity(page);
  await tapButton(page, /The gold\/silver ratio/);
  await expect(getText(page, 'North Assay Metals')).toBeVisible();
  await captureScreen(page, 'community-post-free');
  await tapButton(page, 'Back');
  await chooseRadio(page, 'Mine');
  await expect(getText(page, 'tube_filler').first()).toBeVisible();
  await captureScreen(page, 'community-hidden');
  await page.context().setOffline(true);
  await chooseRadio(page, 'Strategy');
  await captureScreen(page, 'community-offline');
});

test('the admin area and a suspended member', async ({ page, openDevice }) => {
  const member = await createMember({ displayName: 'gift_card_gary' });
  const target = { targetType: 'user', targetId: member.uid };
  await reportAs(TEST_LOGINS.free.uid, target, 'scam');
  await resolveAs(TEST_LOGINS.admin.uid, target, 'suspend');

  await signIn(page, TEST_LOGINS.admin);
  await openAdmin(page);
  await expect(page.getByText(/waiting for review/)).toBeVisible();
  await captureScreen(page, 'admin-home');
  await tapButton(page, /^Reports/);
  await expect(getText(page, 'Post by tube_filler')).toBeVisible();
  await captureScreen(page, 'admin-reports');
  await tapButton(page, /Post by tube_filler/);
  await expect(page.getByText(/^kilo_kate/)).toBeVisible();
  await captureScreen(page, 'admin-report-case');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, /^Suspended members/);
  await expect(getText(page, 'gift_card_gary').first()).toBeVisible();
  await captureScreen(page, 'admin-suspensions');
  await tapButton(page, 'Back');
  await tapButton(page, /^Action log/);
  await expect(getText(page, 'Suspended gift_card_gary').first()).toBeVisible();
  await captureScreen(page, 'admin-actions');

  const memberPage = await openDevice(member);
  await captureScreen(memberPage, 'admin-suspended');
  await tapSheetButton(memberPage, 'I understand');
  await openCommunity(memberPage);
  await chooseRadio(memberPage, 'Mine');
  await expect(getText(memberPage, 'No posts yet')).toBeVisible();
  await captureScreen(memberPage, 'community-empty-suspended');
});

test('account deletion', async ({ page }) => {
  await signIn(page, await createMember());
  await openDeleteAccount(page);
  await captureScreen(page, 'account-delete');
  await fillFields(page, { Password: 'not submitted' });
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'account-delete-confirm');
});
