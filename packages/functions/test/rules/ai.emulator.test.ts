import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { it } from 'vitest';

import { getAiRequestPath } from '@fineweight/core/ai/aiRequest';
import { createAiHistoryQuery } from '@fineweight/core/ai/queries';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const [ownerUid, otherUid, adminUid] = await Promise.all([
  createTestUser(),
  createTestUser(),
  createTestUser({ role: 'admin' }),
]);

it('lets the owner list their history', () => assertSucceeds(runQueryAs(ownerUid, createAiHistoryQuery(ownerUid))));

it.each([
  ['another user', otherUid],
  ['an admin', adminUid],
  ['a signed-out client', null],
])('denies the history to %s', (_name, uid) => assertFails(runQueryAs(uid, createAiHistoryQuery(ownerUid))));

it('denies the owner a write to a request', () =>
  assertFails(connectAs(ownerUid).doc(getAiRequestPath(ownerUid, 'id')).set({ status: 'failed' })));

it.each(['aiUsedThisMonth', 'aiPeriodStart'])('denies the owner a write to %s', (field) =>
  assertFails(
    connectAs(ownerUid)
      .doc(`users/${ownerUid}`)
      .update({ [field]: -1 }),
  ),
);
