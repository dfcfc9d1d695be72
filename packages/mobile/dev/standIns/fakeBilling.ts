import type { KeyValueStorage } from '@fineweight/core/common/keyValueStorage';
import type { FakeReceipt } from '@fineweight/core/dev/fakeReceipt';
import type { Billing, Product, Purchase } from '../../src/services/billing/billing';

import { createId } from '@fineweight/core/common/id';
import { parseStoredJson } from '@fineweight/core/common/keyValueStorage';
import { PRODUCT_IDS } from '@fineweight/core/membership/products';

const STORAGE_KEY = 'purchase';

const SAMPLE_PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.monthly, period: 'monthly', displayPrice: '$4.99', price: '4.99', currencyCode: 'USD' },
  { id: PRODUCT_IDS.yearly, period: 'yearly', displayPrice: '$39.99', price: '39.99', currencyCode: 'USD' },
];

/** Completes every purchase at once, with a receipt that only the dev entry of the functions accepts. */
export function createFakeBilling(storage: KeyValueStorage): Billing {
  function storePurchase(purchase: Purchase): Promise<void> {
    return storage.setMany({ [STORAGE_KEY]: JSON.stringify(purchase) });
  }

  async function getEntitlement(): Promise<Purchase[]> {
    const purchase = parseStoredJson((await storage.getMany([STORAGE_KEY]))[STORAGE_KEY]);
    return purchase ? [purchase as Purchase] : [];
  }

  return {
    managementUrl: 'https://example.com/subscriptions',
    getProducts: async () => SAMPLE_PRODUCTS,
    async purchaseProduct(productId, accountToken) {
      const receipt: FakeReceipt = { id: createId(), productId, accountToken, purchasedAt: Date.now() };
      const purchase: Purchase = {
        id: receipt.id,
        store: 'appStore',
        receipt: JSON.stringify(receipt),
        isFinished: false,
      };
      await storePurchase(purchase);
      return { status: 'purchased', purchase };
    },
    restorePurchases: getEntitlement,
    getEntitlement,
    finishPurchase: (purchase) => storePurchase({ ...purchase, isFinished: true }),
    subscribeToPurchases: () => () => {},
  };
}
