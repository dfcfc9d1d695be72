import {
  createModerationActionsQuery,
  createOpenReportsQuery,
  createReportCasesQuery,
  createSuspensionsQuery,
} from '../../src/admin/queries';

export const querySamples = {
  createReportCasesQuery: [createReportCasesQuery()],
  createOpenReportsQuery: [createOpenReportsQuery('caseId')],
  createSuspensionsQuery: [createSuspensionsQuery()],
  createModerationActionsQuery: [createModerationActionsQuery()],
};

export const unindexedFields = ['reports.details', 'reportCases.content'];
