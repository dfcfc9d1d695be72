import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DEFAULT_SEARCH_CRITERIA, LISTING_SORTS } from '@fineweight/core/marketplace/searchCriteria';
import {
  criteriaArbitrary,
  describeResults,
  listingArbitrary,
  MODEL_PRICES,
  searchInMemory,
} from '@fineweight/core/test/searchModel';
import { storeListings } from '../../dev/storeListings';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { findComparableListings } from './comparableListings';
import { searchListings } from './searchListings';

const SEED = 31_103;

const uid = await createTestUser();
const listings = fc.sample(listingArbitrary, { numRuns: 120, seed: SEED, unbiased: true });
await storeListings(listings);

async function searchAllPages(criteria) {
  const results = [];
  let cursor = null;
  do {
    const page = await invokeAs(uid, searchListings, { criteria, fxRates: MODEL_PRICES.fxRates, cursor });
    results.push(...page.items.map((item) => listings.find(({ id }) => id === item.id)));
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}

describe('searchListings', () => {
  it('equals a plain filter and sort on Firestore, with no gap or repeat between pages', async () => {
    // These examples span several pages in each sort order.
    const examples = LISTING_SORTS.map((sort) => [{ ...DEFAULT_SEARCH_CRITERIA, metal: 'gold', sort }]);
    await fc.assert(
      fc.asyncProperty(criteriaArbitrary, async (criteria) => {
        expect(describeResults(await searchAllPages(criteria), criteria)).toEqual(
          describeResults(searchInMemory(listings, criteria), criteria),
        );
      }),
      { numRuns: 20, seed: SEED, examples },
    );
  }, 90_000);

  it('refuses to sort by premium across metals', async () => {
    const criteria = { ...DEFAULT_SEARCH_CRITERIA, sort: 'lowestPremium' };
    await expect(searchAllPages(criteria)).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('findComparableListings', () => {
  it('returns active, priced listings of the same item', async () => {
    const comparable = { status: 'active', metal: 'gold', form: 'coin', askPrice: expect.any(String) };
    expect(await findComparableListings({ metal: 'gold', form: 'coin', text: 'proof' }, 2)).toMatchObject([
      comparable,
      comparable,
    ]);
  });
});
