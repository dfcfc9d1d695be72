import type { Transaction } from 'firebase-admin/firestore';

import { getUserPath } from '@fineweight/core/auth/user';
import { AppError } from '@fineweight/core/common/appError';
import { getBlockedUserPath } from '@fineweight/core/messages/blockedUser';
import { readDocument, readDocuments } from '../common/firebase';

export async function hasBlocked(uid: string, otherUid: string, transaction?: Transaction): Promise<boolean> {
  return (await readDocument(getBlockedUserPath(uid, otherUid), transaction)) !== undefined;
}

/** True when the recipient's account is active and neither user has blocked the other. */
export async function canContact(senderUid: string, recipientUid: string): Promise<boolean> {
  const [recipient, blocks] = await Promise.all([
    readDocument(getUserPath(recipientUid)),
    readDocuments([getBlockedUserPath(senderUid, recipientUid), getBlockedUserPath(recipientUid, senderUid)]),
  ]);
  return recipient?.status === 'active' && blocks.length === 0;
}

/** One error code covers every cause, so that a sender cannot tell a block from a suspension. */
export async function assertCanContact(senderUid: string, recipientUid: string): Promise<void> {
  if (await canContact(senderUid, recipientUid)) return;
  throw new AppError('recipientUnavailable', `User ${senderUid} cannot contact user ${recipientUid}.`);
}
