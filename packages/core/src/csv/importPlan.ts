import type { HoldingFields, HoldingRecord } from '../portfolio/holding';
import type { ColumnField } from './columns';
import type { ImportRow } from './contracts';
import type { ImportPreview, PreviewRow, RowError } from './importPreview';
import type { Sheet, SheetRow } from './sheet';
import type { OnProgress } from './slices';

import { COST_FIELDS, WEIGHT_FIELDS } from './columns';
import { MAX_IMPORT_KEY_LENGTH } from './contracts';
import { forEachInSlices } from './slices';

/** Leaves room for the occurrence number. */
const MAX_KEY_TEXT_LENGTH = MAX_IMPORT_KEY_LENGTH - 10;

export interface PlannedRow extends ImportRow, PreviewRow {
  fields: HoldingFields;
}

/** A preview with the rows that the user already has taken out. */
export interface ImportPlan extends Pick<ImportPreview, 'questions'> {
  rows: PlannedRow[];
  /** Every row that is not imported, duplicates included, in the file's order. */
  skippedRows: RowError[];
  duplicateCount: number;
}

/** The detected columns in a fixed order, or every column when those do not describe a whole purchase. */
function getKeyColumns({ detectedMapping, headerCells }: Sheet): number[] {
  const isDetected = (field: ColumnField): boolean => detectedMapping[field] !== undefined;
  const isComplete =
    isDetected('name') && isDetected('quantity') && WEIGHT_FIELDS.some(isDetected) && COST_FIELDS.some(isDetected);
  if (!isComplete) return [...headerCells.keys()];
  const keyEntries = Object.entries(detectedMapping).filter(([field]) => field !== 'notes' && field !== 'disposition');
  return keyEntries.sort().map(([, columnIndex]) => columnIndex);
}

/**
 * Returns each row's key by row number: its text in the detected columns, and a count that tells identical rows
 * apart. The user's answers and corrections do not affect it, and neither do notes or a column of current values.
 */
async function getImportKeys(sheet: Sheet, onProgress?: OnProgress): Promise<Map<number, string>> {
  const columnIndexes = getKeyColumns(sheet);

  const occurrenceCounts = new Map<string, number>();
  const importKeys = new Map<number, string>();
  function addKey({ rowNumber, cells }: SheetRow): void {
    const texts = columnIndexes.map((columnIndex) => cells[columnIndex]?.trim());
    const text = texts.join('|').slice(0, MAX_KEY_TEXT_LENGTH);
    const occurrence = (occurrenceCounts.get(text) ?? 0) + 1;
    occurrenceCounts.set(text, occurrence);
    importKeys.set(rowNumber, `${text}#${occurrence}`);
  }
  await forEachInSlices(sheet.rows, addKey, onProgress);
  return importKeys;
}

/** Equal for two holdings that describe the same purchase. */
function getPurchaseKey(fields: HoldingFields): string {
  const { name, metal, year, quantity, unitWeight, weightUnit, purity, totalCost, costCurrency, purchasedAt } = fields;
  const amounts = [unitWeight, purity, totalCost].map(Number);
  return [name, metal, year, quantity, weightUnit, costCurrency, purchasedAt, ...amounts].join('|');
}

/**
 * Takes out each row that an earlier import created, even when that holding was edited, sold or deleted since. It
 * also takes out one row for each other holding that equals it, which covers an export and a sheet saved again.
 */
export async function planImport(
  sheet: Sheet,
  preview: ImportPreview,
  records: readonly HoldingRecord[],
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const importKeys = await getImportKeys(sheet, (fraction) => onProgress?.(fraction / 3));
  const sheetKeys = new Set(importKeys.values());
  const importedKeys = new Set<string>();
  const unmatchedCounts = new Map<string, number>();

  function indexRecord(record: HoldingRecord): void {
    if (record.importKey && sheetKeys.has(record.importKey)) {
      importedKeys.add(record.importKey);
    } else if (!record.isDeleted) {
      const purchaseKey = getPurchaseKey(record);
      unmatchedCounts.set(purchaseKey, (unmatchedCounts.get(purchaseKey) ?? 0) + 1);
    }
  }

  function claimEqualHolding(fields: HoldingFields): boolean {
    if (unmatchedCounts.size === 0) return false;
    const purchaseKey = getPurchaseKey(fields);
    const unmatchedCount = unmatchedCounts.get(purchaseKey) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(purchaseKey, unmatchedCount - 1);
    return unmatchedCount > 0;
  }

  const rows: PlannedRow[] = [];
  const duplicates: RowError[] = [];
  function planRow({ rowNumber, fields }: PreviewRow): void {
    const importKey = importKeys.get(rowNumber) ?? '';
    if (importedKeys.has(importKey)) duplicates.push({ rowNumber, message: 'Already imported.' });
    else if (claimEqualHolding(fields)) duplicates.push({ rowNumber, message: 'Already in your stack.' });
    else rows.push({ rowNumber, importKey, fields });
  }

  await forEachInSlices(records, indexRecord, (fraction) => onProgress?.((1 + fraction) / 3));
  await forEachInSlices(preview.rows, planRow, (fraction) => onProgress?.((2 + fraction) / 3));
  const skippedRows = [...preview.rowErrors, ...duplicates].sort((a, b) => a.rowNumber - b.rowNumber);
  return { rows, skippedRows, duplicateCount: duplicates.length, questions: preview.questions };
}
