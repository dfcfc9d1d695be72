import { describe, expect, it } from 'vitest';

import { getReputationPath } from '@fineweight/core/auth/profile';
import { createId } from '@fineweight/core/common/id';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { getConversationPath } from '@fineweight/core/messages/conversation';
import { createPriceTerms } from '@fineweight/core/test/messageFixtures';
import { makeOffer, openConversation, respondToOffer } from '.';
import { blockUser, createTestThread, readConversation } from '../../test/conversations';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { firestore, readDocument, readDocuments } from '../common/firebase';

const stranger = await createTestUser();

async function sendOffer(uid, thread, overrides = {}) {
  const request = { offerId: createId(), terms: createPriceTerms(), counteredOfferId: null, ...overrides };
  await invokeAs(uid, makeOffer, { conversationId: thread.conversationId, ...request });
  return { ...thread, offerId: request.offerId };
}

function takeAction(uid, action, { conversationId, offerId }) {
  return invokeAs(uid, respondToOffer, { conversationId, offerId, action });
}

async function createPendingOffer(threadOptions = {}) {
  const thread = await createTestThread(threadOptions);
  return sendOffer(thread.buyer, thread);
}

async function createAcceptedOffer(threadOptions = {}) {
  const offer = await createPendingOffer(threadOptions);
  await takeAction(offer.seller, 'accept', offer);
  return offer;
}

async function completeDeal(threadOptions = {}) {
  const offer = await createAcceptedOffer(threadOptions);
  await takeAction(offer.buyer, 'confirm', offer);
  await takeAction(offer.seller, 'confirm', offer);
  return offer;
}

function readOfferListing({ listingId }) {
  return readDocument(getListingPath(listingId));
}

async function readDealCounts({ buyer, seller }) {
  return (await readDocuments([buyer, seller].map(getReputationPath))).map(({ dealCount }) => dealCount);
}

const sharedOffer = await createPendingOffer();

describe('makeOffer', () => {
  it('stores a retried offer once', async () => {
    await sendOffer(sharedOffer.buyer, sharedOffer, { offerId: sharedOffer.offerId });
    expect((await readConversation(sharedOffer.conversationId)).lastMessage.sequence).toBe(1);
  });

  it.each([
    ['a second offer while one is pending', 'buyer', {}, 'conflict'],
    ["a counter to one's own offer", 'buyer', { counteredOfferId: sharedOffer.offerId }, 'offerUnavailable'],
    [
      'a trade for a sale-only listing',
      'seller',
      { counteredOfferId: sharedOffer.offerId, terms: { type: 'trade', description: 'Sovereigns' } },
      'conflict',
    ],
    [
      "a price in another currency than the listing's",
      'seller',
      { counteredOfferId: sharedOffer.offerId, terms: { ...createPriceTerms(), currency: 'AUD' } },
      'conflict',
    ],
  ])('refuses %s', async (_, side, overrides, code) => {
    await expect(sendOffer(sharedOffer[side], sharedOffer, overrides)).rejects.toMatchObject({ code });
  });

  it('refuses a third user', async () => {
    await expect(sendOffer(stranger, sharedOffer)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('ends the offer that it counters', async () => {
    const offer = await createPendingOffer();
    await sendOffer(offer.seller, offer, { counteredOfferId: offer.offerId });
    await expect(takeAction(offer.seller, 'accept', offer)).rejects.toMatchObject({ code: 'offerUnavailable' });
  });
});

describe('respondToOffer', () => {
  it.each(['accept', 'decline', 'withdraw', 'confirm', 'cancel'])(
    'refuses a third user who would %s',
    async (action) => {
      await expect(takeAction(stranger, action, sharedOffer)).rejects.toMatchObject({ code: 'forbidden' });
    },
  );

  it("refuses to accept one's own offer", async () => {
    await expect(takeAction(sharedOffer.buyer, 'accept', sharedOffer)).rejects.toMatchObject({
      code: 'offerUnavailable',
    });
  });

  it('refuses to accept an expired offer', async () => {
    const offer = await createPendingOffer();
    await firestore.doc(getConversationPath(offer.conversationId)).update({ 'offer.expiresAt': Date.now() });
    await expect(takeAction(offer.seller, 'accept', offer)).rejects.toMatchObject({ code: 'offerUnavailable' });
  });

  it('refuses to accept after the seller has changed the lot', async () => {
    const offer = await createPendingOffer({ quantity: 10 });
    await firestore.doc(getListingPath(offer.listingId)).update({ quantity: 1 });
    await expect(takeAction(offer.seller, 'accept', offer)).rejects.toMatchObject({ code: 'conflict' });
  });

  it('gives two simultaneous accepts on one listing one winner', async () => {
    const firstOffer = await createPendingOffer();
    const secondBuyer = await createTestUser();
    const secondThread = await invokeAs(secondBuyer, openConversation, { listingId: firstOffer.listingId });
    const secondOffer = await sendOffer(secondBuyer, secondThread);
    const counterOffer = await sendOffer(firstOffer.seller, secondThread, { counteredOfferId: secondOffer.offerId });
    const results = await Promise.allSettled([
      takeAction(firstOffer.seller, 'accept', firstOffer),
      takeAction(secondBuyer, 'accept', counterOffer),
    ]);
    expect(results.map((result) => result.reason?.code ?? 'accepted').sort()).toEqual(['accepted', 'listingReserved']);
  });

  it('keeps the listing active after one side has confirmed twice', async () => {
    const offer = await createAcceptedOffer();
    await takeAction(offer.buyer, 'confirm', offer);
    await takeAction(offer.buyer, 'confirm', offer);
    expect(await readOfferListing(offer)).toMatchObject({ status: 'active', acceptedOfferId: offer.offerId });
  });

  it('sells the listing when both sides have confirmed', async () => {
    expect(await readOfferListing(await completeDeal())).toMatchObject({ status: 'sold' });
  });

  it('counts two deals between the same users once, whoever buys', async () => {
    const deal = await completeDeal();
    await completeDeal({ sellerId: deal.buyer, buyerId: deal.seller });
    expect(await readDealCounts(deal)).toEqual([1, 1]);
  });

  it('releases the listing on a cancel, even from a blocked user', async () => {
    const offer = await createAcceptedOffer();
    await blockUser(offer.seller, offer.buyer);
    await takeAction(offer.buyer, 'cancel', offer);
    expect(await readOfferListing(offer)).toMatchObject({ status: 'active', acceptedOfferId: null });
  });
});
