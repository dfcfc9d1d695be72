// Every step is idempotent and finds its remaining work by query, so an interrupted purge resumes by running again.
import type { UidFieldName } from '@fineweight/core/account/queries';
import type { DocumentReference } from 'firebase-admin/firestore';

import { FieldValue } from 'firebase-admin/firestore';

import { createAllConversationsQuery, createUidFieldQuery } from '@fineweight/core/account/queries';
import { getSuspensionPath } from '@fineweight/core/admin/moderation';
import { getProfilePath, getReputationPath } from '@fineweight/core/auth/profile';
import { getDeletedUserPath, getUserPath } from '@fineweight/core/auth/user';
import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { getDealerApplicationPath } from '@fineweight/core/dealers/dealerApplication';
import { getQuoteRequestPath } from '@fineweight/core/dealers/quote';
import { getConversationPath, getCounterpartId } from '@fineweight/core/messages/conversation';
import { drainQuery, runQuery } from '../common/buildQuery';
import { deleteDocumentTree } from '../common/deleteDocumentTree';
import { auth, firestore, readDocument } from '../common/firebase';
import { deletePostTree } from '../community/posts';
import { deleteSellerListings } from '../marketplace/listingStatus';
import { deleteUserPhotos } from '../photos/deletePhotos';

/** `auth.deleteUsers` would tolerate a missing user, but it is limited to one request a second and does not throw. */
async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** Deletes a comment or like and decrements the counter of its post, if the post still exists. */
function deleteCountedDocument(
  reference: DocumentReference<unknown>,
  counterField: 'commentCount' | 'likeCount',
): Promise<void> {
  const postReference = reference.parent.parent;
  return firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) return;
    transaction.delete(reference);
    // This read takes no lock, so a page of comments on one post does not contend for it.
    if (postReference && (await postReference.get()).exists) {
      transaction.update(postReference, { [counterField]: FieldValue.increment(-1) });
    }
  });
}

/** A conversation stays for the counterpart, and is deleted with its quote request once both users are deleted. */
async function deleteAbandonedConversations(uid: string): Promise<void> {
  let conversations = await runQuery(createAllConversationsQuery(uid, undefined));
  while (conversations.length > 0) {
    for (const conversation of conversations) {
      if (!(await readDocument(getDeletedUserPath(getCounterpartId(conversation, uid))))) continue;
      if (conversation.quoteId) await firestore.doc(getQuoteRequestPath(conversation.quoteId)).delete();
      await deleteDocumentTree(getConversationPath(conversation.id));
    }
    conversations = await runQuery(createAllConversationsQuery(uid, conversations.at(-1)?.id));
  }
}

/** Deletes the sign-in and everything that other users can browse. */
export async function purgePublicData(uid: string): Promise<void> {
  await Promise.all([
    deleteAuthUser(uid),
    deleteDocumentTree(getProfilePath(uid)),
    firestore.doc(getReputationPath(uid)).delete(),
    firestore.doc(getDealerPath(uid)).delete(),
    deleteSellerListings(uid),
    drainQuery(createUidFieldQuery('postAuthor', uid), ({ id }) => deletePostTree(id)),
  ]);
  await drainQuery(createUidFieldQuery('commentAuthor', uid), ({ ref }) => deleteCountedDocument(ref, 'commentCount'));
}

const DELETED_BY_UID_FIELD: UidFieldName[] = [
  'notificationSender',
  'receiptOwner',
  'reporter',
  'reportOwner',
  'reportCaseOwner',
  'moderationOwner',
];

/** Deletes everything of the user's. docs/account-deletion.md lists what other users keep. */
export async function purgeAccount(uid: string): Promise<void> {
  await purgePublicData(uid);
  await deleteUserPhotos(uid);
  await drainQuery(createUidFieldQuery('likeUser', uid), ({ ref }) => deleteCountedDocument(ref, 'likeCount'));
  for (const uidFieldName of DELETED_BY_UID_FIELD) {
    await drainQuery(createUidFieldQuery(uidFieldName, uid), ({ ref }) => ref.delete());
  }
  await firestore.doc(getDealerApplicationPath(uid)).delete();
  await firestore.doc(getSuspensionPath(uid)).delete();
  await deleteAbandonedConversations(uid);
  await deleteDocumentTree(getUserPath(uid));
}
