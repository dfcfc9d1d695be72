import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, it } from 'vitest';

import { getPriceAlertPath } from '@fineweight/core/markets/priceAlert';
import {
  createFxRatesQuery,
  createPriceAlertsQuery,
  createReachedPriceAlertsQuery,
  createSpotPricesQuery,
} from '@fineweight/core/markets/queries';
import { storePriceAlerts } from '../priceAlerts';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const ownerUid = await createTestUser();
const adminUid = await createTestUser({ role: 'admin' });
const [alert] = await storePriceAlerts(ownerUid, [{}]);

describe.each(['spotPrices/gold', 'fxRates/USD', 'priceSeries/1D'])('%s', (path) => {
  it('is readable by a member', () => assertSucceeds(connectAs(ownerUid).doc(path).get()));
  it('is not readable when signed out', () => assertFails(connectAs(null).doc(path).get()));
  it('is not writable, even by an admin', () => assertFails(connectAs(adminUid).doc(path).set({ asOf: 1 })));
});

describe("the app's price queries", () => {
  it('list the spot prices', () => assertSucceeds(runQueryAs(ownerUid, createSpotPricesQuery())));
  it('list the exchange rates', () => assertSucceeds(runQueryAs(ownerUid, createFxRatesQuery())));
});

describe('price alerts', () => {
  const query = createPriceAlertsQuery(ownerUid);
  const getAlertAsOwner = () => connectAs(ownerUid).doc(getPriceAlertPath(ownerUid, alert.id));

  it('are listed by their owner', () => assertSucceeds(runQueryAs(ownerUid, query)));
  it('are not listed by another member, even an admin', () => assertFails(runQueryAs(adminUid, query)));
  it('are not listed when signed out', () => assertFails(runQueryAs(null, query)));
  it('are not listed across users', () =>
    assertFails(runQueryAs(ownerUid, createReachedPriceAlertsQuery(alert, 5000))));
  it('are not written by their owner', () => assertFails(getAlertAsOwner().set(alert)));
  it('are not deleted by their owner', () => assertFails(getAlertAsOwner().delete()));
});
