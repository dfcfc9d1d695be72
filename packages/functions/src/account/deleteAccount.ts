import type { DeletedUser } from '@fineweight/core/account/deletedUser';

import { deleteAccountContract, MAX_SIGN_IN_AGE_MS } from '@fineweight/core/account/contracts';
import { getDeletedUserPath, getUserPath } from '@fineweight/core/auth/user';
import { AppError } from '@fineweight/core/common/appError';
import { SECOND_MS } from '@fineweight/core/common/time';
import { defineSignedInCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { purgePublicData } from './purgeAccount';

/** From this commit on, the rules and every callable refuse the user's token. A repeat changes nothing. */
function markUserDeleted(uid: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if (await readDocument(getDeletedUserPath(uid), transaction)) return;
    const user = await readDocument(getUserPath(uid), transaction);
    const now = Date.now();
    const deletedUser: DeletedUser = { id: uid, requestedAt: now, purgeAt: now };
    transaction.create(getReference(getDeletedUserPath(uid)), deletedUser);
    if (user) transaction.update(getReference(getUserPath(uid)), { status: 'deleted' });
  });
}

/** A suspended user can call this too. */
export const deleteAccount = defineSignedInCallable(
  deleteAccountContract,
  async ({ uid, token }) => {
    const signInAgeMs = Date.now() - token.auth_time * SECOND_MS;
    if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
      throw new AppError(
        'recentSignInRequired',
        `The sign-in is ${signInAgeMs} ms old; the limit is ${MAX_SIGN_IN_AGE_MS}.`,
      );
    }
    await markUserDeleted(uid);
    await purgePublicData(uid);
    return null;
  },
  { timeoutSeconds: 300 },
);
