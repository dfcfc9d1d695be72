import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keychainStorage } from './keychainPersistence';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'ThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('stores the session in an entry that stays on this device', async () => {
  setGenericPassword.mockResolvedValue({ service: 'key' });
  await keychainStorage.setItem('key', 'token');
  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', { service: 'key', accessible: 'ThisDeviceOnly' });
});

it.each([
  [{ password: 'token' }, 'token'],
  [false, null],
])('reads the keychain result %j as %j', async (entry, expected) => {
  getGenericPassword.mockResolvedValue(entry);
  expect(await keychainStorage.getItem('key')).toBe(expected);
});

it('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);
  await expect(keychainStorage.setItem('key', 'token')).rejects.toThrow('refused');
});
