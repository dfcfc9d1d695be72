import type { ErrorCode } from '@fineweight/core/common/appError';
import type { Purchase } from '../../services/billing/billing';

import { useCallback } from 'react';

import { getErrorCode } from '@fineweight/core/common/appError';
import { recordPurchaseContract } from '@fineweight/core/membership/contracts';
import { useCallable } from '../../services/backend/useCallable';
import { useServices } from '../../services/services';

const REFUSAL_CODES: ErrorCode[] = ['receiptInvalid', 'receiptExpired', 'receiptOfOtherAccount'];

/** True when the server refused the receipt, so that sending it again would not help. */
export function isReceiptRefusal(error: unknown): boolean {
  return REFUSAL_CODES.includes(getErrorCode(error));
}

/** Returns a function that has the server record a purchase, and only then finishes it with the store. */
export function useSubmitPurchase(): (purchase: Purchase) => Promise<void> {
  const { billing } = useServices();
  const recordPurchase = useCallable(recordPurchaseContract);

  return useCallback(
    async (purchase) => {
      try {
        await recordPurchase({ store: purchase.store, receipt: purchase.receipt });
      } catch (error) {
        // The server records an expired receipt too. Left unfinished, StoreKit returns it for the next purchase.
        if (getErrorCode(error) === 'receiptExpired') await billing.finishPurchase(purchase);
        throw error;
      }
      await billing.finishPurchase(purchase);
    },
    [billing, recordPurchase],
  );
}
