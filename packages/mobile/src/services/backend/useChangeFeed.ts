import type { QuerySpec } from '@fineweight/core/common/query';

import { useEffect } from 'react';

import { useServices } from '../services';
import { subscribeToQuery } from './subscriptions';
import { useRetryTimer } from './useRetryTimer';

export interface ChangeFeed<Document> {
  /** The revision up to which the device has every change. */
  getCursor: () => number;
  createQuery: (afterRevision: number) => QuerySpec<Document>;
  /** Receives every change after `afterRevision` that the page holds, again whenever the page changes. */
  storePage: (afterRevision: number, documents: Document[]) => Promise<void>;
}

/** Downloads the documents that changed after the cursor, a page at a time, then keeps listening. Memoize `feed`. */
export function useChangeFeed<Document extends { revision: number }>(feed: ChangeFeed<Document> | null): void {
  const { firestore } = useServices().backend;
  const { retryCount, scheduleRetry } = useRetryTimer();

  useEffect(() => {
    if (!feed) return;
    const { getCursor, createQuery, storePage } = feed;
    let unsubscribe: () => void;

    function subscribeAfter(revision: number): void {
      const spec = createQuery(revision);
      unsubscribe = subscribeToQuery(firestore, spec, {
        onData(documents) {
          storePage(revision, documents).catch(scheduleRetry);
          const lastOfFullPage = documents[spec.limit - 1];
          if (!lastOfFullPage) return;
          unsubscribe();
          subscribeAfter(lastOfFullPage.revision);
        },
        onError: scheduleRetry,
      });
    }

    subscribeAfter(getCursor());
    return () => unsubscribe();
  }, [feed, firestore, retryCount, scheduleRetry]);
}
