// The only writers of a listing's status and reservation. Each takes a listing that was read in `transaction`,
// only writes, and does nothing when the listing is already in the requested state.
import type { Listing } from '@fineweight/core/marketplace/listing';
import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@fineweight/core/common/appError';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { createSellerListingsQuery, ENDED_STATUSES, OPEN_STATUSES } from '@fineweight/core/marketplace/queries';
import { drainQuery, runQuery } from '../common/buildQuery';
import { firestore, getReference, readDocument } from '../common/firebase';

type ListingState = Pick<Listing, 'status' | 'statusReason' | 'acceptedOfferId'>;

function updateState(transaction: Transaction, { id }: Listing, state: Partial<ListingState>): void {
  transaction.update(getReference(getListingPath(id)), { ...state, updatedAt: Date.now() });
}

export function assertListingActive({ id, status }: Listing): void {
  if (status !== 'active') throw new AppError('listingUnavailable', `Listing ${id} has status ${status}.`);
}

/** Refuses a listing that is not active, or that an accepted offer has reserved. */
export function assertListingAvailable(listing: Listing): void {
  assertListingActive(listing);
  if (listing.acceptedOfferId) throw new AppError('listingReserved', `Listing ${listing.id} has an accepted offer.`);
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

/**
 * Calls `update` for each of the seller's active and hidden listings, in a transaction of its own. Index entries
 * count toward a commit's limit of 10 MiB, and one listing has up to thousands: one for each search prefix and index.
 */
export async function updateOpenListings(
  sellerId: string,
  update: (transaction: Transaction, listing: Listing) => void,
): Promise<void> {
  const listings = await runQuery(createSellerListingsQuery(sellerId, OPEN_STATUSES));
  await Promise.all(
    listings.map(({ id }) =>
      firestore.runTransaction(async (transaction) => {
        const listing = await readDocument(getListingPath(id), transaction);
        if (listing) update(transaction, listing);
      }),
    ),
  );
}

/** Deletes the seller's listings in any status, each in its own commit for the same limit. It is safe to repeat. */
export function deleteSellerListings(sellerId: string): Promise<void> {
  const query = createSellerListingsQuery(sellerId, [...OPEN_STATUSES, ...ENDED_STATUSES]);
  return drainQuery(query, ({ ref }) => ref.delete());
}
