import type { ModerationAction } from '@fineweight/core/admin/moderation';
import type { Transaction } from 'firebase-admin/firestore';

import { getModerationActionPath } from '@fineweight/core/admin/moderation';
import { getUserPath } from '@fineweight/core/auth/user';
import { firestore, getReference, readDocument } from '../common/firebase';
import { hideListing, restoreListing, updateOpenListings } from '../marketplace/listingStatus';
import { notifyOwnerOfAction } from './moderationNotifications';

export type ActionDetails = Omit<ModerationAction, 'id' | 'adminId' | 'createdAt'>;

/** Hides the listings of a suspended seller, and restores them once the seller is active. */
async function syncListingsWithSuspension(sellerId: string): Promise<void> {
  const seller = await readDocument(getUserPath(sellerId));
  await updateOpenListings(sellerId, (transaction, listing) => {
    if (seller?.status === 'suspended') hideListing(transaction, listing, 'suspension');
    if (seller?.status === 'active' && listing.statusReason === 'suspension') restoreListing(transaction, listing);
  });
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
  await syncListingsWithSuspension(action.ownerId);
  await notifyOwnerOfAction(action);
  return null;
}
