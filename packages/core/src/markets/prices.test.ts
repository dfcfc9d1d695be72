import { describe, expect, it } from 'vitest';

import { createTestPrices } from '../../test/fixtures';
import { MINUTE_MS } from '../common/time';
import { getGoldSilverRatio, getSpotPerGram, isQuoteStale } from './prices';

describe('market figures', () => {
  it('gives the price per gram', () => {
    expect(getSpotPerGram('gold', 'USD', createTestPrices()).toFixed(2)).toBe('135.62');
  });

  it('gives the gold/silver ratio', () => {
    expect(getGoldSilverRatio(createTestPrices()).toFixed(1)).toBe('68.0');
  });

  it('has no gold/silver ratio without a silver price', () => {
    const { spotPrices, fxRates } = createTestPrices();
    expect(getGoldSilverRatio({ spotPrices: { gold: spotPrices.gold }, fxRates })).toBeNull();
  });
});

describe('isQuoteStale', () => {
  it.each([
    [30, false],
    [31, true],
  ])('for a quote of %i minutes ago is %s', (ageMinutes, expected) => {
    expect(isQuoteStale(0, ageMinutes * MINUTE_MS)).toBe(expected);
  });
});
