import type { QuerySpec } from '@fineweight/core/common/query';
import type { Firestore } from 'firebase/firestore';
import type { RemoteData } from '../../../services/backend/remoteData';

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getDocsFromServer } from 'firebase/firestore';
import { useSetAtom } from 'jotai';

import { AppError } from '@fineweight/core/common/appError';
import { MINUTE_MS } from '@fineweight/core/common/time';
import { createMarketPrices } from '@fineweight/core/markets/prices';
import { createFxRatesQuery, createSpotPricesQuery } from '@fineweight/core/markets/queries';
import { buildQuery } from '../../../services/backend/buildQuery';
import { toRemoteData } from '../../../services/backend/remoteData';
import { throwAppError } from '../../../services/backend/toAppError';
import { useIsOnline } from '../../../services/connectivity/isOnline';
import { useServices } from '../../../services/services';
import { marketPricesAtom } from '../marketPrices';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { PRICE_SERIES_QUERY_KEY } from '../usePriceSeries';

const REFRESH_INTERVAL_MS = MINUTE_MS;

export interface PriceRefresh {
  /** The state of the download. The prices themselves go to the cache that `useMarketPrices` reads. */
  download: RemoteData<null>;
  refresh: () => Promise<unknown>;
}

async function fetchDocuments<Document>(firestore: Firestore, spec: QuerySpec<Document>): Promise<Document[]> {
  const snapshot = await getDocsFromServer(buildQuery(firestore, spec)).catch(throwAppError);
  return snapshot.docs.map((document) => document.data());
}

/** Downloads the prices every minute while the screen is visible, which also covers a listener that has failed. */
export function usePriceRefresh(): PriceRefresh {
  const { firestore } = useServices().backend;
  const queryClient = useQueryClient();
  const setMarketPrices = useSetAtom(marketPricesAtom);
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();

  async function downloadPrices(): Promise<null> {
    const [spotPrices, fxRates] = await Promise.all([
      fetchDocuments(firestore, createSpotPricesQuery()),
      fetchDocuments(firestore, createFxRatesQuery()),
    ]);
    await setMarketPrices(createMarketPrices(spotPrices, fxRates));
    // This repeats only the download of a visible series whose cache is still behind.
    void queryClient.invalidateQueries({ queryKey: [PRICE_SERIES_QUERY_KEY] }, { cancelRefetch: false });
    return null;
  }

  const result = useQuery({
    queryKey: ['marketPrices'],
    queryFn: downloadPrices,
    enabled: isVisible,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  async function refreshPrices(): Promise<unknown> {
    if (!isOnline) throw new AppError('offline', 'Refreshing the prices needs a connection.');
    return result.refetch({ throwOnError: true });
  }

  return { download: toRemoteData(result), refresh: refreshPrices };
}
