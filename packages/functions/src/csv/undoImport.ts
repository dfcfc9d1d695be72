import { AppError } from '@fineweight/core/common/appError';
import { undoImportContract } from '@fineweight/core/csv/contracts';
import { detachFromImport, getImportPath } from '@fineweight/core/csv/importRecord';
import { createImportedHoldingsQuery } from '@fineweight/core/csv/queries';
import { readActiveUser } from '../common/activeUser';
import { runQuery } from '../common/buildQuery';
import { defineSignedInCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { writeHoldings } from '../portfolio/writeHoldings';

export const undoImport = defineSignedInCallable(undoImportContract, ({ uid }, { importId }) =>
  firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(uid, transaction);
    const importPath = getImportPath(uid, importId);
    const importRecord = await readDocument(importPath, transaction);
    if (!importRecord) throw new AppError('notFound', `Import ${importId} does not exist.`);

    // Every record of a page loses its `importId`, so the same query returns the next page.
    const query = createImportedHoldingsQuery(uid, importId);
    const records = await runQuery(query, transaction);
    const now = Date.now();
    const detachedRecords = records.map((record) => detachFromImport(record, now));
    const hasMore = records.length === query.limit;

    writeHoldings(transaction, user, new Map(records.map((record) => [record.id, record])), detachedRecords);
    transaction.update(getReference(importPath), { status: hasMore ? 'undoing' : 'undone' });
    return { keptCount: detachedRecords.filter(({ isDeleted }) => !isDeleted).length, hasMore };
  }),
);
