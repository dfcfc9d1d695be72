import { assertFails } from '@firebase/rules-unit-testing';
import { it } from 'vitest';

import { getUserPath } from '@fineweight/core/auth/user';
import { createSubscriptionReceiptsQuery } from '@fineweight/core/membership/queries';
import { getSubscriptionReceiptPath } from '@fineweight/core/membership/subscriptionReceipt';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const uid = await createTestUser();
const adminUid = await createTestUser({ role: 'admin' });

const CALLERS = [
  ['the owner', uid],
  ['an admin', adminUid],
  ['a signed-out client', null],
];

it.each(CALLERS)('%s cannot set the plan', async (_, callerUid) => {
  await assertFails(connectAs(callerUid).doc(getUserPath(uid)).update({ plan: 'premium' }));
});

it('the owner cannot postpone the renewal time', async () => {
  await assertFails(connectAs(uid).doc(getUserPath(uid)).update({ planRenewsAt: null }));
});

it('a new account cannot create its user document with Premium', async () => {
  await assertFails(connectAs('new-uid').doc(getUserPath('new-uid')).set({ plan: 'premium' }));
});

it.each(CALLERS)('%s cannot write a receipt', async (_, callerUid) => {
  await assertFails(connectAs(callerUid).doc(getSubscriptionReceiptPath('receipt')).set({ uid, expiresAt: 9e12 }));
});

it.each(CALLERS)('%s cannot read receipts', async (_, callerUid) => {
  await assertFails(runQueryAs(callerUid, createSubscriptionReceiptsQuery(uid, 1)));
});
