import { describe, expect, it } from 'vitest';

import { createId } from '@fineweight/core/common/id';
import { getPriceAlertsPath, MAX_PRICE_ALERTS } from '@fineweight/core/markets/priceAlert';
import { invokeAs } from '../../test/invokeAs';
import { storePriceAlerts } from '../../test/priceAlerts';
import { createTestUser } from '../../test/users';
import { firestore } from '../common/firebase';
import { deletePriceAlert, savePriceAlert } from './priceAlerts';

const FIELDS = { metal: 'silver', direction: 'below', targetPrice: '58.50', currency: 'GBP' };

function saveAlert(uid, alertId = createId(), fields = FIELDS) {
  return invokeAs(uid, savePriceAlert, { alertId, fields });
}

async function readAlerts(uid) {
  return (await firestore.collection(getPriceAlertsPath(uid)).get()).docs.map((document) => document.data());
}

async function createUserWithAlerts(alertCount) {
  const uid = await createTestUser();
  return { uid, alerts: await storePriceAlerts(uid, Array(alertCount).fill({})) };
}

describe('savePriceAlert', () => {
  it('stores an armed alert', async () => {
    const uid = await createTestUser();
    await saveAlert(uid);
    expect(await readAlerts(uid)).toMatchObject([{ ...FIELDS, uid, status: 'armed', targetSortKey: 58.5 }]);
  });

  it('changes nothing on a retry', async () => {
    const uid = await createTestUser();
    await saveAlert(uid);
    const expectedAlerts = await readAlerts(uid);
    await saveAlert(uid, expectedAlerts[0].id);
    expect(await readAlerts(uid)).toEqual(expectedAlerts);
  });

  it('refuses a new alert at the limit', async () => {
    const { uid } = await createUserWithAlerts(MAX_PRICE_ALERTS);
    await expect(saveAlert(uid)).rejects.toMatchObject({ code: 'alertLimitReached' });
  });

  it('edits an alert at the limit', async () => {
    const { uid, alerts } = await createUserWithAlerts(MAX_PRICE_ALERTS);
    await saveAlert(uid, alerts[0].id);
    expect((await readAlerts(uid)).filter(({ metal }) => metal === 'silver')).toHaveLength(1);
  });

  it('keeps the limit under concurrent saves', async () => {
    const { uid } = await createUserWithAlerts(MAX_PRICE_ALERTS - 1);
    await Promise.allSettled([saveAlert(uid), saveAlert(uid)]);
    expect(await readAlerts(uid)).toHaveLength(MAX_PRICE_ALERTS);
  });

  it('refuses a target of zero', async () => {
    const request = saveAlert(await createTestUser(), createId(), { ...FIELDS, targetPrice: '0' });
    await expect(request).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  it('refuses a suspended user', async () => {
    const uid = await createTestUser({ status: 'suspended' });
    await expect(saveAlert(uid)).rejects.toMatchObject({ code: 'accountSuspended' });
  });
});

describe('deletePriceAlert', () => {
  it("deletes the caller's alert", async () => {
    const { uid, alerts } = await createUserWithAlerts(1);
    await invokeAs(uid, deletePriceAlert, { alertId: alerts[0].id });
    expect(await readAlerts(uid)).toEqual([]);
  });

  it("leaves another user's alert alone", async () => {
    const { uid, alerts } = await createUserWithAlerts(1);
    await invokeAs(await createTestUser(), deletePriceAlert, { alertId: alerts[0].id });
    expect(await readAlerts(uid)).toEqual(alerts);
  });
});
