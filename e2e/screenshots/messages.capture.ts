import { TEST_LOGINS } from '../../packages/functions/dev/testLogins';
import { respondToOffer } from '../../packages/functions/src/messages';
import { invokeAs } from '../../packages/functions/test/invokeAs';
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
import { createTradingPair, openConversation, openListing, sendText } from '../support/messages';
import { firestore } from '../support/server';

test('sample conversations', async ({ page }) => {
  await signIn(page, TEST_LOGINS.free);
  await openTab(page, 'Messages');
  await expect(getText(page, 'bar_hound')).toBeVisible();
  await captureScreen(page, 'messages-list');
  await openConversation(page, 'Harbor Coin');
  await expect(getButton(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'messages-thread');
  await tapButton(page, 'Make a counter-offer');
  await fillFields(page, { 'Your price (USD)': '4260' });
  await captureScreen(page, 'messages-offer-form');
  await tapButton(page, 'Close');
  await tapSheetButton(page, 'Discard');
  await page.context().setOffline(true);
  await sendText(page, 'Could you ship on Tuesday?');
  await expect(getButton(page, 'Not sent · Tap to retry')).toBeVisible();
  await captureScreen(page, 'messages-not-sent');
});

test('a deal, saved replies and a block', async ({ page }) => {
  const { seller, buyer, listing } = await createTradingPair({ type: 'both' }, { plan: 'premium' });
  await signIn(page, buyer);
  await openTab(page, 'Messages');
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'messages-empty');
  await openListing(page, listing);
  await tapButton(page, 'Message seller');
  await expect(getText(page, 'Ask about this listing')).toBeVisible();
  await captureScreen(page, 'messages-thread-empty');

  await tapButton(page, 'Saved replies');
  await tapSheetButton(page, 'Manage saved replies');
  await tapButton(page, 'Add a reply');
  await fillFields(page, { Reply: 'Could you send a photo of it on the scale, next to a note with the date?' });
  await tapButton(page, 'Save');
  await expect(getButton(page, /^Edit/)).toBeVisible();
  await captureScreen(page, 'messages-saved-replies');
  await tapButton(page, 'Back');
  await tapButton(page, 'Saved replies');
  await expect(getButton(page, /^Could you send/)).toBeVisible();
  await captureScreen(page, 'messages-saved-reply-sheet');
  await tapSheetButton(page, /^Could you send/);
  await tapButton(page, 'Send');

  await tapButton(page, 'Make offer');
  await page.getByRole('radio', { name: 'A trade' }).click();
  await fillFields(page, { "What you'd trade": 'Four Sovereigns and two tubes of Silver Britannias' });
  await tapButton(page, 'Send offer');
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await captureScreen(page, 'messages-trade-offer');

  const conversationId = `${listing.id}_${buyer.uid}`;
  const offerId = (await firestore.doc(`conversations/${conversationId}`).get()).get('offer.id');
  await invokeAs(seller.uid, respondToOffer, { conversationId, offerId, action: 'accept' });
  await invokeAs(seller.uid, respondToOffer, { conversationId, offerId, action: 'confirm' });
  await expect(getText(page, 'Sam Seller confirmed the deal')).toBeVisible();
  await captureScreen(page, 'messages-deal');
  await tapButton(page, 'Confirm deal');
  await tapSheetButton(page, 'Confirm deal');
  await expect(getButton(page, 'Add to my stack')).toBeVisible();
  await captureScreen(page, 'messages-deal-completed');

  await tapButton(page, 'More options');
  await tapSheetButton(page, 'Block');
  await expect(getText(page, 'Block Sam Seller?')).toBeVisible();
  await tapSheetButton(page, 'Block');
  await expect(getText(page, 'Blocked Sam Seller')).toBeVisible();
  await captureScreen(page, 'messages-blocked');
  await page.reload();
  await openTab(page, 'More');
  await tapButton(page, 'Settings');
  await tapButton(page, 'Blocked members');
  await expect(getText(page, 'Sam Seller')).toBeVisible();
  await captureScreen(page, 'messages-blocked-members');
});
