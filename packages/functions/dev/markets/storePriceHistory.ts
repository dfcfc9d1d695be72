import type { EpochMs } from '@fineweight/core/common/time';
import type { PricePoint } from '@fineweight/core/markets/priceSeries';

import { appendPricePoint, PRICE_RANGES } from '@fineweight/core/markets/priceSeries';
import { firestore } from '../../src/common/firebase';
import { writeQuote } from '../../src/markets/storeQuote';
import { createTestQuote } from '../../test/fakePriceSource';
import { simulateQuotes } from './simulateQuotes';

/** Replaces the stored prices and series with a simulated year that ends at the test prices at `endTime`. */
export async function storePriceHistory(endTime: EpochMs): Promise<void> {
  const quotes = simulateQuotes(endTime);
  const allSeries = PRICE_RANGES.map((range) => ({
    id: range,
    points: quotes.reduce<PricePoint[]>((points, quote) => appendPricePoint(points, quote, range), []),
  }));
  await firestore.runTransaction(async (transaction) => writeQuote(transaction, createTestQuote(endTime), allSeries));
}
