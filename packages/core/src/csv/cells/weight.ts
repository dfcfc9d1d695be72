import type { WeightUnit } from '../../common/weight';
import type { NumberReadings } from './number';

import { Decimal } from '../../common/decimal';
import { createSingleReading, parseNumber, toStoredDecimal } from './number';

const GRAMS_PER_UNIT = { mg: '0.001', grain: '0.06479891', dwt: '1.55517384', tola: '11.6638038', lb: '453.59237' };

export type KnownUnit = WeightUnit | keyof typeof GRAMS_PER_UNIT;

/** "gr" abbreviates grams in Europe and grains in the United States. */
export type SheetUnit = KnownUnit | 'gr';

export interface WeightCell {
  amount: NumberReadings;
  unit: SheetUnit | null;
}

/** An ounce of precious metal is a troy ounce. */
const UNIT_PATTERNS: [SheetUnit, RegExp][] = [
  ['ozt', /^(t|tr|troy)?(ozs?|ounces?|unzen?|onces?)(t|tr|troy)?$/],
  ['g', /^(g|gms?|grams?|grammes?|gramm)$/],
  ['kg', /^(kgs?|kilos?|kilograms?|kilogramm(es?)?)$/],
  ['mg', /^(mg|milligrams?)$/],
  ['grain', /^(gn|grains?)$/],
  ['dwt', /^(dwt|pennyweights?)$/],
  ['tola', /^tolas?$/],
  ['lb', /^lbs?$/],
  ['gr', /^grs?$/],
];

const WEIGHT_PATTERN = /^([\d.,](?:[\d.,'’\s/-]*\d)?(?:[eE][+-]?\d+)?)(\D*)$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+) ?\/ ?([1-9]\d*)$/;
const NAME_WEIGHT_PATTERN = /(?:^|\s)(\d+\/\d+|\d*[.,]?\d+)[ -]?(troy oz|ozt|oz|ounce|grams?|g|kilo|kg)\b/i;

export function parseWeightUnit(text: string): SheetUnit | null {
  const spelling = text.toLowerCase().replace(/[\s.()-]/g, '');
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(spelling))?.[0] ?? null;
}

function parseFraction(text: string): NumberReadings | null {
  const [, wholePart = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  if (!numerator || !denominator) return null;
  return createSingleReading(toStoredDecimal(new Decimal(numerator).div(denominator).plus(wholePart)));
}

/** Rewrites a fraction glyph, so that "1½" reads "1 1/2". */
function expandFractionGlyphs(text: string): string {
  return text.replace(/ ?([¼-¾⅐-⅞])/, (_, glyph: string) => ` ${glyph.normalize('NFKD').replace('⁄', '/')}`).trim();
}

/** Parses a number or a fraction with an optional unit. Returns null for other text. */
export function parseWeight(text: string): WeightCell | null {
  const match = WEIGHT_PATTERN.exec(expandFractionGlyphs(text));
  if (!match) return null;
  const [, amountText = '', unitText] = match;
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
