import type { DocumentPath } from '@fineweight/core/common/query';
import type { MutationResult } from '@fineweight/core/portfolio/contracts';

import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '@fineweight/core/common/time';
import { getPlanLimits } from '@fineweight/core/membership/plans';
import { syncHoldingsContract } from '@fineweight/core/portfolio/contracts';
import { applyMutationBatch } from '@fineweight/core/portfolio/mutationBatch';
import { readActiveUser } from '../common/activeUser';
import { defineCallable } from '../common/callable';
import { firestore, getReference, readDocuments } from '../common/firebase';
import { attachHoldingPhotos } from '../photos/attachHoldingPhotos';
import { readHoldings, writeHoldings } from './writeHoldings';

const RECEIPT_RETENTION_MS = 90 * DAY_MS;

interface MutationReceipt extends MutationResult {
  expireAt: Timestamp;
}

function getReceiptPath(uid: string, mutationId: string): DocumentPath<MutationReceipt> {
  return `users/${uid}/holdingMutations/${mutationId}`;
}

export const syncHoldings = defineCallable(syncHoldingsContract, async ({ uid }, request) => {
  const mutations = await attachHoldingPhotos(uid, request.mutations);
  return firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(uid, transaction);
    const [records, receipts] = await Promise.all([
      readHoldings(
        transaction,
        uid,
        mutations.map(({ holdingId }) => holdingId),
      ),
      readDocuments(
        mutations.map(({ id }) => getReceiptPath(uid, id)),
        transaction,
      ),
    ]);

    const now = Date.now();
    const { results, settledResults, changedRecords } = applyMutationBatch(mutations, {
      records,
      settledStatuses: new Map(receipts.map(({ mutationId, status }) => [mutationId, status])),
      holdingCount: user.holdingCount,
      holdingLimit: getPlanLimits(user, now).holdings,
      now,
    });

    const expireAt = Timestamp.fromMillis(now + RECEIPT_RETENTION_MS);
    for (const result of settledResults) {
      transaction.set(getReference(getReceiptPath(uid, result.mutationId)), { ...result, expireAt });
    }
    for (const record of writeHoldings(transaction, user, records, changedRecords)) records.set(record.id, record);
    return { results, records: [...records.values()] };
  });
});
