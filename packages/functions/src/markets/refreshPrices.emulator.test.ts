import { beforeEach, describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { getPriceAlertPath } from '@fineweight/core/markets/priceAlert';
import { isQuoteStale } from '@fineweight/core/markets/prices';
import { getPriceSeriesPath, PRICE_RANGES } from '@fineweight/core/markets/priceSeries';
import { getNotificationsPath } from '@fineweight/core/notifications/notification';
import { TEST_RATES_PER_EUR, TEST_SPOT_USD } from '@fineweight/core/test/fixtures';
import { countDocumentReads } from '../../dev/bench/countDocumentReads';
import { storePriceHistory } from '../../dev/markets/storePriceHistory';
import { createFakePriceSource, createTestQuote } from '../../test/fakePriceSource';
import { invokeAs } from '../../test/invokeAs';
import { storePriceAlerts } from '../../test/priceAlerts';
import { createTestUser } from '../../test/users';
import { firestore, readDocument, readDocuments } from '../common/firebase';
import { savePriceAlert } from './priceAlerts';
import { readMarketPrices } from './readMarketPrices';
import { refreshPrices } from './refreshPrices';

const NOW = Date.now();

function runJobWith(time, pricesUsd = {}) {
  return refreshPrices({ fetchQuote: async () => createTestQuote(time, pricesUsd) });
}

async function listDocuments() {
  const collectionIds = ['spotPrices', 'fxRates', 'priceSeries', 'priceAlerts', 'notifications'];
  const snapshots = await Promise.all(collectionIds.map((id) => firestore.collectionGroup(id).get()));
  return snapshots.flatMap(({ docs }) => docs);
}

async function getStoredState() {
  return (await listDocuments()).map((document) => [document.ref.path, document.updateTime, document.data()]);
}

async function getNotificationTitles(uid) {
  const { docs } = await firestore.collection(getNotificationsPath(uid)).get();
  return docs.map((document) => document.get('title')).sort();
}

beforeEach(async () => {
  const batch = firestore.batch();
  for (const { ref } of await listDocuments()) batch.delete(ref);
  await batch.commit();
});

describe('storing a quote', () => {
  it('writes every price and rate, without a change on the first run', async () => {
    await runJobWith(NOW - HOUR_MS);
    const { spotPrices, fxRates } = await readMarketPrices();
    expect(spotPrices.gold).toEqual({
      metal: 'gold',
      priceUsdPerOzt: '4218.10',
      change24hPct: null,
      asOf: NOW - HOUR_MS,
    });
    expect([Object.keys(spotPrices).length, Object.keys(fxRates).length]).toEqual([4, 5]);
  });

  it('adds the quote and its rates to each series', async () => {
    await runJobWith(NOW - HOUR_MS);
    const point = { time: NOW - HOUR_MS, pricesUsd: TEST_SPOT_USD, ratesPerEur: TEST_RATES_PER_EUR };
    expect(await readDocuments(PRICE_RANGES.map(getPriceSeriesPath))).toEqual(
      PRICE_RANGES.map((id) => ({ id, points: [point] })),
    );
  });

  it('derives the 24 h change from the stored quotes', async () => {
    await runJobWith(NOW - 25 * HOUR_MS, { gold: '4000' });
    await runJobWith(NOW - HOUR_MS, { gold: '3900' });
    expect((await readMarketPrices()).spotPrices.gold.change24hPct).toBe('-2.50');
  });

  it('leaves a two-day-old quote that is fetched now stale', async () => {
    await runJobWith(NOW - 2 * DAY_MS);
    expect(isQuoteStale((await readMarketPrices()).spotPrices.gold.asOf, Date.now())).toBe(true);
  });

  it('changes nothing when the fetch fails', async () => {
    await runJobWith(NOW - HOUR_MS);
    const expectedState = await getStoredState();
    await expect(refreshPrices({ fetchQuote: () => Promise.reject(new Error('timeout')) })).rejects.toThrow('timeout');
    expect(await getStoredState()).toEqual(expectedState);
  });

  it('changes nothing for an older quote', async () => {
    await runJobWith(NOW - HOUR_MS);
    const expectedState = await getStoredState();
    await runJobWith(NOW - 2 * HOUR_MS, { gold: '1' });
    expect(await getStoredState()).toEqual(expectedState);
  });

  it('changes nothing when it runs twice', async () => {
    await storePriceAlerts(await createTestUser(), [{ targetPrice: '4200' }]);
    await runJobWith(NOW);
    const expectedState = await getStoredState();
    await runJobWith(NOW);
    expect(await getStoredState()).toEqual(expectedState);
  });
});

describe('triggering price alerts', () => {
  it('notifies for exactly the targets that spot has reached, in their own currencies', async () => {
    const uid = await createTestUser();
    await storePriceAlerts(uid, [
      { direction: 'above', targetPrice: '4400' },
      { direction: 'above', targetPrice: '4400.01' },
      { direction: 'below', targetPrice: '4100' },
      { direction: 'below', targetPrice: '4100', currency: 'EUR' },
      { direction: 'above', targetPrice: '70', metal: 'silver' },
    ]);
    await runJobWith(NOW, { gold: '4400' });
    expect(await getNotificationTitles(uid)).toEqual(['Gold is above $4,400.00', 'Gold is below €4,100.00']);
  });

  it('records the price that triggered the alert', async () => {
    const uid = await createTestUser();
    const [{ id }] = await storePriceAlerts(uid, [{ targetPrice: '4200' }]);
    await runJobWith(NOW);
    expect(await readDocument(getPriceAlertPath(uid, id))).toMatchObject({
      status: 'triggered',
      triggeredPrice: '4218.10',
    });
  });

  it('notifies once while spot stays beyond the target', async () => {
    const uid = await createTestUser();
    await storePriceAlerts(uid, [{ targetPrice: '4200' }]);
    await runJobWith(NOW - MINUTE_MS);
    await runJobWith(NOW, { gold: '4300' });
    expect(await getNotificationTitles(uid)).toHaveLength(1);
  });

  it('notifies again after the alert is rearmed', async () => {
    const uid = await createTestUser();
    const [alert] = await storePriceAlerts(uid, [{ targetPrice: '4200' }]);
    await runJobWith(NOW - MINUTE_MS);
    await invokeAs(uid, savePriceAlert, { alertId: alert.id, fields: alert });
    await runJobWith(NOW);
    expect(await getNotificationTitles(uid)).toHaveLength(2);
  });

  it('does not repeat the notification after a run that stopped before the status change', async () => {
    const uid = await createTestUser();
    const [alert] = await storePriceAlerts(uid, [{ targetPrice: '4200' }]);
    await runJobWith(NOW);
    await firestore.doc(getPriceAlertPath(uid, alert.id)).set(alert);
    await runJobWith(NOW);
    expect(await getNotificationTitles(uid)).toHaveLength(1);
  });

  it('does not trigger on a stale quote', async () => {
    const uid = await createTestUser();
    await storePriceAlerts(uid, [{ targetPrice: '4200' }]);
    await runJobWith(NOW - HOUR_MS);
    expect(await getNotificationTitles(uid)).toEqual([]);
  });

  it('triggers more alerts than one page holds', async () => {
    await storePriceAlerts('deleted-user', Array(101).fill({ targetPrice: '4200' }));
    await runJobWith(NOW);
    const { docs } = await firestore.collectionGroup('priceAlerts').get();
    expect(new Set(docs.map((document) => document.get('status')))).toEqual(new Set(['triggered']));
  });

  it('reads no alert that does not trigger', async () => {
    await runJobWith(NOW);
    const expectedReadCount = await countDocumentReads(() => runJobWith(NOW));
    await storePriceAlerts('any-user', Array(20).fill({ targetPrice: '5000' }));
    expect(await countDocumentReads(() => runJobWith(NOW))).toBe(expectedReadCount);
  });
});

describe('the simulated prices', () => {
  it('end at the test prices, and the fake source continues from there', async () => {
    await storePriceHistory(NOW - 15 * MINUTE_MS);
    expect((await readMarketPrices()).spotPrices.gold).toMatchObject({
      priceUsdPerOzt: '4218.10',
      change24hPct: '0.84',
    });
    const { pricesUsd } = await createFakePriceSource(readMarketPrices).fetchQuote();
    expect(Number(pricesUsd.gold) / 4218.1).toBeCloseTo(1, 2);
  });
});
