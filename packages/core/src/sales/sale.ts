import type { DocumentPath } from '../common/query';

import { z } from 'zod';

import { calendarDateSchema } from '../common/calendarDate';
import { currencySchema } from '../common/currency';
import { decimalStringSchema } from '../common/decimal';
import { quantitySchema } from '../common/weight';
import { holdingFieldsSchema } from '../portfolio/holding';

/** The fields that the user enters. `proceeds` and `fees` are totals in `currency`. */
export const saleTermsSchema = z.object({
  quantity: quantitySchema,
  proceeds: decimalStringSchema,
  fees: decimalStringSchema,
  currency: currencySchema,
  soldAt: calendarDateSchema,
});
export type SaleTerms = z.infer<typeof saleTermsSchema>;

/** A sale copies what it needs from its holding, so later edits of the holding do not change it. */
export const saleSchema = holdingFieldsSchema
  .pick({
    name: true,
    metal: true,
    form: true,
    unitWeight: true,
    weightUnit: true,
    purity: true,
    costCurrency: true,
    purchasedAt: true,
  })
  .extend({
    ...saleTermsSchema.shape,
    id: z.string(),
    holdingId: z.string(),
    /** The share of the holding's cost that left with the sold pieces, in `costCurrency`. */
    cost: decimalStringSchema,
    holdingCreatedAt: z.number(),
    createdAt: z.number(),
    /** An undone sale stays as a tombstone, so that other devices learn of the undo. */
    isUndone: z.boolean(),
    /** The revision of the holding that was written with it. It is the sync cursor. */
    revision: z.number(),
  });
export type Sale = z.infer<typeof saleSchema>;

export function getSalesPath(uid: string): string {
  return `users/${uid}/sales`;
}

export function getSalePath(uid: string, saleId: string): DocumentPath<Sale> {
  return `${getSalesPath(uid)}/${saleId}`;
}
