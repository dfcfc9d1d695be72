import { createId } from '@fineweight/core/common/id';
import { createTestListing } from '@fineweight/core/test/listingFixtures';
import { storeListings } from '../../packages/functions/dev/storeListings';
import { fillFields, openTab } from './app';

/** Returns a word that no other test's or sample listing has. */
export function createUniqueWord() {
  return createId()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghijklmnop'[digit]);
}

/** Stores one listing for each set of field overrides and returns them. */
export async function addListings(sellerId, fieldOverrides) {
  const listings = fieldOverrides.map((overrides) => createTestListing({ sellerId, ...overrides }));
  await storeListings(listings);
  return listings;
}

export async function searchMarketplace(page, text) {
  await openTab(page, 'Marketplace');
  await fillFields(page, { 'Search listings': text });
}
