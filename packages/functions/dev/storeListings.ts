import type { Listing } from '@fineweight/core/marketplace/listing';

import { getListingPath } from '@fineweight/core/marketplace/listing';
import { firestore, getReference } from '../src/common/firebase';

/** Writes listings for seeds, tests and benchmarks, without checking the plan limit or the photos. */
export async function storeListings(listings: Listing[]): Promise<void> {
  const batch = firestore.batch();
  for (const listing of listings) batch.set(getReference(getListingPath(listing.id)), listing);
  await batch.commit();
}
