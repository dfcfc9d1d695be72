import { z } from 'zod';

import { metalSchema, productFormSchema } from '@fineweight/core/common/metal';
import { MAX_QUANTITY } from '@fineweight/core/common/weight';

/** The app never tells a user that a piece is real, so a model's text must not either. */
const ASSURANCE_PATTERN = /\b(genuine|authentic)\b/i;

const confidenceSchema = z.number().min(0).max(1);
const premiumPercentSchema = z.number().min(-30).max(10_000);

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .max(maxLength)
    .refine((text) => !ASSURANCE_PATTERN.test(text), 'The text must not call a piece genuine or authentic.');
}

const itemEstimateSchema = z.object({
  name: createTextSchema(120),
  productId: z.string().max(80).nullable(),
  metal: metalSchema,
  form: productFormSchema,
  year: z.int().min(1).max(2100).nullable(),
  grossWeightGrams: z.number().min(0.01).max(50_000),
  purity: z.number().min(0.5).max(1),
});

export const identificationSchema = z.object({
  item: itemEstimateSchema.nullable(),
  confidence: confidenceSchema,
  explanation: createTextSchema(400),
});

export const premiumEstimateSchema = identificationSchema
  .extend({
    quantity: z.int().min(1).max(MAX_QUANTITY),
    lowPremiumPercent: premiumPercentSchema,
    highPremiumPercent: premiumPercentSchema,
  })
  .refine(
    ({ lowPremiumPercent, highPremiumPercent }) => lowPremiumPercent <= highPremiumPercent,
    'lowPremiumPercent must not exceed highPremiumPercent.',
  );

export const photoInspectionSchema = z.object({
  flags: z.array(z.object({ description: createTextSchema(160), confidence: confidenceSchema })).max(6),
  confidence: confidenceSchema,
});
