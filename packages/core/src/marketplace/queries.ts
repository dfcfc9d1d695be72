import type { Currency } from '../common/currency';
import type { QueryFilter, QueryOrder, QuerySpec } from '../common/query';
import type { Listing, ListingStatus, ListingType } from './listing';
import type { ListingSort, SearchCriteria } from './searchCriteria';

import { DOCUMENT_ID_FIELD } from '../common/query';
import { PLAN_LIMITS } from '../membership/plans';
import { LISTINGS_PATH } from './listing';

export const LISTING_PAGE_SIZE = 20;

/** The statuses that count toward the plan limit. A hidden listing can become active again. */
export const OPEN_STATUSES: ListingStatus[] = ['active', 'hidden'];
export const ENDED_STATUSES: ListingStatus[] = ['sold', 'removed'];

/** The part of a search that one index scan can answer. */
export interface SearchPartition extends Pick<SearchCriteria, 'metal' | 'form'> {
  word: string | null;
  types: ListingType[];
  /** Restricts the partition to listings priced in one currency. The bounds are inclusive. */
  pricing: { currency: Currency; minCents: number | null; maxCents: number | null } | null;
  /** Must be `newest` without `pricing`. */
  sort: ListingSort;
}

type SortOrder = [field: 'createdAt' | 'priceCents' | 'pricePerOzt', direction: QueryOrder[1]];

// Firestore sorts by every range field. Each order includes priceCents, so one index serves it with and without a range.
const PRICED_ORDERS: Record<ListingSort, SortOrder[]> = {
  newest: [
    ['createdAt', 'desc'],
    ['priceCents', 'desc'],
  ],
  priceAscending: [['priceCents', 'asc']],
  priceDescending: [['priceCents', 'desc']],
  lowestPremium: [
    ['pricePerOzt', 'asc'],
    ['priceCents', 'asc'],
  ],
};

/** The last listing examined in a partition: its id and the value of every field that a partition sorts by. */
export type SearchPosition = Pick<Listing, 'id' | SortOrder[0]>;

function getSortOrders({ pricing, sort }: SearchPartition): SortOrder[] {
  return pricing ? PRICED_ORDERS[sort] : [['createdAt', 'desc']];
}

export function getSearchPosition({ id, createdAt, priceCents, pricePerOzt }: Listing): SearchPosition {
  return { id, createdAt, priceCents, pricePerOzt };
}

export function createListingSearchQuery(
  partition: SearchPartition,
  limit: number,
  position?: SearchPosition | null,
): QuerySpec<Listing> {
  const { word, metal, form, types, pricing } = partition;
  // The type filter is always present, which halves the number of indexes.
  const filters: QueryFilter[] = [
    ['status', '==', 'active'],
    ['type', 'in', types],
    ['searchPrefixes', 'array-contains', word],
    ['metal', '==', metal],
    ['form', '==', form],
    ['currency', '==', pricing?.currency ?? null],
    ['priceCents', '>=', pricing?.minCents ?? null],
    ['priceCents', '<=', pricing?.maxCents ?? null],
  ];
  const sortOrders = getSortOrders(partition);
  return {
    path: LISTINGS_PATH,
    filters: filters.filter(([, , value]) => value !== null),
    orderBy: [...sortOrders, [DOCUMENT_ID_FIELD, sortOrders.at(-1)?.[1] ?? 'asc']],
    startAfter: position ? [...sortOrders.map(([field]) => position[field]), position.id] : undefined,
    limit,
  };
}

/** The default `limit` covers all open listings of any plan. */
export function createSellerListingsQuery(
  sellerId: string,
  statuses: ListingStatus[],
  limit = PLAN_LIMITS.premium.activeListings,
): QuerySpec<Listing> {
  return {
    path: LISTINGS_PATH,
    filters: [
      ['sellerId', '==', sellerId],
      ['status', 'in', statuses],
    ],
    orderBy: [['createdAt', 'desc']],
    limit,
  };
}
