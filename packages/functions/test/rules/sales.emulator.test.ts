import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, it } from 'vitest';

import { createRecentImportsQuery } from '@fineweight/core/csv/queries';
import { createSaleChangesQuery } from '@fineweight/core/sales/queries';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const [ownerUid, adminUid] = await Promise.all([createTestUser(), createTestUser({ role: 'admin' })]);

describe.each([
  ['sales', createSaleChangesQuery(ownerUid, 0)],
  ['imports', createRecentImportsQuery(ownerUid)],
])('%s', (_, query) => {
  it('are read by their owner', () => assertSucceeds(runQueryAs(ownerUid, query)));

  it('are not read by another user, even an admin', () => assertFails(runQueryAs(adminUid, query)));

  it('are not read when signed out', () => assertFails(runQueryAs(null, query)));

  it('are not written directly by their owner', () =>
    assertFails(connectAs(ownerUid).doc(`${query.path}/forged`).set({ id: 'forged' })));
});
