import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { Store } from './products';

export const SUBSCRIPTION_RECEIPTS_PATH = 'subscriptionReceipts';

/** The server's record of one App Store transaction or one Play purchase token. No client can read it. */
export interface SubscriptionReceipt {
  id: string;
  uid: string;
  store: Store;
  /** The App Store transaction id, or the Play purchase token. */
  purchaseId: string;
  productId: string;
  /** When Premium from this receipt ends or ended, by expiry or by revocation. */
  expiresAt: EpochMs;
  /** When the store stated these values. */
  statedAt: EpochMs;
}

export function getSubscriptionReceiptPath(receiptId: string): DocumentPath<SubscriptionReceipt> {
  return `${SUBSCRIPTION_RECEIPTS_PATH}/${receiptId}`;
}
