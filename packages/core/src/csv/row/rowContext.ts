import type { CatalogProduct } from '../../catalog/catalog';
import type { CalendarDate } from '../../common/calendarDate';
import type { Currency } from '../../common/currency';
import type { Metal, ProductForm } from '../../common/metal';
import type { NumberReadings } from '../cells/number';
import type { SheetUnit } from '../cells/weight';
import type { ColumnField, ColumnHeader, ColumnMapping } from '../columns';
import type { NumberGroup, SheetConventions } from '../conventions';
import type { QuestionLog } from '../questions';
import type { Sheet, SheetFormat } from '../sheet';

import { z } from 'zod';

import { toCalendarDate } from '../../common/calendarDate';
import { holdingFieldsSchema } from '../../portfolio/holding';
import { findCatalogProducts, findForm, findMetals } from '../cells/product';
import { findPurity } from '../cells/purity';
import { parseWeightUnit } from '../cells/weight';
import { hasTotalWeights, hasUnmappedCounts } from '../columnChecks';
import { parseHeader } from '../columns';
import { memoizeByText } from '../memoize';

/** Everything beyond its own cells that reading a row needs. The functions cache their results. */
export interface RowContext {
  format: SheetFormat;
  headerCells: string[];
  mapping: ColumnMapping;
  headers: Partial<Record<ColumnField, ColumnHeader>>;
  hasUnmappedCounts: boolean;
  hasTotalWeights: boolean;
  userCurrency: Currency;
  today: CalendarDate;
  conventions: SheetConventions;
  questions: QuestionLog;
  /** The schema of the form and the server, compiled by zod because it runs once for every row. */
  holdingSchema: typeof holdingFieldsSchema;
  findMetals: (text: string) => Metal[];
  findForm: (text: string) => ProductForm | null;
  findPurity: (text: string) => string | null;
  findCatalogProducts: (catalogWords: string) => CatalogProduct[];
  parseWeightUnit: (text: string) => SheetUnit | null;
}

export function createRowContext(
  sheet: Sheet,
  parts: Pick<RowContext, 'mapping' | 'userCurrency' | 'conventions' | 'questions'>,
): RowContext {
  const { format, headerCells } = sheet;
  const headerEntries = Object.entries(parts.mapping).map(([field, index]) => [
    field,
    parseHeader(headerCells[index] ?? ''),
  ]);
  return {
    ...parts,
    format,
    headerCells,
    headers: Object.fromEntries(headerEntries),
    hasUnmappedCounts: hasUnmappedCounts(sheet, parts.mapping),
    hasTotalWeights: format === 'other' && hasTotalWeights(sheet, parts.mapping),
    today: toCalendarDate(Date.now()),
    holdingSchema: z.compile(holdingFieldsSchema),
    findMetals: memoizeByText(findMetals),
    findForm: memoizeByText(findForm),
    findPurity: memoizeByText(findPurity),
    findCatalogProducts: memoizeByText(findCatalogProducts),
    parseWeightUnit: memoizeByText(parseWeightUnit),
  };
}

/** Chooses between a number's readings by the file's convention, and asks when the file has none. */
export function resolveNumber(readings: NumberReadings, cell: string, group: NumberGroup, context: RowContext): string {
  if (readings['.'] === readings[',']) return readings['.'];
  // Apps write these columns with a dot in every locale. Only StakTrakr's prices follow the user's.
  const isMachineWritten = context.format === 'fineweight' || (context.format !== 'other' && group === 'weight');
  const separator = context.conventions.getDecimalSeparator(group, cell);
  if (isMachineWritten && !separator) return readings['.'];
  return readings[separator ?? context.questions.getAnswer('decimalSeparator', cell)];
}
