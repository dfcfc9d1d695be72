import type { PricePoint, PriceRange, PriceSeries } from '@fineweight/core/markets/priceSeries';
import type { RemoteData } from '../../services/backend/remoteData';
import type { StoredAtom } from '../../services/state/storedAtom';

import { useQuery } from '@tanstack/react-query';
import { doc, getDocFromServer } from 'firebase/firestore';
import { useAtom } from 'jotai';
import { useMemo } from 'react';
import { z } from 'zod';

import {
  appendPricePoint,
  getIntervalIndex,
  getPriceSeriesPath,
  pricePointSchema,
  toPricePoint,
} from '@fineweight/core/markets/priceSeries';
import { toRemoteData } from '../../services/backend/remoteData';
import { throwAppError } from '../../services/backend/toAppError';
import { useServices } from '../../services/services';
import { createStoredAtom } from '../../services/state/storedAtom';
import { useMarketPrices } from './marketPrices';
import { useIsScreenVisible } from './useIsScreenVisible';

export const PRICE_SERIES_QUERY_KEY = 'priceSeries';

function createSeriesAtom(range: PriceRange): StoredAtom<PricePoint[] | null> {
  const schema = z.array(pricePointSchema).nullable();
  return createStoredAtom({ key: `priceSeries.${range}.v1`, scope: 'device', schema, defaultValue: null });
}

const SERIES_ATOMS: Record<PriceRange, StoredAtom<PricePoint[] | null>> = {
  '1D': createSeriesAtom('1D'),
  '1W': createSeriesAtom('1W'),
  '1M': createSeriesAtom('1M'),
  '1Y': createSeriesAtom('1Y'),
};

/**
 * Returns the cached series of `range`, ending at the latest spot prices. Its one document is read again only
 * when spot has moved into an interval that the cache lacks, and only while the screen is visible.
 */
export function usePriceSeries(range: PriceRange): RemoteData<PricePoint[]> {
  const { firestore } = useServices().backend;
  const [cachedPoints, setCachedPoints] = useAtom(SERIES_ATOMS[range]);
  const prices = useMarketPrices();
  const isVisible = useIsScreenVisible();

  const latestPoint = useMemo(() => toPricePoint(prices), [prices]);
  const latestIntervalIndex = getIntervalIndex(latestPoint?.time ?? 0, range);
  const isCacheCurrent = cachedPoints?.some(({ time }) => getIntervalIndex(time, range) >= latestIntervalIndex);

  async function downloadSeries(): Promise<null> {
    const snapshot = await getDocFromServer(doc(firestore, getPriceSeriesPath(range))).catch(throwAppError);
    await setCachedPoints((snapshot.data() as PriceSeries | undefined)?.points ?? []);
    return null;
  }

  const { error, isFetching, refetch } = useQuery({
    queryKey: [PRICE_SERIES_QUERY_KEY, range, latestIntervalIndex],
    queryFn: downloadSeries,
    enabled: isVisible && !isCacheCurrent,
  });
  const points = useMemo(
    () => (cachedPoints && latestPoint ? appendPricePoint(cachedPoints, latestPoint, range) : cachedPoints),
    [cachedPoints, latestPoint, range],
  );
  return toRemoteData({ data: points ?? undefined, error, isFetching, refetch });
}
