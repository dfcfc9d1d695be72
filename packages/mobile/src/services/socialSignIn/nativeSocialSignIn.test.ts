import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createNativeSocialSignIn } from './nativeSocialSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signOut: jest.fn(), signIn: jest.fn() },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    Error: { CANCELED: '1001' },
  },
}));

const { requestAuthorization } = createNativeSocialSignIn({ webClientId: 'web', iosClientId: 'ios' });

describe('Google sign-in', () => {
  it('returns a credential with the id token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
    expect((await requestAuthorization('google')).credential).toMatchObject({
      providerId: 'google.com',
      idToken: 'token',
    });
  });

  it('returns null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await requestAuthorization('google')).toBeNull();
  });

  it('rejects when Play services are missing', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });
    await expect(requestAuthorization('google')).rejects.toMatchObject({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });
  });
});

describe('Apple sign-in', () => {
  it('returns a credential with the raw nonce, and the authorization code', async () => {
    appleAuth.performRequest.mockResolvedValue({ identityToken: 'token', nonce: 'nonce', authorizationCode: 'code' });
    expect(await requestAuthorization('apple')).toMatchObject({
      credential: { idToken: 'token', nonce: 'nonce' },
      authorizationCode: 'code',
    });
  });

  it('returns null when the user cancels', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });
    expect(await requestAuthorization('apple')).toBeNull();
  });

  it('rejects when the request fails', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1004' });
    await expect(requestAuthorization('apple')).rejects.toEqual({ code: '1004' });
  });
});
