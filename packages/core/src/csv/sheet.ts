import type { ColumnMapping } from './columns';
import type { OnProgress } from './slices';

import Papa from 'papaparse';

import { parseCurrencyMark } from './cells/money';
import { parseWeightUnit } from './cells/weight';
import { hasUnrelatedTotal } from './columnChecks';
import { detectColumns, parseHeader } from './columns';
import { HOLDING_EXPORT_HEADERS } from './exportCsv';
import { UnreadableFileError } from './importErrors';
import { ROWS_PER_SLICE } from './slices';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

export const NOT_UTF8_MESSAGE =
  "This isn't a UTF-8 text file. In your spreadsheet, save it as CSV UTF-8 and try again.";

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_COLUMNS = 200;
const HEADER_SEARCH_ROWS = 30;
const HEADER_SEARCH_LENGTH = 20_000;
const MIN_RECOGNIZED_HEADERS = 2;
const STAKTRAKR_HEADERS = ['date', 'metal', 'type', 'name', 'qty', 'weight(oz)', 'purchase price'];
const CONTENT_PATTERN = /\S/;

export type SheetFormat = 'fineweight' | 'stakTrakr' | 'numista' | 'other';

export interface SheetRow {
  /** Counts the file's rows from 1, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
}

export interface Sheet {
  format: SheetFormat;
  /** Blank for every column when the file has no header row. */
  headerCells: string[];
  detectedMapping: ColumnMapping;
  /** The rows below the header, without the empty ones. */
  rows: SheetRow[];
}

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  recognizedCount: number;
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new UnreadableFileError('This file is larger than 10 MB. Split it into smaller files.');
  }
}

function hasContent(cell: string): boolean {
  return CONTENT_PATTERN.test(cell);
}

/** Tries each delimiter on the first rows. The row that names the most fields wins, or else the fullest one. */
function findHeader(text: string): HeaderCandidate {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, newline: '\n' as const, preview: HEADER_SEARCH_ROWS };
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), options);
    return data.map((cells, rowIndex) => ({ delimiter, rowIndex, cells, recognizedCount: 0 }));
  }).filter(({ cells }) => cells.filter(hasContent).length > 1);

  let best: HeaderCandidate | undefined;
  for (const candidate of candidates) {
    // Headers are words, and most rows of data have a cell that starts with a digit.
    if (best && candidate.cells.some((cell) => /^\s*\d/.test(cell))) continue;
    const recognizedCount = Object.keys(detectColumns(candidate.cells)).length;
    if (!best || recognizedCount > best.recognizedCount) best = { ...candidate, recognizedCount };
  }
  if (!best) throw new UnreadableFileError('No columns were found. Separate them with commas, semicolons or tabs.');
  if (best.recognizedCount >= MIN_RECOGNIZED_HEADERS) return best;
  return candidates.reduce((fullest, candidate) =>
    candidate.cells.filter(hasContent).length > fullest.cells.filter(hasContent).length ? candidate : fullest,
  );
}

/** Splits the text a slice at a time, and keeps the rows with content from `firstRowNumber` on. */
async function splitRows(
  text: string,
  delimiter: string,
  firstRowNumber: number,
  onProgress?: OnProgress,
): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let rowCount = 0;
  for (let offset = 0; offset < text.length;) {
    await onProgress?.(offset / text.length);
    // Fast mode would split the whole remaining text for every slice.
    const options = { delimiter, newline: '\n' as const, preview: ROWS_PER_SLICE, fastMode: false };
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), options);
    if (errors[0]) {
      const rowNumber = rowCount + (errors[0].row ?? 0) + 1;
      throw new UnreadableFileError(`Row ${rowNumber} has a misplaced quotation mark. Fix it and try again.`);
    }
    for (const cells of data) {
      rowCount += 1;
      if (rowCount >= firstRowNumber && cells.some(hasContent)) rows.push({ rowNumber: rowCount, cells });
    }
    if (rows.length > MAX_IMPORT_ROWS) {
      throw new UnreadableFileError('This file has more than 50,000 rows. Split it into smaller files.');
    }
    offset = meta.truncated ? offset + meta.cursor : text.length;
  }
  return rows;
}

/** Moves a row that holds only units and currencies, directly under the header, into the header. */
function mergeUnitsRow(headerCells: string[], rows: SheetRow[]): Pick<Sheet, 'headerCells' | 'rows'> {
  const units = rows[0]?.cells.map((cell) => cell.replace(/[-–%()[\]\s]/g, '')) ?? [];
  const isUnitsRow = units.every((unit) => !unit || parseWeightUnit(unit) || parseCurrencyMark(unit));
  if (!isUnitsRow) return { headerCells, rows };
  return {
    headerCells: headerCells.map((cell, index) => (units[index] ? `${cell} (${units[index]})` : cell)),
    rows: rows.slice(1),
  };
}

function detectFormat(text: string, headerCells: string[]): SheetFormat {
  if (headerCells.join() === HOLDING_EXPORT_HEADERS.join()) return 'fineweight';
  const spellings = headerCells.map((cell) => cell.toLowerCase());
  if (/^"?# exportOrigin:/.test(text) || STAKTRAKR_HEADERS.every((header) => spellings.includes(header))) {
    return 'stakTrakr';
  }
  const phrases = headerCells.map((cell) => parseHeader(cell).phrase);
  const hasNumistaColumn = ['nnumber', 'nnumberwithlink', 'buyingprice'].some((phrase) => phrases.includes(phrase));
  return hasNumistaColumn && phrases.includes('composition') ? 'numista' : 'other';
}

/** Finds the table in a file's text. Throws `UnreadableFileError` when there is none. */
export async function readSheet(fileText: string, onProgress?: OnProgress): Promise<Sheet> {
  assertFileSize(fileText.length);
  if (fileText.includes('\ufffd') || fileText.includes('\0')) throw new UnreadableFileError(NOT_UTF8_MESSAGE);
  const text = fileText.replaceAll('\ufeff', '').replace(/\r\n?/g, '\n');
  if (!hasContent(text)) throw new UnreadableFileError('This file is empty.');

  const header = findHeader(text);
  if (header.cells.length > MAX_COLUMNS) {
    throw new UnreadableFileError(`This file has more than ${MAX_COLUMNS} columns. Remove those you don't need.`);
  }
  const isData = header.recognizedCount === 0 && header.cells.some((cell) => /^\s*\d/.test(cell));
  const titleCells = header.cells.map((cell) => (isData ? '' : cell.trim()));
  const bodyRows = await splitRows(text, header.delimiter, header.rowIndex + (isData ? 1 : 2), onProgress);
  const { headerCells, rows } = mergeUnitsRow(titleCells, bodyRows);
  if (rows.length === 0) throw new UnreadableFileError('This file has headers but no rows.');

  const format = detectFormat(text, titleCells);
  const detectedMapping = detectColumns(headerCells);
  // Numista's Currency column is the coin's own.
  if (format === 'numista') delete detectedMapping.currency;
  if (hasUnrelatedTotal({ headerCells, rows }, detectedMapping)) delete detectedMapping.totalCost;
  return { format, headerCells, detectedMapping, rows };
}
