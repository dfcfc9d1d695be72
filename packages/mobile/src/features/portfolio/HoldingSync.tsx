import type { HoldingRecord } from '@fineweight/core/portfolio/holding';
import type { ReactNode } from 'react';
import type { ChangeFeed } from '../../services/backend/useChangeFeed';

import { useEffect, useMemo } from 'react';

import { getPlanLimits } from '@fineweight/core/membership/plans';
import { syncHoldingsContract } from '@fineweight/core/portfolio/contracts';
import { createHoldingChangesQuery } from '@fineweight/core/portfolio/queries';
import { getRejectedHoldingIds } from '@fineweight/core/portfolio/sync/mutationQueue';
import { useCallable } from '../../services/backend/useCallable';
import { useChangeFeed } from '../../services/backend/useChangeFeed';
import { useRetryTimer } from '../../services/backend/useRetryTimer';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { showToast } from '../../ui/toast';
import { useSession } from '../auth/session';
import { useUploadHoldingPhotos } from '../photos/useUploadHoldingPhotos';
import { useHoldingSnapshot, useHoldingStore } from './holdingStoreContext';

function announceSuperseded({ name, isDeleted }: HoldingRecord): void {
  const outcome = isDeleted
    ? 'was deleted on another device'
    : 'has a newer change from another device, which was kept';
  showToast(`${name} ${outcome}.`, { type: 'info' });
}

function useChangeDownload(): void {
  const { uid } = useSession();
  const store = useHoldingStore();
  // Reading the mirror can reset the cursor, so the download waits for it.
  const isMirrorLoaded = useHoldingSnapshot().holdings !== null;
  const feed = useMemo<ChangeFeed<HoldingRecord>>(
    () => ({
      getCursor: () => store.getSnapshot().cursor,
      createQuery: (afterRevision) => createHoldingChangesQuery(uid, afterRevision),
      storePage: (afterRevision, records) => store.applyChangePage(afterRevision, records),
    }),
    [store, uid],
  );
  useChangeFeed(isMirrorLoaded ? feed : null);
}

function useQueueUpload(): void {
  const store = useHoldingStore();
  const { queue } = useHoldingSnapshot();
  const isOnline = useIsOnline();
  const syncHoldings = useCallable(syncHoldingsContract);
  const uploadHoldingPhotos = useUploadHoldingPhotos();
  const { retryCount, scheduleRetry, resetDelay } = useRetryTimer();

  useEffect(() => {
    if (!isOnline) return;
    store
      .pushMutations(
        async (mutations) => syncHoldings({ mutations: await uploadHoldingPhotos(mutations) }),
        announceSuperseded,
      )
      .then(resetDelay, scheduleRetry);
  }, [isOnline, queue, resetDelay, retryCount, scheduleRetry, store, syncHoldings, uploadHoldingPhotos]);
}

/** Resends the holdings that were over the limit when an upgrade or a deletion makes room. */
function useLimitRetry(): void {
  const { user } = useSession();
  const store = useHoldingStore();

  useEffect(() => {
    const hasRoom = user.holdingCount < getPlanLimits(user, Date.now()).holdings;
    const hasLimitedHoldings = getRejectedHoldingIds(store.getSnapshot().queue, 'limitReached').size > 0;
    if (hasRoom && hasLimitedHoldings) void store.retryLimitedHoldings();
  }, [store, user]);
}

export function HoldingSync(): ReactNode {
  useChangeDownload();
  useQueueUpload();
  useLimitRetry();
  return null;
}
