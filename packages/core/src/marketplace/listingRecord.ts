import type { Listing, ListingFields } from './listing';

import { createSearchFields } from './searchWords';

/** Returns a new active listing as the server stores it. */
export function createListingRecord(
  fields: ListingFields,
  identity: Pick<Listing, 'id' | 'sellerId' | 'seller' | 'createdAt'>,
): Listing {
  return {
    ...fields,
    ...createSearchFields(fields),
    ...identity,
    status: 'active',
    statusReason: null,
    acceptedOfferId: null,
    updatedAt: identity.createdAt,
  };
}
