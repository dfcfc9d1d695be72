import type { Metal } from '../src/common/metal';
import type { MarketPrices } from '../src/markets/prices';
import type { Holding, HoldingFields } from '../src/portfolio/holding';

import { CURRENCIES } from '../src/common/currency';
import { createId } from '../src/common/id';
import { METALS } from '../src/common/metal';
import { createMarketPrices } from '../src/markets/prices';

export const TEST_SPOT_USD = { gold: '4218.10', silver: '62.00', platinum: '1733.00', palladium: '1412.00' };
export const TEST_RATES_PER_EUR = { USD: '1.1', EUR: '1', GBP: '0.85', CAD: '1.5', AUD: '1.65' };

export function createTestPrices(spotUsd: Partial<Record<Metal, string>> = {}, asOf = Date.now()): MarketPrices {
  const date = new Date(asOf).toISOString().slice(0, 10);
  return createMarketPrices(
    METALS.map((metal) => ({
      metal,
      priceUsdPerOzt: spotUsd[metal] ?? TEST_SPOT_USD[metal],
      change24hPct: null,
      asOf,
    })),
    CURRENCIES.map((currency) => ({ currency, perEur: TEST_RATES_PER_EUR[currency], date })),
  );
}

export function createTestHoldingFields(overrides: Partial<HoldingFields> = {}): HoldingFields {
  return {
    metal: 'gold',
    form: 'coin',
    name: 'Gold Maple Leaf',
    year: null,
    mint: null,
    quantity: 1,
    unitWeight: '1',
    weightUnit: 'ozt',
    purity: '0.9999',
    totalCost: '4000',
    costCurrency: 'USD',
    purchasedAt: null,
    notes: null,
    photoUrls: [],
    ...overrides,
  };
}

export function createTestHolding(overrides: Partial<Holding> = {}): Holding {
  return { ...createTestHoldingFields(), id: createId(), createdAt: 1, updatedAt: 1, ...overrides };
}
