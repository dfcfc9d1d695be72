import type { QuerySpec } from '../common/query';
import type { EpochMs } from '../common/time';
import type { CompletedAiRequest, IncompleteAiRequest } from './aiRequest';

import { PLAN_LIMITS } from '../membership/plans';
import { getAiRequestsPath } from './aiRequest';

const HISTORY_PAGE_SIZE = 20;

export function createAiHistoryQuery(uid: string): QuerySpec<CompletedAiRequest> {
  return {
    path: getAiRequestsPath(uid),
    filters: [['status', '==', 'done']],
    orderBy: [['createdAt', 'desc']],
    limit: HISTORY_PAGE_SIZE,
  };
}

export function createPendingAiRequestsQuery(uid: string, createdAfter: EpochMs): QuerySpec<IncompleteAiRequest> {
  return {
    path: getAiRequestsPath(uid),
    filters: [
      ['status', '==', 'pending'],
      ['createdAt', '>', createdAfter],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: PLAN_LIMITS.premium.aiRequests,
  };
}
