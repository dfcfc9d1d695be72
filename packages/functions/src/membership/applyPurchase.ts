import type { User } from '@fineweight/core/auth/user';
import type { ErrorCode } from '@fineweight/core/common/appError';
import type { SubscriptionReceipt } from '@fineweight/core/membership/subscriptionReceipt';
import type { AppStoreVerifier, ReceiptVerifier, VerifiedPurchase } from './verifiedPurchase';

import * as logger from 'firebase-functions/logger';

import { AppError, getErrorCode } from '@fineweight/core/common/appError';
import { createUserByAccountTokenQuery } from '@fineweight/core/membership/queries';
import { runQuery } from '../common/buildQuery';
import { storePurchase } from './storePurchase';

export interface MembershipServices {
  appStore: AppStoreVerifier;
  playStore: ReceiptVerifier;
  /** Sandbox purchases cost nothing, so they count only for these accounts. */
  getSandboxTesterUids(): string[];
}

const PERMANENT_ERROR_CODES: ErrorCode[] = ['receiptInvalid', 'receiptOfOtherAccount', 'accountDeleted'];

export async function applyPurchase(
  services: MembershipServices,
  user: User,
  purchase: VerifiedPurchase,
): Promise<SubscriptionReceipt> {
  if (purchase.isSandbox && !services.getSandboxTesterUids().includes(user.authSubject)) {
    throw new AppError('receiptInvalid', `User ${user.authSubject} is not listed in SANDBOX_TESTER_UIDS.`);
  }
  const receipt = await storePurchase(user, purchase);
  await purchase.acknowledgePurchase?.();
  return receipt;
}

/** Applies a purchase that a store reported, to the user whom its account token names. */
export async function applyReportedPurchase(services: MembershipServices, purchase: VerifiedPurchase): Promise<void> {
  const [user] = await runQuery(createUserByAccountTokenQuery(purchase.accountToken));
  if (!user) throw new AppError('accountDeleted', `No user has the account token ${purchase.accountToken}.`);
  await applyPurchase(services, user, purchase);
}

/** Logs an error that redelivering the store's notification would not fix, and rethrows any other. */
export function logPermanentError(error: unknown): void {
  if (!PERMANENT_ERROR_CODES.includes(getErrorCode(error))) throw error;
  logger.warn('Ignored a store notification.', error);
}
