import type { Listing, ListingFields } from '../src/marketplace/listing';

import { createId } from '../src/common/id';
import { createListingRecord } from '../src/marketplace/listingRecord';

export function createTestListingFields(overrides: Partial<ListingFields> = {}): ListingFields {
  return {
    title: 'Gold Maple Leaf 1 oz',
    metal: 'gold',
    form: 'coin',
    quantity: 1,
    unitWeight: '1',
    weightUnit: 'ozt',
    purity: '0.9999',
    type: 'sale',
    askPrice: overrides.type === 'trade' ? null : '4315',
    currency: 'USD',
    description: '',
    photoUrls: [],
    ...overrides,
  };
}

/** Returns a stored listing whose search fields agree with `overrides`. */
export function createTestListing(overrides: Partial<Listing> = {}): Listing {
  const seller = { displayName: 'Test seller', isVerifiedDealer: false };
  const identity = { id: createId(), sellerId: 'test-seller', seller, createdAt: Date.now() };
  return { ...createListingRecord(createTestListingFields(overrides), identity), ...overrides };
}
