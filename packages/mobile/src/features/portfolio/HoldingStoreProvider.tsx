import type { ReactNode } from 'react';

import { useEffect, useState } from 'react';

import { HoldingStore } from '@fineweight/core/portfolio/sync/holdingStore';
import { useServices } from '../../services/services';
import { Splash } from '../../ui/Splash';
import { useSession } from '../auth/session';
import { HoldingStoreContext } from './holdingStoreContext';

export interface HoldingStoreProviderProps {
  children: ReactNode;
}

/** Opens the signed-in user's holding store. A storage failure reaches the error boundary. */
export function HoldingStoreProvider({ children }: HoldingStoreProviderProps): ReactNode {
  const { storage } = useServices();
  const { uid } = useSession();
  const [store, setStore] = useState<HoldingStore>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    HoldingStore.open(storage, uid).then(setStore, setError);
  }, [storage, uid]);

  // This runs after the Dashboard has rendered from the stored summary.
  useEffect(() => {
    store?.loadHoldings().catch(setError);
    return () => void store?.close();
  }, [store]);

  if (error) throw error;
  return store ? <HoldingStoreContext value={store}>{children}</HoldingStoreContext> : <Splash />;
}
