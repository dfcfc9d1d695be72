import type { PieceContent } from '../../catalog/catalog';
import type { RowCells } from '../rowCells';
import type { RowContext } from './rowContext';

import { Decimal } from '../../common/decimal';
import { toStoredDecimal } from '../cells/number';
import { quoteCell, RowRejection } from '../importErrors';

const OZT_PER_DENOMINATION = '0.001';

/** Dimes, quarters and halves of 90% silver all weigh this much for each dollar of face value. */
const GRAMS_PER_FACE_DOLLAR = 25;

const CONSTITUTIONAL_PIECES = new Map<string, [grams: string, purity: string]>([
  ['con-90-dime', ['2.5', '0.9']],
  ['con-90-quarter', ['6.25', '0.9']],
  ['con-90-half', ['12.5', '0.9']],
  ['con-90-dollar', ['26.73', '0.9']],
  ['con-40-half', ['11.5', '0.4']],
  ['con-40-ike', ['24.59', '0.4']],
  ['con-35-nickel', ['5', '0.35']],
]);

interface StakTrakrRow {
  cells: string[];
  row: RowCells;
  /** The number in the weight column. */
  amount: string;
  quantity: number;
  purity: string | null;
}

function getNamedCell(cells: string[], header: string, { headerCells }: RowContext): string {
  const columnIndex = headerCells.findIndex((headerCell) => headerCell.toLowerCase() === header);
  return cells[columnIndex]?.trim().toLowerCase() ?? '';
}

function readConstitutionalPiece(cells: string[], amount: string, quantity: number, context: RowContext): PieceContent {
  if (getNamedCell(cells, 'constitutional entry mode', context) === 'face') {
    const grams = new Decimal(amount).times(GRAMS_PER_FACE_DOLLAR).div(quantity);
    return { unitWeight: toStoredDecimal(grams), weightUnit: 'g', purity: '0.9' };
  }
  const variant = getNamedCell(cells, 'constitutional variant', context);
  const [unitWeight, purity] = CONSTITUTIONAL_PIECES.get(variant) ?? [];
  if (!unitWeight || !purity) throw new RowRejection(`The junk silver variant ${quoteCell(variant)} isn't known.`);
  return { unitWeight, weightUnit: 'g', purity };
}

/**
 * StakTrakr's weight is troy ounces whatever its unit column says, except for Goldbacks, Silverbacks and junk
 * silver. An export without a purity gives fine ounces.
 */
export function readStakTrakrPiece(
  { cells, row, amount, quantity, purity }: StakTrakrRow,
  context: RowContext,
): PieceContent {
  const unit = row.weightUnit.toLowerCase();
  if (unit === 'cu') return readConstitutionalPiece(cells, amount, quantity, context);
  const ozt = unit === 'gb' || unit === 'sb' ? new Decimal(amount).times(OZT_PER_DENOMINATION) : amount;
  return { unitWeight: toStoredDecimal(ozt), weightUnit: 'ozt', purity: purity ?? '1' };
}
