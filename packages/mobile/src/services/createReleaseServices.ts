import type { ReleaseConfig } from './releaseConfig';
import type { Services } from './services';

import { createBackend } from './backend/backend';
import NativeBilling from './billing/NativeBilling';
import { createStoreBilling } from './billing/storeBilling';
import { createDeviceServices } from './createDeviceServices';
import { createKeychainPersistence } from './keychain/keychainPersistence';
import { createFunctionsMediaStore } from './mediaStore/functionsMediaStore';
import { createNativeSocialSignIn } from './socialSignIn/nativeSocialSignIn';

export function createReleaseServices({ firebase, google, links }: ReleaseConfig): Services {
  const functionsUrl = `https://us-central1-${firebase.projectId}.cloudfunctions.net`;
  const deviceServices = createDeviceServices();
  const backend = createBackend(firebase, functionsUrl, createKeychainPersistence());
  return {
    ...deviceServices,
    backend,
    mediaStore: createFunctionsMediaStore(backend, deviceServices.fileSystem),
    socialSignIn: createNativeSocialSignIn(google),
    billing: createStoreBilling(NativeBilling),
    links,
  };
}
