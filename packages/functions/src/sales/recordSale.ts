import { AppError } from '@fineweight/core/common/appError';
import { DAY_MS } from '@fineweight/core/common/time';
import { recordSaleContract } from '@fineweight/core/sales/contracts';
import { getSalePath } from '@fineweight/core/sales/sale';
import { applySale } from '@fineweight/core/sales/saleMutation';
import { readActiveUser } from '../common/activeUser';
import { defineSignedInCallable } from '../common/callable';
import { firestore, readDocument } from '../common/firebase';
import { readHoldings } from '../portfolio/writeHoldings';
import { writeSale } from './writeSale';

export const recordSale = defineSignedInCallable(recordSaleContract, ({ uid }, { saleId, holdingId, ...terms }) =>
  firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(uid, transaction);
    const storedSale = await readDocument(getSalePath(uid, saleId), transaction);
    if (storedSale) return { sale: storedSale, records: [] };

    const now = Date.now();
    // The user's local date is at most one day ahead of the UTC date.
    if (Date.parse(terms.soldAt) > now + DAY_MS) {
      throw new AppError('invalidRequest', `soldAt ${terms.soldAt} is in the future.`);
    }
    const previousRecords = await readHoldings(transaction, uid, [holdingId]);
    const holding = previousRecords.get(holdingId);
    if (!holding || holding.isDeleted) throw new AppError('notFound', `Holding ${holdingId} does not exist.`);

    return writeSale(transaction, user, previousRecords, applySale(holding, saleId, terms, now));
  }),
);
