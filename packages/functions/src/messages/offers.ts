import type { Listing, ListingSummary } from '@fineweight/core/marketplace/listing';
import type { Conversation } from '@fineweight/core/messages/conversation';
import type { Offer, OfferAction, OfferTerms } from '@fineweight/core/messages/offer';
import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@fineweight/core/common/appError';
import { getListingPath, toListingSummary } from '@fineweight/core/marketplace/listing';
import { makeOfferContract, respondToOfferContract } from '@fineweight/core/messages/contracts';
import { isSameLot } from '@fineweight/core/messages/deal';
import {
  applyOfferAction,
  canCounterOffer,
  canStartOffer,
  createOffer,
  getAllowedOfferTypes,
} from '@fineweight/core/messages/offer';
import { defineCallable } from '../common/callable';
import { readDocument } from '../common/firebase';
import {
  assertListingActive,
  assertListingAvailable,
  readListing,
  releaseListing,
  reserveListing,
  setListingSold,
} from '../marketplace/listingStatus';
import { admitMessage } from './admitMessage';
import { countFirstDeal, isFirstDeal } from './dealCounts';
import { postMessage } from './postMessage';

/** The other actions end a negotiation, so they stay possible after a block or a deleted account. */
const ACTIONS_THAT_NEED_CONTACT: OfferAction[] = ['accept', 'confirm'];

function getListingSummary({ id, listing }: Conversation): ListingSummary {
  if (!listing) throw new AppError('invalidRequest', `Conversation ${id} has no listing.`);
  return listing;
}

function assertTermsFitListing(terms: OfferTerms, { id, type, currency }: Listing): void {
  if (getAllowedOfferTypes(type).includes(terms.type) && (terms.type === 'trade' || terms.currency === currency))
    return;
  throw new AppError('conflict', `The terms do not fit listing ${id} with type ${type} and currency ${currency}.`);
}

function assertReplaceable(offer: Offer | null, counteredOfferId: string | null, uid: string, now: number): void {
  if (counteredOfferId === null) {
    if (!canStartOffer(offer, now)) throw new AppError('conflict', `Offer ${offer?.id} is still open.`);
  } else if (offer?.id !== counteredOfferId || !canCounterOffer(offer, uid, now)) {
    throw new AppError('offerUnavailable', `User ${uid} cannot counter offer ${counteredOfferId}.`);
  }
}

export const makeOffer = defineCallable(makeOfferContract, async ({ uid }, request) => {
  const { conversationId, offerId, terms, counteredOfferId } = request;
  await admitMessage(uid, conversationId);
  await postMessage({ conversationId, messageId: offerId, senderId: uid }, async (transaction, conversation) => {
    const listing = await readListing(getListingSummary(conversation).id, transaction);
    const now = Date.now();
    assertListingAvailable(listing);
    assertTermsFitListing(terms, listing);
    assertReplaceable(conversation.offer, counteredOfferId, uid, now);
    return {
      content: { kind: 'offer', terms, counteredOfferId },
      conversationChanges: { offer: createOffer(offerId, uid, terms, now), listing: toListingSummary(listing) },
    };
  });
  return null;
});

async function acceptOffer(transaction: Transaction, conversation: Conversation, offer: Offer): Promise<void> {
  const offeredLot = getListingSummary(conversation);
  // Reading the listing in the transaction is what gives two simultaneous accepts one winner.
  const listing = await readListing(offeredLot.id, transaction);
  assertListingAvailable(listing);
  if (!isSameLot(offeredLot, toListingSummary(listing))) {
    throw new AppError('conflict', `Listing ${listing.id} was edited after offer ${offer.id} was made.`);
  }
  reserveListing(transaction, listing, offer.id);
}

async function confirmDeal(transaction: Transaction, conversation: Conversation, offer: Offer): Promise<void> {
  const listing = await readListing(getListingSummary(conversation).id, transaction);
  // The seller can mark the listing sold before both sides have confirmed.
  if (listing.status !== 'sold') assertListingActive(listing);
  if (offer.status !== 'completed') return;

  if (await isFirstDeal(transaction, conversation.participantIds)) {
    countFirstDeal(transaction, conversation.participantIds);
  }
  setListingSold(transaction, listing);
}

async function cancelDeal(transaction: Transaction, conversation: Conversation, offer: Offer): Promise<void> {
  const listing = await readDocument(getListingPath(getListingSummary(conversation).id), transaction);
  if (listing) releaseListing(transaction, listing, offer.id);
}

const LISTING_EFFECTS: Partial<Record<OfferAction, typeof acceptOffer>> = {
  accept: acceptOffer,
  confirm: confirmDeal,
  cancel: cancelDeal,
};

export const respondToOffer = defineCallable(respondToOfferContract, async ({ uid }, request) => {
  const { conversationId, offerId, action } = request;
  if (ACTIONS_THAT_NEED_CONTACT.includes(action)) await admitMessage(uid, conversationId);

  // A user takes each action on an offer at most once, so the derived id makes a retry a no-op.
  const messageId = `${offerId}_${action}_${uid}`;
  await postMessage({ conversationId, messageId, senderId: uid }, async (transaction, conversation) => {
    if (conversation.offer?.id !== offerId) {
      throw new AppError('offerUnavailable', `Offer ${offerId} is not the latest of conversation ${conversationId}.`);
    }
    const offer = applyOfferAction(conversation.offer, action, uid, Date.now());
    await LISTING_EFFECTS[action]?.(transaction, conversation, offer);
    return { content: { kind: 'offerEvent', offerId, action, status: offer.status }, conversationChanges: { offer } };
  });
  return null;
});
