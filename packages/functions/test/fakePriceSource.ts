import type { Metal } from '@fineweight/core/common/metal';
import type { EpochMs } from '@fineweight/core/common/time';
import type { MarketPrices } from '@fineweight/core/markets/prices';
import type { PriceQuote, PriceSource } from '../src/markets/priceSource';

import { createHash } from 'node:crypto';

import { METALS } from '@fineweight/core/common/metal';
import { DAY_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { TEST_RATES_PER_EUR, TEST_SPOT_USD } from '@fineweight/core/test/fixtures';

/** The standard deviation of a simulated price's relative change over one day. */
export const DAILY_VOLATILITY: Record<Metal, number> = { gold: 0.007, silver: 0.013, platinum: 0.01, palladium: 0.014 };

export function createTestQuote(time: EpochMs, pricesUsd: Partial<Record<Metal, string>> = {}): PriceQuote {
  return { time, pricesUsd: { ...TEST_SPOT_USD, ...pricesUsd }, ratesPerEur: TEST_RATES_PER_EUR };
}

/** Returns one step of a random walk over `durationMs`, as a change of the logarithm. It depends only on `seed`. */
export function getRandomStep(seed: string, dailyVolatility: number, durationMs: number): number {
  const uniform = createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
  const unitVarianceNoise = (uniform - 0.5) * Math.sqrt(12);
  return unitVarianceNoise * dailyVolatility * Math.sqrt(durationMs / DAY_MS);
}

/** Quotes once a minute, one random step on from the stored prices, or the test prices when none is stored. */
export function createFakePriceSource(readStoredPrices: () => Promise<MarketPrices>): PriceSource {
  return {
    async fetchQuote() {
      const { spotPrices } = await readStoredPrices();
      const time = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
      const nextPrices = METALS.map((metal) => {
        const { priceUsdPerOzt = TEST_SPOT_USD[metal], asOf = time } = spotPrices[metal] ?? {};
        const step = getRandomStep(`${metal}/${time}`, DAILY_VOLATILITY[metal], Math.max(time - asOf, 0));
        return [metal, (Number(priceUsdPerOzt) * Math.exp(step)).toFixed(2)];
      });
      return createTestQuote(time, Object.fromEntries(nextPrices));
    },
  };
}
