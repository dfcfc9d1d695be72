import type { z } from 'zod';
import type { DecimalSeparator } from '../common/decimalInput';
import type { QuoteAnswerFields, QuoteRequestFields } from './quote';

import { integerInputSchema } from '../common/decimalInput';
import { createPriceInputSchema } from '../marketplace/priceInput';
import { quoteAnswerFieldsSchema, quoteRequestFieldsSchema } from './quote';

export type QuoteRequestFormValues = Omit<QuoteRequestFields, 'quantity'> & { quantity: string };

export const quoteRequestFormSchema: z.ZodType<QuoteRequestFields, QuoteRequestFormValues> =
  quoteRequestFieldsSchema.extend({ quantity: integerInputSchema.pipe(quoteRequestFieldsSchema.shape.quantity) });

export function createQuoteAnswerFormSchema(
  separator: DecimalSeparator,
): z.ZodType<QuoteAnswerFields, QuoteAnswerFields> {
  return quoteAnswerFieldsSchema.extend({ amount: createPriceInputSchema(separator) });
}
