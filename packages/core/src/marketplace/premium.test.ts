import { describe, expect, it } from 'vitest';

import { createTestPrices } from '../../test/fixtures';
import { createTestListingFields } from '../../test/listingFixtures';
import { getPremiumPercent, isSuspiciouslyCheap } from './premium';

const PRICES = createTestPrices({ gold: '2200' });

function getPremium(overrides, prices = PRICES) {
  return getPremiumPercent(createTestListingFields({ purity: '1', ...overrides }), prices);
}

describe('getPremiumPercent', () => {
  it('compares the price with the melt value of the whole lot', () => {
    expect(getPremium({ quantity: 2, askPrice: '4620' }).toString()).toBe('5');
  });

  it("converts from the seller's currency", () => {
    expect(getPremium({ askPrice: '2100', currency: 'EUR' }).toString()).toBe('5');
  });

  it('is null for a trade-only listing', () => {
    expect(getPremium({ type: 'trade' })).toBeNull();
  });

  it('is null without a spot price', () => {
    expect(getPremium({}, { ...PRICES, spotPrices: {} })).toBeNull();
  });
});

describe('isSuspiciouslyCheap', () => {
  it.each([
    ['1980', false],
    ['1979.99', true],
  ])('at %s against a melt of 2200 is %s', (askPrice, expected) => {
    expect(isSuspiciouslyCheap(getPremium({ askPrice }))).toBe(expected);
  });
});
