import { AppError } from '@fineweight/core/common/appError';
import { getPlanLimits } from '@fineweight/core/membership/plans';
import { countLiveHolding } from '@fineweight/core/portfolio/mutationBatch';
import { undoSaleContract } from '@fineweight/core/sales/contracts';
import { getSalePath } from '@fineweight/core/sales/sale';
import { reverseSale } from '@fineweight/core/sales/saleMutation';
import { readActiveUser } from '../common/activeUser';
import { defineSignedInCallable } from '../common/callable';
import { firestore, readDocument } from '../common/firebase';
import { readHoldings } from '../portfolio/writeHoldings';
import { writeSale } from './writeSale';

export const undoSale = defineSignedInCallable(undoSaleContract, ({ uid }, { saleId }) =>
  firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(uid, transaction);
    const sale = await readDocument(getSalePath(uid, saleId), transaction);
    if (!sale) throw new AppError('notFound', `Sale ${saleId} does not exist.`);
    if (sale.isUndone) return { sale, records: [] };

    // `reverseSale` writes under one of these two ids.
    const previousRecords = await readHoldings(transaction, uid, [sale.holdingId, sale.id]);
    const holding = previousRecords.get(sale.holdingId);
    if (!holding) throw new AppError('notFound', `Holding ${sale.holdingId} does not exist.`);

    const now = Date.now();
    const record = reverseSale(holding, sale, now);
    const addsHolding = countLiveHolding(previousRecords.get(record.id)) === 0;
    const holdingLimit = getPlanLimits(user, now).holdings;
    if (addsHolding && user.holdingCount >= holdingLimit) {
      throw new AppError('holdingLimitReached', `Undoing sale ${saleId} exceeds the limit of ${holdingLimit}.`);
    }
    return writeSale(transaction, user, previousRecords, { sale: { ...sale, isUndone: true }, record });
  }),
);
