import type { ListingFields, ListingPreview } from '@fineweight/core/marketplace/listing';

import { toListingPreview } from '@fineweight/core/marketplace/listing';
import { searchListingPage } from '@fineweight/core/marketplace/search';
import { DEFAULT_SEARCH_CRITERIA } from '@fineweight/core/marketplace/searchCriteria';
import { runQuery } from '../common/buildQuery';

export interface ComparableItem extends Pick<ListingFields, 'metal' | 'form'> {
  /** Search text, such as "Silver Eagle". A listing must match every word. */
  text: string;
}

/** Returns the newest active listings with an asking price that match the item. */
export async function findComparableListings(
  { metal, form, text }: ComparableItem,
  maxCount: number,
): Promise<ListingPreview[]> {
  const criteria = { ...DEFAULT_SEARCH_CRITERIA, metal, form, text, type: 'sale' as const };
  const { listings } = await searchListingPage({ criteria, fxRates: {}, cursor: null }, runQuery, maxCount);
  return listings.map(toListingPreview);
}
