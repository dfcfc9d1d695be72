import type { Listing } from '@fineweight/core/marketplace/listing';
import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@fineweight/core/common/appError';
import {
  deleteListingContract,
  markListingSoldContract,
  updateListingContract,
} from '@fineweight/core/marketplace/contracts';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { createSearchFields } from '@fineweight/core/marketplace/searchWords';
import { defineCallable } from '../common/callable';
import { firestore, getReference } from '../common/firebase';
import { attachPhotos } from '../photos/attachPhotos';
import { assertListingAvailable, readListing, removeListing, setListingSold } from './listingStatus';

async function readOwnListing(uid: string, listingId: string, transaction?: Transaction): Promise<Listing> {
  const listing = await readListing(listingId, transaction);
  if (listing.sellerId !== uid) throw new AppError('forbidden', `Listing ${listingId} belongs to another user.`);
  return listing;
}

export const updateListing = defineCallable(updateListingContract, async ({ uid }, { listingId, fields }) => {
  assertListingAvailable(await readOwnListing(uid, listingId));
  const path = getListingPath(listingId);
  const photoUrls = await attachPhotos({ uid, documentPath: path, photoUrls: fields.photoUrls, isPublic: true });

  await firestore.runTransaction(async (transaction) => {
    assertListingAvailable(await readOwnListing(uid, listingId, transaction));
    transaction.update(getReference(path), {
      ...fields,
      ...createSearchFields(fields),
      photoUrls,
      updatedAt: Date.now(),
    });
  });
  return null;
});

export const markListingSold = defineCallable(markListingSoldContract, ({ uid }, { listingId }) =>
  firestore.runTransaction(async (transaction) => {
    setListingSold(transaction, await readOwnListing(uid, listingId, transaction));
    return null;
  }),
);

export const deleteListing = defineCallable(deleteListingContract, ({ uid }, { listingId }) =>
  firestore.runTransaction(async (transaction) => {
    removeListing(transaction, await readOwnListing(uid, listingId, transaction), 'seller');
    return null;
  }),
);
