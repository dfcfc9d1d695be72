import { describe, expect, it } from 'vitest';

import { createTestListing } from '../../test/listingFixtures';
import { createPriceTerms } from '../../test/messageFixtures';
import { toListingSummary } from '../marketplace/listing';
import { findPurchasedHolding, isListingSaleRecorded, toListingSaleTerms, toPurchasedHoldingFields } from './deal';
import { createOffer } from './offer';

const listing = toListingSummary(createTestListing({ quantity: 2, askPrice: '9000' }));

function createCompletedOffer(terms) {
  return { ...createOffer('offer', 'buyer', terms, 0), completedAt: new Date(2027, 0, 8, 12).getTime() };
}

describe('toPurchasedHoldingFields', () => {
  it('takes the agreed price and the day of completion', () => {
    const fields = toPurchasedHoldingFields(listing, createCompletedOffer(createPriceTerms('8500')));
    expect(fields).toMatchObject({ quantity: 2, totalCost: '8500', costCurrency: 'USD', purchasedAt: '2027-01-08' });
  });

  it('leaves the cost of a trade empty', () => {
    const offer = createCompletedOffer({ type: 'trade', description: 'Sovereigns' });
    expect(toPurchasedHoldingFields(listing, offer)).not.toHaveProperty('totalCost');
  });
});

describe('findPurchasedHolding', () => {
  const offer = createCompletedOffer(createPriceTerms());
  const holding = { ...toPurchasedHoldingFields(listing, offer), createdAt: offer.completedAt + 1 };

  it('finds the holding that the buyer added', () => {
    expect(findPurchasedHolding([holding], listing, offer)).toBe(holding);
  });

  it.each([
    ['created before the deal', { createdAt: offer.completedAt - 1 }],
    ['of another lot', { quantity: 3 }],
  ])('ignores a holding %s', (_description, overrides) => {
    expect(findPurchasedHolding([{ ...holding, ...overrides }], listing, offer)).toBeUndefined();
  });
});

describe('toListingSaleTerms', () => {
  it('takes the asking price when no offer was accepted', () => {
    expect(toListingSaleTerms(listing, null)).toEqual({ quantity: 2, proceeds: '9000', currency: 'USD' });
  });

  it('takes the price of the accepted offer', () => {
    expect(toListingSaleTerms(listing, createCompletedOffer(createPriceTerms('8500'))).proceeds).toBe('8500');
  });

  it('leaves the proceeds of a trade empty', () => {
    const offer = createCompletedOffer({ type: 'trade', description: 'Sovereigns' });
    expect(toListingSaleTerms(listing, offer)).toEqual({ quantity: 2 });
  });
});

describe('isListingSaleRecorded', () => {
  const soldListing = { ...createTestListing({ quantity: 2, status: 'sold' }), updatedAt: 1000 };
  const sale = { holdingId: 'holding', quantity: 2, createdAt: 1001 };

  it('finds the sale that the seller recorded', () => {
    expect(isListingSaleRecorded([sale], soldListing, 'holding')).toBe(true);
  });

  it.each([
    ['created before the listing sold', { createdAt: 999 }],
    ['of another holding', { holdingId: 'other' }],
    ['of another quantity', { quantity: 1 }],
  ])('ignores a sale %s', (_description, overrides) => {
    expect(isListingSaleRecorded([{ ...sale, ...overrides }], soldListing, 'holding')).toBe(false);
  });
});
