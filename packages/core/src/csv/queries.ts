import type { QuerySpec } from '../common/query';
import type { HoldingRecord } from '../portfolio/holding';
import type { Sale } from '../sales/sale';
import type { ExportCursor } from './contracts';
import type { ImportRecord } from './importRecord';

import { DOCUMENT_ID_FIELD } from '../common/query';
import { getHoldingsPath } from '../portfolio/holding';
import { getSalesPath } from '../sales/sale';
import { IMPORT_BATCH_SIZE } from './contracts';
import { getImportsPath } from './importRecord';

export const EXPORT_PAGE_SIZE = 1000;

const RECENT_IMPORT_COUNT = 20;

export function createRecentImportsQuery(uid: string): QuerySpec<ImportRecord> {
  return { path: getImportsPath(uid), orderBy: [['createdAt', 'desc']], limit: RECENT_IMPORT_COUNT };
}

export function createImportedHoldingsQuery(uid: string, importId: string): QuerySpec<HoldingRecord> {
  return { path: getHoldingsPath(uid), filters: [['importId', '==', importId]], limit: IMPORT_BATCH_SIZE };
}

function getExportPageOptions(cursor: ExportCursor | null): Pick<QuerySpec<never>, 'orderBy' | 'startAfter' | 'limit'> {
  return {
    orderBy: [
      ['createdAt', 'asc'],
      [DOCUMENT_ID_FIELD, 'asc'],
    ],
    startAfter: cursor ? [cursor.createdAt, cursor.id] : undefined,
    limit: EXPORT_PAGE_SIZE,
  };
}

export function createHoldingExportQuery(uid: string, cursor: ExportCursor | null): QuerySpec<HoldingRecord> {
  return { path: getHoldingsPath(uid), filters: [['isDeleted', '==', false]], ...getExportPageOptions(cursor) };
}

export function createSaleExportQuery(uid: string, cursor: ExportCursor | null): QuerySpec<Sale> {
  return { path: getSalesPath(uid), filters: [['isUndone', '==', false]], ...getExportPageOptions(cursor) };
}
