import type { Decimal } from '@fineweight/core/common/decimal';
import type { PriceAlert, PriceAlertFields } from '@fineweight/core/markets/priceAlert';
import type { MarketPrices } from '@fineweight/core/markets/prices';

import * as logger from 'firebase-functions/logger';

import { CURRENCIES } from '@fineweight/core/common/currency';
import { METAL_LABELS, METALS } from '@fineweight/core/common/metal';
import { ALERT_DIRECTIONS, getAlertSpot, getPriceAlertPath } from '@fineweight/core/markets/priceAlert';
import { createReachedPriceAlertsQuery } from '@fineweight/core/markets/queries';
import { runQuery } from '../common/buildQuery';
import { firestore, getReference, readDocument } from '../common/firebase';
import { formatMoney } from '../common/formatMoney';
import { sendNotification } from '../notifications/sendNotification';

type AlertKind = Omit<PriceAlertFields, 'targetPrice'>;

const ALERT_KINDS: AlertKind[] = METALS.flatMap((metal) =>
  CURRENCIES.flatMap((currency) => ALERT_DIRECTIONS.map((direction) => ({ metal, currency, direction }))),
);

/** The notification precedes the status change and is idempotent, so an interrupted run neither loses nor repeats it. */
async function triggerAlert(alert: PriceAlert, spot: Decimal): Promise<void> {
  const { id, uid, metal, direction, targetPrice, currency, armedAt } = alert;
  await sendNotification(uid, {
    id: `priceAlert-${id}-${armedAt}`,
    category: 'priceAlerts',
    title: `${METAL_LABELS[metal]} is ${direction} ${formatMoney(targetPrice, currency)}`,
    body: `Spot reached ${formatMoney(spot.toString(), currency)} per ozt.`,
    link: { route: 'PriceAlerts', params: {} },
  });

  const path = getPriceAlertPath(uid, id);
  await firestore.runTransaction(async (transaction) => {
    const currentAlert = await readDocument(path, transaction);
    if (currentAlert?.status !== 'armed' || currentAlert.armedAt !== armedAt) return;
    transaction.update(getReference(path), {
      status: 'triggered',
      triggeredAt: Date.now(),
      triggeredPrice: spot.toFixed(2),
    });
  });
}

/** A triggered alert leaves the query, so repeating it yields the next page. One that fails waits for the next run. */
async function triggerAlertsOfKind(kind: AlertKind, spot: Decimal): Promise<void> {
  const query = createReachedPriceAlertsQuery(kind, spot.toNumber());
  let hasNextPage = true;
  while (hasNextPage) {
    const alerts = await runQuery(query);
    const results = await Promise.allSettled(alerts.map((alert) => triggerAlert(alert, spot)));
    const failures = results.filter((result) => result.status === 'rejected');
    for (const { reason } of failures) logger.error('A price alert failed to trigger.', reason);
    hasNextPage = alerts.length === query.limit && failures.length < alerts.length;
  }
}

/** Notifies the owner of each armed alert whose target `prices` has reached. It reads no other alert. */
export async function triggerPriceAlerts(prices: MarketPrices): Promise<void> {
  await Promise.all(
    ALERT_KINDS.map(async (kind) => {
      const spot = getAlertSpot(kind, prices);
      if (spot) await triggerAlertsOfKind(kind, spot);
    }),
  );
}
