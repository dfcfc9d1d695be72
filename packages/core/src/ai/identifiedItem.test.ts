import { expect, it } from 'vitest';

import { createTestItemEstimate } from '../../test/aiFixtures';
import { isUnsure, matchCatalogItem } from './identifiedItem';

it("uses the catalog's gross weight when the model gives an alloy coin's fine weight", () => {
  const item = matchCatalogItem(createTestItemEstimate({ productId: 'gold-krugerrand-1oz', purity: 0.9167 }));
  expect(item).toMatchObject({ name: 'Gold Krugerrand 1 oz', unitWeight: '33.93', weightUnit: 'g' });
});

it('matches by name and weight when the product id is unknown', () => {
  const item = matchCatalogItem(createTestItemEstimate({ productId: 'invented', grossWeightGrams: 7.8 }));
  expect(item.productId).toBe('gold-maple-quarter');
});

it("keeps the model's figures when no product agrees with them", () => {
  const item = matchCatalogItem(createTestItemEstimate({ name: 'Gold medal', grossWeightGrams: 12.34567 }));
  expect(item).toMatchObject({ productId: null, name: 'Gold medal', unitWeight: '12.346', purity: '0.9999' });
});

it('is unsure only below a confidence of 0.5', () => {
  expect([0.49, 0.5].map(isUnsure)).toEqual([true, false]);
});
