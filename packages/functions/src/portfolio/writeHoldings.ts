import type { User } from '@fineweight/core/auth/user';
import type { HoldingRecord } from '@fineweight/core/portfolio/holding';
import type { Transaction } from 'firebase-admin/firestore';

import { getUserPath } from '@fineweight/core/auth/user';
import { getHoldingPath } from '@fineweight/core/portfolio/holding';
import { countLiveHolding } from '@fineweight/core/portfolio/mutationBatch';
import { getReference, readDocuments } from '../common/firebase';

export async function readHoldings(
  transaction: Transaction,
  uid: string,
  holdingIds: string[],
): Promise<Map<string, HoldingRecord>> {
  const paths = [...new Set(holdingIds)].map((holdingId) => getHoldingPath(uid, holdingId));
  const records = await readDocuments(paths, transaction);
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * The only writer of holdings. It gives each record the next revision and keeps `holdingCount` exact.
 * `user` and `previousRecords` must have been read in `transaction`. Returns the records as written.
 */
export function writeHoldings(
  transaction: Transaction,
  user: User,
  previousRecords: ReadonlyMap<string, HoldingRecord>,
  changedRecords: HoldingRecord[],
): HoldingRecord[] {
  if (changedRecords.length === 0) return [];
  const uid = user.authSubject;
  const records = changedRecords.map((record, index) => ({ ...record, revision: user.holdingRevision + index + 1 }));

  let { holdingCount } = user;
  for (const record of records) {
    holdingCount += countLiveHolding(record) - countLiveHolding(previousRecords.get(record.id));
    transaction.set(getReference(getHoldingPath(uid, record.id)), record);
  }
  transaction.update(getReference(getUserPath(uid)), {
    holdingCount,
    holdingRevision: user.holdingRevision + records.length,
  });
  return records;
}
