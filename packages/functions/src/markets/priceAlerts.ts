import { AppError } from '@fineweight/core/common/appError';
import { deletePriceAlertContract, savePriceAlertContract } from '@fineweight/core/markets/contracts';
import { getPriceAlertPath, isSameTarget, MAX_PRICE_ALERTS } from '@fineweight/core/markets/priceAlert';
import { createPriceAlertsQuery } from '@fineweight/core/markets/queries';
import { readActiveUser } from '../common/activeUser';
import { runQuery } from '../common/buildQuery';
import { defineCallable, defineSignedInCallable } from '../common/callable';
import { firestore, getReference } from '../common/firebase';

export const savePriceAlert = defineSignedInCallable(savePriceAlertContract, ({ uid }, { alertId, fields }) =>
  firestore.runTransaction(async (transaction) => {
    await readActiveUser(uid, transaction);
    const alerts = await runQuery(createPriceAlertsQuery(uid), transaction);
    const storedAlert = alerts.find(({ id }) => id === alertId);
    if (storedAlert?.status === 'armed' && isSameTarget(storedAlert, fields)) return null;
    if (!storedAlert && alerts.length >= MAX_PRICE_ALERTS) {
      throw new AppError('alertLimitReached', `User ${uid} already has ${MAX_PRICE_ALERTS} price alerts.`);
    }

    const now = Date.now();
    transaction.set(getReference(getPriceAlertPath(uid, alertId)), {
      ...fields,
      id: alertId,
      uid,
      targetSortKey: Number(fields.targetPrice),
      status: 'armed',
      armedAt: now,
      triggeredAt: null,
      triggeredPrice: null,
      createdAt: storedAlert?.createdAt ?? now,
    });
    return null;
  }),
);

export const deletePriceAlert = defineCallable(deletePriceAlertContract, async ({ uid }, { alertId }) => {
  await getReference(getPriceAlertPath(uid, alertId)).delete();
  return null;
});
