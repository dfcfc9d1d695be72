// Some headers, such as "Total" and "Oz", have two meanings. These checks compare the first rows' values instead.
// They use floats, because no result is stored.
import type { ColumnMapping } from './columns';
import type { RowCells } from './rowCells';
import type { Sheet } from './sheet';

import { parseMoney } from './cells/money';
import { findCatalogProducts, getCatalogWords } from './cells/product';
import { findWeightText, isSameWeight, parseWeight, parseWeightUnit, toGrams } from './cells/weight';
import { getColumnField, parseHeader } from './columns';
import { getRowCells } from './rowCells';

const SAMPLE_ROW_COUNT = 50;
/** A row's total may differ from its price times its quantity by a discount, shipping and tax. */
const TOTAL_COST_TOLERANCE = 0.25;
const PER_PIECE_HEADER_PATTERN = /each|unit|per|piece|item/;

type Table = Pick<Sheet, 'headerCells' | 'rows'>;

function getSampleRows({ rows }: Table, mapping: ColumnMapping): RowCells[] {
  return rows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => getRowCells(cells, mapping));
}

/** True when no column is the quantity, but an unused one holds small whole numbers and may be it. */
export function hasUnmappedCounts({ headerCells, rows }: Table, mapping: ColumnMapping): boolean {
  if (mapping.quantity !== undefined) return false;
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return headerCells.some(
    (_, index) =>
      !getColumnField(mapping, index) && sampleRows.some(({ cells }) => /^\s*\d{1,3}\s*$/.test(cells[index] ?? '')),
  );
}

function isTotalOfPrice(row: RowCells): boolean {
  const total = parseMoney(row.totalCost)?.amount;
  const price = parseMoney(row.unitCost || row.cost)?.amount;
  if (!total || !price) return false;
  const quantity = parseInt(row.quantity, 10) || 1;
  return (['.', ','] as const).some(
    (separator) =>
      Math.abs(Number(total[separator]) / (Number(price[separator]) * quantity) - 1) <= TOTAL_COST_TOLERANCE,
  );
}

/** True when a bare "Total" column follows from the price column in no row. It is then a weight or a current value. */
export function hasUnrelatedTotal(table: Table, mapping: ColumnMapping): boolean {
  if (mapping.totalCost === undefined) return false;
  if (parseHeader(table.headerCells[mapping.totalCost] ?? '').phrase !== 'total') return false;
  const pricedRows = getSampleRows(table, mapping).filter((row) => row.totalCost && (row.unitCost || row.cost));
  return pricedRows.length > 0 && !pricedRows.some(isTotalOfPrice);
}

/** The weights in grams that one piece can have: the weight in `name`, or else those of the coins that it names. */
function getPieceWeights(name: string): number[] {
  const namedWeight = parseWeight(findWeightText(name));
  if (namedWeight?.unit) return [toGrams(namedWeight.amount['.'], namedWeight.unit)];
  return findCatalogProducts(getCatalogWords(name))
    .filter(({ form }) => form !== 'bar')
    .flatMap(({ grossWeightGrams, purity }) => [Number(grossWeightGrams), Number(grossWeightGrams) * Number(purity)]);
}

/** True when the unit weight column has a row such as "Silver Eagle, 20 pieces, 20 oz", which weighs all pieces. */
export function hasTotalWeights(table: Table, mapping: ColumnMapping): boolean {
  if (mapping.unitWeight === undefined || mapping.totalWeight !== undefined) return false;
  const header = parseHeader(table.headerCells[mapping.unitWeight] ?? '');
  if (PER_PIECE_HEADER_PATTERN.test(header.phrase)) return false;

  return getSampleRows(table, mapping).some((row) => {
    const weight = parseWeight(row.unitWeight);
    if (!weight) return false;
    const rowGrams = toGrams(
      weight.amount['.'],
      weight.unit ?? parseWeightUnit(row.weightUnit) ?? header.unit ?? 'ozt',
    );
    const pieceWeights = getPieceWeights(row.name);
    const isPieceWeight = (grams: number): boolean =>
      pieceWeights.some((pieceGrams) => isSameWeight(grams, pieceGrams));
    return !isPieceWeight(rowGrams) && isPieceWeight(rowGrams / parseInt(row.quantity, 10));
  });
}
