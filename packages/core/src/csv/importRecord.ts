import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { HoldingRecord } from '../portfolio/holding';

/** One run of the import. */
export interface ImportRecord {
  id: string;
  fileName: string;
  /** The holdings that it has created so far. */
  createdCount: number;
  /** `undoing` lasts from the first page of an undo to the last, and means that the undo can be resumed. */
  status: 'active' | 'undoing' | 'undone';
  createdAt: EpochMs;
}

export function getImportsPath(uid: string): string {
  return `users/${uid}/imports`;
}

export function getImportPath(uid: string, importId: string): DocumentPath<ImportRecord> {
  return `${getImportsPath(uid)}/${importId}`;
}

/** An import only creates. The one record that it may replace is a tombstone that an undo left. */
export function canImportOver(record: HoldingRecord | undefined): boolean {
  return !record || (record.isDeleted && record.importKey === null);
}

/** Removes a holding with its import and frees its row, unless the user has since edited or sold it. */
export function detachFromImport(record: HoldingRecord, now: EpochMs): HoldingRecord {
  const isEdited = Object.keys(record.fieldUpdatedAt).length > 0;
  if (record.isDeleted ? record.isSoldOut : isEdited) return { ...record, importId: null };
  return { ...record, importId: null, importKey: null, isDeleted: true, updatedAt: now };
}
