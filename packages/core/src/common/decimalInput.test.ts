import { expect, it } from 'vitest';

import { normalizeDecimalInput } from './decimalInput';

it.each([
  ['19,000', 'money', '.', '19000'],
  ['19.000', 'money', ',', '19000'],
  ['4,105.50', 'money', '.', '4105.50'],
  ['4.105,50', 'money', '.', '4105.50'],
  ['1 234,5', 'money', ',', '1234.5'],
  ['12,5', 'money', '.', '12.5'],
  ['0,999', 'measure', '.', '0.999'],
  ['.999', 'measure', '.', '0.999'],
  ['7.988', 'measure', '.', '7.988'],
  ['7,988', 'measure', ',', '7.988'],
  ['7,988', 'measure', '.', null],
])('reads "%s" as %s with the separator "%s" as %s', (input, kind, separator, expected) => {
  expect(normalizeDecimalInput(input, kind, separator)).toBe(expected);
});
