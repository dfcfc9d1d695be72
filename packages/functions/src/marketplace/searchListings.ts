import { searchListingsContract } from '@fineweight/core/marketplace/contracts';
import { toListingPreview } from '@fineweight/core/marketplace/listing';
import { searchListingPage } from '@fineweight/core/marketplace/search';
import { runQuery } from '../common/buildQuery';
import { defineCallable } from '../common/callable';

export const searchListings = defineCallable(searchListingsContract, async (_caller, request) => {
  const { listings, nextCursor } = await searchListingPage(request, runQuery);
  return { items: listings.map(toListingPreview), nextCursor };
});
