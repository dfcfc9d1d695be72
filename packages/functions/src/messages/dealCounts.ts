import type { DocumentPath } from '@fineweight/core/common/query';
import type { EpochMs } from '@fineweight/core/common/time';
import type { Transaction } from 'firebase-admin/firestore';

import { FieldValue } from 'firebase-admin/firestore';

import { getReputationPath } from '@fineweight/core/auth/profile';
import { getReference, readDocument, readDocuments } from '../common/firebase';

/** Records that the user's deal count already includes the partner whose uid is `id`. */
interface DealPartner {
  id: string;
  firstDealAt: EpochMs;
}

function getDealPartnerPath(uid: string, partnerId: string): DocumentPath<DealPartner> {
  return `users/${uid}/dealPartners/${partnerId}`;
}

/** True for two existing users who have not dealt before. Counting only these keeps a pair from inflating it. */
export async function isFirstDeal(transaction: Transaction, [uid, partnerId]: [string, string]): Promise<boolean> {
  const [dealPartner, reputations] = await Promise.all([
    readDocument(getDealPartnerPath(uid, partnerId), transaction),
    readDocuments([getReputationPath(uid), getReputationPath(partnerId)], transaction),
  ]);
  return !dealPartner && reputations.length === 2;
}

function countDealFor(transaction: Transaction, uid: string, partnerId: string): void {
  transaction.create(getReference(getDealPartnerPath(uid, partnerId)), { id: partnerId, firstDealAt: Date.now() });
  transaction.update(getReference(getReputationPath(uid)), { dealCount: FieldValue.increment(1) });
}

export function countFirstDeal(transaction: Transaction, [uid, partnerId]: [string, string]): void {
  countDealFor(transaction, uid, partnerId);
  countDealFor(transaction, partnerId, uid);
}
