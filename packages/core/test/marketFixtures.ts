import type { Metal } from '../src/common/metal';
import type { EpochMs } from '../src/common/time';
import type { PriceAlert } from '../src/markets/priceAlert';
import type { PricePoint } from '../src/markets/priceSeries';

import { createId } from '../src/common/id';
import { TEST_RATES_PER_EUR, TEST_SPOT_USD } from './fixtures';

export function createTestPricePoint(
  time: EpochMs,
  pricesUsd: Partial<Record<Metal, string>> = {},
  ratesPerEur: PricePoint['ratesPerEur'] = TEST_RATES_PER_EUR,
): PricePoint {
  return { time, pricesUsd: { ...TEST_SPOT_USD, ...pricesUsd }, ratesPerEur };
}

/** Returns one point for each gold price, `intervalMs` apart and ending at `endTime`. */
export function createTestPricePoints(goldPricesUsd: string[], intervalMs: number, endTime = Date.now()): PricePoint[] {
  return goldPricesUsd.map((gold, index) =>
    createTestPricePoint(endTime - (goldPricesUsd.length - 1 - index) * intervalMs, { gold }),
  );
}

export function createTestPriceAlert({ targetPrice = '4400', ...overrides }: Partial<PriceAlert> = {}): PriceAlert {
  return {
    id: createId(),
    uid: 'test-uid',
    metal: 'gold',
    direction: 'above',
    targetPrice,
    currency: 'USD',
    targetSortKey: Number(targetPrice),
    status: 'armed',
    armedAt: 1,
    triggeredAt: null,
    triggeredPrice: null,
    createdAt: 1,
    ...overrides,
  };
}
