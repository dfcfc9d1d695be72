import type { QuerySpec } from '../common/query';
import type { HoldingRecord } from './holding';

import { getHoldingsPath } from './holding';

export const HOLDING_CHANGES_PAGE_SIZE = 500;

export function createHoldingChangesQuery(uid: string, afterRevision: number): QuerySpec<HoldingRecord> {
  return {
    path: getHoldingsPath(uid),
    orderBy: [['revision', 'asc']],
    startAfter: [afterRevision],
    limit: HOLDING_CHANGES_PAGE_SIZE,
  };
}
