import type { StoreReceipt } from '@fineweight/core/membership/contracts';
import type { BillingPeriod } from '@fineweight/core/membership/products';

export interface Product {
  id: string;
  period: BillingPeriod;
  /** The price for one period, formatted by the store. */
  displayPrice: string;
  /** The same price as a decimal string. */
  price: string;
  /** The ISO 4217 code of the store account's currency, which need not be one of the app's. */
  currencyCode: string;
}

export interface Purchase extends StoreReceipt {
  id: string;
  isFinished: boolean;
}

/** A `pending` purchase awaits approval or payment, and completes later through `subscribeToPurchases`. */
export type PurchaseResult =
  { status: 'purchased'; purchase: Purchase } | { status: 'pending' } | { status: 'cancelled' };

/** The device's store. A failed operation rejects with the `AppError` code `storeUnavailable`. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  getProducts(): Promise<Product[]>;
  /** Shows the store's payment sheet. The store writes `accountToken`, a UUID, into the receipt. */
  purchaseProduct(productId: string, accountToken: string): Promise<PurchaseResult>;
  /** Refreshes the entitlement from the store, which may ask for a password. Resolves to null when cancelled. */
  restorePurchases(): Promise<Purchase[] | null>;
  /** The store account's active and unfinished purchases, without any prompt. */
  getEntitlement(): Promise<Purchase[]>;
  /** Call it only after the server has recorded the purchase. Until then the store keeps delivering it. */
  finishPurchase(purchase: Purchase): Promise<void>;
  /** Calls `listener` when a purchase completes outside `purchaseProduct`. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: () => void): () => void;
}
