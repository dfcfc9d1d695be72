import { z } from 'zod';

/** The unsigned JSON that the app's fake `Billing` issues and the dev functions' fake verifier accepts. */
export const fakeReceiptSchema = z.object({
  id: z.string(),
  productId: z.string(),
  accountToken: z.string(),
  purchasedAt: z.number(),
});
export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;
