import type { Currency } from '../common/currency';
import type { DecimalSeparator } from '../common/decimalInput';
import type { HoldingFields } from '../portfolio/holding';
import type { ListingFields } from './listing';

import { z } from 'zod';

import { toDecimalInput } from '../common/decimalInput';
import { createMetalContentInputShape, toMetalContentInput } from '../common/metalContentInput';
import { listingFieldsShape, MAX_LISTING_PHOTOS, MAX_TITLE_LENGTH } from './listing';
import { createPriceInputSchema } from './priceInput';

/** The form's state, valid or not, as a draft stores it. Numbers are the text as typed. */
export const listingFormValuesSchema = z.object({
  ...listingFieldsShape,
  title: z.string(),
  quantity: z.string(),
  unitWeight: z.string(),
  purity: z.string(),
  askPrice: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
});
export type ListingFormValues = z.infer<typeof listingFormValuesSchema>;

/**
 * Converts the typed text, then validates it with the same field schemas as the server. The resulting
 * `photoUrls` can hold local URIs, which must be uploaded first.
 */
export function createListingFormSchema(separator: DecimalSeparator): z.ZodType<ListingFields, ListingFormValues> {
  const sharedSchema = z.object({
    ...listingFieldsShape,
    ...createMetalContentInputShape(separator),
    photoUrls: z.array(z.string()).min(1, 'Add at least one photo.').max(MAX_LISTING_PHOTOS),
  });
  const pricedSchema = sharedSchema.extend({
    type: z.enum(['sale', 'both']),
    askPrice: createPriceInputSchema(separator),
  });
  // A price typed before switching to trade-only is dropped, not validated.
  const tradeSchema = sharedSchema.extend({ type: z.literal('trade'), askPrice: z.string().transform(() => null) });
  return listingFormValuesSchema.pipe(z.discriminatedUnion('type', [pricedSchema, tradeSchema]));
}

export function toListingFormValues(
  fields: Partial<ListingFields>,
  currency: Currency,
  separator: DecimalSeparator,
): ListingFormValues {
  return {
    title: fields.title ?? '',
    metal: fields.metal ?? 'gold',
    form: fields.form ?? 'coin',
    ...toMetalContentInput(fields, separator),
    type: fields.type ?? 'sale',
    askPrice: toDecimalInput(fields.askPrice ?? '', separator),
    currency: fields.currency ?? currency,
    description: fields.description ?? '',
    photoUrls: fields.photoUrls ?? [],
  };
}

/** Returns the fields of a holding that may become public. Its cost, purchase date and notes never do. */
export function getListableFields(holding: HoldingFields): Partial<ListingFields> {
  const { name, year, metal, form, quantity, unitWeight, weightUnit, purity, photoUrls } = holding;
  const title = year === null || name.includes(String(year)) ? name : `${year} ${name}`;
  return { title: title.slice(0, MAX_TITLE_LENGTH), metal, form, quantity, unitWeight, weightUnit, purity, photoUrls };
}
