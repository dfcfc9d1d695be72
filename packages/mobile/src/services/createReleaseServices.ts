import type { ReleaseConfig } from './releaseConfig';
import type { Services } from './services';

import { createBackend } from './backend/backend';
import { createDeviceServices } from './createDeviceServices';
import { createKeychainPersistence } from './keychain/keychainPersistence';
import { createNativeSocialSignIn } from './socialSignIn/nativeSocialSignIn';

export function createReleaseServices({ firebase, google, links }: ReleaseConfig): Services {
  const functionsUrl = `https://us-central1-${firebase.projectId}.cloudfunctions.net`;
  return {
    ...createDeviceServices(),
    backend: createBackend(firebase, functionsUrl, createKeychainPersistence()),
    socialSignIn: createNativeSocialSignIn(google),
    links,
  };
}
