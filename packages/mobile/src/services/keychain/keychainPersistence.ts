import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

import { getReactNativePersistence } from 'firebase/auth';
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

declare module 'firebase/auth' {
  // The React Native build exports this function, but the package's type declarations omit it.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Stores each key as its own keychain entry. The entries are excluded from backups. */
export const keychainStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    const result = await setGenericPassword('session', value, { service: key, accessible });
    if (!result) throw new Error(`The keychain refused to store the entry ${key}.`);
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};

export function createKeychainPersistence(): Persistence {
  return getReactNativePersistence(keychainStorage);
}
