import { expect, it } from 'vitest';

import { getYearlySavingPercent } from './pricing';

it.each([
  ['4.99', '39.99', 33],
  ['5', '48.01', 19],
  ['5', '60', 0],
  ['5', '70', 0],
  ['0', '39.99', 0],
])('a monthly price of %s against a yearly price of %s saves %i%%', (monthlyPrice, yearlyPrice, expected) => {
  expect(getYearlySavingPercent(monthlyPrice, yearlyPrice)).toBe(expected);
});
