import type { BillingPeriod } from '@fineweight/core/membership/products';
import type { AppStoreVerifier } from '../../src/membership/verifiedPurchase';

import { AppError } from '@fineweight/core/common/appError';
import { parseStoredJson } from '@fineweight/core/common/keyValueStorage';
import { DAY_MS } from '@fineweight/core/common/time';
import { fakeReceiptSchema } from '@fineweight/core/dev/fakeReceipt';
import { PRODUCT_IDS } from '@fineweight/core/membership/products';

const PERIOD_DAYS: Record<BillingPeriod, number> = { monthly: 30, yearly: 365 };

/** Accepts the unsigned receipts of the app's fake `Billing`, for either store. */
export const fakeVerifier: AppStoreVerifier = {
  async verifyReceipt(receipt) {
    const { data } = fakeReceiptSchema.safeParse(parseStoredJson(receipt));
    if (!data) throw new AppError('receiptInvalid', 'The receipt does not match fakeReceiptSchema.');

    const period = data.productId === PRODUCT_IDS.yearly ? 'yearly' : 'monthly';
    return {
      store: 'appStore',
      purchaseId: data.id,
      productId: data.productId,
      accountToken: data.accountToken,
      isSandbox: false,
      expiresAt: data.purchasedAt + PERIOD_DAYS[period] * DAY_MS,
      isRevoked: false,
      statedAt: data.purchasedAt,
    };
  },
  verifyNotification: async () => null,
};
