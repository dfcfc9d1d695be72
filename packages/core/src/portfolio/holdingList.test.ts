import { describe, expect, it } from 'vitest';

import { createTestHolding, createTestPrices } from '../../test/fixtures';
import { filterHoldings, sortHoldings } from './holdingList';

const HOLDINGS = [
  createTestHolding({ name: 'Philharmonic', mint: 'Münze Österreich', totalCost: '4500', createdAt: 1 }),
  createTestHolding({
    name: 'Kilo bar',
    metal: 'silver',
    form: 'bar',
    weightUnit: 'kg',
    totalCost: '900',
    createdAt: 3,
  }),
  createTestHolding({ name: 'Gift', metal: 'silver', totalCost: '0', createdAt: 2 }),
];

describe('filterHoldings', () => {
  it.each([
    [{ metal: 'silver' }, ['Kilo bar', 'Gift']],
    [{ metal: 'silver', form: 'coin' }, ['Gift']],
    [{ searchText: 'oster PHIL' }, ['Philharmonic']],
  ])('applies %j', (filter, expectedNames) => {
    const holdings = filterHoldings(HOLDINGS, { metal: null, form: null, searchText: '', ...filter });
    expect(holdings.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('sortHoldings', () => {
  it.each([
    ['newest', ['Kilo bar', 'Gift', 'Philharmonic']],
    ['value', ['Philharmonic', 'Kilo bar', 'Gift']],
    ['gain', ['Kilo bar', 'Philharmonic', 'Gift']],
    ['name', ['Gift', 'Kilo bar', 'Philharmonic']],
  ])('orders by %s', (sort, expectedNames) => {
    expect(sortHoldings(HOLDINGS, sort, createTestPrices()).map(({ name }) => name)).toEqual(expectedNames);
  });
});
