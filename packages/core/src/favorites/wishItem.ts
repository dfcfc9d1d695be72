import type { Currency } from '../common/currency';
import type { DecimalSeparator } from '../common/decimalInput';
import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

import { currencySchema } from '../common/currency';
import { allowBlankInput, createDecimalInputSchema, toDecimalInput } from '../common/decimalInput';
import { metalSchema, productFormSchema } from '../common/metal';
import { priceSchema } from '../marketplace/listing';

export const MAX_WISH_ITEMS = 100;
export const WISH_ITEMS_COLLECTION_ID = 'wishItems';

export const wishFieldsSchema = z.object({
  metal: metalSchema,
  form: productFormSchema,
  description: z.string().trim().min(1, "Say what you're looking for.").max(120, 'Use at most 120 characters.'),
  /** The most that the user would pay for a listing's whole lot. */
  maxPrice: priceSchema.nullable(),
  currency: currencySchema,
});

/** The fields that the user edits. */
export type WishFields = z.infer<typeof wishFieldsSchema>;

export interface WishItem extends WishFields {
  id: string;
  userId: string;
  /** The word by which a new listing looks this wish up. Empty when the description has no significant word. */
  indexWord: string;
  createdAt: EpochMs;
}

export type WishFormValues = Omit<WishFields, 'maxPrice'> & { maxPrice: string };

export function getWishItemsPath(uid: string): string {
  return `profiles/${uid}/${WISH_ITEMS_COLLECTION_ID}`;
}

export function getWishItemPath(uid: string, wishId: string): DocumentPath<WishItem> {
  return `${getWishItemsPath(uid)}/${wishId}`;
}

export function createWishFormSchema(separator: DecimalSeparator): z.ZodType<WishFields, WishFormValues> {
  return wishFieldsSchema.extend({
    maxPrice: allowBlankInput(createDecimalInputSchema('money', separator).pipe(priceSchema)),
  });
}

export function toWishFormValues(
  fields: Partial<WishFields>,
  currency: Currency,
  separator: DecimalSeparator,
): WishFormValues {
  return {
    metal: fields.metal ?? 'gold',
    form: fields.form ?? 'coin',
    description: fields.description ?? '',
    maxPrice: toDecimalInput(fields.maxPrice ?? '', separator),
    currency: fields.currency ?? currency,
  };
}
