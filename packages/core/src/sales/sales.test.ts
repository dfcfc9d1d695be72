import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestHoldingFields, createTestPrices } from '../../test/fixtures';
import { createTestSale, createTestSaleTerms } from '../../test/saleFixtures';
import { Decimal } from '../common/decimal';
import { MAX_QUANTITY } from '../common/weight';
import { createHoldingRecord, mergeHoldingFields } from '../portfolio/holdingMutation';
import { getRealizedGain, groupSalesByYear } from './realizedGain';
import { createSaleFormSchema } from './saleForm';
import { applySale, reverseSale } from './saleMutation';

const SALE_TIME = 100;

function sellPieces(quantity, fields = { quantity: 3, totalCost: '100' }) {
  const record = createHoldingRecord('holding', createTestHoldingFields(fields), 1);
  return applySale(record, 'sale', createTestSaleTerms({ quantity }), SALE_TIME);
}

const positionArbitrary = fc
  .tuple(fc.integer({ min: 1, max: MAX_QUANTITY }), fc.nat(), fc.integer({ min: 0, max: 999_999_999_999 }), fc.nat(10))
  .map(([quantity, seed, digits, scale]) => ({
    fields: { quantity, totalCost: new Decimal(`${digits}e-${scale}`).toString() },
    soldQuantity: (seed % quantity) + 1,
  }));

describe('applySale', () => {
  it('splits the cost in proportion, to the cent', () => {
    expect(sellPieces(1)).toMatchObject({ sale: { cost: '33.33' }, record: { quantity: 2, totalCost: '66.67' } });
  });

  it('keeps sold cost plus remaining cost exactly equal to the original', () => {
    const property = fc.property(positionArbitrary, ({ fields, soldQuantity }) => {
      const { sale, record } = sellPieces(soldQuantity, fields);
      expect(new Decimal(sale.cost).plus(record.totalCost).toString()).toBe(fields.totalCost);
      expect(record.totalCost).not.toMatch(/^-/);
    });
    fc.assert(property, { numRuns: 1000 });
  });

  it('removes a holding that is sold whole', () => {
    expect(sellPieces(3)).toMatchObject({ sale: { cost: '100' }, record: { isDeleted: true } });
  });

  it('refuses more pieces than are held', () => {
    expect(() => sellPieces(4)).toThrow(expect.objectContaining({ code: 'saleQuantityExceeded' }));
  });

  it('is not reversed by a newer edit of the notes', () => {
    const { record } = mergeHoldingFields(sellPieces(3).record, { notes: 'Queued' }, SALE_TIME + 1);
    expect(record.isDeleted).toBe(true);
  });

  it('supersedes an older edit of the quantity', () => {
    expect(mergeHoldingFields(sellPieces(1).record, { quantity: 3 }, SALE_TIME - 1).status).toBe('superseded');
  });
});

describe('reverseSale', () => {
  it('restores the original quantity and cost', () => {
    const property = fc.property(positionArbitrary, ({ fields, soldQuantity }) => {
      const { sale, record } = sellPieces(soldQuantity, fields);
      expect(reverseSale(record, sale, SALE_TIME + 1)).toMatchObject({ ...fields, id: 'holding', isDeleted: false });
    });
    fc.assert(property);
  });

  it('restores only the sold pieces when the rest was deleted', () => {
    const { sale, record } = sellPieces(1);
    expect(reverseSale({ ...record, isDeleted: true }, sale, 200)).toMatchObject({ quantity: 1, totalCost: '33.33' });
  });

  it('makes a new holding when the original is now in another currency', () => {
    const { sale, record } = sellPieces(1);
    expect(reverseSale({ ...record, costCurrency: 'EUR' }, sale, 200)).toMatchObject({
      id: 'sale',
      costCurrency: 'USD',
    });
  });
});

describe('realized gain', () => {
  const euroSale = createTestSale({ proceeds: '1000', fees: '100', currency: 'EUR', cost: '900' });

  it('is proceeds less fees and cost in the currency of the user', () => {
    const { gain, gainPercent } = getRealizedGain([euroSale], 'USD', createTestPrices());
    expect([gain.toString(), gainPercent.toString()]).toEqual(['90', '10']);
  });

  it('is unavailable without a rate', () => {
    expect(getRealizedGain([euroSale], 'USD', { fxRates: {} }).gain).toBeNull();
  });

  it('groups sales by year, newest first', () => {
    const sales = ['2024-12-31', '2025-01-01', '2024-02-01'].map((soldAt) => createTestSale({ soldAt }));
    expect(groupSalesByYear(sales)).toEqual([
      { year: '2025', sales: [sales[1]] },
      { year: '2024', sales: [sales[0], sales[2]] },
    ]);
  });
});

describe('createSaleFormSchema', () => {
  const schema = createSaleFormSchema({ quantity: 3, purchasedAt: '2024-01-01' }, '.');
  const values = { quantity: '2', proceeds: '1.234,50', fees: '', currency: 'EUR', soldAt: '2025-06-01' };

  it('accepts a decimal comma and blank fees', () => {
    expect(schema.parse(values)).toMatchObject({ quantity: 2, proceeds: '1234.50', fees: '0' });
  });

  it.each([
    [{ quantity: '4' }, 'You hold 3.'],
    [{ soldAt: '2023-12-31' }, 'Choose the purchase date or later.'],
    [{ soldAt: '2999-01-01' }, 'Choose today or earlier.'],
  ])('refuses %o', (overrides, expectedMessage) => {
    expect(schema.safeParse({ ...values, ...overrides }).error.issues).toMatchObject([{ message: expectedMessage }]);
  });
});
