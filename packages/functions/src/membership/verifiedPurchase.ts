import type { EpochMs } from '@fineweight/core/common/time';
import type { Store } from '@fineweight/core/membership/products';

/** What a store states about one purchase of Premium in this app. */
export interface VerifiedPurchase {
  store: Store;
  /** The App Store transaction id, or the Play purchase token. */
  purchaseId: string;
  productId: string;
  /** The `User.id` that the app passed to the store. */
  accountToken: string;
  isSandbox: boolean;
  expiresAt: EpochMs;
  /** True when the store has withdrawn access, as after a refund. Only then can `expiresAt` move earlier. */
  isRevoked: boolean;
  statedAt: EpochMs;
  /** Present while Play awaits the acknowledgement, without which it refunds the purchase after three days. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface ReceiptVerifier {
  /** Rejects with `receiptInvalid`, or with `storeUnavailable` when a later attempt could succeed. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
}

export interface AppStoreVerifier extends ReceiptVerifier {
  /** Resolves to null for an authentic notification that concerns no transaction. */
  verifyNotification(signedPayload: string): Promise<VerifiedPurchase | null>;
}
