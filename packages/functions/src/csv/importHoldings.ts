import type { ImportRow } from '@fineweight/core/csv/contracts';
import type { HoldingRecord } from '@fineweight/core/portfolio/holding';
import type { RateLimit } from '../common/rateLimit';

import { v5 } from 'uuid';

import { AppError } from '@fineweight/core/common/appError';
import { DAY_MS } from '@fineweight/core/common/time';
import { importHoldingsContract } from '@fineweight/core/csv/contracts';
import { canImportOver, getImportPath } from '@fineweight/core/csv/importRecord';
import { getPlanLimits } from '@fineweight/core/membership/plans';
import { createHoldingRecord } from '@fineweight/core/portfolio/holdingMutation';
import { readActiveUser } from '../common/activeUser';
import { defineCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { consumeRateLimit } from '../common/rateLimit';
import { readHoldings, writeHoldings } from '../portfolio/writeHoldings';

/** Changing it would make every file that was already imported look new. */
const HOLDING_ID_NAMESPACE = 'b0a7e0d4-5c1f-4f43-9a55-31e1034768aa';

/** Allows the largest file four times a day. */
const BATCH_RATE_LIMIT: RateLimit = { name: 'importHoldings', maxCount: 500, windowMs: DAY_MS };

/** The records are dated a millisecond apart and end at `now`, which keeps the file's order. */
function createRecords(uid: string, importId: string, rows: ImportRow[], now: number): HoldingRecord[] {
  const uniqueRows = [...new Map(rows.map((row) => [row.importKey, row])).values()];
  return uniqueRows.map(({ importKey, fields }, index) => {
    const holdingId = v5(Buffer.from(`${uid}/${importKey}`), HOLDING_ID_NAMESPACE);
    const createdAt = now - (uniqueRows.length - 1 - index);
    return { ...createHoldingRecord(holdingId, { ...fields, photoUrls: [] }, createdAt), importId, importKey };
  });
}

export const importHoldings = defineCallable(importHoldingsContract, async ({ uid }, { importId, fileName, rows }) => {
  await consumeRateLimit(uid, BATCH_RATE_LIMIT);
  return firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(uid, transaction);
    const now = Date.now();
    const importPath = getImportPath(uid, importId);
    const importRecord = (await readDocument(importPath, transaction)) ?? {
      id: importId,
      fileName,
      createdCount: 0,
      status: 'active',
      createdAt: now,
    };
    if (importRecord.status !== 'active') throw new AppError('conflict', `Import ${importId} was undone.`);

    const records = createRecords(uid, importId, rows, now);
    const holdingIds = records.map(({ id }) => id);
    const previousRecords = await readHoldings(transaction, uid, holdingIds);
    const newRecords = records.filter(({ id }) => canImportOver(previousRecords.get(id)));
    if (newRecords.length === 0) return { createdCount: importRecord.createdCount };

    const holdingLimit = getPlanLimits(user, now).holdings;
    if (user.holdingCount + newRecords.length > holdingLimit) {
      throw new AppError(
        'holdingLimitReached',
        `${newRecords.length} more holdings exceed the limit of ${holdingLimit}.`,
      );
    }
    const createdCount = importRecord.createdCount + newRecords.length;
    writeHoldings(transaction, user, previousRecords, newRecords);
    transaction.set(getReference(importPath), { ...importRecord, createdCount });
    return { createdCount };
  });
});
