import { expect, it } from 'vitest';

import { getFineOzt } from './weight';

it.each([
  ['31.1035', 'g', '1', '1.000'],
  ['33.436', 'g', '0.9', '0.967'],
  ['100', 'g', '0.999', '3.212'],
  ['1', 'kg', '1', '32.151'],
])('%s %s at purity %s is %s fine ounces', (unitWeight, weightUnit, purity, expected) => {
  expect(getFineOzt({ quantity: 1, unitWeight, weightUnit, purity }).toFixed(3)).toBe(expected);
});
