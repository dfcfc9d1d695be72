import { describe, expect, it } from 'vitest';

import { createTestPrices } from '../../test/fixtures';
import { createPriceAlertFormSchema, isTargetReached } from './priceAlert';

const PRICES = createTestPrices({ gold: '4400' });
const FIELDS = { metal: 'gold', direction: 'above', targetPrice: '4500', currency: 'USD' };

describe('isTargetReached', () => {
  it.each([
    ['above', '4400', 'USD', true],
    ['above', '4400.01', 'USD', false],
    ['below', '4400', 'USD', true],
    ['below', '4399.99', 'USD', false],
    ['below', '4000', 'EUR', true],
    ['above', '4100', 'EUR', false],
  ])('for %s %s %s at a spot of 4400 USD is %s', (direction, targetPrice, currency, expected) => {
    expect(isTargetReached({ metal: 'gold', direction, targetPrice, currency }, PRICES)).toBe(expected);
  });

  it('is false without an exchange rate', () => {
    expect(isTargetReached({ ...FIELDS, targetPrice: '1', currency: 'EUR' }, { ...PRICES, fxRates: {} })).toBe(false);
  });
});

describe('the price alert form', () => {
  const schema = createPriceAlertFormSchema('.', PRICES);

  it('accepts a decimal comma', () => {
    expect(schema.parse({ ...FIELDS, targetPrice: '4500,5' }).targetPrice).toBe('4500.5');
  });

  it.each([
    ['', 'Enter a number, such as 12.5.'],
    ['0', 'Enter a number above zero.'],
    ['4500.1234', 'Use at most two decimal places.'],
    ['4000', 'Gold is already above that price.'],
  ])('refuses the target "%s"', (targetPrice, message) => {
    expect(schema.safeParse({ ...FIELDS, targetPrice }).error.issues).toMatchObject([
      { path: ['targetPrice'], message },
    ]);
  });
});
