import type { User } from '@fineweight/core/auth/user';
import type { SubscriptionReceipt } from '@fineweight/core/membership/subscriptionReceipt';
import type { VerifiedPurchase } from './verifiedPurchase';

import { createHash } from 'node:crypto';

import { getUserPath } from '@fineweight/core/auth/user';
import { AppError } from '@fineweight/core/common/appError';
import { createSubscriptionReceiptsQuery } from '@fineweight/core/membership/queries';
import { getSubscriptionReceiptPath } from '@fineweight/core/membership/subscriptionReceipt';
import { runQuery } from '../common/buildQuery';
import { firestore, getReference, readDocument } from '../common/firebase';

function getReceiptId({ store, purchaseId }: VerifiedPurchase): string {
  return createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');
}

function mergeReceipt(
  uid: string,
  purchase: VerifiedPurchase,
  storedReceipt: SubscriptionReceipt | undefined,
): SubscriptionReceipt {
  // Notifications arrive out of order, and a transaction that was signed before its refund stays verifiable.
  if (storedReceipt && storedReceipt.statedAt > purchase.statedAt) return storedReceipt;

  const { store, purchaseId, productId, statedAt } = purchase;
  // A signed transaction omits the grace period that a notification added.
  const expiresAt = Math.max(purchase.expiresAt, purchase.isRevoked ? 0 : (storedReceipt?.expiresAt ?? 0));
  return { id: getReceiptId(purchase), uid, store, purchaseId, productId, expiresAt, statedAt };
}

/** Stores the receipt and sets the user's plan from the receipt that lasts longest. Returns the stored receipt. */
export async function storePurchase(user: User, purchase: VerifiedPurchase): Promise<SubscriptionReceipt> {
  const uid = user.authSubject;
  const receiptPath = getSubscriptionReceiptPath(getReceiptId(purchase));

  return firestore.runTransaction(async (transaction) => {
    // This read also locks the user document, which serializes that user's purchases.
    const currentUser = await readDocument(getUserPath(uid), transaction);
    if (!currentUser || currentUser.status === 'deleted') {
      throw new AppError('accountDeleted', `User ${uid} is deleted.`);
    }

    const storedReceipt = await readDocument(receiptPath, transaction);
    if (purchase.accountToken !== user.id || (storedReceipt && storedReceipt.uid !== uid)) {
      throw new AppError('receiptOfOtherAccount', `The purchase was not made by user ${uid}.`);
    }

    const receipt = mergeReceipt(uid, purchase, storedReceipt);
    // Of the two latest receipts, at least one is not the receipt being replaced.
    const latestReceipts = await runQuery(createSubscriptionReceiptsQuery(uid, 2), transaction);
    const otherExpiries = latestReceipts.filter(({ id }) => id !== receipt.id).map(({ expiresAt }) => expiresAt);
    const planRenewsAt = Math.max(receipt.expiresAt, ...otherExpiries);

    transaction.set(getReference(receiptPath), receipt);
    transaction.update(getReference(getUserPath(uid)), {
      plan: planRenewsAt > Date.now() ? 'premium' : 'free',
      planRenewsAt,
    });
    return receipt;
  });
}
