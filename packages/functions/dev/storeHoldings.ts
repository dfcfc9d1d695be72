import type { HoldingRecord } from '@fineweight/core/portfolio/holding';

import { readActiveUser } from '../src/common/activeUser';
import { firestore } from '../src/common/firebase';
import { readHoldings, writeHoldings } from '../src/portfolio/writeHoldings';

/** Writes holdings for seeds, tests and benchmarks, without checking the plan limit. */
export async function storeHoldings(uid: string, records: HoldingRecord[]): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(uid, transaction);
    const previousRecords = await readHoldings(
      transaction,
      uid,
      records.map(({ id }) => id),
    );
    writeHoldings(transaction, user, previousRecords, records);
  });
}
