import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

import { calendarDateSchema } from '../common/calendarDate';
import { currencySchema } from '../common/currency';
import { decimalStringSchema } from '../common/decimal';
import { metalSchema, productFormSchema } from '../common/metal';
import { metalContentSchema } from '../common/weight';

export const MAX_HOLDING_PHOTOS = 4;

export const holdingFieldsSchema = z.object({
  metal: metalSchema,
  form: productFormSchema,
  name: z.string().trim().min(1, 'Enter a name.').max(120, 'Use at most 120 characters.'),
  year: z
    .int('Enter a year, such as 1984.')
    .min(1, 'Enter a year, such as 1984.')
    .max(2100, 'Enter a year up to 2100.')
    .nullable(),
  mint: z.string().trim().max(80, 'Use at most 80 characters.').nullable(),
  ...metalContentSchema.shape,
  totalCost: decimalStringSchema,
  costCurrency: currencySchema,
  purchasedAt: calendarDateSchema.nullable(),
  notes: z.string().trim().max(2000, 'Use at most 2,000 characters.').nullable(),
  photoUrls: z.array(z.string().max(200)).max(MAX_HOLDING_PHOTOS),
});

/** The fields that the user edits. */
export type HoldingFields = z.infer<typeof holdingFieldsSchema>;
export type HoldingFieldName = keyof HoldingFields;

export const HOLDING_FIELD_NAMES = holdingFieldsSchema.keyof().options;

export interface Holding extends HoldingFields {
  id: string;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

/** A holding as the server stores it. */
export interface HoldingRecord extends Holding {
  /** A tombstone keeps its fields, so that a newer edit from another device can restore it. */
  isDeleted: boolean;
  /** Marks the tombstone of a holding that was sold whole. Only undoing the sale restores it. */
  isSoldOut?: boolean;
  /** The import that created the holding. Null once that import is undone. */
  importId?: string | null;
  /** Identifies the source row, so that it is imported once. Null once an undo has removed the holding. */
  importKey?: string | null;
  /** The time of the last edit of each field. A field without an entry dates from `createdAt`. */
  fieldUpdatedAt: Partial<Record<HoldingFieldName, EpochMs>>;
  /** Increases with every write to any of the user's holdings. It is the sync cursor. */
  revision: number;
}

export function getHoldingsPath(uid: string): string {
  return `users/${uid}/holdings`;
}

export function getHoldingPath(uid: string, holdingId: string): DocumentPath<HoldingRecord> {
  return `${getHoldingsPath(uid)}/${holdingId}`;
}
