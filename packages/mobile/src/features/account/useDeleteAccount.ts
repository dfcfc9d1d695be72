import type { User } from 'firebase/auth';
import type { SocialAuthorization, SocialProvider } from '../../services/socialSignIn/socialSignIn';

import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';

import { deleteAccountContract } from '@fineweight/core/account/contracts';
import { AppError } from '@fineweight/core/common/appError';
import { throwAppError } from '../../services/backend/toAppError';
import { useCallable } from '../../services/backend/useCallable';
import { useServices } from '../../services/services';
import { usePrompts } from '../../ui/prompts';
import { showToast } from '../../ui/toast';
import { useEndSession } from '../auth/useEndSession';
import { useHoldingStore } from '../portfolio/holdingStoreContext';
import { revokeAppleSignIn } from './revokeAppleSignIn';

export type SignInMethod = SocialProvider | 'password';

export interface AccountDeletion {
  signInMethod: SignInMethod;
  /** Confirms, signs in again and deletes. `password` is ignored for a social sign-in. */
  deleteAccount: (password: string) => Promise<void>;
}

/** Apple comes first when several are linked, because revoking it needs a fresh authorization from Apple. */
function getSignInMethod(user: User | null, availableProviders: SocialProvider[]): SignInMethod {
  const isLinked = (provider: SocialProvider): boolean =>
    availableProviders.includes(provider) &&
    Boolean(user?.providerData.some(({ providerId }) => providerId === `${provider}.com`));
  return (['apple', 'google'] as const).find(isLinked) ?? 'password';
}

export function useDeleteAccount(): AccountDeletion {
  const {
    backend: { auth },
    socialSignIn,
  } = useServices();
  const { confirmAction } = usePrompts();
  const holdingStore = useHoldingStore();
  const endSession = useEndSession();
  const callDeleteAccount = useCallable(deleteAccountContract);
  const signInMethod = getSignInMethod(auth.currentUser, socialSignIn.providers);

  /** Resolves to null when the user cancels the provider's prompt. */
  async function signInAgain(user: User, password: string): Promise<SocialAuthorization | null> {
    const authorization =
      signInMethod === 'password'
        ? { credential: EmailAuthProvider.credential(user.email ?? '', password) }
        : await socialSignIn.requestAuthorization(signInMethod);
    if (authorization) await reauthenticateWithCredential(user, authorization.credential).catch(throwAppError);
    return authorization;
  }

  /** Resolves to false when the revocation fails. That must not prevent the deletion. */
  async function revokeAuthorization(user: User, { authorizationCode }: SocialAuthorization): Promise<boolean> {
    if (!authorizationCode) return true;
    return revokeAppleSignIn(auth.config.apiKey, user, authorizationCode).then(
      () => true,
      () => false,
    );
  }

  async function deleteAccount(password: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: "Your stack and everything else in it is erased. This can't be undone.",
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const user = auth.currentUser;
    if (!user) throw new AppError('unauthenticated', 'auth.currentUser is null.');
    const authorization = await signInAgain(user, password);
    if (!authorization) return;

    const isRevoked = await revokeAuthorization(user, authorization);
    await callDeleteAccount({});
    // `useAuthState` ends the session as soon as the rules refuse the user, which can precede the response.
    if (auth.currentUser?.uid === user.uid) await endSession(() => holdingStore.close());
    if (isRevoked) showToast('Your account is deleted');
    else showToast('Account deleted. Also remove Fineweight under Sign in with Apple in Settings.', { type: 'error' });
  }

  return { signInMethod, deleteAccount };
}
