import type { PriceAlert } from '@fineweight/core/markets/priceAlert';

import { getPriceAlertPath } from '@fineweight/core/markets/priceAlert';
import { createTestPriceAlert } from '@fineweight/core/test/marketFixtures';
import { firestore, getReference } from '../src/common/firebase';

/** Stores one alert for each set of overrides and returns them. */
export async function storePriceAlerts(uid: string, alertOverrides: Partial<PriceAlert>[]): Promise<PriceAlert[]> {
  const alerts = alertOverrides.map((overrides) => createTestPriceAlert({ uid, ...overrides }));
  const batch = firestore.batch();
  for (const alert of alerts) batch.set(getReference(getPriceAlertPath(uid, alert.id)), alert);
  await batch.commit();
  return alerts;
}
