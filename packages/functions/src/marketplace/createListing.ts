import type { User } from '@fineweight/core/auth/user';
import type { Transaction } from 'firebase-admin/firestore';
import type { RateLimit } from '../common/rateLimit';

import { AppError } from '@fineweight/core/common/appError';
import { DAY_MS } from '@fineweight/core/common/time';
import { createListingContract } from '@fineweight/core/marketplace/contracts';
import { getListingPath, getListingSourcePath } from '@fineweight/core/marketplace/listing';
import { createListingRecord } from '@fineweight/core/marketplace/listingRecord';
import { createSellerListingsQuery, OPEN_STATUSES } from '@fineweight/core/marketplace/queries';
import { getPlanLimits } from '@fineweight/core/membership/plans';
import { readActiveUser } from '../common/activeUser';
import { runQuery } from '../common/buildQuery';
import { defineCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { consumeRateLimit } from '../common/rateLimit';
import { attachPhotos } from '../photos/attachPhotos';
import { readListingSeller } from './listingSeller';

/** Each new listing notifies wish lists, so deleting and relisting must not be free. */
const CREATE_RATE_LIMIT: RateLimit = { name: 'createListing', maxCount: 50, windowMs: DAY_MS };

/** Returns false when an earlier request created the listing. Throws when the user may not create it. */
async function canCreateListing(user: User, listingId: string, transaction?: Transaction): Promise<boolean> {
  const uid = user.authSubject;
  const [existingListing, openListings] = await Promise.all([
    readDocument(getListingPath(listingId), transaction),
    runQuery(createSellerListingsQuery(uid, OPEN_STATUSES), transaction),
  ]);
  if (existingListing?.sellerId === uid) return false;
  if (existingListing) throw new AppError('forbidden', `Listing ${listingId} belongs to another user.`);
  const { activeListings } = getPlanLimits(user, Date.now());
  if (openListings.length >= activeListings) {
    throw new AppError(
      'listingLimitReached',
      `User ${uid} has ${openListings.length} of ${activeListings} open listings.`,
    );
  }
  return true;
}

export const createListing = defineCallable(createListingContract, async ({ uid, user }, request) => {
  const { listingId, holdingId, fields } = request;
  // This first check spares a refused or repeated request the photo copies. The one in the transaction decides.
  if (!(await canCreateListing(user, listingId))) return { isNew: false };
  await consumeRateLimit(uid, CREATE_RATE_LIMIT);
  const path = getListingPath(listingId);
  const photoUrls = await attachPhotos({ uid, documentPath: path, photoUrls: fields.photoUrls, isPublic: true });

  return firestore.runTransaction(async (transaction) => {
    if (!(await canCreateListing(await readActiveUser(uid, transaction), listingId, transaction)))
      return { isNew: false };
    const seller = await readListingSeller(uid, transaction);
    if (!seller) throw new AppError('onboardingRequired', `No profile exists for uid ${uid}.`);
    const identity = { id: listingId, sellerId: uid, seller, createdAt: Date.now() };
    transaction.create(getReference(path), createListingRecord({ ...fields, photoUrls }, identity));
    if (holdingId) transaction.set(getReference(getListingSourcePath(uid, listingId)), { listingId, holdingId });
    return { isNew: true };
  });
});
