import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { isOnlineAtom } from '../services/connectivity/isOnline';
import { useServices } from '../services/services';

/** Passes the device's connection and foreground state to the libraries that fetch data. */
export function useConnectivitySync(): void {
  const { backend, connectivity } = useServices();
  const store = useStore();

  useEffect(
    () =>
      connectivity.subscribe((isOnline) => {
        if (isOnline === store.get(isOnlineAtom)) return;
        store.set(isOnlineAtom, isOnline);
        onlineManager.setOnline(isOnline);
        // Firestore cannot observe the connection on a phone, and would wait out a backoff of up to a minute.
        void (isOnline ? enableNetwork(backend.firestore) : disableNetwork(backend.firestore));
      }),
    [backend, connectivity, store],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
}
