import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { storeSchema } from './products';

/** An App Store transaction with its three certificates is about 5,000 characters long. */
const MAX_RECEIPT_LENGTH = 20_000;

const storeReceiptSchema = z.object({
  store: storeSchema,
  /** An App Store signed transaction, or a Play purchase token. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;

export const recordPurchaseContract: CallableContract<typeof storeReceiptSchema, null> = {
  name: 'recordPurchase',
  requestSchema: storeReceiptSchema,
};
