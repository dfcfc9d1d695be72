import type { WeightUnit } from '../../common/weight';
import type { NumberReadings } from './number';

import { Decimal } from '../../common/decimal';
import { GRAMS_PER_OZT } from '../../common/weight';
import { createSingleReading, parseNumber, toStoredDecimal } from './number';

const GRAMS_PER_UNIT = { mg: '0.001', grain: '0.06479891', dwt: '1.55517384', tola: '11.6638038', lb: '453.59237' };

const GRAMS_PER_STORED_UNIT = { ozt: GRAMS_PER_OZT.toNumber(), g: 1, kg: 1000 };
const WEIGHT_TOLERANCE = 0.005;

export type KnownUnit = WeightUnit | keyof typeof GRAMS_PER_UNIT;

/** "gr" abbreviates grams in Europe and grains in the United States. */
export type SheetUnit = KnownUnit | 'gr';

export interface WeightCell {
  amount: NumberReadings;
  unit: SheetUnit | null;
}

/** An ounce of precious metal is a troy ounce. */
const UNIT_SPELLINGS: Record<SheetUnit, string> = {
  ozt: 'ozt oz ozs toz troz oztr oztroy troyoz troyounce troyounces ounce ounces unze unzen once onces',
  g: 'g gm gms gram grams gramm gramme grammes',
  kg: 'kg kgs kilo kilos kilogram kilograms kilogramm kilogramme kilogrammes',
  mg: 'mg milligram milligrams',
  grain: 'gn grain grains',
  dwt: 'dwt pennyweight pennyweights',
  tola: 'tola tolas',
  lb: 'lb lbs',
  gr: 'gr grs',
};

const UNITS_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, unit as SheetUnit] as const),
  ),
);

const WEIGHT_PATTERN = /^([\d.,](?:[\d.,'’\s/-]*\d)?(?:[eE][+-]?\d+)?)(\D*)$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+) ?\/ ?([1-9]\d*)$/;
const ORDINAL_SUFFIX_PATTERN = /(\/\d+)th\b/i;
const FRACTION_GLYPH_PATTERN = / ?([¼-¾⅐-⅞])/;
const NAME_WEIGHT_PATTERN = /(?:^|\s)(\d+\/\d+|\d*[.,]?\d+)[ -]?(troy oz|ozt|oz|ounce|grams?|g|kilo|kg)\b/i;

export function parseWeightUnit(text: string): SheetUnit | null {
  return UNITS_BY_SPELLING.get(text.toLowerCase().replace(/[\s.()-]/g, '')) ?? null;
}

function parseFraction(text: string): NumberReadings | null {
  const [, wholePart = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  if (!numerator || !denominator) return null;
  return createSingleReading(toStoredDecimal(new Decimal(numerator).div(denominator).plus(wholePart)));
}

/** Rewrites a fraction glyph, so that "1½" reads "1 1/2". */
function expandFractionGlyphs(text: string): string {
  if (!FRACTION_GLYPH_PATTERN.test(text)) return text;
  return text
    .replace(FRACTION_GLYPH_PATTERN, (_, glyph: string) => ` ${glyph.normalize('NFKD').replace('⁄', '/')}`)
    .trim();
}

/** Parses a number or a fraction with an optional unit. Returns null for other text. */
export function parseWeight(text: string): WeightCell | null {
  const match = WEIGHT_PATTERN.exec(expandFractionGlyphs(text).replace(ORDINAL_SUFFIX_PATTERN, '$1'));
  if (!match) return null;
  const amountText = match[1] ?? '';
  const unitText = match[2];
  const amount = parseNumber(amountText) ?? parseFraction(amountText);
  const unit = unitText ? parseWeightUnit(unitText) : null;
  return amount && (unit || !unitText) ? { amount, unit } : null;
}

/** Finds the weight in a name such as "Maple Leaf 1/2 oz". */
export function findWeightText(name: string): string {
  return NAME_WEIGHT_PATTERN.exec(expandFractionGlyphs(name))?.[0].trim() ?? '';
}

/** Converts a unit that holdings do not store to grams. */
export function toStoredWeight(amount: string, unit: KnownUnit): { unitWeight: string; weightUnit: WeightUnit } {
  if (unit === 'ozt' || unit === 'g' || unit === 'kg') return { unitWeight: toStoredDecimal(amount), weightUnit: unit };
  return { unitWeight: toStoredDecimal(new Decimal(amount).times(GRAMS_PER_UNIT[unit])), weightUnit: 'g' };
}

/** Returns a float, for comparisons only. The unit "gr" counts as grams. */
export function toGrams(amount: string, unit: SheetUnit): number {
  const { unitWeight, weightUnit } = toStoredWeight(amount, unit === 'gr' ? 'g' : unit);
  return Number(unitWeight) * GRAMS_PER_STORED_UNIT[weightUnit];
}

export function isSameWeight(grams: number, expectedGrams: number): boolean {
  return Math.abs(grams / expectedGrams - 1) <= WEIGHT_TOLERANCE;
}
