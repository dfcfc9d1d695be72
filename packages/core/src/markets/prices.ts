import type { Currency } from '../common/currency';
import type { DecimalValue } from '../common/decimal';
import type { Metal } from '../common/metal';
import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

import { calendarDateSchema } from '../common/calendarDate';
import { currencySchema } from '../common/currency';
import { Decimal, positiveDecimalStringSchema } from '../common/decimal';
import { metalSchema } from '../common/metal';
import { MINUTE_MS } from '../common/time';
import { GRAMS_PER_OZT } from '../common/weight';

export const STALE_AFTER_MS = 30 * MINUTE_MS;

export const spotPriceSchema = z.object({
  metal: metalSchema,
  priceUsdPerOzt: positiveDecimalStringSchema,
  /** Null until a quote from a day earlier is stored. */
  change24hPct: z.string().nullable(),
  /** The source's quote time, not the time of the request. */
  asOf: z.number(),
});
export type SpotPrice = z.infer<typeof spotPriceSchema>;

export const fxRateSchema = z.object({
  currency: currencySchema,
  perEur: positiveDecimalStringSchema,
  date: calendarDateSchema,
});
export type FxRate = z.infer<typeof fxRateSchema>;

export const marketPricesSchema = z.object({
  spotPrices: z.partialRecord(metalSchema, spotPriceSchema),
  fxRates: z.partialRecord(currencySchema, fxRateSchema),
});
export type MarketPrices = z.infer<typeof marketPricesSchema>;

export function getSpotPricePath(metal: Metal): DocumentPath<SpotPrice> {
  return `spotPrices/${metal}`;
}

export function getFxRatePath(currency: Currency): DocumentPath<FxRate> {
  return `fxRates/${currency}`;
}

export function createMarketPrices(spotPrices: SpotPrice[], fxRates: FxRate[]): MarketPrices {
  return {
    spotPrices: Object.fromEntries(spotPrices.map((spotPrice) => [spotPrice.metal, spotPrice])),
    fxRates: Object.fromEntries(fxRates.map((fxRate) => [fxRate.currency, fxRate])),
  };
}

export function convertWithRates(
  amount: DecimalValue,
  fromPerEur: string | undefined,
  toPerEur: string | undefined,
): Decimal | null {
  return fromPerEur && toPerEur ? new Decimal(amount).times(toPerEur).div(fromPerEur) : null;
}

/** Converts through the EUR cross rates. Returns null when either rate is missing. */
export function convertCurrency(
  amount: DecimalValue,
  from: Currency,
  to: Currency,
  { fxRates }: Pick<MarketPrices, 'fxRates'>,
): Decimal | null {
  return from === to ? new Decimal(amount) : convertWithRates(amount, fxRates[from]?.perEur, fxRates[to]?.perEur);
}

/** Returns the price of one troy ounce, or null when the price or a rate is missing. */
export function getSpotPerOzt(metal: Metal, currency: Currency, prices: MarketPrices): Decimal | null {
  const spotPrice = prices.spotPrices[metal];
  return spotPrice ? convertCurrency(spotPrice.priceUsdPerOzt, 'USD', currency, prices) : null;
}

export function getMeltValue(metal: Metal, fineOzt: Decimal, currency: Currency, prices: MarketPrices): Decimal | null {
  return getSpotPerOzt(metal, currency, prices)?.times(fineOzt) ?? null;
}

export function getSpotPerGram(metal: Metal, currency: Currency, prices: MarketPrices): Decimal | null {
  return getSpotPerOzt(metal, currency, prices)?.div(GRAMS_PER_OZT) ?? null;
}

/** Returns the ounces of silver that one ounce of gold buys, or null when either price is missing. */
export function getGoldSilverRatio({ spotPrices: { gold, silver } }: MarketPrices): Decimal | null {
  return gold && silver ? new Decimal(gold.priceUsdPerOzt).div(silver.priceUsdPerOzt) : null;
}

/** Returns the time of the oldest stored quote, or null when there is none. */
export function getOldestQuoteTime({ spotPrices }: MarketPrices): EpochMs | null {
  const quoteTimes = Object.values(spotPrices).map((spotPrice) => spotPrice.asOf);
  return quoteTimes.length > 0 ? Math.min(...quoteTimes) : null;
}

export function isQuoteStale(asOf: EpochMs, now: EpochMs): boolean {
  return now - asOf > STALE_AFTER_MS;
}
