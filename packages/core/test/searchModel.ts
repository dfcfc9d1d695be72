// Generators and a plain in-memory model of listing search, for property tests in memory and against Firestore.
import fc from 'fast-check';

import { CURRENCIES } from '../src/common/currency';
import { getSearchWords, matchesWordPrefixes } from '../src/common/searchText';
import { valueListing } from '../src/marketplace/premium';
import { LISTING_SORTS, searchCriteriaSchema } from '../src/marketplace/searchCriteria';
import { createTestPrices } from './fixtures';
import { createTestListing } from './listingFixtures';

export const MODEL_PRICES = createTestPrices();

// The values are few, so that ties are common. 110 USD, 100 EUR, 85 GBP, 150 CAD and 165 AUD are all equal.
const priceArbitrary = fc.constantFrom('85', '99.99', '100', '110', '150', '165', '4000');
const currencyArbitrary = fc.constantFrom(...CURRENCIES);
const metalArbitrary = fc.constantFrom('gold', 'silver');
const formArbitrary = fc.constantFrom('coin', 'bar');

function makeOptional(arbitrary) {
  return fc.option(arbitrary, { freq: 2 });
}

export const listingArbitrary = fc
  .record({
    title: fc
      .shuffledSubarray(['Proof', 'Prüfung', 'Café', 'toned', '1984'], { minLength: 1 })
      .map((words) => words.join(' ')),
    metal: metalArbitrary,
    form: formArbitrary,
    quantity: fc.integer({ min: 1, max: 3 }),
    type: fc.constantFrom('sale', 'trade', 'both'),
    askPrice: priceArbitrary,
    currency: currencyArbitrary,
    status: fc.constantFrom('active', 'active', 'active', 'active', 'sold', 'hidden', 'removed'),
    createdAt: fc.integer({ min: 1, max: 12 }),
  })
  .map((fields) => createTestListing({ ...fields, askPrice: fields.type === 'trade' ? null : fields.askPrice }));

export const criteriaArbitrary = fc
  .record({
    text: fc.constantFrom('', '', 'pr', 'CAFE', 'pruf', 'ton 19', 'gold café pro', 'absent'),
    metal: makeOptional(metalArbitrary),
    form: makeOptional(formArbitrary),
    type: makeOptional(fc.constantFrom('sale', 'trade')),
    minPrice: makeOptional(fc.constantFrom('0', '85', '100', '110')),
    maxPrice: makeOptional(priceArbitrary),
    currency: currencyArbitrary,
    sort: fc.constantFrom(...LISTING_SORTS),
  })
  .filter((criteria) => searchCriteriaSchema.safeParse(criteria).success);

function matchesCriteria(listing, { text, metal, form, type, minPrice, maxPrice, currency }) {
  const { price } = valueListing(listing, currency, MODEL_PRICES);
  return (
    listing.status === 'active' &&
    matchesWordPrefixes(getSearchWords(`${listing.title} ${listing.metal} ${listing.form}`), getSearchWords(text)) &&
    [null, listing.metal].includes(metal) &&
    [null, listing.form].includes(form) &&
    (type === null || [type, 'both'].includes(listing.type)) &&
    (minPrice === null || price?.gte(minPrice)) &&
    (maxPrice === null || price?.lte(maxPrice))
  );
}

/** Returns what the user sees the results sorted by, as an ascending number. Trade-only listings are last. */
function getSortKey(listing, { sort, currency }) {
  if (sort === 'newest') return -listing.createdAt;
  const { price, premiumPercent } = valueListing(listing, currency, MODEL_PRICES);
  if (!price) return Number.MAX_SAFE_INTEGER - listing.createdAt;
  const keys = { priceAscending: price, priceDescending: price.negated(), lowestPremium: premiumPercent };
  return keys[sort].toDecimalPlaces(8).toNumber();
}

/** Two results are equal when they have the same ids and the same sequence of keys. Ties may be in any order. */
export function describeResults(listings, criteria) {
  return {
    ids: listings.map(({ id }) => id).sort(),
    sortKeys: listings.map((listing) => getSortKey(listing, criteria)),
  };
}

export function searchInMemory(listings, criteria) {
  return listings
    .filter((listing) => matchesCriteria(listing, criteria))
    .sort((a, b) => getSortKey(a, criteria) - getSortKey(b, criteria));
}
