import type { Currency } from '@fineweight/core/common/currency';
import type { Metal } from '@fineweight/core/common/metal';
import type { EpochMs } from '@fineweight/core/common/time';
import type { PriceQuote } from '../../src/markets/priceSource';

import { CURRENCIES } from '@fineweight/core/common/currency';
import { METALS } from '@fineweight/core/common/metal';
import { DAY_MS } from '@fineweight/core/common/time';
import { PRICE_RANGE_SPANS } from '@fineweight/core/markets/priceSeries';
import { TEST_RATES_PER_EUR, TEST_SPOT_USD } from '@fineweight/core/test/fixtures';
import { DAILY_VOLATILITY, getRandomStep } from '../../test/fakePriceSource';

const RATE_DAILY_VOLATILITY = 0.002;

/** The ages at which each walk is pinned, so that every range shows a known change. */
const PINNED_AGES_MS = [1, 7, 30, 365].map((days) => days * DAY_MS);

/** The change in percent from each pinned age until now. */
const PRICE_CHANGES: Record<Metal, number[]> = {
  gold: [0.84, 1.6, 3.9, 38],
  silver: [1.92, 3.4, 8.2, 64],
  platinum: [-0.41, 1.1, -2.6, 22],
  palladium: [-1.1, -3.2, -5.4, -8],
};
const RATE_CHANGES: Record<Exclude<Currency, 'EUR'>, number[]> = {
  USD: [0.05, -0.2, 0.6, 2.5],
  GBP: [-0.04, 0.1, -0.3, 1.2],
  CAD: [0.12, 0.3, 0.2, -1.4],
  AUD: [-0.1, -0.5, 1.1, 3.6],
};

/** The age of every point of every range, ascending from zero. */
const AGES_MS = [
  ...new Set(
    Object.values(PRICE_RANGE_SPANS).flatMap(({ durationMs, intervalMs }) =>
      Array.from({ length: durationMs / intervalMs + 1 }, (_, index) => index * intervalMs),
    ),
  ),
].sort((a, b) => a - b);

/** Returns, for each age, the value then relative to the value now: a random walk tilted to meet each pinned change. */
function simulateRatios(seed: string, dailyVolatility: number, changePercents: number[]): Map<number, number> {
  const ratios = new Map([[0, 1]]);
  PINNED_AGES_MS.forEach((endAgeMs, segmentIndex) => {
    const startAgeMs = PINNED_AGES_MS[segmentIndex - 1] ?? 0;
    const startLog = Math.log(ratios.get(startAgeMs) ?? 1);
    const endLog = -Math.log(1 + (changePercents[segmentIndex] ?? 0) / 100);

    const walk = [{ ageMs: startAgeMs, log: startLog }];
    let last = { ageMs: startAgeMs, log: startLog };
    for (const ageMs of AGES_MS.filter((age) => age > startAgeMs && age <= endAgeMs)) {
      last = { ageMs, log: last.log + getRandomStep(`${seed}/${ageMs}`, dailyVolatility, ageMs - last.ageMs) };
      walk.push(last);
    }
    const tiltPerMs = (endLog - last.log) / (endAgeMs - startAgeMs);
    for (const { ageMs, log } of walk) ratios.set(ageMs, Math.exp(log + tiltPerMs * (ageMs - startAgeMs)));
  });
  return ratios;
}

/** Returns a year of simulated quotes in ascending order of time. The last has the test prices and rates at `endTime`. */
export function simulateQuotes(endTime: EpochMs): PriceQuote[] {
  const priceWalks = METALS.map((metal) => ({
    metal,
    ratios: simulateRatios(metal, DAILY_VOLATILITY[metal], PRICE_CHANGES[metal]),
  }));
  const rateWalks = CURRENCIES.map((currency) => ({
    currency,
    ratios: currency === 'EUR' ? undefined : simulateRatios(currency, RATE_DAILY_VOLATILITY, RATE_CHANGES[currency]),
  }));
  const scale = (value: string, ratio: number | undefined, decimalPlaces: number): string =>
    ratio === undefined || ratio === 1 ? value : (Number(value) * ratio).toFixed(decimalPlaces);

  return [...AGES_MS].reverse().map((ageMs) => ({
    time: endTime - ageMs,
    pricesUsd: Object.fromEntries(
      priceWalks.map(({ metal, ratios }) => [metal, scale(TEST_SPOT_USD[metal], ratios.get(ageMs), 2)]),
    ) as Record<Metal, string>,
    ratesPerEur: Object.fromEntries(
      rateWalks.map(({ currency, ratios }) => [currency, scale(TEST_RATES_PER_EUR[currency], ratios?.get(ageMs), 5)]),
    ) as Record<Currency, string>,
  }));
}
