import type { Product, Purchase } from '../../../services/billing/billing';

import { useState } from 'react';

import { useServices } from '../../../services/services';
import { useSession } from '../../auth/session';
import { isReceiptRefusal, useSubmitPurchase } from '../useSubmitPurchase';

export type PurchaseState =
  | { status: 'idle' | 'cancelled' | 'pending' }
  /** Lasts until the session shows Premium, which closes the Paywall. */
  | { status: 'processing' }
  | { status: 'failed'; error: unknown }
  /** The store took the payment, but the server has not confirmed the purchase. */
  | { status: 'unrecorded'; purchase: Purchase };

export interface PurchaseFlow {
  state: PurchaseState;
  purchaseProduct: (product: Product) => Promise<void>;
  activatePurchase: (purchase: Purchase) => Promise<void>;
}

export function usePurchaseFlow(): PurchaseFlow {
  const { billing } = useServices();
  const { user } = useSession();
  const submitPurchase = useSubmitPurchase();
  const [state, setState] = useState<PurchaseState>({ status: 'idle' });

  async function activatePurchase(purchase: Purchase): Promise<void> {
    setState({ status: 'processing' });
    try {
      await submitPurchase(purchase);
    } catch (error) {
      setState(isReceiptRefusal(error) ? { status: 'failed', error } : { status: 'unrecorded', purchase });
    }
  }

  async function purchaseProduct(product: Product): Promise<void> {
    setState({ status: 'processing' });
    try {
      const result = await billing.purchaseProduct(product.id, user.id);
      if (result.status === 'purchased') await activatePurchase(result.purchase);
      else setState(result);
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  return { state, purchaseProduct, activatePurchase };
}
