import * as keychain from 'react-native-keychain';

import { keychainAuthentication } from './keychainAuthentication';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode' },
  ACCESSIBLE: { WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly' },
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED' },
  getGenericPassword: jest.fn(),
  isPasscodeAuthAvailable: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const authenticateOwner = () => keychainAuthentication.authenticateOwner('Unlock');

beforeEach(() => {
  jest.resetAllMocks();
  keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
  keychain.getGenericPassword.mockResolvedValue({ password: 'present' });
});

describe('keychainAuthentication', () => {
  it('confirms the owner by reading an entry that needs biometrics or the passcode', async () => {
    expect(await authenticateOwner()).toBe('confirmed');
    expect(keychain.setGenericPassword.mock.lastCall[2].accessControl).toBe('BiometryAnyOrDevicePasscode');
  });

  it('is unavailable on a device without a passcode', async () => {
    keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
    expect(await authenticateOwner()).toBe('unavailable');
  });

  it('fails when the entry is not returned', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);
    expect(await authenticateOwner()).toBe('failed');
  });

  it.each([
    ['getGenericPassword', 'E_AUTH_CANCELED', 'cancelled'],
    ['setGenericPassword', 'E_AUTH_CANCELED', 'cancelled'],
    ['getGenericPassword', 'E_BIOMETRIC_LOCKOUT', 'failed'],
    ['isPasscodeAuthAvailable', 'E_INTERNAL_ERROR', 'failed'],
  ])('maps a rejection of %s with %s to %s', async (functionName, code, expected) => {
    keychain[functionName].mockRejectedValue({ code });
    expect(await authenticateOwner()).toBe(expected);
  });
});
