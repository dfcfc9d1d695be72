import type { HoldingFields } from '@fineweight/core/portfolio/holding';

import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import { DAY_MS } from '@fineweight/core/common/time';
import { createHoldingRecord } from '@fineweight/core/portfolio/holdingMutation';
import { applySale } from '@fineweight/core/sales/saleMutation';
import { createTestHoldingFields } from '@fineweight/core/test/fixtures';
import { readActiveUser } from '../../src/common/activeUser';
import { firestore } from '../../src/common/firebase';
import { readHoldings } from '../../src/portfolio/writeHoldings';
import { writeSale } from '../../src/sales/writeSale';
import { TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';

const HELD_DAYS = 300;

type SampleSale = [fields: Partial<HoldingFields>, proceeds: string, fees: string, ageDays: number];

const SAMPLE_SALES: SampleSale[] = [
  [{ name: 'Gold Maple Leaf 1/4 oz', quantity: 2, unitWeight: '0.25', totalCost: '1710' }, '2140', '18', 4],
  [{ name: 'Silver Round 1 oz', metal: 'silver', form: 'round', quantity: 20, totalCost: '905' }, '1190', '12.40', 70],
  [{ name: 'Platinum Bar 1 oz', metal: 'platinum', form: 'bar', totalCost: '1690' }, '1612', '0', 210],
  [{ name: 'Silver Bar 10 oz', metal: 'silver', form: 'bar', unitWeight: '10', totalCost: '338' }, '455', '9', 430],
];

async function storeSale(uid: string, [overrides, proceeds, fees, ageDays]: SampleSale): Promise<void> {
  const soldTime = Date.now() - ageDays * DAY_MS;
  const purchaseTime = soldTime - HELD_DAYS * DAY_MS;
  const fields = createTestHoldingFields({ ...overrides, purchasedAt: toCalendarDate(purchaseTime) });
  const record = createHoldingRecord(getSampleId(`soldHolding/${fields.name}`), fields, purchaseTime);
  const terms = {
    quantity: fields.quantity,
    proceeds,
    fees,
    currency: 'USD' as const,
    soldAt: toCalendarDate(soldTime),
  };

  await firestore.runTransaction(async (transaction) => {
    const user = await readActiveUser(uid, transaction);
    const previousRecords = await readHoldings(transaction, uid, [record.id]);
    writeSale(
      transaction,
      user,
      previousRecords,
      applySale(record, getSampleId(`sale/${fields.name}`), terms, soldTime),
    );
  });
}

export async function seedSales(): Promise<void> {
  for (const sampleSale of SAMPLE_SALES) await storeSale(TEST_LOGINS.premium.uid, sampleSale);
}
