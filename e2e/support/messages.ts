import { createTestListing } from '@fineweight/core/test/listingFixtures';
import { createListingConversation, createTestMessage, createTextContent } from '@fineweight/core/test/messageFixtures';
import { storeConversation } from '../../packages/functions/dev/storeConversation';
import { storeListings } from '../../packages/functions/dev/storeListings';
import { fillFields, openTab, tapButton } from './app';
import { createUniqueWord, searchMarketplace } from './listings';
import { createMember } from './server';

/** Creates Sam, who sells a Gold Maple Leaf at $4,315, and Bea, who might buy it. */
export async function createTradingPair(listingOverrides = {}, buyerOptions = {}) {
  const seller = await createMember({ displayName: 'Sam Seller' });
  const buyer = await createMember({ displayName: 'Bea Buyer', ...buyerOptions });
  const listing = createTestListing({
    title: `${createUniqueWord()} Maple Leaf`,
    sellerId: seller.uid,
    seller: { displayName: 'Sam Seller', isVerifiedDealer: false },
    ...listingOverrides,
  });
  await storeListings([listing]);
  return { seller, buyer, listing };
}

/** Stores a conversation in which the seller has written `texts`. */
export async function addSellerMessages({ seller, buyer, listing }, texts) {
  const messages = texts.map((text) => createTestMessage(seller.uid, createTextContent(text)));
  await storeConversation(createListingConversation(buyer.uid, listing), messages);
}

export async function openListing(page, { title }) {
  await searchMarketplace(page, title);
  await tapButton(page, new RegExp(title));
}

export async function openConversation(page, counterpartName) {
  await openTab(page, 'Messages');
  await tapButton(page, new RegExp(counterpartName));
}

export async function sendText(page, text) {
  await fillFields(page, { Message: text });
  await tapButton(page, 'Send');
}
