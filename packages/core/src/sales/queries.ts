import type { QuerySpec } from '../common/query';
import type { Sale } from './sale';

import { getSalesPath } from './sale';

const SALE_CHANGES_PAGE_SIZE = 500;

export function createSaleChangesQuery(uid: string, afterRevision: number): QuerySpec<Sale> {
  return {
    path: getSalesPath(uid),
    orderBy: [['revision', 'asc']],
    startAfter: [afterRevision],
    limit: SALE_CHANGES_PAGE_SIZE,
  };
}
