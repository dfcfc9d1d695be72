import { z } from 'zod';

import { Decimal, decimalStringSchema, positiveDecimalStringSchema } from './decimal';

export const GRAMS_PER_OZT = new Decimal('31.1034768');
export const OZT_PER_KILOGRAM = new Decimal('32.1507466');
export const MAX_QUANTITY = 1_000_000;

export const WEIGHT_UNITS = ['ozt', 'g', 'kg'] as const;
export const weightUnitSchema = z.enum(WEIGHT_UNITS, 'Choose a unit.');
export type WeightUnit = z.infer<typeof weightUnitSchema>;

export const quantitySchema = z
  .int('Enter a whole number.')
  .min(1, 'Enter 1 or more.')
  .max(MAX_QUANTITY, 'Enter 1,000,000 or less.');

/** The range 0.5 to 1 inclusive. A pattern is exact and avoids constructing a Decimal for each imported row. */
export const puritySchema = decimalStringSchema.regex(
  /^(0+\.[5-9]\d*|0*1(\.0+)?)$/,
  'Purity must be between 0.5 and 1.',
);

/** The fields that determine metal content. `unitWeight` is the gross weight of one piece. */
export const metalContentSchema = z.object({
  quantity: quantitySchema,
  unitWeight: positiveDecimalStringSchema,
  weightUnit: weightUnitSchema,
  purity: puritySchema,
});
export type MetalContent = z.infer<typeof metalContentSchema>;

export function convertToOzt(weight: Decimal, weightUnit: WeightUnit): Decimal {
  switch (weightUnit) {
    case 'ozt':
      return weight;
    case 'g':
      return weight.div(GRAMS_PER_OZT);
    case 'kg':
      return weight.times(OZT_PER_KILOGRAM);
  }
}

export function getFineOzt({ quantity, unitWeight, weightUnit, purity }: MetalContent): Decimal {
  return convertToOzt(new Decimal(unitWeight).times(quantity).times(purity), weightUnit);
}
