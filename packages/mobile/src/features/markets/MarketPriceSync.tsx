import type { ReactNode } from 'react';

import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { createMarketPrices } from '@fineweight/core/markets/prices';
import { createFxRatesQuery, createSpotPricesQuery } from '@fineweight/core/markets/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { useIsAppActive } from '../../ui/useIsAppActive';
import { marketPricesAtom } from './marketPrices';

/** Keeps the cached prices and rates equal to the server's while the app is in the foreground. */
export function MarketPriceSync(): ReactNode {
  const isAppActive = useIsAppActive();
  const spotPrices = getReadyData(useLiveQuery(isAppActive ? createSpotPricesQuery() : null));
  const fxRates = getReadyData(useLiveQuery(isAppActive ? createFxRatesQuery() : null));
  const setMarketPrices = useSetAtom(marketPricesAtom);
  useEffect(() => {
    if (spotPrices && fxRates) void setMarketPrices(createMarketPrices(spotPrices, fxRates));
  }, [fxRates, setMarketPrices, spotPrices]);
  return null;
}
