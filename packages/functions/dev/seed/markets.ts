import type { PriceAlert } from '@fineweight/core/markets/priceAlert';

import { DAY_MS, HOUR_MS } from '@fineweight/core/common/time';
import { getPriceAlertPath } from '@fineweight/core/markets/priceAlert';
import { getReference } from '../../src/common/firebase';
import { storePriceHistory } from '../markets/storePriceHistory';
import { TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';

const SAMPLE_ALERTS: Pick<PriceAlert, 'metal' | 'direction' | 'targetPrice' | 'triggeredPrice'>[] = [
  { metal: 'gold', direction: 'above', targetPrice: '4400', triggeredPrice: null },
  { metal: 'silver', direction: 'below', targetPrice: '58', triggeredPrice: null },
  { metal: 'platinum', direction: 'below', targetPrice: '1650', triggeredPrice: null },
  { metal: 'gold', direction: 'above', targetPrice: '4200', triggeredPrice: '4203.65' },
];

function createSampleAlerts(uid: string, now: number): PriceAlert[] {
  return SAMPLE_ALERTS.map((sample, index) => ({
    ...sample,
    id: getSampleId(`priceAlert/${index}`),
    uid,
    currency: 'USD',
    targetSortKey: Number(sample.targetPrice),
    status: sample.triggeredPrice ? 'triggered' : 'armed',
    armedAt: now - (index + 1) * DAY_MS,
    triggeredAt: sample.triggeredPrice ? now - 5 * HOUR_MS : null,
    createdAt: now - (index + 1) * DAY_MS,
  }));
}

export async function seedMarkets(): Promise<void> {
  const now = Date.now();
  await storePriceHistory(now);
  const alerts = [TEST_LOGINS.free, TEST_LOGINS.premium].flatMap(({ uid }) => createSampleAlerts(uid, now));
  await Promise.all(alerts.map((alert) => getReference(getPriceAlertPath(alert.uid, alert.id)).set(alert)));
}
