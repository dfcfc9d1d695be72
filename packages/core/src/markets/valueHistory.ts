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
import { convertAtPoint } from './priceSeries';

interface Lot extends MetalContent {
  metal: Metal;
}

/** The part of a holding that one sale removed. A `Sale` has this shape. */
export interface SoldLot extends Lot {
  purchasedAt: CalendarDate | null;
  holdingCreatedAt: EpochMs;
  soldAt: CalendarDate;
}

/** The lots that start and stop counting at one point. */
interface LotChanges {
  added: Lot[];
  removed: Lot[];
}

/** Returns the index of the first point at or after `time`. The last point stands for every later time. */
function findPointIndex(points: PricePoint[], time: EpochMs): number {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((points[middleIndex]?.time ?? Infinity) < time) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns one entry for each point. */
function groupLotChanges(
  holdings: readonly Holding[],
  soldLots: readonly SoldLot[],
  points: PricePoint[],
): LotChanges[] {
  const changes = points.map((): LotChanges => ({ added: [], removed: [] }));
  // Parsing a date costs more than the rest of a holding's work, and many holdings share one.
  const indexByDate = new Map<CalendarDate, number>();
  function getDateIndex(date: CalendarDate): number {
    const index = indexByDate.get(date) ?? findPointIndex(points, parseCalendarDate(date).getTime());
    indexByDate.set(date, index);
    return index;
  }
  function getPurchaseIndex(purchasedAt: CalendarDate | null, createdAt: EpochMs): number {
    return purchasedAt ? getDateIndex(purchasedAt) : findPointIndex(points, createdAt);
  }

  for (const holding of holdings)
    changes[getPurchaseIndex(holding.purchasedAt, holding.createdAt)]?.added.push(holding);
  for (const lot of soldLots) {
    const purchaseIndex = getPurchaseIndex(lot.purchasedAt, lot.holdingCreatedAt);
    const saleIndex = getDateIndex(lot.soldAt);
    if (saleIndex <= purchaseIndex) continue;
    changes[purchaseIndex]?.added.push(lot);
    changes[saleIndex]?.removed.push(lot);
  }
  return changes;
}

function applyLotChanges(fineOztByMetal: Map<Metal, Decimal>, { added, removed }: LotChanges): void {
  for (const metal of METALS) {
    const addedLots = added.filter((lot) => lot.metal === metal);
    const removedLots = removed.filter((lot) => lot.metal === metal);
    if (addedLots.length + removedLots.length === 0) continue;
    const change = sumFineOzt(addedLots).minus(sumFineOzt(removedLots));
    fineOztByMetal.set(metal, change.plus(fineOztByMetal.get(metal) ?? 0));
  }
}

/** Returns null when the point lacks a rate, or the price of a metal that is held. */
function getMeltAtPoint(fineOztByMetal: Map<Metal, Decimal>, currency: Currency, point: PricePoint): Decimal | null {
  let meltUsd = new Decimal(0);
  for (const [metal, fineOzt] of fineOztByMetal) {
    const priceUsd = point.pricesUsd[metal];
    if (!priceUsd) return null;
    meltUsd = meltUsd.plus(fineOzt.times(priceUsd));
  }
  return convertAtPoint(meltUsd, currency, point);
}

/**
 * Returns the portfolio's melt value at each point, from the first at which anything is held. Each lot changes a
 * running fine weight once, so the work grows with lots plus points. The last value is the current melt value.
 */
export function getValueHistory(
  holdings: readonly Holding[],
  soldLots: readonly SoldLot[],
  points: PricePoint[],
  currency: Currency,
): TimedValue[] {
  const changes = groupLotChanges(holdings, soldLots, points);
  const fineOztByMetal = new Map<Metal, Decimal>();
  const history: TimedValue[] = [];
  for (const [index, point] of points.entries()) {
    if (changes[index]) applyLotChanges(fineOztByMetal, changes[index]);
    const value = fineOztByMetal.size > 0 ? getMeltAtPoint(fineOztByMetal, currency, point) : null;
    if (value) history.push({ time: point.time, value });
  }
  return history;
}
