import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { idSchema } from '../common/id';
import { holdingFieldsSchema } from '../portfolio/holding';

export const IMPORT_BATCH_SIZE = 400;
export const MAX_IMPORT_KEY_LENGTH = 400;
export const MAX_FILE_NAME_LENGTH = 200;

const importRowSchema = z.object({
  /** Identifies the source row. The holding's id is derived from it, so a row is created once. */
  importKey: z.string().min(1).max(MAX_IMPORT_KEY_LENGTH),
  fields: holdingFieldsSchema.omit({ photoUrls: true }),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const importHoldingsSchema = z.object({
  importId: idSchema,
  fileName: z.string().min(1).max(MAX_FILE_NAME_LENGTH),
  rows: z.array(importRowSchema).min(1).max(IMPORT_BATCH_SIZE),
});

/** `createdCount` is the total of all the import's batches. */
export const importHoldingsContract: CallableContract<typeof importHoldingsSchema, { createdCount: number }> = {
  name: 'importHoldings',
  requestSchema: importHoldingsSchema,
};

const undoImportSchema = z.object({ importId: idSchema });

export interface UndoImportResponse {
  /** The holdings of this page that stay in the stack because they were edited or partly sold. */
  keptCount: number;
  hasMore: boolean;
}

/** Undoes one page of holdings. Call it until `hasMore` is false. */
export const undoImportContract: CallableContract<typeof undoImportSchema, UndoImportResponse> = {
  name: 'undoImport',
  requestSchema: undoImportSchema,
};

const exportCursorSchema = z.object({ createdAt: z.int(), id: idSchema });
export type ExportCursor = z.infer<typeof exportCursorSchema>;

const exportCsvSchema = z.object({ kind: z.enum(['holdings', 'sales']), cursor: exportCursorSchema.nullable() });
export type ExportKind = z.infer<typeof exportCsvSchema>['kind'];

export interface ExportPage {
  text: string;
  rowCount: number;
  nextCursor: ExportCursor | null;
}

export const exportCsvContract: CallableContract<typeof exportCsvSchema, ExportPage> = {
  name: 'exportCsv',
  requestSchema: exportCsvSchema,
};
