import type { CalendarDate } from '../common/calendarDate';
import type { Currency } from '../common/currency';
import type { Metal } from '../common/metal';
import type { EpochMs } from '../common/time';
import type { MetalContent } from '../common/weight';
import type { Holding } from '../portfolio/holding';
import type { PricePoint, TimedValue } from './priceSeries';

import { parseCalendarDate } from '../common/calendarDate';
import { Decimal } from '../common/decimal';
import { METALS } from '../common/metal';
import { sumFineOzt } from '../portfolio/totals';
import { convertAtPoint, getIntervalIndex, PRICE_RANGE_SPANS } from './priceSeries';

/** No series is finer, so holdings that were created within one such interval share a timeline entry. */
const RESOLUTION_MS = PRICE_RANGE_SPANS['1D'].intervalMs;

interface Lot extends MetalContent {
  metal: Metal;
}

/** The part of a holding that one sale removed. A `Sale` has this shape. */
export interface SoldLot extends Lot {
  purchasedAt: CalendarDate | null;
  holdingCreatedAt: EpochMs;
  soldAt: CalendarDate;
}

/** What is held from `time` until the next entry. It does not depend on prices. */
export interface WeightTimelineEntry {
  time: EpochMs;
  lotCount: number;
  fineOztByMetal: Map<Metal, Decimal>;
}

/** The lots that start and stop counting at one time. */
interface LotChanges {
  added: Lot[];
  removed: Lot[];
}

/** Returns a time that precedes every range ending at `quoteTime`. It changes once a day, so a timeline is reusable. */
export function getTimelineStart(quoteTime: EpochMs): EpochMs {
  const { durationMs, intervalMs } = PRICE_RANGE_SPANS['1Y'];
  return getIntervalIndex(quoteTime, '1Y') * intervalMs - durationMs;
}

function groupLotChanges(
  holdings: readonly Holding[],
  soldLots: readonly SoldLot[],
  startTime: EpochMs,
): Map<EpochMs, LotChanges> {
  const changesByTime = new Map<EpochMs, LotChanges>();
  // Parsing a date costs more than the rest of a holding's work, and many holdings share one.
  const timeByDate = new Map<CalendarDate, EpochMs>();

  function getDateTime(date: CalendarDate): EpochMs {
    const time = timeByDate.get(date) ?? parseCalendarDate(date).getTime();
    timeByDate.set(date, time);
    return time;
  }

  function getPurchaseTime(purchasedAt: CalendarDate | null, createdAt: EpochMs): EpochMs {
    const time = purchasedAt ? getDateTime(purchasedAt) : Math.ceil(createdAt / RESOLUTION_MS) * RESOLUTION_MS;
    return Math.max(time, startTime);
  }

  function getChanges(time: EpochMs): LotChanges {
    const changes = changesByTime.get(time) ?? { added: [], removed: [] };
    changesByTime.set(time, changes);
    return changes;
  }

  for (const holding of holdings)
    getChanges(getPurchaseTime(holding.purchasedAt, holding.createdAt)).added.push(holding);
  for (const lot of soldLots) {
    const purchaseTime = getPurchaseTime(lot.purchasedAt, lot.holdingCreatedAt);
    const saleTime = getDateTime(lot.soldAt);
    if (saleTime <= purchaseTime) continue;
    getChanges(purchaseTime).added.push(lot);
    getChanges(saleTime).removed.push(lot);
  }
  return changesByTime;
}

function createNextEntry(
  previous: WeightTimelineEntry | undefined,
  time: EpochMs,
  { added, removed }: LotChanges,
): WeightTimelineEntry {
  const fineOztByMetal = new Map(previous?.fineOztByMetal);
  for (const metal of METALS) {
    const addedLots = added.filter((lot) => lot.metal === metal);
    const removedLots = removed.filter((lot) => lot.metal === metal);
    if (addedLots.length + removedLots.length === 0) continue;
    const change = sumFineOzt(addedLots).minus(sumFineOzt(removedLots));
    fineOztByMetal.set(metal, change.plus(fineOztByMetal.get(metal) ?? 0));
  }
  return { time, lotCount: (previous?.lotCount ?? 0) + added.length - removed.length, fineOztByMetal };
}

/**
 * Returns the running fine weight of each metal, in ascending order of time. A lot counts from its purchase date, or
 * from its holding's creation without one, until its sale. Everything before `startTime` forms the first entry.
 */
export function createWeightTimeline(
  holdings: readonly Holding[],
  soldLots: readonly SoldLot[],
  startTime: EpochMs,
): WeightTimelineEntry[] {
  const sortedChanges = [...groupLotChanges(holdings, soldLots, startTime)].sort(([a], [b]) => a - b);
  const timeline: WeightTimelineEntry[] = [];
  for (const [time, changes] of sortedChanges) timeline.push(createNextEntry(timeline.at(-1), time, changes));
  return timeline;
}

/** Returns null when the point lacks a rate, or the price of a metal that is held. */
function getMeltAtPoint(
  { fineOztByMetal }: WeightTimelineEntry,
  point: PricePoint,
  currency: Currency,
): Decimal | null {
  let meltUsd = new Decimal(0);
  for (const [metal, fineOzt] of fineOztByMetal) {
    const priceUsd = point.pricesUsd[metal];
    if (!priceUsd) return null;
    meltUsd = meltUsd.plus(fineOzt.times(priceUsd));
  }
  return convertAtPoint(meltUsd, currency, point);
}

/**
 * Returns the melt value at each point, from the first at which anything is held. The last point also counts the
 * changes after it, so that its value is the current melt value.
 */
export function getValueHistory(
  timeline: WeightTimelineEntry[],
  points: PricePoint[],
  currency: Currency,
): TimedValue[] {
  const history: TimedValue[] = [];
  let entryIndex = -1;
  for (const point of points) {
    while ((timeline[entryIndex + 1]?.time ?? Infinity) <= point.time) entryIndex += 1;
    const entry = point === points.at(-1) ? timeline.at(-1) : timeline[entryIndex];
    if (!entry || (entry.lotCount === 0 && history.length === 0)) continue;
    const value = getMeltAtPoint(entry, point, currency);
    if (value) history.push({ time: point.time, value });
  }
  return history;
}
