import type { Sale } from '@fineweight/core/sales/sale';
import type { ReactNode } from 'react';
import type { ChangeFeed } from '../../services/backend/useChangeFeed';

import { useStore } from 'jotai';
import { useMemo } from 'react';

import { createSaleChangesQuery } from '@fineweight/core/sales/queries';
import { useChangeFeed } from '../../services/backend/useChangeFeed';
import { useSession } from '../auth/session';
import { saleCursorAtom, storeSalesAtom } from './saleMirror';

/** Keeps the device's mirror of the sales equal to the server's. */
export function SaleSync(): ReactNode {
  const { uid } = useSession();
  const store = useStore();
  const feed = useMemo<ChangeFeed<Sale>>(
    () => ({
      getCursor: () => store.get(saleCursorAtom) ?? 0,
      createQuery: (afterRevision) => createSaleChangesQuery(uid, afterRevision),
      storePage: (afterRevision, sales) => store.set(storeSalesAtom, sales, sales.at(-1)?.revision ?? afterRevision),
    }),
    [store, uid],
  );
  useChangeFeed(feed);
  return null;
}
