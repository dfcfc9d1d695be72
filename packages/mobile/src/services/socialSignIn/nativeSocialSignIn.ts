import type { SocialAuthorization, SocialSignIn } from './socialSignIn';

import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider, OAuthProvider } from 'firebase/auth';

export interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

async function requestGoogleAuthorization(): Promise<SocialAuthorization | null> {
  await GoogleSignin.hasPlayServices();
  // Without this the library reuses the previous account and shows no account chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  return response.type === 'success' ? { credential: GoogleAuthProvider.credential(response.data.idToken) } : null;
}

async function requestAppleAuthorization(): Promise<SocialAuthorization | null> {
  try {
    const { identityToken, nonce, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
    if (!identityToken) throw new Error('The Apple sign-in response has no identityToken.');
    const credential = new OAuthProvider('apple.com').credential({ idToken: identityToken, rawNonce: nonce });
    return { credential, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}

export function createNativeSocialSignIn(googleClientIds: GoogleClientIds): SocialSignIn {
  GoogleSignin.configure(googleClientIds);
  return {
    providers: appleAuth.isSupported ? ['apple', 'google'] : ['google'],
    requestAuthorization: (provider) =>
      provider === 'apple' ? requestAppleAuthorization() : requestGoogleAuthorization(),
  };
}
