import type { AuthenticationResult, DeviceAuthentication } from './deviceAuthentication';

import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'com.fineweight.app.lock';

/**
 * The system releases a protected entry only to the device's owner, so reading one is the proof. Its value is
 * irrelevant. Writing it afresh each time avoids a key that a change of fingerprints has invalidated.
 */
async function readProtectedEntry(promptTitle: string): Promise<boolean> {
  const options = {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title: promptTitle },
  };
  await resetGenericPassword({ service: SERVICE });
  // Android prompts on this write, and the authentication remains valid for the read. iOS prompts on the read.
  await setGenericPassword('owner', 'present', {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  });
  return Boolean(await getGenericPassword(options));
}

export const keychainAuthentication: DeviceAuthentication = {
  async authenticateOwner(promptTitle): Promise<AuthenticationResult> {
    try {
      if (!(await isPasscodeAuthAvailable())) return 'unavailable';
      return (await readProtectedEntry(promptTitle)) ? 'confirmed' : 'failed';
    } catch (error) {
      return (error as { code?: string }).code === ERROR_CODE.AUTH_CANCELED ? 'cancelled' : 'failed';
    }
  },
};
