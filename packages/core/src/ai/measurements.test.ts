import { expect, it } from 'vitest';

import { CATALOG } from '../catalog/catalog';
import { BLANK_MEASUREMENTS_INPUT, createMeasurementsInputSchema, findProductByName } from './measurements';

function parseInput(input) {
  return createMeasurementsInputSchema(',').safeParse({ ...BLANK_MEASUREMENTS_INPUT, ...input });
}

it('finds every catalog product by its name', () => {
  expect(CATALOG.map(({ name }) => findProductByName(name))).toEqual(CATALOG);
});

it('takes the metal and purity of a catalog product', () => {
  const { data } = parseInput({ name: 'Morgan Dollar', weightGrams: '26,7' });
  expect(data).toMatchObject({ metal: 'silver', purity: '0.9', weightGrams: '26.7', diameterMm: null });
});

it('ignores text left in a field that the form hides', () => {
  const { data } = parseInput({ name: 'Gold Bar 1 oz', weightGrams: '31,1', diameterMm: 'abc' });
  expect(data.diameterMm).toBeNull();
});

it('reports each invalid field of a piece outside the catalog', () => {
  const { error } = parseInput({ weightGrams: '0' });
  expect(error.issues.map(({ path }) => path[0])).toEqual(['purity', 'weightGrams']);
});

it('refuses a weight in water that is not below the dry weight', () => {
  const { error } = parseInput({ name: 'Morgan Dollar', weightGrams: '26,7', waterWeightGrams: '26,7' });
  expect(error.issues).toMatchObject([{ path: ['waterWeightGrams'] }]);
});
