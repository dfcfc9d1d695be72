import { getReputationPath } from '@fineweight/core/auth/profile';
import { getUserPath } from '@fineweight/core/auth/user';
import { readActiveUser } from '../common/activeUser';
import { auth, firestore, getReference, readDocument } from '../common/firebase';

/**
 * Grants or revokes the admin role of the account with `email` and returns its uid. No callable exposes this: only
 * the operator's script does, with the project's credentials.
 */
export async function setAdminRole(email: string, isAdmin: boolean): Promise<string> {
  const { uid } = await auth.getUserByEmail(email);
  await firestore.runTransaction(async (transaction) => {
    await readActiveUser(uid, transaction);
    const reputation = await readDocument(getReputationPath(uid), transaction);
    const ordinaryRole = reputation?.isVerifiedDealer ? 'dealer' : 'member';
    transaction.update(getReference(getUserPath(uid)), { role: isAdmin ? 'admin' : ordinaryRole });
  });
  return uid;
}
