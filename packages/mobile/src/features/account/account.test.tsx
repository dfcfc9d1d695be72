import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { reauthenticateWithCredential, signOut } from 'firebase/auth';

import { AppError } from '@fineweight/core/common/appError';
import { getUserKeyPrefix } from '@fineweight/core/common/keyValueStorage';
import { createMemoryStorage } from '@fineweight/core/test/memoryStorage';
import { answerPrompt } from '../../../test/answerPrompt';
import { renderScreen, TEST_UID } from '../../../test/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const mockDeleteAccount = jest.fn();

jest.mock('firebase/auth', () => ({
  EmailAuthProvider: { credential: (email, password) => ({ email, password }) },
  reauthenticateWithCredential: jest.fn(),
  signOut: jest.fn(),
}));
jest.mock('../../services/backend/useCallable', () => ({ useCallable: () => mockDeleteAccount }));

const APPLE_AUTHORIZATION = { credential: {}, authorizationCode: 'apple-code' };

async function renderDeleteAccount(providerId, authorization = null) {
  const currentUser = {
    uid: TEST_UID,
    email: 'kate@example.com',
    providerData: [{ providerId }],
    getIdToken: async () => 'id-token',
  };
  const storage = createMemoryStorage();
  await storage.setMany({ [`${getUserKeyPrefix(TEST_UID)}cache`]: '{}' });
  const services = {
    storage,
    backend: { auth: { currentUser, config: { apiKey: 'api-key' } } },
    socialSignIn: { providers: ['apple', 'google'], requestAuthorization: async () => authorization },
  };
  await renderScreen(<DeleteAccountScreen />, { services });
  return { storage };
}

async function submitDeletion(answer = 'Delete for good') {
  const passwordField = screen.queryByLabelText('Password');
  if (passwordField) await userEvent.paste(passwordField, 'secret');
  await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  await answerPrompt(answer);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Delete my account' })).not.toBeBusy());
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(reauthenticateWithCredential).mockResolvedValue({});
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
});

describe('DeleteAccountScreen', () => {
  it('says that a subscription must be cancelled in the store', async () => {
    await renderDeleteAccount('password');
    expect(screen.getByText(/cancel in the store where you bought it/)).toBeOnTheScreen();
  });

  it('deletes nothing without the confirmation', async () => {
    await renderDeleteAccount('password');
    await submitDeletion('Cancel');
    expect(mockDeleteAccount).not.toHaveBeenCalled();
  });

  it('deletes nothing after a wrong password', async () => {
    jest.mocked(reauthenticateWithCredential).mockRejectedValue({ code: 'auth/invalid-credential' });
    await renderDeleteAccount('password');
    await submitDeletion();
    expect(screen.getByText("That isn't your password.")).toBeOnTheScreen();
    expect(mockDeleteAccount).not.toHaveBeenCalled();
  });

  it("says when the provider's account is another one", async () => {
    jest.mocked(reauthenticateWithCredential).mockRejectedValue({ code: 'auth/user-mismatch' });
    await renderDeleteAccount('google.com', { credential: {} });
    await submitDeletion();
    expect(screen.getByText(/isn't the Google account/)).toBeOnTheScreen();
  });

  it("deletes nothing when the provider's prompt is cancelled", async () => {
    await renderDeleteAccount('google.com');
    await submitDeletion();
    expect(mockDeleteAccount).not.toHaveBeenCalled();
  });

  it('stays signed in when the server fails', async () => {
    mockDeleteAccount.mockRejectedValueOnce(new Error('Server fault.'));
    await renderDeleteAccount('password');
    await submitDeletion();
    expect(signOut).not.toHaveBeenCalled();
  });

  it('keeps the password when the connection is lost', async () => {
    mockDeleteAccount.mockRejectedValueOnce(new AppError('offline', 'No connection.'));
    await renderDeleteAccount('password');
    await submitDeletion();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
  });

  it('ignores a tap while the deletion is pending', async () => {
    mockDeleteAccount.mockReturnValueOnce(new Promise(() => undefined));
    await renderDeleteAccount('apple.com', APPLE_AUTHORIZATION);
    await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
    await answerPrompt('Delete for good');
    await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
    expect(screen.queryByText('Delete your account?')).toBeNull();
  });

  it("signs out and clears the user's data from the device", async () => {
    const { storage } = await renderDeleteAccount('password');
    await submitDeletion();
    expect(signOut).toHaveBeenCalled();
    expect((await storage.getAllKeys()).filter((key) => key.includes(TEST_UID))).toEqual([]);
  });

  it('revokes an Apple sign-in with its authorization code', async () => {
    await renderDeleteAccount('apple.com', APPLE_AUTHORIZATION);
    await submitDeletion();
    const [[, { body }]] = jest.mocked(fetch).mock.calls;
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'id-token',
    });
  });

  it('deletes the account and says what to do when the revocation fails', async () => {
    jest.mocked(fetch).mockResolvedValue({ ok: false, status: 400 });
    await renderDeleteAccount('apple.com', APPLE_AUTHORIZATION);
    await submitDeletion();
    expect(mockDeleteAccount).toHaveBeenCalled();
    expect(await screen.findByText(/remove Fineweight under Sign in with Apple/)).toBeOnTheScreen();
  });
});
