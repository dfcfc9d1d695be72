import type { ScheduleFunction, ScheduleOptions } from 'firebase-functions/scheduler';
import type { PriceSource } from './priceSource';

import { onSchedule } from 'firebase-functions/scheduler';

import { getOldestQuoteTime, isQuoteStale } from '@fineweight/core/markets/prices';
import { storeQuote } from './storeQuote';
import { triggerPriceAlerts } from './triggerPriceAlerts';

/** A failed fetch rejects before anything is written, so the stored prices age into the stale badge. */
export async function refreshPrices(priceSource: PriceSource): Promise<void> {
  const prices = await storeQuote(await priceSource.fetchQuote());
  // An alert reports a price as current, which a closed market's last quote is not.
  if (!isQuoteStale(getOldestQuoteTime(prices) ?? 0, Date.now())) await triggerPriceAlerts(prices);
}

/** `createPriceSource` is called for each run, because secrets have no value while the functions are being loaded. */
export function createRefreshPricesJob(
  createPriceSource: () => PriceSource,
  options: Pick<ScheduleOptions, 'secrets'> = {},
): ScheduleFunction {
  return onSchedule({ schedule: '*/15 * * * *', timeoutSeconds: 540, ...options }, () =>
    refreshPrices(createPriceSource()),
  );
}
