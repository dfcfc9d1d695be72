import { signOut } from 'firebase/auth';
import { useStore } from 'jotai';
import { useCallback } from 'react';

import { useServices } from '../../services/services';
import { clearUserDataAtom, signedInUidAtom } from '../../services/state/storedAtom';

/**
 * Returns a function that signs out and removes the user's data from the device, without asking.
 * `stopWriters` runs before the removal and resolves once nothing more will be written.
 */
export function useEndSession(): (stopWriters?: () => Promise<void>) => Promise<void> {
  const { auth } = useServices().backend;
  const store = useStore();

  return useCallback(
    async (stopWriters) => {
      const uid = store.get(signedInUidAtom);
      await signOut(auth);
      await store.set(signedInUidAtom, null);
      await stopWriters?.();
      if (uid) await store.set(clearUserDataAtom, uid);
    },
    [auth, store],
  );
}
