import type { CatalogProduct } from '../catalog/catalog';
import type { DecimalSeparator } from '../common/decimalInput';
import type { Metal, ProductForm } from '../common/metal';

import { z } from 'zod';

import { CATALOG } from '../catalog/catalog';
import { Decimal, positiveDecimalStringSchema } from '../common/decimal';
import { allowBlankInput, createDecimalInputSchema } from '../common/decimalInput';
import { metalSchema, productFormSchema } from '../common/metal';
import { puritySchema } from '../common/weight';

const optionalMeasureSchema = positiveDecimalStringSchema.nullable();

const measurementsShape = {
  /** When it is a catalog product's exact name, the catalog's metal, form and purity apply. */
  name: z.string().trim().max(120, 'Use at most 120 characters.'),
  metal: metalSchema,
  form: productFormSchema,
  purity: puritySchema,
  weightGrams: positiveDecimalStringSchema,
  diameterMm: optionalMeasureSchema,
  lengthMm: optionalMeasureSchema,
  widthMm: optionalMeasureSchema,
  thicknessMm: optionalMeasureSchema,
  waterWeightGrams: optionalMeasureSchema,
};

export const measurementsSchema = z
  .object(measurementsShape)
  .refine(({ weightGrams, waterWeightGrams }) => !waterWeightGrams || new Decimal(waterWeightGrams).lt(weightGrams), {
    path: ['waterWeightGrams'],
    error: 'This must be less than the dry weight.',
    when: ({ issues }) => issues.length === 0,
  });

/** What a piece is claimed to be, and what the user measured. */
export type Measurements = z.infer<typeof measurementsSchema>;

export type MeasurementsInput = Record<Exclude<keyof Measurements, 'metal' | 'form'>, string> & {
  metal: Metal;
  form: ProductForm;
};

export const BLANK_MEASUREMENTS_INPUT: MeasurementsInput = {
  name: '',
  metal: 'gold',
  form: 'coin',
  purity: '',
  weightGrams: '',
  diameterMm: '',
  lengthMm: '',
  widthMm: '',
  thicknessMm: '',
  waterWeightGrams: '',
};

export function findProductByName(name: string): CatalogProduct | null {
  return CATALOG.find((product) => product.name === name.trim()) ?? null;
}

export function isCircularForm(form: ProductForm): boolean {
  return form === 'coin' || form === 'round';
}

/** Blanks the fields that the form hides, so that text left in them cannot block or affect the check. */
function applyHiddenFields(input: MeasurementsInput): MeasurementsInput {
  const { metal, form, purity } = findProductByName(input.name) ?? input;
  return {
    ...input,
    metal,
    form,
    purity,
    ...(!isCircularForm(form) && { diameterMm: '' }),
    ...(form !== 'bar' && { lengthMm: '', widthMm: '' }),
    ...(form === 'other' && { thicknessMm: '' }),
  };
}

/** Converts the typed text, then validates it with the same schema as the server. */
export function createMeasurementsInputSchema(separator: DecimalSeparator): z.ZodType<Measurements, MeasurementsInput> {
  const measureSchema = createDecimalInputSchema('measure', separator);
  const optionalSchema = allowBlankInput(measureSchema.pipe(positiveDecimalStringSchema));
  const typedSchema = z.object({
    ...measurementsShape,
    purity: measureSchema.pipe(measurementsShape.purity),
    weightGrams: measureSchema.pipe(measurementsShape.weightGrams),
    diameterMm: optionalSchema,
    lengthMm: optionalSchema,
    widthMm: optionalSchema,
    thicknessMm: optionalSchema,
    waterWeightGrams: optionalSchema,
  });
  return z.custom<MeasurementsInput>().transform(applyHiddenFields).pipe(typedSchema).pipe(measurementsSchema);
}
