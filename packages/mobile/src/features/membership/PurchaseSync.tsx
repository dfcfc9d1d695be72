import type { ReactNode } from 'react';

import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRetryTimer } from '../../services/backend/useRetryTimer';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { useServices } from '../../services/services';
import { isReceiptRefusal, useSubmitPurchase } from './useSubmitPurchase';

function ignoreReceiptRefusal(error: unknown): void {
  if (!isReceiptRefusal(error)) throw error;
}

/** Submits the purchases that the Paywall did not: approved pending ones, renewals and interrupted ones. */
export function PurchaseSync(): ReactNode {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const submitPurchase = useSubmitPurchase();
  const { retryCount, scheduleRetry, resetDelay } = useRetryTimer();

  useEffect(() => {
    if (!isOnline) return;

    async function submitUnfinishedPurchases(): Promise<void> {
      // A device without a store fails here every time, so this waits for the next trigger instead of retrying.
      const purchases = await billing.getEntitlement().catch(() => []);
      for (const purchase of purchases) {
        if (!purchase.isFinished) await submitPurchase(purchase).catch(ignoreReceiptRefusal);
      }
    }

    function startSync(): void {
      submitUnfinishedPurchases().then(resetDelay, scheduleRetry);
    }

    startSync();
    const unsubscribe = billing.subscribeToPurchases(startSync);
    const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && startSync());
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  }, [billing, isOnline, resetDelay, retryCount, scheduleRetry, submitPurchase]);

  return null;
}
