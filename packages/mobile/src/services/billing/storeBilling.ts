import type { Store } from '@fineweight/core/membership/products';
import type { Billing, Purchase } from './billing';
import type { NativePurchase, Spec } from './NativeBilling';

import { Platform } from 'react-native';

import { AppError } from '@fineweight/core/common/appError';
import { BILLING_PERIODS, PRODUCT_IDS } from '@fineweight/core/membership/products';

const MANAGEMENT_URLS: Record<Store, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

function throwStoreError(cause: unknown): never {
  throw new AppError('storeUnavailable', `The store request failed: ${String(cause)}`, { cause });
}

export function createStoreBilling(nativeBilling: Spec): Billing {
  const store: Store = Platform.OS === 'ios' ? 'appStore' : 'playStore';

  function toPurchase(nativePurchase: NativePurchase): Purchase {
    return { ...nativePurchase, store };
  }

  async function getEntitlement(): Promise<Purchase[]> {
    return (await nativeBilling.getPurchases().catch(throwStoreError)).map(toPurchase);
  }

  return {
    managementUrl: MANAGEMENT_URLS[store],

    async getProducts() {
      const nativeProducts = await nativeBilling.getProducts(Object.values(PRODUCT_IDS)).catch(throwStoreError);
      const products = BILLING_PERIODS.flatMap((period) =>
        nativeProducts.filter(({ id }) => id === PRODUCT_IDS[period]).map((product) => ({ ...product, period })),
      );
      if (products.length === 0) throw new AppError('storeUnavailable', 'The store lists none of PRODUCT_IDS.');
      return products;
    },

    async purchaseProduct(productId, accountToken) {
      const { status, purchase } = await nativeBilling.purchaseProduct(productId, accountToken).catch(throwStoreError);
      if (status !== 'purchased') return { status };
      if (!purchase) throw new AppError('storeUnavailable', `The result for ${productId} has no purchase.`);
      return { status, purchase: toPurchase(purchase) };
    },

    async restorePurchases() {
      const isSynced = await nativeBilling.syncPurchases().catch(throwStoreError);
      return isSynced ? getEntitlement() : null;
    },

    getEntitlement,

    finishPurchase: ({ id }) => nativeBilling.finishPurchase(id).catch(throwStoreError),

    subscribeToPurchases(listener) {
      const subscription = nativeBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
