import type { QuerySpec } from '@fineweight/core/common/query';
import type { ExportCursor, ExportPage } from '@fineweight/core/csv/contracts';
import type { RateLimit } from '../common/rateLimit';

import { DAY_MS } from '@fineweight/core/common/time';
import { exportCsvContract } from '@fineweight/core/csv/contracts';
import { formatHoldingsCsv, formatSalesCsv } from '@fineweight/core/csv/exportCsv';
import { createHoldingExportQuery, createSaleExportQuery } from '@fineweight/core/csv/queries';
import { runQuery } from '../common/buildQuery';
import { defineCallable } from '../common/callable';
import { assertPlanFeature } from '../common/planFeature';
import { consumeRateLimit } from '../common/rateLimit';

const PAGE_RATE_LIMIT: RateLimit = { name: 'exportCsv', maxCount: 500, windowMs: DAY_MS };

async function exportPage<Document extends ExportCursor>(
  query: QuerySpec<Document>,
  formatCsv: (documents: Document[], isFirstPage: boolean) => string,
): Promise<ExportPage> {
  const documents = await runQuery(query);
  const lastOfFullPage = documents[query.limit - 1];
  return {
    text: formatCsv(documents, !query.startAfter),
    rowCount: documents.length,
    nextCursor: lastOfFullPage ? { createdAt: lastOfFullPage.createdAt, id: lastOfFullPage.id } : null,
  };
}

export const exportCsv = defineCallable(exportCsvContract, async ({ uid, user }, { kind, cursor }) => {
  assertPlanFeature(user, 'csvExport');
  await consumeRateLimit(uid, PAGE_RATE_LIMIT);
  return kind === 'holdings'
    ? exportPage(createHoldingExportQuery(uid, cursor), formatHoldingsCsv)
    : exportPage(createSaleExportQuery(uid, cursor), formatSalesCsv);
});
