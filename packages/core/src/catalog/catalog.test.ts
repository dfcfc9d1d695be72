import { describe, expect, it } from 'vitest';

import { Decimal } from '../common/decimal';
import { convertToOzt, metalContentSchema } from '../common/weight';
import { CATALOG, findFineWeightMistake, getPieceContent, searchCatalog } from './catalog';

describe('searchCatalog', () => {
  it.each([
    ['krug', 'gold-krugerrand-1oz'],
    ['ASE', 'silver-eagle-1oz'],
    ['1/2 eagle gold', 'gold-eagle-half'],
  ])('ranks the expected product first for "%s"', (query, expectedId) => {
    expect(searchCatalog(query)[0].id).toBe(expectedId);
  });
});

describe('getPieceContent', () => {
  it.each([
    ['gold-krugerrand-1oz', { unitWeight: '33.93', weightUnit: 'g', purity: '0.9167' }],
    ['gold-maple-tenth', { unitWeight: '0.1', weightUnit: 'ozt', purity: '0.9999' }],
    ['silver-bar-1kg', { unitWeight: '1', weightUnit: 'kg', purity: '0.999' }],
  ])('fills %s', (productId, expected) => {
    expect(getPieceContent(CATALOG.find(({ id }) => id === productId))).toEqual(expected);
  });

  it('gives every product valid figures within 0.5% of its gross weight', () => {
    for (const product of CATALOG) {
      const { unitWeight, weightUnit } = metalContentSchema.parse({ quantity: 1, ...getPieceContent(product) });
      const ratio = convertToOzt(new Decimal(unitWeight), weightUnit).div(
        convertToOzt(new Decimal(product.grossWeightGrams), 'g'),
      );
      expect(ratio.toNumber(), product.id).toBeCloseTo(1, 2);
    }
  });
});

describe('findFineWeightMistake', () => {
  it.each([
    ['1984 Krugerrand', '1', 'ozt', 'gold-krugerrand-1oz'],
    ['Krugerrand', '0.5', 'ozt', 'gold-krugerrand-half'],
    ['My Gold Eagle', '31.1', 'g', 'gold-eagle-1oz'],
    ['Krugerrand', '33.93', 'g', undefined],
    ['Wedding band', '1', 'ozt', undefined],
    ['Gold coin', '1', 'ozt', undefined],
    ['Gold', '1', 'ozt', undefined],
  ])('for "%s" weighing %s %s at 0.9167 finds %s', (name, unitWeight, weightUnit, expectedId) => {
    expect(findFineWeightMistake(name, 'gold', { unitWeight, weightUnit, purity: '0.9167' })?.id).toBe(expectedId);
  });

  it('accepts a nominal ounce at full purity', () => {
    expect(findFineWeightMistake('Krugerrand', 'gold', { unitWeight: '1', weightUnit: 'ozt', purity: '1' })).toBeNull();
  });
});
