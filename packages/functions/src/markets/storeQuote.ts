import type { MarketPrices } from '@fineweight/core/markets/prices';
import type { PricePoint, PriceSeries } from '@fineweight/core/markets/priceSeries';
import type { Transaction } from 'firebase-admin/firestore';
import type { PriceQuote } from './priceSource';

import { CURRENCIES } from '@fineweight/core/common/currency';
import { METALS } from '@fineweight/core/common/metal';
import { createMarketPrices, getFxRatePath, getSpotPricePath } from '@fineweight/core/markets/prices';
import {
  appendPricePoint,
  getDailyChangePercent,
  getPriceSeriesPath,
  PRICE_RANGES,
} from '@fineweight/core/markets/priceSeries';
import { firestore, getReference, readDocuments } from '../common/firebase';
import { readMarketPrices } from './readMarketPrices';

function toMarketPrices({ time, pricesUsd, ratesPerEur }: PriceQuote, dayPoints: PricePoint[]): MarketPrices {
  const date = new Date(time).toISOString().slice(0, 10);
  return createMarketPrices(
    METALS.map((metal) => ({
      metal,
      priceUsdPerOzt: pricesUsd[metal],
      change24hPct: getDailyChangePercent(dayPoints, metal, 'USD')?.toFixed(2) ?? null,
      asOf: time,
    })),
    CURRENCIES.map((currency) => ({ currency, perEur: ratesPerEur[currency], date })),
  );
}

/** Writes `quote` as the spot prices and rates, and as the last point of each of `priorSeries`. */
export function writeQuote(transaction: Transaction, quote: PriceQuote, priorSeries: PriceSeries[]): MarketPrices {
  const allSeries = PRICE_RANGES.map((range) => ({
    id: range,
    points: appendPricePoint(priorSeries.find(({ id }) => id === range)?.points ?? [], quote, range),
  }));
  const prices = toMarketPrices(quote, allSeries.find(({ id }) => id === '1D')?.points ?? []);

  for (const series of allSeries) transaction.set(getReference(getPriceSeriesPath(series.id)), series);
  for (const spot of Object.values(prices.spotPrices))
    transaction.set(getReference(getSpotPricePath(spot.metal)), spot);
  for (const rate of Object.values(prices.fxRates)) transaction.set(getReference(getFxRatePath(rate.currency)), rate);
  return prices;
}

/** Stores `quote` unless an equally recent one is stored. Returns the prices that are stored afterwards. */
export function storeQuote(quote: PriceQuote): Promise<MarketPrices> {
  return firestore.runTransaction(async (transaction) => {
    const storedPrices = await readMarketPrices(transaction);
    if (Object.values(storedPrices.spotPrices).some(({ asOf }) => asOf >= quote.time)) return storedPrices;
    return writeQuote(transaction, quote, await readDocuments(PRICE_RANGES.map(getPriceSeriesPath), transaction));
  });
}
