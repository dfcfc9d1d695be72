import type { QuerySpec } from '../common/query';
import type { ModerationAction, Suspension } from './moderation';
import type { Report, ReportCase } from './report';

import { MODERATION_ACTIONS_PATH, SUSPENSIONS_PATH } from './moderation';
import { MAX_OPEN_REPORTS, REPORT_CASES_PATH, REPORTS_PATH } from './report';

export const ADMIN_PAGE_SIZE = 20;

/** The case that has waited longest comes first. */
export function createReportCasesQuery(): QuerySpec<ReportCase> {
  return { path: REPORT_CASES_PATH, orderBy: [['openedAt', 'asc']], limit: ADMIN_PAGE_SIZE };
}

export function createOpenReportsQuery(caseId: string): QuerySpec<Report> {
  return {
    path: REPORTS_PATH,
    filters: [
      ['caseId', '==', caseId],
      ['status', '==', 'open'],
    ],
    limit: MAX_OPEN_REPORTS,
  };
}

export function createSuspensionsQuery(): QuerySpec<Suspension> {
  return { path: SUSPENSIONS_PATH, orderBy: [['createdAt', 'desc']], limit: ADMIN_PAGE_SIZE };
}

export function createModerationActionsQuery(): QuerySpec<ModerationAction> {
  return { path: MODERATION_ACTIONS_PATH, orderBy: [['createdAt', 'desc']], limit: ADMIN_PAGE_SIZE };
}
