import type { DecimalSeparator } from '../common/decimalInput';
import type { HoldingFields } from '../portfolio/holding';
import type { SaleTerms } from './sale';

import { z } from 'zod';

import { toCalendarDate } from '../common/calendarDate';
import { createDecimalInputSchema, integerInputSchema } from '../common/decimalInput';
import { saleTermsSchema } from './sale';

/** The form's state. Numbers are the text as typed. */
export interface SaleFormValues extends Pick<SaleTerms, 'currency' | 'soldAt'> {
  quantity: string;
  proceeds: string;
  fees: string;
}

/** Converts the typed text, then validates it with the server's field schemas and against the holding. */
export function createSaleFormSchema(
  { quantity, purchasedAt }: Pick<HoldingFields, 'quantity' | 'purchasedAt'>,
  separator: DecimalSeparator,
): z.ZodType<SaleTerms, SaleFormValues> {
  const { shape } = saleTermsSchema;
  const moneySchema = createDecimalInputSchema('money', separator);
  return saleTermsSchema.extend({
    quantity: integerInputSchema.pipe(shape.quantity.max(quantity, `You hold ${quantity}.`)),
    proceeds: z.string().trim().min(1, 'Enter what you received.').pipe(moneySchema).pipe(shape.proceeds),
    fees: z
      .string()
      .transform((input) => input.trim() || '0')
      .pipe(moneySchema)
      .pipe(shape.fees),
    soldAt: shape.soldAt
      .refine((date) => date <= toCalendarDate(Date.now()), 'Choose today or earlier.')
      .refine((date) => !purchasedAt || date >= purchasedAt, 'Choose the purchase date or later.'),
  });
}
