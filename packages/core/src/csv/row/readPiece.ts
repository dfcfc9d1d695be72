import type { CatalogProduct, PieceContent } from '../../catalog/catalog';
import type { HoldingFields } from '../../portfolio/holding';
import type { KnownUnit, SheetUnit } from '../cells/weight';
import type { RowCells } from '../rowCells';
import type { RowContext } from './rowContext';

import { getPieceContent } from '../../catalog/catalog';
import { Decimal } from '../../common/decimal';
import { toStoredDecimal } from '../cells/number';
import { getCatalogWords } from '../cells/product';
import { BULLION_PURITY } from '../cells/purity';
import { findWeightText, isSameWeight, toGrams, toStoredWeight } from '../cells/weight';
import { WEIGHT_FIELDS } from '../columns';
import { quoteCell, RowRejection } from '../importErrors';
import { readStakTrakrPiece } from './readStakTrakrPiece';
import { resolveNumber } from './rowContext';

type Product = Pick<HoldingFields, 'name' | 'metal' | 'quantity'>;
type PieceWeight = Omit<PieceContent, 'purity'>;
type WeightField = (typeof WEIGHT_FIELDS)[number];

function isAlloy(purity: string): boolean {
  return Number(purity) < Number(BULLION_PURITY);
}

function hasWeight({ unitWeight, weightUnit }: PieceWeight, grams: number): boolean {
  return isSameWeight(toGrams(unitWeight, weightUnit), grams);
}

function findNamedProducts({ name, metal }: Product, context: RowContext): CatalogProduct[] {
  return context.findCatalogProducts(getCatalogWords(name)).filter((product) => product.metal === metal);
}

/** Finds the alloy coin in the name whose fine weight, not its gross weight, is `weight`. */
function findAlloyByFineWeight(product: Product, weight: PieceWeight, context: RowContext): CatalogProduct | undefined {
  return findNamedProducts(product, context).find(
    ({ grossWeightGrams, purity }) => isAlloy(purity) && hasWeight(weight, Number(grossWeightGrams) * Number(purity)),
  );
}

function readUnit(row: RowCells, field: WeightField, cellUnit: SheetUnit | null, context: RowContext): KnownUnit {
  const { format, headers, questions } = context;
  const columnUnit = row.weightUnit ? context.parseWeightUnit(row.weightUnit) : null;
  if (row.weightUnit && !columnUnit && !cellUnit) {
    throw new RowRejection(`The weight unit ${quoteCell(row.weightUnit)} isn't known.`);
  }
  const unit = cellUnit ?? columnUnit ?? headers[field]?.unit ?? (format === 'numista' ? 'g' : null);
  if (unit === 'gr') return questions.getAnswer('abbreviatedUnit', row[field]);
  return unit ?? questions.getAnswer('weightUnit', row[field]);
}

function isTotalWeight(field: WeightField, cell: string, { hasTotalWeights, questions }: RowContext): boolean {
  if (field === 'totalWeight') return true;
  return (field === 'fineWeight' || hasTotalWeights) && questions.getAnswer('weightBasis', cell) === 'total';
}

function readStatedPurity(row: RowCells, context: RowContext): string | null {
  if (!row.purity) return context.findPurity(row.composition) ?? context.findPurity(row.metal);
  const purity = context.conventions.parsePurity(row.purity);
  if (!purity) throw new RowRejection(`The purity ${quoteCell(row.purity)} isn't a fineness, a percentage or karats.`);
  return purity;
}

function askForPurity(product: Product, weight: PieceWeight, context: RowContext): PieceContent {
  const answer = context.questions.getAnswer('missingPurity', product.name);
  if (answer === 'skip') throw new RowRejection('No purity.');
  if (answer === 'fine') return { ...weight, purity: '1' };
  const products = findNamedProducts(product, context);
  const sameSizeProduct = products.find(({ grossWeightGrams }) => hasWeight(weight, Number(grossWeightGrams)));
  return { ...weight, purity: (sameSizeProduct ?? products[0])?.purity ?? BULLION_PURITY };
}

/** A "1 oz" Krugerrand holds one fine ounce, so applying its purity to that weight would count the alloy twice. */
function checkAlloyWeight(product: Product, piece: PieceContent, context: RowContext): PieceContent {
  if (!isAlloy(piece.purity) || context.format !== 'other') return piece;
  const alloy = findAlloyByFineWeight(product, piece, context);
  return alloy && context.questions.getAnswer('alloyWeight', product.name) === 'fine' ? getPieceContent(alloy) : piece;
}

/** Reads the gross weight and the purity of one piece. */
export function readPiece(cells: string[], row: RowCells, product: Product, context: RowContext): PieceContent {
  const { name, quantity } = product;
  const { format, headers, conventions } = context;
  const field = WEIGHT_FIELDS.find((weightField) => row[weightField]) ?? 'unitWeight';
  const hasWeightColumn = headers.unitWeight ?? headers.totalWeight ?? headers.fineWeight;
  const cell = hasWeightColumn ? row[field] : findWeightText(name);
  if (!cell) throw new RowRejection(hasWeightColumn ? 'No weight.' : 'No column is set as the weight.');
  const weightCell = conventions.parseWeight(cell);
  if (!weightCell) throw new RowRejection(`The weight ${quoteCell(cell)} isn't a positive number with a known unit.`);

  const amount = resolveNumber(weightCell.amount, cell, 'weight', context);
  const statedPurity = readStatedPurity(row, context);
  if (format === 'stakTrakr')
    return readStakTrakrPiece({ cells, row, amount, quantity, purity: statedPurity }, context);

  const isRowTotal = quantity > 1 && isTotalWeight(field, cell, context);
  const pieceAmount = isRowTotal ? toStoredDecimal(new Decimal(amount).div(quantity)) : amount;
  const { unitWeight, weightUnit } = toStoredWeight(pieceAmount, readUnit(row, field, weightCell.unit, context));
  if (field === 'fineWeight') return { unitWeight, weightUnit, purity: '1' };

  const purity = statedPurity ?? context.findPurity(name);
  if (!purity) return askForPurity(product, { unitWeight, weightUnit }, context);
  return checkAlloyWeight(product, { unitWeight, weightUnit, purity }, context);
}
