import type { DecimalSeparator } from '../common/decimalInput';

import { z } from 'zod';

import { createDecimalInputSchema } from '../common/decimalInput';
import { priceSchema } from './listing';

/** The typed price of a listing, an offer or a quote. */
export function createPriceInputSchema(separator: DecimalSeparator): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter a price.')
    .pipe(createDecimalInputSchema('money', separator))
    .pipe(priceSchema);
}
