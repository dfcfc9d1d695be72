import type { Currency } from '../common/currency';
import type { DecimalSeparator } from '../common/decimalInput';
import type { HoldingFields } from './holding';

import { z } from 'zod';

import { toCalendarDate } from '../common/calendarDate';
import { Decimal, decimalStringSchema } from '../common/decimal';
import { allowBlankInput, createDecimalInputSchema, integerInputSchema, toDecimalInput } from '../common/decimalInput';
import { createMetalContentInputShape, toMetalContentInput } from '../common/metalContentInput';
import { holdingFieldsSchema } from './holding';

export type CostBasis = 'perUnit' | 'total';

/** The form's state. Numbers are the text as typed. */
export interface HoldingFormValues extends Pick<
  HoldingFields,
  'metal' | 'form' | 'name' | 'weightUnit' | 'costCurrency' | 'purchasedAt' | 'photoUrls'
> {
  year: string;
  mint: string;
  quantity: string;
  unitWeight: string;
  purity: string;
  cost: string;
  costBasis: CostBasis;
  notes: string;
}

export function getTotalCost(cost: string, costBasis: CostBasis, quantity: number): string {
  return costBasis === 'total' ? cost : new Decimal(cost).times(quantity).toString();
}

export function createCostInputSchema(separator: DecimalSeparator): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter the cost, or 0 for a gift.')
    .pipe(createDecimalInputSchema('money', separator))
    .pipe(decimalStringSchema);
}

/** Converts the typed text, then validates it with the same field schemas as the server. */
export function createHoldingFormSchema(separator: DecimalSeparator): z.ZodType<HoldingFields, HoldingFormValues> {
  const { shape } = holdingFieldsSchema;
  return holdingFieldsSchema
    .omit({ totalCost: true })
    .extend({
      ...createMetalContentInputShape(separator),
      year: allowBlankInput(integerInputSchema.pipe(shape.year.unwrap())),
      mint: allowBlankInput(shape.mint.unwrap()),
      notes: allowBlankInput(shape.notes.unwrap()),
      purchasedAt: shape.purchasedAt.refine(
        (date) => !date || date <= toCalendarDate(Date.now()),
        'Choose today or earlier.',
      ),
      cost: createCostInputSchema(separator),
      costBasis: z.enum(['perUnit', 'total']),
    })
    .transform(({ cost, costBasis, ...fields }) => ({
      ...fields,
      totalCost: getTotalCost(cost, costBasis, fields.quantity),
    }))
    .refine(({ totalCost }) => shape.totalCost.safeParse(totalCost).success, {
      path: ['cost'],
      error: 'That total is too large.',
    });
}

/** Returns the form state for `fields`, which is a whole holding when editing and any part of one when adding. */
export function toHoldingFormValues(
  fields: Partial<HoldingFields>,
  currency: Currency,
  separator: DecimalSeparator,
): HoldingFormValues {
  return {
    metal: fields.metal ?? 'gold',
    form: fields.form ?? 'coin',
    name: fields.name ?? '',
    year: fields.year?.toString() ?? '',
    mint: fields.mint ?? '',
    ...toMetalContentInput(fields, separator),
    cost: toDecimalInput(fields.totalCost ?? '', separator),
    costBasis: fields.totalCost === undefined ? 'perUnit' : 'total',
    costCurrency: fields.costCurrency ?? currency,
    purchasedAt: fields.purchasedAt ?? null,
    notes: fields.notes ?? '',
    photoUrls: fields.photoUrls ?? [],
  };
}
