import type { Currency } from '../common/currency';
import type { Metal } from '../common/metal';
import type { HoldingFields } from '../portfolio/holding';
import type { ColumnMapping } from './columns';
import type { Answers, Question } from './questions';
import type { RowCells } from './rowCells';
import type { Sheet, SheetRow } from './sheet';
import type { OnProgress } from './slices';

import { SheetConventions } from './conventions';
import { RowRejection } from './importErrors';
import { QuestionLog } from './questions';
import { readHolding } from './row/readHolding';
import { createRowContext } from './row/rowContext';
import { getRowCells, isLayoutRow, parseSectionHeading } from './rowCells';
import { forEachInSlices } from './slices';

export interface PreviewOptions {
  /** The user's currency, for prices that name none or only a dollar. */
  currency: Currency;
  /** Defaults to the sheet's detected mapping. */
  mapping?: ColumnMapping;
  answers?: Answers;
}

export interface PreviewRow {
  rowNumber: number;
  fields: HoldingFields;
}

export interface RowError {
  rowNumber: number;
  message: string;
}

export interface ImportPreview {
  /** A row that depends on an unanswered question is listed only in that question. */
  rows: PreviewRow[];
  rowErrors: RowError[];
  questions: Question[];
}

interface DataRow extends SheetRow {
  rowCells: RowCells;
  /** The metal of the section heading above the row. */
  sectionMetal: Metal | null;
}

/** Reads the sheet twice: first for its conventions, then for its holdings. */
export async function previewImport(
  sheet: Sheet,
  { currency, mapping = sheet.detectedMapping, answers = {} }: PreviewOptions,
  onProgress?: OnProgress,
): Promise<ImportPreview> {
  const conventions = new SheetConventions();
  const dataRows: DataRow[] = [];
  let currentSectionMetal: Metal | null = null;

  function observeRow({ rowNumber, cells }: SheetRow): void {
    const rowCells = getRowCells(cells, mapping);
    if (isLayoutRow(cells, rowCells, sheet.headerCells)) return;
    const heading = parseSectionHeading(cells, rowCells);
    if (heading) currentSectionMetal = heading.metal;
    if (heading?.metal) return;
    conventions.observeRow(rowCells);
    dataRows.push({ rowNumber, cells, rowCells, sectionMetal: currentSectionMetal });
  }

  const questions = new QuestionLog(answers);
  const context = createRowContext(sheet, { mapping, userCurrency: currency, conventions, questions });
  const rows: PreviewRow[] = [];
  const rowErrors: RowError[] = [];

  function readRow({ rowNumber, cells, rowCells, sectionMetal }: DataRow): void {
    try {
      const fields = readHolding(cells, rowCells, sectionMetal, context);
      if (questions.finishRow(rowNumber, false)) rows.push({ rowNumber, fields });
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;
      questions.finishRow(rowNumber, true);
      rowErrors.push({ rowNumber, message: error.message });
    }
  }

  await forEachInSlices(sheet.rows, observeRow, (fraction) => onProgress?.(fraction / 2));
  await forEachInSlices(dataRows, readRow, (fraction) => onProgress?.((1 + fraction) / 2));
  return { rows, rowErrors, questions: questions.getQuestions() };
}
