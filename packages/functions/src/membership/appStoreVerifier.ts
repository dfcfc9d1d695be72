import type { AppStoreVerifier, VerifiedPurchase } from './verifiedPurchase';

import { z } from 'zod';

import { AppError } from '@fineweight/core/common/appError';
import { APPLICATION_ID, productIdSchema } from '@fineweight/core/membership/products';
import { verifyAppleSignature } from './verifyAppleSignature';

const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.literal(APPLICATION_ID),
  productId: productIdSchema,
  appAccountToken: z.string().toLowerCase(),
  environment: z.enum(['Production', 'Sandbox']),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  signedDate: z.number(),
});

const renewalInfoSchema = z.object({ gracePeriodExpiresDate: z.number().optional() });

const notificationSchema = z.object({
  notificationType: z.string(),
  data: z.object({ signedTransactionInfo: z.string().optional(), signedRenewalInfo: z.string().optional() }).optional(),
});

/** Verifies App Store data offline, against the root certificate with the SHA-256 `rootFingerprint`. */
export function createAppStoreVerifier(rootFingerprint: string): AppStoreVerifier {
  async function parseSignedData<Payload>(jws: string, schema: z.ZodType<Payload>): Promise<Payload> {
    try {
      return schema.parse(await verifyAppleSignature(jws, rootFingerprint));
    } catch (cause) {
      const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
      throw new AppError('receiptInvalid', `The App Store data is not valid. ${reason}`, { cause });
    }
  }

  async function verifyReceipt(signedTransaction: string): Promise<VerifiedPurchase> {
    const transaction = await parseSignedData(signedTransaction, transactionSchema);
    return {
      store: 'appStore',
      purchaseId: transaction.transactionId,
      productId: transaction.productId,
      accountToken: transaction.appAccountToken,
      isSandbox: transaction.environment === 'Sandbox',
      expiresAt: Math.min(transaction.expiresDate, transaction.revocationDate ?? Infinity),
      isRevoked: transaction.revocationDate !== undefined,
      statedAt: transaction.signedDate,
    };
  }

  async function verifyNotification(signedPayload: string): Promise<VerifiedPurchase | null> {
    const { data } = await parseSignedData(signedPayload, notificationSchema);
    if (!data?.signedTransactionInfo) return null;

    const purchase = await verifyReceipt(data.signedTransactionInfo);
    if (purchase.isRevoked || !data.signedRenewalInfo) return purchase;

    const { gracePeriodExpiresDate = 0 } = await parseSignedData(data.signedRenewalInfo, renewalInfoSchema);
    return { ...purchase, expiresAt: Math.max(purchase.expiresAt, gracePeriodExpiresDate) };
  }

  return { verifyReceipt, verifyNotification };
}
