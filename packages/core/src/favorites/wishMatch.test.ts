import { describe, expect, it } from 'vitest';

import { createTestPrices } from '../../test/fixtures';
import { createTestListing } from '../../test/listingFixtures';
import { matchesWish } from './wishMatch';

function isMatch(wishFields, listingFields = {}, rates = createTestPrices()) {
  const wish = {
    metal: 'gold',
    form: 'coin',
    description: 'Sovereign',
    maxPrice: null,
    currency: 'USD',
    ...wishFields,
  };
  return matchesWish(createTestListing({ title: '1912 Sovereign', askPrice: '1100', ...listingFields }), wish, rates);
}

describe('matchesWish', () => {
  it.each([
    ['a plural', { description: 'Gold Sovereigns' }],
    ['a sentence', { description: 'Looking for a Sovereign, any year' }],
    ['a description without significant words', { description: 'any' }],
    ['a price equal to the maximum in another currency', { maxPrice: '1000', currency: 'EUR' }],
  ])('matches %s', (_description, wishFields) => {
    expect(isMatch(wishFields)).toBe(true);
  });

  it.each([
    ['another metal', { metal: 'silver' }],
    ['another form', { form: 'bar' }],
    ['a word that the listing lacks', { description: '1913 Sovereign' }],
    ['a price above the maximum', { maxPrice: '999.99', currency: 'EUR' }],
  ])('refuses %s', (_description, wishFields) => {
    expect(isMatch(wishFields)).toBe(false);
  });

  it.each([
    ['1 oz Britannia', true],
    ['10 oz Britannia', false],
    ['1/10 oz Britannia', false],
  ])('compares the number of a "1 oz" wish exactly with "%s"', (title, expectedMatch) => {
    expect(isMatch({ description: '1 oz Britannia' }, { title })).toBe(expectedMatch);
  });

  it('refuses a trade-only listing for a wish with a maximum price', () => {
    expect(isMatch({ maxPrice: '5000' }, { type: 'trade', askPrice: null })).toBe(false);
  });

  it('refuses a price that it cannot convert', () => {
    expect(isMatch({ maxPrice: '5000', currency: 'EUR' }, {}, { fxRates: {} })).toBe(false);
  });
});
