import type { ListingSeller } from '@fineweight/core/marketplace/listing';
import type { Transaction } from 'firebase-admin/firestore';

import { isDeepStrictEqual } from 'node:util';
import { onDocumentUpdated } from 'firebase-functions/firestore';

import { getProfilePath, getReputationPath } from '@fineweight/core/auth/profile';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { createSellerListingsQuery, OPEN_STATUSES } from '@fineweight/core/marketplace/queries';
import { runQuery } from '../common/buildQuery';
import { firestore, getReference, readDocument } from '../common/firebase';

/** Returns null for a deleted user. */
export async function readListingSeller(uid: string, transaction?: Transaction): Promise<ListingSeller | null> {
  const [profile, reputation] = await Promise.all([
    readDocument(getProfilePath(uid), transaction),
    readDocument(getReputationPath(uid), transaction),
  ]);
  return profile && reputation
    ? { displayName: profile.displayName, isVerifiedDealer: reputation.isVerifiedDealer }
    : null;
}

/** Copies the seller's current name and badge to their open listings. */
export function refreshListingSeller(uid: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const listings = await runQuery(createSellerListingsQuery(uid, OPEN_STATUSES), transaction);
    const seller = listings.length > 0 ? await readListingSeller(uid, transaction) : null;
    if (!seller) return;
    for (const { id } of listings.filter((listing) => !isDeepStrictEqual(listing.seller, seller))) {
      transaction.update(getReference(getListingPath(id)), { seller });
    }
  });
}

// The app writes profiles directly, so only a trigger sees every change of name.
export const refreshListingsOnProfileUpdate = onDocumentUpdated(
  { document: 'profiles/{uid}', retry: true },
  ({ params }) => refreshListingSeller(params.uid),
);

export const refreshListingsOnReputationUpdate = onDocumentUpdated(
  { document: 'reputations/{uid}', retry: true },
  ({ params }) => refreshListingSeller(params.uid),
);
