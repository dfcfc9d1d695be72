import type { Currency } from '../common/currency';
import type { Metal } from '../common/metal';
import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { MarketPrices } from './prices';

import { z } from 'zod';

import { currencySchema } from '../common/currency';
import { Decimal, getPercentChange } from '../common/decimal';
import { metalSchema } from '../common/metal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time';
import { convertWithRates, getOldestQuoteTime } from './prices';

export const PRICE_RANGES = ['1D', '1W', '1M', '1Y'] as const;
export const priceRangeSchema = z.enum(PRICE_RANGES);
export type PriceRange = z.infer<typeof priceRangeSchema>;

/** A series covers `durationMs` and holds the last quote of each `intervalMs`. */
export const PRICE_RANGE_SPANS: Record<PriceRange, { durationMs: number; intervalMs: number }> = {
  '1D': { durationMs: DAY_MS, intervalMs: 15 * MINUTE_MS },
  '1W': { durationMs: 7 * DAY_MS, intervalMs: HOUR_MS },
  '1M': { durationMs: 30 * DAY_MS, intervalMs: 4 * HOUR_MS },
  '1Y': { durationMs: 365 * DAY_MS, intervalMs: DAY_MS },
};

/** Spans a weekend with a holiday. After a longer outage, no stored quote stands for "a day earlier". */
const MAX_REFERENCE_AGE_MS = 5 * DAY_MS;

/** One quote, with the exchange rates of its own time. */
export const pricePointSchema = z.object({
  time: z.number(),
  pricesUsd: z.partialRecord(metalSchema, z.string()),
  ratesPerEur: z.partialRecord(currencySchema, z.string()),
});
export type PricePoint = z.infer<typeof pricePointSchema>;

export interface PriceSeries {
  id: PriceRange;
  /** In ascending order of time. */
  points: PricePoint[];
}

export interface TimedValue {
  time: EpochMs;
  value: Decimal;
}

export function getPriceSeriesPath(range: PriceRange): DocumentPath<PriceSeries> {
  return `priceSeries/${range}`;
}

export function getIntervalIndex(time: EpochMs, range: PriceRange): number {
  return Math.floor(time / PRICE_RANGE_SPANS[range].intervalMs);
}

/** Returns null when no price is stored. */
export function toPricePoint(prices: MarketPrices): PricePoint | null {
  const time = getOldestQuoteTime(prices);
  if (time === null) return null;
  return {
    time,
    pricesUsd: Object.fromEntries(Object.values(prices.spotPrices).map((spot) => [spot.metal, spot.priceUsdPerOzt])),
    ratesPerEur: Object.fromEntries(Object.values(prices.fxRates).map((rate) => [rate.currency, rate.perEur])),
  };
}

/**
 * Adds `point` as the last quote of its interval and drops what has left the range. The newest point at or before
 * the start of the range stays, because it is the price at that start. A point that is not newer changes nothing.
 */
export function appendPricePoint(points: PricePoint[], point: PricePoint, range: PriceRange): PricePoint[] {
  if (point.time <= (points.at(-1)?.time ?? -Infinity)) return points;
  const startTime = point.time - PRICE_RANGE_SPANS[range].durationMs;
  const intervalIndex = getIntervalIndex(point.time, range);
  const expiredPoints = points.filter(({ time }) => time <= startTime);
  const currentPoints = points.filter(({ time }) => time > startTime && getIntervalIndex(time, range) < intervalIndex);
  return [...expiredPoints.slice(-1), ...currentPoints, point];
}

/** Returns the points to draw. A first point from before the range moves to the start of the range. */
export function clipToRange(points: PricePoint[], range: PriceRange): PricePoint[] {
  const startTime = (points.at(-1)?.time ?? 0) - PRICE_RANGE_SPANS[range].durationMs;
  return points.map((point) => (point.time < startTime ? { ...point, time: startTime } : point));
}

/** False while the stored history is shorter than the range, as it is on a new deployment. */
export function isRangeCovered(points: PricePoint[], range: PriceRange): boolean {
  return (points.at(-1)?.time ?? 0) - (points[0]?.time ?? 0) >= PRICE_RANGE_SPANS[range].durationMs;
}

/** Converts at the point's own rates. Returns null when one is missing. */
export function convertAtPoint(amountUsd: Decimal, currency: Currency, { ratesPerEur }: PricePoint): Decimal | null {
  return currency === 'USD' ? amountUsd : convertWithRates(amountUsd, ratesPerEur.USD, ratesPerEur[currency]);
}

export function getPointPrice(point: PricePoint, metal: Metal, currency: Currency): Decimal | null {
  const priceUsd = point.pricesUsd[metal];
  return priceUsd ? convertAtPoint(new Decimal(priceUsd), currency, point) : null;
}

/** Returns the price per troy ounce at each point. A point without that price or rate is left out. */
export function getPriceHistory(points: PricePoint[], metal: Metal, currency: Currency): TimedValue[] {
  return points.flatMap((point) => {
    const value = getPointPrice(point, metal, currency);
    return value ? [{ time: point.time, value }] : [];
  });
}

/** Compares the last point of a 1D series with its first. Returns null unless the first is at least a day older. */
export function getDailyChangePercent(dayPoints: PricePoint[], metal: Metal, currency: Currency): Decimal | null {
  const referencePoint = dayPoints[0];
  const latestPoint = dayPoints.at(-1);
  if (!referencePoint || !latestPoint) return null;
  const referenceAgeMs = latestPoint.time - referencePoint.time;
  if (referenceAgeMs < DAY_MS || referenceAgeMs > MAX_REFERENCE_AGE_MS) return null;

  const referencePrice = getPointPrice(referencePoint, metal, currency);
  const latestPrice = getPointPrice(latestPoint, metal, currency);
  return referencePrice && latestPrice && getPercentChange(referencePrice, latestPrice);
}

export interface HistorySummary {
  first: Decimal;
  last: Decimal;
  low: Decimal;
  high: Decimal;
  /** Null for a single point. */
  changePercent: Decimal | null;
}

/** Returns null for an empty history. */
export function summarizeHistory(history: TimedValue[]): HistorySummary | null {
  const values = history.map(({ value }) => value);
  const first = values[0];
  const last = values.at(-1);
  if (!first || !last) return null;
  const changePercent = values.length > 1 ? getPercentChange(first, last) : null;
  return { first, last, low: Decimal.min(...values), high: Decimal.max(...values), changePercent };
}
