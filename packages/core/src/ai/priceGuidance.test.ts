import { expect, it } from 'vitest';

import { createTestItemEstimate } from '../../test/aiFixtures';
import { createTestPrices } from '../../test/fixtures';
import { matchCatalogItem } from './identifiedItem';
import { getComparableSearchText, getPriceRange, selectComparables } from './priceGuidance';

const ITEM = matchCatalogItem(createTestItemEstimate());
const ESTIMATE = { quantity: 2, lowPremiumPercent: -1, highPremiumPercent: 5.5 };
const PRICES = createTestPrices({ gold: '2200' });
const LISTING = {
  ...ITEM,
  id: 'listing',
  title: 'Maple',
  quantity: 2,
  askPrice: '4620',
  currency: 'USD',
  photoUrl: null,
};

it('applies the estimated premiums to the melt value of the lot', () => {
  expect(getPriceRange(ITEM, ESTIMATE, 'EUR', PRICES)).toMatchObject({
    spotPerOzt: '2000',
    meltValue: '3999.6',
    lowPrice: '3959.604',
    highPrice: '4219.578',
  });
});

it('gives no range without an exchange rate', () => {
  expect(() => getPriceRange(ITEM, ESTIMATE, 'EUR', { ...PRICES, fxRates: {} })).toThrow('No gold price in EUR.');
});

it("prices a comparable listing per piece in the user's currency", () => {
  expect(selectComparables(ITEM, [LISTING], 'EUR', PRICES)).toMatchObject([{ unitPrice: '2100' }]);
});

it('leaves out listings of another size', () => {
  expect(selectComparables(ITEM, [{ ...LISTING, unitWeight: '0.5' }], 'USD', PRICES)).toEqual([]);
});

it.each([
  ['American Silver Eagle 1 oz', 'eagle'],
  ['Silver Bar 10 oz', ''],
])('searches for "%s" with the text "%s"', (name, expectedText) => {
  expect(getComparableSearchText(name)).toBe(expectedText);
});
