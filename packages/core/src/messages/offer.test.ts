import { describe, expect, it } from 'vitest';

import { createPriceTerms } from '../../test/messageFixtures';
import {
  applyOfferAction,
  canStartOffer,
  createOffer,
  getOfferActions,
  getOfferStatus,
  OFFER_LIFETIME_MS,
} from './offer';
import { createOfferFormSchema } from './offerForm';

const pending = createOffer('offer', 'buyer', createPriceTerms(), 0);
const accepted = applyOfferAction(pending, 'accept', 'seller', 1);
const halfConfirmed = applyOfferAction(accepted, 'confirm', 'buyer', 2);
const completed = applyOfferAction(halfConfirmed, 'confirm', 'seller', 3);

describe('getOfferActions', () => {
  it.each([
    ['the sender of a pending offer', pending, 'buyer', ['withdraw']],
    ['the recipient of a pending offer', pending, 'seller', ['accept', 'decline']],
    ['either side of an accepted offer', accepted, 'buyer', ['confirm', 'cancel']],
    ['the side that has confirmed', halfConfirmed, 'buyer', ['cancel']],
    ['a completed deal', completed, 'seller', []],
  ])('lists the actions for %s', (_, offer, uid, expectedActions) => {
    expect(getOfferActions(offer, uid, 10)).toEqual(expectedActions);
  });
});

describe('getOfferStatus', () => {
  it('is pending until 24 hours have passed', () => {
    expect(getOfferStatus(pending, OFFER_LIFETIME_MS - 1)).toBe('pending');
  });

  it('is expired at 24 hours', () => {
    expect(getOfferStatus(pending, OFFER_LIFETIME_MS)).toBe('expired');
  });

  it('does not expire an accepted offer', () => {
    expect(getOfferStatus(accepted, 2 * OFFER_LIFETIME_MS)).toBe('accepted');
  });
});

describe('applyOfferAction', () => {
  it('completes the deal only on the second confirmation', () => {
    expect([halfConfirmed.status, completed.status]).toEqual(['accepted', 'completed']);
  });

  it('refuses a second confirmation from the same side', () => {
    expect(() => applyOfferAction(halfConfirmed, 'confirm', 'buyer', 3)).toThrow('cannot confirm');
  });
});

describe('canStartOffer', () => {
  it('is false while an offer is pending', () => {
    expect(canStartOffer(pending, 1)).toBe(false);
  });

  it('is true once the offer has expired', () => {
    expect(canStartOffer(pending, OFFER_LIFETIME_MS)).toBe(true);
  });
});

describe('createOfferFormSchema', () => {
  const schema = createOfferFormSchema('EUR', ',');

  it('reads a price with a decimal comma', () => {
    const terms = schema.parse({ type: 'price', amount: '4.280,50', description: '' });
    expect(terms).toEqual({ type: 'price', amount: '4280.50', currency: 'EUR' });
  });

  it.each(['', '0', '-5', 'abc', '1,2345'])('refuses the price "%s"', (amount) => {
    expect(schema.safeParse({ type: 'price', amount, description: '' }).success).toBe(false);
  });

  it('ignores the price field of a trade', () => {
    const terms = schema.parse({ type: 'trade', amount: 'abc', description: ' Four Sovereigns ' });
    expect(terms).toEqual({ type: 'trade', description: 'Four Sovereigns' });
  });
});
