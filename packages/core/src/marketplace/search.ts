import type { Currency } from '../common/currency';
import type { QuerySpec } from '../common/query';
import type { MarketPrices } from '../markets/prices';
import type { Listing, ListingType } from './listing';
import type { SearchPartition, SearchPosition } from './queries';
import type { ListingSort, SearchCriteria } from './searchCriteria';

import { AppError } from '../common/appError';
import { CURRENCIES } from '../common/currency';
import { Decimal } from '../common/decimal';
import { convertCurrency } from '../markets/prices';
import { LISTING_TYPES } from './listing';
import { createListingSearchQuery, getSearchPosition, LISTING_PAGE_SIZE } from './queries';
import { hasPriceRange } from './searchCriteria';
import { getQueryWords, hasAllWords, selectIndexWord } from './searchWords';

/** A search of several words returns a short page and a cursor once it has examined this many listings. */
export const MAX_EXAMINED_LISTINGS = 200;

/** For each partition, in order: null before its first listing, the last position examined, or `end`. */
export type SearchCursor = (SearchPosition | 'end' | null)[];

export interface SearchRequest extends Pick<MarketPrices, 'fxRates'> {
  criteria: SearchCriteria;
  cursor: SearchCursor | null;
}

export interface SearchPage {
  listings: Listing[];
  nextCursor: SearchCursor | null;
}

export type RunListingQuery = (query: QuerySpec<Listing>) => Promise<Listing[]>;

interface PartitionReader {
  partition: SearchPartition;
  position: SearchPosition | null;
  /** Listings that were fetched and not yet examined. */
  buffer: Listing[];
  hasUnfetchedListings: boolean;
}

function convertAmount(amount: Decimal, from: Currency, to: Currency, request: SearchRequest): Decimal {
  const converted = convertCurrency(amount, from, to, request);
  if (!converted) throw new AppError('priceUnavailable', `fxRates cannot convert ${from} to ${to}.`);
  return converted;
}

/**
 * Prices are stored in the seller's currency and rates move, so no stored key orders them across currencies.
 * A search that involves price has one partition per currency, and a last one for trade-only listings.
 */
function createPartitions(request: SearchRequest, word: string | null): SearchPartition[] {
  const { criteria } = request;
  const { metal, form, type, minPrice, maxPrice, sort } = criteria;
  const types: ListingType[] = type ? [type, 'both'] : [...LISTING_TYPES];
  const unpriced: SearchPartition = { word, metal, form, types, pricing: null, sort: 'newest' };
  if (sort === 'newest' && !hasPriceRange(criteria)) return [unpriced];

  const priced = CURRENCIES.map((currency): SearchPartition => {
    const toCents = (price: string): Decimal =>
      convertAmount(new Decimal(price).times(100), criteria.currency, currency, request);
    const minCents = minPrice === null ? null : toCents(minPrice).ceil().toNumber();
    const maxCents = maxPrice === null ? null : toCents(maxPrice).floor().toNumber();
    const pricedTypes = types.filter((listingType) => listingType !== 'trade');
    return { ...unpriced, types: pricedTypes, pricing: { currency, minCents, maxCents }, sort };
  });
  return hasPriceRange(criteria) || type === 'sale' ? priced : [...priced, { ...unpriced, types: ['trade'] }];
}

/** Returns a key that ascends in result order and is comparable across currencies. */
function getMergeKey(listing: Listing, sort: ListingSort, request: SearchRequest): Decimal {
  if (sort === 'newest') return new Decimal(-listing.createdAt);
  // Within one metal, the order by price per ounce is the order by premium at any spot price.
  const amount = (sort === 'lowestPremium' ? listing.pricePerOzt : listing.priceCents) ?? 0;
  const key = convertAmount(new Decimal(amount), listing.currency, request.criteria.currency, request);
  return sort === 'priceDescending' ? key.negated() : key;
}

function isOpen({ buffer, hasUnfetchedListings }: PartitionReader): boolean {
  return buffer.length > 0 || hasUnfetchedListings;
}

/** Returns the readers that compete for the next result. Unpriced listings wait until no priced one remains. */
function getCompetingReaders(readers: PartitionReader[]): PartitionReader[] {
  const openReaders = readers.filter(isOpen);
  const pricedReaders = openReaders.filter(({ partition }) => partition.pricing);
  return pricedReaders.length > 0 ? pricedReaders : openReaders;
}

async function fillBuffer(reader: PartitionReader, limit: number, runQuery: RunListingQuery): Promise<void> {
  if (reader.buffer.length > 0) return;
  reader.buffer = await runQuery(createListingSearchQuery(reader.partition, limit, reader.position));
  reader.hasUnfetchedListings = reader.buffer.length === limit;
}

/** Removes and returns the buffered listing that comes first in result order, if there is any. */
function takeFirstListing(readers: PartitionReader[], request: SearchRequest): Listing | undefined {
  const heads = readers.flatMap((reader) =>
    reader.buffer.slice(0, 1).map((listing) => ({
      reader,
      listing,
      key: getMergeKey(listing, reader.partition.sort, request),
    })),
  );
  const [first] = heads.sort((a, b) => a.key.comparedTo(b.key));
  if (!first) return undefined;
  first.reader.position = getSearchPosition(first.listing);
  return first.reader.buffer.shift();
}

/** Returns one page of active listings by merging the sorted partitions. Its reads do not grow with the collection. */
export async function searchListingPage(
  request: SearchRequest,
  runQuery: RunListingQuery,
  pageSize = LISTING_PAGE_SIZE,
): Promise<SearchPage> {
  const words = getQueryWords(request.criteria.text);
  const readers = createPartitions(request, selectIndexWord(words) ?? null).map((partition, index): PartitionReader => {
    const position = request.cursor?.[index] ?? null;
    const hasEnded = position === 'end';
    return { partition, position: hasEnded ? null : position, buffer: [], hasUnfetchedListings: !hasEnded };
  });

  const listings: Listing[] = [];
  let examinedCount = 0;
  while (listings.length < pageSize && examinedCount < MAX_EXAMINED_LISTINGS && readers.some(isOpen)) {
    const competingReaders = getCompetingReaders(readers);
    // When the index decides the match, fetch only listings that are sure to be shown or compared. Further words
    // are checked here and reject many listings, so those searches fetch whole pages.
    const exactFetchSize = competingReaders.length === 1 ? pageSize - listings.length : 1;
    const fetchSize = words.length > 1 ? pageSize : exactFetchSize;
    await Promise.all(competingReaders.map((reader) => fillBuffer(reader, fetchSize, runQuery)));

    const listing = takeFirstListing(competingReaders, request);
    if (listing && hasAllWords(listing, words)) listings.push(listing);
    examinedCount += 1;
  }

  const nextCursor = readers.some(isOpen) ? readers.map((reader) => (isOpen(reader) ? reader.position : 'end')) : null;
  return { listings, nextCursor };
}
