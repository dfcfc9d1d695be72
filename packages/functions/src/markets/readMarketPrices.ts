import type { MarketPrices } from '@fineweight/core/markets/prices';
import type { Transaction } from 'firebase-admin/firestore';

import { createMarketPrices } from '@fineweight/core/markets/prices';
import { createFxRatesQuery, createSpotPricesQuery } from '@fineweight/core/markets/queries';
import { runQuery } from '../common/buildQuery';

/** Reads the stored spot prices and exchange rates. Both are empty until the price job has succeeded once. */
export async function readMarketPrices(transaction?: Transaction): Promise<MarketPrices> {
  const [spotPrices, fxRates] = await Promise.all([
    runQuery(createSpotPricesQuery(), transaction),
    runQuery(createFxRatesQuery(), transaction),
  ]);
  return createMarketPrices(spotPrices, fxRates);
}
