import type { MarketPrices } from '@fineweight/core/markets/prices';

import { useAtomValue } from 'jotai';

import { getOldestQuoteTime, isQuoteStale, marketPricesSchema } from '@fineweight/core/markets/prices';
import { createStoredAtom } from '../../services/state/storedAtom';
import { useNow } from '../../ui/useNow';

export const marketPricesAtom = createStoredAtom<MarketPrices>({
  key: 'marketPrices.v1',
  scope: 'device',
  schema: marketPricesSchema,
  defaultValue: { spotPrices: {}, fxRates: {} },
});

/** The latest spot prices and exchange rates, cached for offline use. */
export function useMarketPrices(): MarketPrices {
  return useAtomValue(marketPricesAtom);
}

export function useArePricesStale(): boolean {
  const oldestQuoteTime = getOldestQuoteTime(useMarketPrices());
  const now = useNow();
  return oldestQuoteTime !== null && isQuoteStale(oldestQuoteTime, now);
}
