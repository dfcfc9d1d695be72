// The only writers of a listing's status and reservation. Each takes a listing that was read in `transaction`,
// only writes, and does nothing when the listing is already in the requested state.
import type { Listing, ListingStatus } from '@fineweight/core/marketplace/listing';
import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@fineweight/core/common/appError';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { createSellerListingsQuery, OPEN_STATUSES } from '@fineweight/core/marketplace/queries';
import { runQuery } from '../common/buildQuery';
import { firestore, getReference, readDocument } from '../common/firebase';

type ListingState = Pick<Listing, 'status' | 'statusReason' | 'acceptedOfferId'>;

function updateState(transaction: Transaction, { id }: Listing, state: Partial<ListingState>): void {
  transaction.update(getReference(getListingPath(id)), { ...state, updatedAt: Date.now() });
}

export function assertListingActive({ id, status }: Listing): void {
  if (status !== 'active') throw new AppError('listingUnavailable', `Listing ${id} has status ${status}.`);
}

/** Reads a listing in any status. */
export async function readListing(listingId: string, transaction?: Transaction): Promise<Listing> {
  const listing = await readDocument(getListingPath(listingId), transaction);
  if (!listing) throw new AppError('listingUnavailable', `Listing ${listingId} does not exist.`);
  return listing;
}

/** Refuses a hidden or removed listing. */
export function setListingSold(transaction: Transaction, listing: Listing): void {
  if (listing.status === 'sold') return;
  assertListingActive(listing);
  updateState(transaction, listing, { status: 'sold', acceptedOfferId: null });
}

/** Affects only an active listing. */
export function hideListing(
  transaction: Transaction,
  listing: Listing,
  reason: 'reports' | 'suspension' = 'reports',
): void {
  if (listing.status === 'active') updateState(transaction, listing, { status: 'hidden', statusReason: reason });
}

/** Affects only a hidden listing. */
export function restoreListing(transaction: Transaction, listing: Listing): void {
  if (listing.status === 'hidden') updateState(transaction, listing, { status: 'active', statusReason: null });
}

export function removeListing(transaction: Transaction, listing: Listing, reason: 'seller' | 'moderator'): void {
  if (listing.status === 'removed') return;
  updateState(transaction, listing, { status: 'removed', statusReason: reason, acceptedOfferId: null });
}

/** Refuses a listing that is not active or that another offer has reserved. */
export function reserveListing(transaction: Transaction, listing: Listing, offerId: string): void {
  assertListingActive(listing);
  if (listing.acceptedOfferId === offerId) return;
  if (listing.acceptedOfferId) {
    throw new AppError('listingReserved', `Offer ${listing.acceptedOfferId} has reserved listing ${listing.id}.`);
  }
  updateState(transaction, listing, { acceptedOfferId: offerId });
}

/** Affects only a listing that `offerId` has reserved. */
export function releaseListing(transaction: Transaction, listing: Listing, offerId: string): void {
  if (listing.acceptedOfferId === offerId) updateState(transaction, listing, { acceptedOfferId: null });
}

/** Calls `update` for each of the seller's active and hidden listings, in one transaction. */
export function updateOpenListings(
  sellerId: string,
  update: (transaction: Transaction, listing: Listing) => void,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const listings = await runQuery(createSellerListingsQuery(sellerId, OPEN_STATUSES), transaction);
    for (const listing of listings) update(transaction, listing);
  });
}

/** Deletes every listing document of the seller, in any status. It is safe to repeat after an interruption. */
export async function deleteSellerListings(sellerId: string): Promise<void> {
  const statuses: ListingStatus[] = ['active', 'hidden', 'sold', 'removed'];
  const query = createSellerListingsQuery(sellerId, statuses, 200);
  for (let listings = await runQuery(query); listings.length > 0; listings = await runQuery(query)) {
    const batch = firestore.batch();
    for (const { id } of listings) batch.delete(getReference(getListingPath(id)));
    await batch.commit();
  }
}
