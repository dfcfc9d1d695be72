import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestHoldingFields, createTestPrices } from '../../test/fixtures';
import { CURRENCIES } from '../common/currency';
import { METALS } from '../common/metal';
import { WEIGHT_UNITS } from '../common/weight';
import { getMetalTotals } from './totals';
import { getPortfolioCost, sumAmounts, valueHolding, valuePortfolio } from './valuation';

const prices = createTestPrices({ gold: '2000' });

function valueHoldings(holdings, currency = 'USD', marketPrices = prices) {
  return valuePortfolio(
    getPortfolioCost(getMetalTotals(holdings.map(createTestHoldingFields)), currency, marketPrices),
    marketPrices,
  );
}

describe('valuePortfolio', () => {
  it('values ten 22-karat ounces at 2,000 as 18,334.00 with a loss of 666.00', () => {
    const { melt, gain } = valueHoldings([{ quantity: 10, purity: '0.9167', totalCost: '19000' }]);
    expect([melt.toFixed(2), gain.toFixed(2)]).toEqual(['18334.00', '-666.00']);
  });

  it('converts spot and cost through the EUR cross rates', () => {
    const { melt, cost } = valueHoldings([{ purity: '1', totalCost: '1500', costCurrency: 'CAD' }], 'GBP');
    expect([melt.toFixed(2), cost.toFixed(2)]).toEqual(['1545.45', '850.00']);
  });

  it('reports the average cost per fine ounce of each metal', () => {
    const { metals } = valueHoldings([
      { purity: '1', totalCost: '1000' },
      { purity: '0.5', quantity: 6, totalCost: '7000' },
    ]);
    expect(metals[0].averageCostPerOzt.toString()).toBe('2000');
  });

  it('leaves the value unavailable when an exchange rate is missing', () => {
    expect(valueHoldings([{}], 'GBP', { ...prices, fxRates: {} })).toMatchObject({
      melt: null,
      cost: null,
      gain: null,
    });
  });

  it('leaves the total unavailable when one held metal has no price', () => {
    const goldOnlyPrices = { ...prices, spotPrices: { gold: prices.spotPrices.gold } };
    expect(valueHoldings([{}, { metal: 'silver' }], 'USD', goldOnlyPrices).melt).toBeNull();
  });

  it('has no gain percentage for holdings that cost nothing', () => {
    expect(valueHoldings([{ totalCost: '0' }]).gainPercent).toBeNull();
  });

  it('equals the sum of the holdings valued one by one', () => {
    const holdingArbitrary = fc.record({
      metal: fc.constantFrom(...METALS),
      quantity: fc.integer({ min: 1, max: 5000 }),
      unitWeight: fc.integer({ min: 1, max: 1e8 }).map((value) => (value / 1e5).toFixed(5)),
      weightUnit: fc.constantFrom(...WEIGHT_UNITS),
      purity: fc.constantFrom('0.5', '0.9', '0.9167', '0.9999', '1'),
      totalCost: fc.nat(1e9).map((value) => (value / 100).toFixed(2)),
      costCurrency: fc.constantFrom(...CURRENCIES),
    });
    fc.assert(
      fc.property(fc.array(holdingArbitrary), fc.constantFrom(...CURRENCIES), (holdings, currency) => {
        const expectedGain = sumAmounts(holdings.map((holding) => valueHolding(holding, currency, prices).gain));
        expect(valueHoldings(holdings, currency).gain.minus(expectedGain).abs().toNumber()).toBeLessThan(1e-10);
      }),
    );
  });
});
