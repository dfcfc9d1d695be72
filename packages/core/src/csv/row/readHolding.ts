import type { Metal, ProductForm } from '../../common/metal';
import type { HoldingFieldName, HoldingFields } from '../../portfolio/holding';
import type { RowCells } from '../rowCells';
import type { RowContext } from './rowContext';

import { METAL_LABELS } from '../../common/metal';
import { getCatalogWords, inferMetal } from '../cells/product';
import { unescapeFormula } from '../exportCsv';
import { quoteCell, RowRejection } from '../importErrors';
import { readCost } from './readCost';
import { readPiece } from './readPiece';
import { readPurchaseDate } from './readPurchaseDate';
import { resolveNumber } from './rowContext';

const DISPOSED_PATTERN = /\b(sold|traded|gifted|lost|stolen|returned|disposed)\b/i;
/** A tick, a date or a price. It marks a sale only under a header such as "Sold". */
const SALE_MARK_PATTERN = /^(y|yes|true|x|1)$|\d{2}/i;
const NEGATION_PATTERN = /\b(not|no|to be)\b/i;
const QUANTITY_AFFIX_PATTERN = /^[x×] ?| ?([x×]|pcs?\.?|pieces?)$/i;
const YEAR_PATTERN = /^\d{1,4}$|\b\d{4}(?!\d)/;

const FIELD_LABELS: Partial<Record<HoldingFieldName, string>> = {
  name: 'Name',
  year: 'Year',
  mint: 'Mint',
  quantity: 'Quantity',
  unitWeight: 'Weight',
  totalCost: 'Cost',
  notes: 'Notes',
};

function isDisposed(disposition: string, { format, headers }: RowContext): boolean {
  if (format === 'stakTrakr') return true;
  if (NEGATION_PATTERN.test(disposition)) return false;
  const isStatusColumn = headers.disposition?.phrase === 'status';
  return DISPOSED_PATTERN.test(disposition) || (!isStatusColumn && SALE_MARK_PATTERN.test(disposition));
}

function assertRowIsHeld({ disposition }: RowCells, context: RowContext): void {
  if (disposition && isDisposed(disposition, context)) {
    throw new RowRejection(`No longer held: it is marked ${quoteCell(disposition)}.`);
  }
}

function assertCellCount(cells: string[], { headerCells }: RowContext): void {
  if (cells.length > headerCells.length && cells.slice(headerCells.length).some((cell) => cell.trim())) {
    throw new RowRejection('It has more cells than there are headers. A value may be missing its quotation marks.');
  }
}

function readMetal(row: RowCells, sectionMetal: Metal | null, context: RowContext): Metal {
  const cell = row.metal || row.composition;
  const metals = context.findMetals(cell || `${row.form} ${row.name}`.trim());
  if (metals.length > 1) throw new RowRejection(`${quoteCell(cell || row.name)} names more than one metal.`);
  if (metals[0]) return metals[0];
  if (cell) throw new RowRejection(`${quoteCell(cell)} isn't gold, silver, platinum or palladium.`);
  const inferredMetal = inferMetal(row.name, sectionMetal);
  if (!inferredMetal) throw new RowRejection('No metal. Name it in a Metal column or in the item.');
  return inferredMetal;
}

function readForm(row: RowCells, metal: Metal, context: RowContext): ProductForm {
  if (row.form.toLowerCase() === 'other') return 'other';
  const namedForm = context.findForm(row.form) ?? context.findForm(row.name);
  if (namedForm) return namedForm;
  const products = context.findCatalogProducts(getCatalogWords(row.name));
  return products.find((product) => product.metal === metal)?.form ?? 'other';
}

function readName(row: RowCells, metal: Metal, form: ProductForm, { headers }: RowContext): string {
  if (row.name) return unescapeFormula(row.name);
  if (headers.name) throw new RowRejection('No name.');
  return form === 'other' ? METAL_LABELS[metal] : `${METAL_LABELS[metal]} ${form}`;
}

function readQuantity({ quantity: cell }: RowCells, name: string, context: RowContext): number {
  const { headers, hasUnmappedCounts, conventions, questions } = context;
  if (!cell) {
    const isOneRowPerPiece = !headers.quantity && !hasUnmappedCounts;
    if (isOneRowPerPiece || questions.getAnswer('missingQuantity', name) === 'one') return 1;
    throw new RowRejection('No quantity.');
  }
  const readings = conventions.parseNumber(cell) ?? conventions.parseNumber(cell.replace(QUANTITY_AFFIX_PATTERN, ''));
  const quantity = readings ? Number(resolveNumber(readings, cell, 'quantity', context)) : NaN;
  if (Number.isInteger(quantity) && quantity >= 1) return quantity;
  throw new RowRejection(`The quantity ${quoteCell(cell)} isn't a whole number of 1 or more.`);
}

/** Text such as "Random" or "ND" means that the pieces have no single year. */
function readYear(cell: string): number | null {
  return cell ? Number(YEAR_PATTERN.exec(cell)?.[0]) || null : null;
}

/** Reads one row and validates it with the schema of the form and the server. Throws a `RowRejection`. */
export function readHolding(
  cells: string[],
  row: RowCells,
  sectionMetal: Metal | null,
  context: RowContext,
): HoldingFields {
  assertCellCount(cells, context);
  assertRowIsHeld(row, context);
  const metal = readMetal(row, sectionMetal, context);
  const form = readForm(row, metal, context);
  const name = readName(row, metal, form, context);
  const quantity = readQuantity(row, name, context);
  const { unitWeight, weightUnit, purity } = readPiece(cells, row, { name, metal, quantity }, context);
  const { totalCost, costCurrency } = readCost(row, name, quantity, context);

  const result = context.holdingSchema.safeParse({
    metal,
    form,
    name,
    year: readYear(row.year),
    mint: row.mint ? unescapeFormula(row.mint) : null,
    quantity,
    unitWeight,
    weightUnit,
    purity,
    totalCost,
    costCurrency,
    purchasedAt: readPurchaseDate(row.purchasedAt, context),
    notes: row.notes ? unescapeFormula(row.notes) : null,
    photoUrls: [],
  });
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => {
    const label = FIELD_LABELS[path[0] as HoldingFieldName];
    return label ? `${label}: ${message}` : message;
  });
  throw new RowRejection(messages.join(' '));
}
