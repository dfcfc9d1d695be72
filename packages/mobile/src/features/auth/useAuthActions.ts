import type { Credentials } from '@fineweight/core/auth/credentials';
import type { SocialProvider } from '../../services/socialSignIn/socialSignIn';

import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { throwAppError, toAppError } from '../../services/backend/toAppError';
import { useServices } from '../../services/services';

export interface AuthActions {
  signIn: (credentials: Credentials) => Promise<unknown>;
  signUp: (credentials: Credentials) => Promise<unknown>;
  signInWithProvider: (provider: SocialProvider) => Promise<void>;
  sendPasswordReset: (email: string) => Promise<void>;
}

export function useAuthActions(): AuthActions {
  const {
    backend: { auth },
    socialSignIn,
  } = useServices();
  return {
    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password).catch(throwAppError),
    signUp: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password).catch(throwAppError),
    async signInWithProvider(provider) {
      const authorization = await socialSignIn.requestAuthorization(provider);
      if (authorization) await signInWithCredential(auth, authorization.credential).catch(throwAppError);
    },
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        // An unknown address gets the same answer as a known one, so the form does not reveal who has an account.
        if (toAppError(error).code !== 'invalidCredentials') throwAppError(error);
      }),
  };
}
