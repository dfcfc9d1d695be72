import type { HoldingRecord } from '@fineweight/core/portfolio/holding';
import type { ReactNode } from 'react';

import { useEffect } from 'react';

import { getPlanLimits } from '@fineweight/core/membership/plans';
import { syncHoldingsContract } from '@fineweight/core/portfolio/contracts';
import { createHoldingChangesQuery } from '@fineweight/core/portfolio/queries';
import { getRejectedHoldingIds } from '@fineweight/core/portfolio/sync/mutationQueue';
import { subscribeToQuery } from '../../services/backend/subscriptions';
import { useCallable } from '../../services/backend/useCallable';
import { useRetryTimer } from '../../services/backend/useRetryTimer';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { useServices } from '../../services/services';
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

/** Downloads the holdings that changed after the cursor, one page at a time, then keeps listening. */
function useChangeFeed(): void {
  const { firestore } = useServices().backend;
  const { uid } = useSession();
  const store = useHoldingStore();
  const isMirrorLoaded = useHoldingSnapshot().holdings !== null;
  const { retryCount, scheduleRetry } = useRetryTimer();

  useEffect(() => {
    if (!isMirrorLoaded) return;
    let unsubscribe: () => void;

    function subscribeAfter(revision: number): void {
      const spec = createHoldingChangesQuery(uid, revision);
      unsubscribe = subscribeToQuery(firestore, spec, {
        onData(records) {
          if (records.length > 0) store.applyChangePage(revision, records).catch(scheduleRetry);
          const lastOfFullPage = records[spec.limit - 1];
          if (!lastOfFullPage) return;
          unsubscribe();
          subscribeAfter(lastOfFullPage.revision);
        },
        onError: scheduleRetry,
      });
    }

    subscribeAfter(store.getSnapshot().cursor);
    return () => unsubscribe();
  }, [firestore, isMirrorLoaded, retryCount, scheduleRetry, store, uid]);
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
  useChangeFeed();
  useQueueUpload();
  useLimitRetry();
  return null;
}
