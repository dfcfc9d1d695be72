import type { ReactNode } from 'react';

import { useStore } from 'jotai';
import { useEffect } from 'react';

import { createSaleChangesQuery } from '@fineweight/core/sales/queries';
import { subscribeToQuery } from '../../services/backend/subscriptions';
import { useRetryTimer } from '../../services/backend/useRetryTimer';
import { useServices } from '../../services/services';
import { useSession } from '../auth/session';
import { saleCursorAtom, storeSalesAtom } from './saleMirror';

/** Downloads the sales that changed after the cursor, one page at a time, then keeps listening. */
export function SaleSync(): ReactNode {
  const { firestore } = useServices().backend;
  const { uid } = useSession();
  const store = useStore();
  const { retryCount, scheduleRetry } = useRetryTimer();

  useEffect(() => {
    let unsubscribe: () => void;

    function subscribeAfter(revision: number): void {
      const spec = createSaleChangesQuery(uid, revision);
      unsubscribe = subscribeToQuery(firestore, spec, {
        onData(sales) {
          const cursor = sales.at(-1)?.revision ?? revision;
          store.set(storeSalesAtom, sales, cursor).catch(scheduleRetry);
          if (sales.length < spec.limit) return;
          unsubscribe();
          subscribeAfter(cursor);
        },
        onError: scheduleRetry,
      });
    }

    subscribeAfter(store.get(saleCursorAtom) ?? 0);
    return () => unsubscribe();
  }, [firestore, retryCount, scheduleRetry, store, uid]);

  return null;
}
