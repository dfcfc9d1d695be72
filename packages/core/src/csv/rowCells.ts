import type { Metal } from '../common/metal';
import type { ColumnField, ColumnMapping } from './columns';

/** One row's trimmed text by field. A field without a column, or with a placeholder such as "n/a", is blank. */
export type RowCells = Record<ColumnField, string>;

const PLACEHOLDERS = new Set(
  ['-', '--', '–', '—', '?', 'N/a', '#N/a', 'Na', 'NaN', 'Null', 'None', 'Unknown', 'Tbd'].flatMap((text) => [
    text,
    text.toLowerCase(),
    text.toUpperCase(),
  ]),
);

/** The accounting number format shows a zero or blank amount as a currency symbol and a dash. */
const ACCOUNTING_DASH_PATTERN = /^([$€£]\s*-|-\s*[$€£])$/;
const SECTION_PATTERN = /^(gold|silver|platinum|palladium)( (coins|bars|rounds|bullion|holdings|stack))?:?$/;
const TOTALS_PATTERN =
  /^(grand |gold |silver |platinum |palladium )?((sub[ -]?)?totals?|sum|summe|gesamt|gesamtsumme)( (gold|silver|platinum|palladium|cost|value|stack|\(.*\)))?:?$/i;

function getText(cells: string[], columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '').trim();
}

/** Also unwraps `="1/10"` and `'1/10`, which keep a spreadsheet from converting the value. */
function getValue(cells: string[], columnIndex: number | undefined): string {
  if (columnIndex === undefined) return '';
  const text = (cells[columnIndex] ?? '').trim();
  if (PLACEHOLDERS.has(text)) return '';
  return text[0] === '=' || text[0] === "'" ? text.replace(/^="(.*)"$|^'(.*)$/, '$1$2') : text;
}

function getAmount(cells: string[], columnIndex: number | undefined): string {
  const text = getValue(cells, columnIndex);
  return text.includes('-') && ACCOUNTING_DASH_PATTERN.test(text) ? '' : text;
}

export function getRowCells(cells: string[], mapping: ColumnMapping): RowCells {
  return {
    name: getText(cells, mapping.name),
    mint: getText(cells, mapping.mint),
    notes: getText(cells, mapping.notes),
    metal: getValue(cells, mapping.metal),
    composition: getValue(cells, mapping.composition),
    form: getValue(cells, mapping.form),
    year: getValue(cells, mapping.year),
    quantity: getValue(cells, mapping.quantity),
    unitWeight: getValue(cells, mapping.unitWeight),
    totalWeight: getValue(cells, mapping.totalWeight),
    fineWeight: getValue(cells, mapping.fineWeight),
    weightUnit: getValue(cells, mapping.weightUnit),
    purity: getValue(cells, mapping.purity),
    totalCost: getAmount(cells, mapping.totalCost),
    unitCost: getAmount(cells, mapping.unitCost),
    cost: getAmount(cells, mapping.cost),
    currency: getValue(cells, mapping.currency),
    purchasedAt: getValue(cells, mapping.purchasedAt),
    disposition: getValue(cells, mapping.disposition),
  };
}

/** True for a row that describes no holding: a totals row, a comment or a repeat of the header. */
export function isLayoutRow(cells: string[], rowCells: RowCells, headerCells: string[]): boolean {
  if (cells[0] === headerCells[0] && headerCells.every((header, index) => header === cells[index]?.trim())) return true;
  if (rowCells.metal && rowCells.purity && !TOTALS_PATTERN.test(rowCells.metal)) return false;
  const texts = cells.map((cell) => cell.trim()).filter(Boolean);
  return texts.some((text) => TOTALS_PATTERN.test(text)) || (texts.length === 1 && /^(#|\/\/)/.test(texts[0] ?? ''));
}

/** Reads a row with a single cell as a section heading, such as "SILVER". Returns null for every other row. */
export function parseSectionHeading(cells: string[], rowCells: RowCells): { metal: Metal | null } | null {
  if (rowCells.name && rowCells.quantity) return null;
  const [text, ...otherTexts] = cells.map((cell) => cell.trim().toLowerCase()).filter(Boolean);
  if (!text || otherTexts.length > 0) return null;
  return { metal: (SECTION_PATTERN.exec(text)?.[1] as Metal | undefined) ?? null };
}
