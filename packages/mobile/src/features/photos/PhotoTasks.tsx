import type { ReactNode } from 'react';

import { useEffect } from 'react';

import { useServices } from '../../services/services';
import { useSession } from '../auth/session';
import { useHoldingStore } from '../portfolio/holdingStoreContext';
import { CameraHost } from './CameraHost';
import { removeExpiredPhotos } from './removeExpiredPhotos';

export function PhotoTasks(): ReactNode {
  const { fileSystem } = useServices();
  const { uid } = useSession();
  const holdingStore = useHoldingStore();

  useEffect(() => {
    // A failure leaves the files for the next start.
    removeExpiredPhotos(fileSystem, uid, holdingStore.getSnapshot().queue, Date.now()).catch(() => undefined);
  }, [fileSystem, holdingStore, uid]);

  return <CameraHost />;
}
