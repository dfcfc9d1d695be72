import { storeSamplePhoto } from '../../packages/functions/dev/seed/samplePhotos';
import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import {
  expect,
  fillFields,
  getButton,
  getText,
  openTab,
  signIn,
  tapButton,
  tapSheetButton,
  test,
} from '../support/app';
import { captureScreen } from '../support/capture';
import { addListings, searchMarketplace } from '../support/listings';
import { addPhoto } from '../support/photos';
import { createMember } from '../support/server';

test('browsing', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await openTab(page, 'Marketplace');
  await expect(getButton(page, /over spot/).first()).toBeVisible();
  await captureScreen(page, 'marketplace-browse');
  await tapButton(page, 'Filters');
  await page.getByRole('radio', { name: 'For sale' }).click();
  await fillFields(page, { 'Max price (USD)': '5000' });
  await captureScreen(page, 'marketplace-filters');
  await tapSheetButton(page, 'Show listings');
  await tapButton(page, 'Sort by: Newest');
  await tapSheetButton(page, 'Lowest premium');
  await tapSheetButton(page, 'Gold');
  await expect(getText(page, 'Krugerrand, quick sale')).toBeVisible();
  await captureScreen(page, 'marketplace-lowest-premium');
  await tapButton(page, /quick sale/);
  await expect(getText(page, 'Priced well below melt')).toBeVisible();
  await captureScreen(page, 'marketplace-detail-below-melt');
  await tapButton(page, 'Back');
  await searchMarketplace(page, 'rhodium');
  await expect(getText(page, 'No matching listings')).toBeVisible();
  await captureScreen(page, 'marketplace-no-results');
  await page.context().setOffline(true);
  await searchMarketplace(page, 'eagle');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'marketplace-offline');
});

test('a listing and its seller', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await searchMarketplace(page, '2021 maple');
  await tapButton(page, /2021 Gold Maple Leaf/);
  await expect(getText(page, 'On their wish list')).toBeVisible();
  await captureScreen(page, 'marketplace-detail');
  await getText(page, 'Listed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'marketplace-detail-facts');
  await tapButton(page, 'See all');
  await expect(getButton(page, /American Gold Eagle 1 oz Harbor/)).toBeVisible();
  await captureScreen(page, 'marketplace-profile');
});

test('selling', async ({ page }) => {
  await signIn(page, await createMember());
  await openTab(page, 'Marketplace');
  await tapButton(page, 'My listings');
  await expect(getText(page, 'Nothing listed')).toBeVisible();
  await captureScreen(page, 'marketplace-mine-empty');
  await tapButton(page, 'New listing');
  await tapButton(page, 'Publish');
  await captureScreen(page, 'marketplace-form-errors');
  await addPhoto(page);
  await fillFields(page, { Title: 'krug' });
  await tapButton(page, /Gold Krugerrand 1 oz/);
  await fillFields(page, { 'Asking price': '4350' });
  await tapButton(page, 'Back');
  await tapButton(page, 'New listing');
  await expect(getText(page, 'Your draft was restored.')).toBeVisible();
  await captureScreen(page, 'marketplace-form');
  await tapButton(page, 'Publish');
  await expect(getButton(page, 'Mark sold')).toBeVisible();
  await captureScreen(page, 'marketplace-detail-own');
  await tapButton(page, 'Mark sold');
  await tapSheetButton(page, 'Mark sold');
  await expect(getText(page, 'No longer available')).toBeVisible();
  await captureScreen(page, 'marketplace-detail-sold');
});

test('a hidden listing with a long title and a nine-digit price', async ({ page }) => {
  const member = await createMember();
  const title = 'Commemorative high-relief proof set from the estate collection, second strike';
  const picture = { metal: 'gold', form: 'coin', label: 'Proof' } as const;
  const photoUrl = await storeSamplePhoto({ uid: member.uid, documentPath: 'listings/hidden', ...picture });
  const hidden = { status: 'hidden', statusReason: 'reports', photoUrls: [photoUrl] };
  await addListings(member.uid, [
    { title, quantity: 900, weightUnit: 'kg', askPrice: '123456789.12', ...hidden },
    { title: 'Sold Maple', status: 'sold' },
    { title: 'Removed Maple', status: 'removed', statusReason: 'moderator' },
  ]);
  await signIn(page, member);
  await openTab(page, 'Marketplace');
  await tapButton(page, 'My listings');
  await expect(getText(page, 'Hidden after reports')).toBeVisible();
  await captureScreen(page, 'marketplace-mine');
  await tapButton(page, /Commemorative/);
  await expect(getText(page, 'Hidden while we review it')).toBeVisible();
  await captureScreen(page, 'marketplace-detail-hidden');
  await tapButton(page, 'Back');
  await page.getByRole('radio', { name: 'Ended' }).click();
  await captureScreen(page, 'marketplace-mine-ended');
});
