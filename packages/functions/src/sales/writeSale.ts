import type { User } from '@fineweight/core/auth/user';
import type { HoldingRecord } from '@fineweight/core/portfolio/holding';
import type { SaleResponse } from '@fineweight/core/sales/contracts';
import type { Sale } from '@fineweight/core/sales/sale';
import type { Transaction } from 'firebase-admin/firestore';

import { getSalePath } from '@fineweight/core/sales/sale';
import { getReference } from '../common/firebase';
import { writeHoldings } from '../portfolio/writeHoldings';

/** Writes a sale together with the holding that it changes. Both get the same revision. */
export function writeSale(
  transaction: Transaction,
  user: User,
  previousRecords: ReadonlyMap<string, HoldingRecord>,
  change: { sale: Sale; record: HoldingRecord },
): SaleResponse {
  const records = writeHoldings(transaction, user, previousRecords, [change.record]);
  const sale = { ...change.sale, revision: Math.max(...records.map(({ revision }) => revision)) };
  transaction.set(getReference(getSalePath(user.authSubject, sale.id)), sale);
  return { sale, records };
}
