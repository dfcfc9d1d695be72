import type { MembershipServices } from './applyPurchase';

import * as logger from 'firebase-functions/logger';

import { getUserPath } from '@fineweight/core/auth/user';
import { getEffectivePlan } from '@fineweight/core/membership/plans';
import { createLapsedUsersQuery, createSubscriptionReceiptsQuery } from '@fineweight/core/membership/queries';
import { runQuery } from '../common/buildQuery';
import { firestore, getReference, readDocument } from '../common/firebase';
import { applyReportedPurchase } from './applyPurchase';

/** A Play token keeps its value across renewals, so asking again recovers from a lost notification. */
async function refreshPlayReceipt(services: MembershipServices, uid: string): Promise<void> {
  const [receipt] = await runQuery(createSubscriptionReceiptsQuery(uid, 1));
  if (receipt?.store !== 'playStore') return;
  await applyReportedPurchase(services, await services.playStore.verifyReceipt(receipt.purchaseId));
}

async function storeEffectivePlan(uid: string): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const user = await readDocument(getUserPath(uid), transaction);
    if (user) transaction.update(getReference(getUserPath(uid)), { plan: getEffectivePlan(user, Date.now()) });
  });
}

/** Limit checks do not wait for this: they treat a plan as free from its renewal time. */
export async function expireLapsedPlans(services: MembershipServices): Promise<void> {
  for (const { authSubject: uid } of await runQuery(createLapsedUsersQuery(Date.now()))) {
    await refreshPlayReceipt(services, uid).catch((error) =>
      logger.warn(`Could not refresh the Play receipt of user ${uid}.`, error),
    );
    await storeEffectivePlan(uid);
  }
}
