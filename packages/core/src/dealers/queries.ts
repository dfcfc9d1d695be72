import type { QueryFilter, QuerySpec } from '../common/query';
import type { Dealer } from './dealer';
import type { DealerApplication, DealerStatus } from './dealerApplication';
import type { DealerFilter } from './dealerDirectory';
import type { QuoteRequest } from './quote';

import { DEALERS_PATH } from './dealer';
import { DEALER_APPLICATIONS_PATH } from './dealerApplication';
import { getDealerSearchTerm } from './dealerDirectory';
import { QUOTE_REQUESTS_PATH } from './quote';

const PAGE_SIZE = 25;

function getDirectoryFilters({ searchText, specialty }: DealerFilter): QueryFilter[] {
  const searchTerm = getDealerSearchTerm(searchText);
  if (searchTerm) return [['searchTerms', 'array-contains', searchTerm]];
  return specialty ? [['specialties', 'array-contains', specialty]] : [];
}

/** The result is a superset. Narrow it with `matchesDealerFilter`. */
export function createDealerDirectoryQuery(filter: DealerFilter): QuerySpec<Dealer> {
  return { path: DEALERS_PATH, filters: getDirectoryFilters(filter), orderBy: [['sortName', 'asc']], limit: PAGE_SIZE };
}

/** Oldest first, which is the order of review. */
export function createDealerApplicationsQuery(statuses: DealerStatus[]): QuerySpec<DealerApplication> {
  return {
    path: DEALER_APPLICATIONS_PATH,
    filters: [['status', 'in', statuses]],
    orderBy: [['submittedAt', 'asc']],
    limit: PAGE_SIZE,
  };
}

export type QuoteSide = 'requesterId' | 'dealerId';

export function createQuoteRequestsQuery(uid: string, side: QuoteSide): QuerySpec<QuoteRequest> {
  return {
    path: QUOTE_REQUESTS_PATH,
    filters: [[side, '==', uid]],
    orderBy: [['updatedAt', 'desc']],
    limit: PAGE_SIZE,
  };
}
