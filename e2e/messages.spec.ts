import { getProfilePath } from '@fineweight/core/auth/profile';
import { getListingPath, getListingSourcePath } from '@fineweight/core/marketplace/listing';
import {
  expect,
  fillFields,
  getButton,
  getField,
  getText,
  signIn,
  tapButton,
  tapSheetButton,
  test,
} from './support/app';
import { addSellerMessages, createTradingPair, openConversation, openListing, sendText } from './support/messages';
import { choosePhoto } from './support/photos';
import { addHoldings, firestore } from './support/server';

function getPushBodies(page) {
  return page.evaluate(() => window.fakePush.displayedNotifications.map(({ body }) => body));
}

async function takeOfferAction(page, buttonName, confirmationName = buttonName) {
  await tapButton(page, buttonName);
  await tapSheetButton(page, confirmationName);
}

test('acceptance 6: the seller gets a push, and the thread is linked to the listing', async ({ page, openDevice }) => {
  const { seller, buyer, listing } = await createTradingPair();
  const sellerPage = await openDevice(seller);
  await signIn(page, buyer);
  await openListing(page, listing);
  await tapButton(page, 'Message seller');
  await sendText(page, 'Is this still available?');

  await expect.poll(() => getPushBodies(sellerPage)).toEqual(['Is this still available?']);
  await expect(sellerPage.getByRole('tab', { name: 'Messages' })).toHaveText('Messages1');
  await openConversation(sellerPage, 'Bea Buyer');
  await expect(getButton(sellerPage, `${listing.title} $4,315.00 · +2.31% over spot`)).toBeVisible();

  await test.step('an open thread shows a photo without a push, and leaves nothing unread', async () => {
    await tapButton(page, 'Add a photo');
    await choosePhoto(page);
    await expect(getButton(page, 'Remove photo 1')).toBeVisible();
    await tapButton(page, 'Send');
    await expect(getButton(sellerPage, 'View photo 1 of 1')).toBeVisible();
    await tapButton(sellerPage, 'Back');
    await expect(sellerPage.getByRole('tab', { name: 'Messages' })).toHaveText('Messages');
    // Opening the thread has also dismissed the first push.
    expect(await getPushBodies(sellerPage)).toEqual([]);
  });

  await test.step('a blocked member cannot message', async () => {
    await openConversation(sellerPage, 'Bea Buyer');
    await tapButton(sellerPage, 'More options');
    await tapSheetButton(sellerPage, 'Block');
    await expect(getText(sellerPage, 'Block Bea Buyer?')).toBeVisible();
    await tapSheetButton(sellerPage, 'Block');
    await expect(getText(sellerPage, 'Blocked Bea Buyer')).toBeVisible();
    await sendText(page, 'Hello?');
    await expect(getText(page, "You can't message this member.")).toBeVisible();
  });
});

test('offer, counter, accept and confirm sell the listing and prefill both stacks', async ({ page, openDevice }) => {
  const { seller, buyer, listing } = await createTradingPair();
  const [holding] = await addHoldings(seller.uid, [{ quantity: 3 }]);
  await firestore
    .doc(getListingSourcePath(seller.uid, listing.id))
    .set({ listingId: listing.id, holdingId: holding.id });
  const sellerPage = await openDevice(seller);
  await signIn(page, buyer);

  await openListing(page, listing);
  await tapButton(page, 'Make offer');
  await fillFields(page, { 'Your price (USD)': '4,240' });
  await tapButton(page, 'Send offer');

  await openConversation(sellerPage, 'Bea Buyer');
  await tapButton(sellerPage, 'Make a counter-offer');
  await fillFields(sellerPage, { 'Your price (USD)': '4280' });
  await tapButton(sellerPage, 'Send offer');

  await expect(getText(page, '+1.48% over spot')).toBeVisible();
  await takeOfferAction(page, 'Accept', 'Accept offer');
  await takeOfferAction(page, 'Confirm deal');
  await expect(getText(sellerPage, 'Bea Buyer confirmed the deal')).toBeVisible();
  await takeOfferAction(sellerPage, 'Confirm deal');

  await expect(getText(page, 'No longer available')).toBeVisible();
  expect((await firestore.doc(getListingPath(listing.id)).get()).get('status')).toBe('sold');

  await test.step('the buyer adds the holding once', async () => {
    await tapButton(page, 'Add to my stack');
    await expect(getField(page, 'Cost')).toHaveValue('4280');
    await tapButton(page, 'Save');
    await expect(getButton(page, 'View holding')).toBeVisible();
  });

  await test.step('the seller records the sale once', async () => {
    await tapButton(sellerPage, 'Record the sale');
    await expect(getField(sellerPage, 'Proceeds')).toHaveValue(/^4280/);
    await tapButton(sellerPage, 'Record sale');
    await expect(getText(sellerPage, 'You both confirmed, and the listing is marked as sold.')).toBeVisible();
  });
});

test('a message written offline stays not sent across a restart, and its retry sends it once', async ({ page }) => {
  const pair = await createTradingPair();
  await addSellerMessages(
    pair,
    Array.from({ length: 45 }, (_, index) => `Detail ${index + 1}`),
  );
  await signIn(page, pair.buyer);
  await openConversation(page, 'Sam Seller');
  await expect(getText(page, 'Detail 45')).toBeVisible();

  await page.context().setOffline(true);
  await expect(getText(page, "You're offline")).toBeVisible();
  await sendText(page, 'Could you ship on Tuesday?');
  await expect(getButton(page, 'Not sent · Tap to retry')).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();

  await openConversation(page, 'Sam Seller');
  await tapButton(page, 'Not sent · Tap to retry');
  await expect(page.getByText(/^(Sending|Not sent)/)).toHaveCount(0);
  await expect(getText(page, 'Could you ship on Tuesday?')).toHaveCount(1);

  await test.step('scrolling back loads the earlier page', async () => {
    await expect(getText(page, 'Detail 1')).toHaveCount(0);
    await expect(async () => {
      await page
        .getByText(/^Detail \d+$/)
        .filter({ visible: true })
        .last()
        .scrollIntoViewIfNeeded();
      await expect(getText(page, 'Detail 1')).toBeVisible({ timeout: 500 });
    }).toPass();
  });
});

test('a first message that failed is reachable from the Messages tab', async ({ page }) => {
  const { buyer, listing } = await createTradingPair();
  await signIn(page, buyer);
  await openListing(page, listing);
  await tapButton(page, 'Message seller');
  await page.route('**/sendMessage', (route) => route.abort());
  await sendText(page, 'Any rim marks?');
  await expect(getButton(page, 'Not sent · Tap to retry')).toBeVisible();
  await page.reload();
  await openConversation(page, 'Sam Seller');
  await expect(getText(page, 'Any rim marks?')).toBeVisible();

  await test.step("a free member's saved replies open the Paywall", async () => {
    await tapButton(page, 'Saved replies');
    await expect(getText(page, 'Saved replies are part of Premium.')).toBeVisible();
  });
});

test('a conversation outlives its removed listing and its deleted seller', async ({ page }) => {
  const pair = await createTradingPair({ status: 'removed' });
  await addSellerMessages(pair, ['It ships on Monday.']);
  await firestore.doc(getProfilePath(pair.seller.uid)).delete();
  await signIn(page, pair.buyer);
  await openConversation(page, 'Deleted user');
  await expect(getText(page, 'No longer available')).toBeVisible();
  await expect(getField(page, 'Deleted user: It ships on Monday.')).toBeVisible();
});
