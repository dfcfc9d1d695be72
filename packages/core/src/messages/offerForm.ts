import type { Currency } from '../common/currency';
import type { DecimalSeparator } from '../common/decimalInput';
import type { OfferTerms, OfferType } from './offer';

import { z } from 'zod';

import { createPriceInputSchema } from '../marketplace/priceInput';
import { tradeDescriptionSchema } from './offer';

/** Only the field that belongs to `type` is validated. The other keeps its text for a switch back. */
export interface OfferFormValues {
  type: OfferType;
  amount: string;
  description: string;
}

export function createOfferFormSchema(
  currency: Currency,
  separator: DecimalSeparator,
): z.ZodType<OfferTerms, OfferFormValues> {
  return z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('price'), amount: createPriceInputSchema(separator), description: z.string() }),
      z.object({ type: z.literal('trade'), amount: z.string(), description: tradeDescriptionSchema }),
    ])
    .transform(({ type, amount, description }): OfferTerms =>
      type === 'price' ? { type, amount, currency } : { type, description },
    );
}
