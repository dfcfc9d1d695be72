import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestListing } from '../../test/listingFixtures';
import { runMemoryQuery } from '../../test/memoryQuery';
import {
  criteriaArbitrary,
  describeResults,
  listingArbitrary,
  MODEL_PRICES,
  searchInMemory,
} from '../../test/searchModel';
import { CURRENCIES } from '../common/currency';
import { MAX_EXAMINED_LISTINGS, searchListingPage } from './search';
import { DEFAULT_SEARCH_CRITERIA } from './searchCriteria';

/** Returns one page and the reads that Firestore would bill for it. */
async function searchPage(listings, criteria, { cursor = null, pageSize = 20, fxRates = MODEL_PRICES.fxRates } = {}) {
  let readCount = 0;
  const request = { criteria: { ...DEFAULT_SEARCH_CRITERIA, ...criteria }, fxRates, cursor };
  async function runQuery(query) {
    const documents = runMemoryQuery(listings, query);
    readCount += Math.max(documents.length, 1);
    return documents;
  }
  return { ...(await searchListingPage(request, runQuery, pageSize)), readCount };
}

async function searchAllPages(listings, criteria, pageSize = 20) {
  const results = [];
  let cursor = null;
  do {
    const page = await searchPage(listings, criteria, { cursor, pageSize });
    results.push(...page.listings);
    cursor = page.nextCursor;
  } while (cursor);
  return results;
}

async function searchTitles(listingFields, criteria) {
  return (await searchAllPages(listingFields.map(createTestListing), criteria)).map(({ title }) => title);
}

function createListings(count, getFields = () => ({})) {
  return Array.from({ length: count }, (_, index) =>
    createTestListing({
      askPrice: `${100 + index}`,
      currency: CURRENCIES[index % 5],
      createdAt: index,
      ...getFields(index),
    }),
  );
}

describe('searchListingPage', () => {
  it('equals a plain filter and sort, with no gap or repeat between pages', async () => {
    const listingsArbitrary = fc.array(listingArbitrary, { maxLength: 80, size: 'max' });
    const pageSizeArbitrary = fc.integer({ min: 1, max: 8 });
    await fc.assert(
      fc.asyncProperty(
        listingsArbitrary,
        criteriaArbitrary,
        pageSizeArbitrary,
        async (listings, criteria, pageSize) => {
          expect(describeResults(await searchAllPages(listings, criteria, pageSize), criteria)).toEqual(
            describeResults(searchInMemory(listings, criteria), criteria),
          );
        },
      ),
      { numRuns: 300 },
    );
  }, 30_000);

  it('sorts by converted price, not by the number that the seller typed', async () => {
    const listings = [
      { title: '100 GBP', askPrice: '100', currency: 'GBP' },
      { title: '150 AUD', askPrice: '150', currency: 'AUD' },
      { title: '120 USD', askPrice: '120', currency: 'USD' },
    ];
    expect(await searchTitles(listings, { sort: 'priceAscending' })).toEqual(['150 AUD', '120 USD', '100 GBP']);
  });

  it('includes a price that converts to exactly the bound', async () => {
    const listings = [{ title: '100 EUR', askPrice: '100', currency: 'EUR' }];
    expect(await searchTitles(listings, { minPrice: '110', maxPrice: '110' })).toEqual(['100 EUR']);
  });

  it('puts trade-only listings last in a price sort', async () => {
    const listings = [{ title: 'Swap', type: 'trade' }, { title: 'Priced' }];
    expect(await searchTitles(listings, { sort: 'priceAscending' })).toEqual(['Priced', 'Swap']);
  });

  it('refuses to compare prices without an exchange rate', async () => {
    await expect(searchPage(createListings(5), { sort: 'priceAscending' }, { fxRates: {} })).rejects.toMatchObject({
      code: 'priceUnavailable',
    });
  });

  it('reads one document per card for a filter with one word', async () => {
    expect((await searchPage(createListings(200), { text: 'map', metal: 'gold', type: 'sale' })).readCount).toBe(20);
  });

  it('reads one more document for each further currency in a price sort', async () => {
    expect((await searchPage(createListings(200), { sort: 'priceDescending' })).readCount).toBe(24);
  });

  describe('when two words rarely occur together', () => {
    const listings = createListings(900, (index) => ({ title: index === 0 ? 'Commemorative proof' : 'Commemorative' }));

    it('stops one request at the bound', async () => {
      const { readCount, nextCursor } = await searchPage(listings, { text: 'commemorative proof' });
      expect({ readCount, hasMore: nextCursor !== null }).toEqual({ readCount: MAX_EXAMINED_LISTINGS, hasMore: true });
    });

    it('reaches the match through later requests', async () => {
      expect(await searchAllPages(listings, { text: 'commemorative proof' })).toEqual([listings[0]]);
    });
  });
});
