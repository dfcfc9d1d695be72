import type { QuerySpec } from '../../src/common/query';
import type { Listing } from '../../src/marketplace/listing';
import type { SearchCriteria } from '../../src/marketplace/searchCriteria';

import { createSellerListingsQuery, OPEN_STATUSES } from '../../src/marketplace/queries';
import { searchListingPage } from '../../src/marketplace/search';
import { DEFAULT_SEARCH_CRITERIA, LISTING_SORTS, searchCriteriaSchema } from '../../src/marketplace/searchCriteria';
import { createTestPrices } from '../fixtures';

/** One value for each way that a criterion can shape a query. The type fails to compile when one is added. */
const CRITERION_VALUES: { [Name in keyof SearchCriteria]: readonly SearchCriteria[Name][] } = {
  text: ['', 'eagle', 'silver eagle'],
  metal: [null, 'silver'],
  form: [null, 'coin'],
  type: [null, 'sale', 'trade'],
  minPrice: [null, '10'],
  maxPrice: [null, '100'],
  currency: ['USD'],
  sort: LISTING_SORTS,
};

/** Runs the real search for every valid combination of criteria, and records the queries that it makes. */
async function recordSearchQueries(): Promise<QuerySpec<Listing>[]> {
  const combinations = Object.entries(CRITERION_VALUES).reduce(
    (partials, [name, values]) => partials.flatMap((partial) => values.map((value) => ({ ...partial, [name]: value }))),
    [DEFAULT_SEARCH_CRITERIA],
  );
  const { fxRates } = createTestPrices();
  const queries: QuerySpec<Listing>[] = [];
  for (const criteria of combinations.filter((combination) => searchCriteriaSchema.safeParse(combination).success)) {
    await searchListingPage({ criteria, fxRates, cursor: null }, async (query) => {
      queries.push(query);
      return [];
    });
  }
  return queries;
}

export const querySamples = {
  createListingSearchQuery: await recordSearchQueries(),
  createSellerListingsQuery: [createSellerListingsQuery('uid', OPEN_STATUSES)],
};

export const unindexedFields = ['listings.description', 'listings.photoUrls', 'listings.seller'];
