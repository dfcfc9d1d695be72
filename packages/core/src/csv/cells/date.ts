import type { CalendarDate } from '../../common/calendarDate';

import { calendarDateSchema } from '../../common/calendarDate';
import { DAY_MS } from '../../common/time';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type DateCell =
  | { kind: 'exact'; date: CalendarDate }
  /** Digits such as 03/04/2024, with the date under each order that makes them valid. */
  | { kind: 'ordered'; readings: Partial<Record<DateOrder, CalendarDate>>; isDotted: boolean }
  /** A year, or a month and a year. */
  | { kind: 'partial' };

/** The start of each month's name in English, German, French and Spanish. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^f[eé][bv]/,
  /^(mar|mär|mrz)/,
  /^a[pvb]r/,
  /^ma[yi]/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|ao[uû]|ago)/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^(d[eé][cz]|dic)/,
];

const ISO_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /(?:t|,? (?:at )?)\d{1,2}:\d{2}.*$/;
const NUMERIC_PATTERN = /^(\d{1,4})([-/. ]) ?(\d{1,2})\2 ?(\d{1,4})\.?$/;
const COMPACT_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const PARTIAL_PATTERN = /^(\d{1,2}[-/.])?(19|20)\d{2}([-/.]\d{1,2})?$/;
const SERIAL_PATTERN = /^[1-6]\d{4}([.,]\d+)?$/;

/** A spreadsheet's serial number counts days from this one. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** A purchase is in the past, so a two-digit year is the latest one that is not in the future. */
function expandYear(digits: string): string {
  if (digits.length !== 2) return digits;
  return Number(`20${digits}`) <= new Date().getFullYear() ? `20${digits}` : `19${digits}`;
}

function createDate(year: string, month: string, day: string): CalendarDate | undefined {
  return calendarDateSchema.safeParse(`${expandYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

function toExactCell(date: CalendarDate | undefined): DateCell | null {
  return date ? { kind: 'exact', date } : null;
}

function parseNumericDate([, first = '', separator, second = '', third = '']: RegExpExecArray): DateCell | null {
  if (first.length === 4) return toExactCell(createDate(first, second, third));
  const readings = {
    dayFirst: createDate(third, second, first),
    monthFirst: createDate(third, first, second),
    yearFirst: separator === '-' ? createDate(first, second, third) : undefined,
  };
  return Object.values(readings).some(Boolean) ? { kind: 'ordered', readings, isDotted: separator === '.' } : null;
}

function parseNamedMonthDate(text: string): DateCell | null {
  const monthNumbers = (text.match(/[a-zäéû]{3,}/g) ?? []).map(
    (word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1,
  );
  // A weekday comes first, and the French "mardi" starts like March.
  const month = monthNumbers.filter(Boolean).at(-1)?.toString();
  const [first, second, third] = text.match(/\d+/g) ?? [];
  if (!month || !first || third) return null;
  if (!second) return { kind: 'partial' };
  return toExactCell(first.length === 4 ? createDate(first, month, second) : createDate(second, month, first));
}

/** Parses a date in any common spelling and ignores a time of day. Returns null for other text. */
export function parseDate(text: string): DateCell | null {
  if (ISO_PATTERN.test(text)) return toExactCell(calendarDateSchema.safeParse(text).data);
  const dateText = text.toLowerCase().replace(TIME_PATTERN, '');
  const numeric = NUMERIC_PATTERN.exec(dateText);
  if (numeric) return parseNumericDate(numeric);

  const [, year, month = '', day = ''] = COMPACT_PATTERN.exec(dateText) ?? [];
  if (year) return toExactCell(createDate(year, month, day));
  if (PARTIAL_PATTERN.test(dateText)) return { kind: 'partial' };
  if (SERIAL_PATTERN.test(dateText)) {
    return toExactCell(new Date(SERIAL_EPOCH_MS + parseInt(dateText, 10) * DAY_MS).toISOString().slice(0, 10));
  }
  return parseNamedMonthDate(dateText);
}
