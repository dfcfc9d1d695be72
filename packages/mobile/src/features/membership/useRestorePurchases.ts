import { useServices } from '../../services/services';
import { showToast } from '../../ui/toast';
import { useSubmitPurchase } from './useSubmitPurchase';

/** Returns a function that records the store account's purchases. It rejects when the server accepts none of them. */
export function useRestorePurchases(): () => Promise<void> {
  const { billing } = useServices();
  const submitPurchase = useSubmitPurchase();

  return async function restorePurchases() {
    const purchases = await billing.restorePurchases();
    if (purchases === null) return;
    if (purchases.length === 0) {
      showToast('This store account has no Premium subscription.', { type: 'info' });
      return;
    }

    const results = await Promise.allSettled(purchases.map(submitPurchase));
    const failures = results.filter((result) => result.status === 'rejected');
    if (failures.length === results.length) throw failures[0]?.reason;
    showToast('Premium restored');
  };
}
