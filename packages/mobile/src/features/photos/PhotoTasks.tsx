import type { ReactNode } from 'react';

import { useStore } from 'jotai';
import { useEffect } from 'react';

import { useServices } from '../../services/services';
import { storedTextsAtom } from '../../services/state/storedAtom';
import { useSession } from '../auth/session';
import { useHoldingStore } from '../portfolio/holdingStoreContext';
import { CameraHost } from './CameraHost';
import { removeExpiredPhotos } from './removeExpiredPhotos';

export function PhotoTasks(): ReactNode {
  const { fileSystem } = useServices();
  const { uid } = useSession();
  const holdingStore = useHoldingStore();
  const store = useStore();

  useEffect(() => {
    // Searching all stored state covers listing drafts and unsent messages without knowing their formats.
    const storedStateJson = JSON.stringify([holdingStore.getSnapshot().queue, store.get(storedTextsAtom)]);
    // A failure leaves the files for the next start.
    removeExpiredPhotos(fileSystem, uid, storedStateJson, Date.now()).catch(() => undefined);
  }, [fileSystem, holdingStore, store, uid]);

  return <CameraHost />;
}
