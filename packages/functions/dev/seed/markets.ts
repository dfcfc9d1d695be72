import type { PriceAlert } from '@fineweight/core/markets/priceAlert';

import { DAY_MS, HOUR_MS } from '@fineweight/core/common/time';
import { storePriceAlerts } from '../../test/priceAlerts';
import { storePriceHistory } from '../markets/storePriceHistory';
import { TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';

function createSampleAlerts(now: number): Partial<PriceAlert>[] {
  const samples: Partial<PriceAlert>[] = [
    { metal: 'gold', direction: 'above', targetPrice: '4400' },
    { metal: 'silver', direction: 'below', targetPrice: '58' },
    { metal: 'platinum', direction: 'below', targetPrice: '1650' },
    { targetPrice: '4200', status: 'triggered', triggeredPrice: '4203.65', triggeredAt: now - 5 * HOUR_MS },
  ];
  return samples.map((sample, index) => {
    const createdAt = now - (index + 1) * DAY_MS;
    return { ...sample, id: getSampleId(`priceAlert/${index}`), armedAt: createdAt, createdAt };
  });
}

export async function seedMarkets(): Promise<void> {
  const now = Date.now();
  await storePriceHistory(now);
  for (const { uid } of [TEST_LOGINS.free, TEST_LOGINS.premium]) await storePriceAlerts(uid, createSampleAlerts(now));
}
