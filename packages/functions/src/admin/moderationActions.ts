import type { ModerationAction } from '@fineweight/core/admin/moderation';
import type { Transaction } from 'firebase-admin/firestore';

import { getModerationActionPath } from '@fineweight/core/admin/moderation';
import { getUserPath } from '@fineweight/core/auth/user';
import { firestore, getReference, readDocument } from '../common/firebase';
import { hideListing, restoreListing, updateOpenListings } from '../marketplace/listingStatus';
import { notifyOwnerOfAction } from './moderationNotifications';

export type ActionDetails = Omit<ModerationAction, 'id' | 'adminId' | 'createdAt'>;

/** Keeps a suspended owner's listings hidden, including one that a dismissal has just restored, until it is lifted. */
async function syncListingsWithSuspension({ type, ownerId }: ModerationAction): Promise<void> {
  const owner = await readDocument(getUserPath(ownerId));
  if (owner?.status === 'suspended') {
    await updateOpenListings(ownerId, (transaction, listing) => hideListing(transaction, listing, 'suspension'));
  } else if (type === 'liftSuspension') {
    await updateOpenListings(ownerId, (transaction, listing) => {
      if (listing.statusReason === 'suspension') restoreListing(transaction, listing);
    });
  }
}

/**
 * Runs `applyAction` and its audit log entry in one transaction, once for each `actionId`. The steps after the
 * transaction are idempotent, so a retry completes them.
 */
export async function runModerationAction(
  actionId: string,
  adminId: string,
  applyAction: (transaction: Transaction) => Promise<ActionDetails>,
): Promise<null> {
  const path = getModerationActionPath(actionId);
  const action = await firestore.runTransaction(async (transaction) => {
    const storedAction = await readDocument(path, transaction);
    if (storedAction) return storedAction;
    const newAction = { ...(await applyAction(transaction)), id: actionId, adminId, createdAt: Date.now() };
    transaction.create(getReference(path), newAction);
    return newAction;
  });
  await syncListingsWithSuspension(action);
  await notifyOwnerOfAction(action);
  return null;
}
