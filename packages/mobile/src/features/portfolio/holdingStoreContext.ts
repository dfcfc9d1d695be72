import type { HoldingSnapshot, HoldingStore } from '@fineweight/core/portfolio/sync/holdingStore';
import type { LocalHolding } from '@fineweight/core/portfolio/sync/mutationQueue';

import { createContext, use, useMemo, useSyncExternalStore } from 'react';

export const HoldingStoreContext = createContext<HoldingStore | null>(null);

export function useHoldingStore(): HoldingStore {
  const store = use(HoldingStoreContext);
  if (!store) throw new Error('useHoldingStore must be called below HoldingStoreProvider.');
  return store;
}

export function useHoldingSnapshot(): HoldingSnapshot {
  const store = useHoldingStore();
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}

/** Returns undefined while the mirror is being read, and null when there is no such holding. */
export function useHolding(holdingId: string | undefined): LocalHolding | null | undefined {
  const { holdings } = useHoldingSnapshot();
  return useMemo(
    () => (holdings ? (holdings.find(({ id }) => id === holdingId) ?? null) : undefined),
    [holdingId, holdings],
  );
}
