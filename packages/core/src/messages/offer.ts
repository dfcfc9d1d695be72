import type { EpochMs } from '../common/time';
import type { ListingType } from '../marketplace/listing';

import { z } from 'zod';

import { AppError } from '../common/appError';
import { currencySchema } from '../common/currency';
import { HOUR_MS } from '../common/time';
import { priceSchema } from '../marketplace/listing';

export const OFFER_LIFETIME_MS = 24 * HOUR_MS;

export const tradeDescriptionSchema = z
  .string()
  .trim()
  .min(3, "Describe what you'd trade.")
  .max(500, 'Use at most 500 characters.');

/** A price is for the whole lot, in the listing's currency. */
export const offerTermsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('price'), amount: priceSchema, currency: currencySchema }),
  z.object({ type: z.literal('trade'), description: tradeDescriptionSchema }),
]);
export type OfferTerms = z.infer<typeof offerTermsSchema>;
export type OfferType = OfferTerms['type'];

export const OFFER_ACTIONS = ['accept', 'decline', 'withdraw', 'confirm', 'cancel'] as const;
export type OfferAction = (typeof OFFER_ACTIONS)[number];

export type StoredOfferStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn' | 'cancelled' | 'completed';

/** `expired` follows from the time and `countered` from a later offer, so neither is stored. */
export type OfferStatus = StoredOfferStatus | 'expired' | 'countered';

export interface Offer {
  /** The id of the message that carries it. */
  id: string;
  senderId: string;
  terms: OfferTerms;
  status: StoredOfferStatus;
  /** Applies only while the offer is pending. */
  expiresAt: EpochMs;
  /** The uids that have confirmed the accepted deal. */
  confirmedUids: string[];
  completedAt: EpochMs | null;
}

export function createOffer(id: string, senderId: string, terms: OfferTerms, now: EpochMs): Offer {
  const expiresAt = now + OFFER_LIFETIME_MS;
  return { id, senderId, terms, status: 'pending', expiresAt, confirmedUids: [], completedAt: null };
}

export function getOfferStatus({ status, expiresAt }: Offer, now: EpochMs): OfferStatus {
  return status === 'pending' && now >= expiresAt ? 'expired' : status;
}

export function getAllowedOfferTypes(listingType: ListingType): OfferType[] {
  if (listingType === 'both') return ['price', 'trade'];
  return listingType === 'sale' ? ['price'] : ['trade'];
}

/** The only table of who may do what. `uid` must be a participant of the offer's conversation. */
export function getOfferActions(offer: Offer, uid: string, now: EpochMs): OfferAction[] {
  switch (getOfferStatus(offer, now)) {
    case 'pending':
      return offer.senderId === uid ? ['withdraw'] : ['accept', 'decline'];
    case 'accepted':
      return offer.confirmedUids.includes(uid) ? ['cancel'] : ['confirm', 'cancel'];
    default:
      return [];
  }
}

/** True when a further offer needs no answer to `currentOffer` first. */
export function canStartOffer(currentOffer: Offer | null, now: EpochMs): boolean {
  return !currentOffer || !['pending', 'accepted', 'completed'].includes(getOfferStatus(currentOffer, now));
}

export function canCounterOffer(offer: Offer, uid: string, now: EpochMs): boolean {
  return getOfferActions(offer, uid, now).includes('decline');
}

/** Returns the offer after `action`, or throws when `uid` may not take it now. */
export function applyOfferAction(offer: Offer, action: OfferAction, uid: string, now: EpochMs): Offer {
  if (!getOfferActions(offer, uid, now).includes(action)) {
    const status = getOfferStatus(offer, now);
    throw new AppError('offerUnavailable', `User ${uid} cannot ${action} offer ${offer.id} with status ${status}.`);
  }
  switch (action) {
    case 'accept':
      return { ...offer, status: 'accepted' };
    case 'decline':
      return { ...offer, status: 'declined' };
    case 'withdraw':
      return { ...offer, status: 'withdrawn' };
    case 'cancel':
      return { ...offer, status: 'cancelled' };
    case 'confirm': {
      const confirmedUids = [...offer.confirmedUids, uid];
      if (confirmedUids.length < 2) return { ...offer, confirmedUids };
      return { ...offer, confirmedUids, status: 'completed', completedAt: now };
    }
  }
}
