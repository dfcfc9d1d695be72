import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, it } from 'vitest';

import { createHoldingChangesQuery } from '@fineweight/core/portfolio/queries';
import { firestore } from '../../src/common/firebase';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const owner = await createTestUser();
const callers = {
  owner,
  'another member': await createTestUser(),
  'an admin': await createTestUser({ role: 'admin' }),
  'a signed-out caller': null,
};

describe('users/{uid}', () => {
  it.each([{ role: 'admin' }, { plan: 'premium' }, { planRenewsAt: 1 }, { holdingCount: 0 }, { aiUsedThisMonth: 0 }])(
    'refuses the owner writing %j',
    async (fields) => {
      await assertFails(connectAs(owner).doc(`users/${owner}`).update(fields));
    },
  );

  it('cannot be created by the app', async () => {
    await assertFails(connectAs('new-user').doc('users/new-user').set({ role: 'admin', status: 'active' }));
  });

  it("admits the owner's query for changed holdings", async () => {
    await assertSucceeds(runQueryAs(owner, createHoldingChangesQuery(owner, 0)));
  });
});

describe.each([
  {
    pathTemplate: 'users/{uid}/settings/preferences',
    validFields: { currency: 'GBP', 'notifications.messages': false },
    invalidFields: [{ currency: 'JPY' }, { 'notifications.messages': 'yes' }, { 'notifications.other': true }],
  },
  {
    pathTemplate: 'profiles/{uid}',
    validFields: { displayName: 'New name' },
    invalidFields: [{ displayName: 'x' }, { displayName: 'x'.repeat(41) }, { avatarUrl: 'https://example.com/a.jpg' }],
  },
])('updating $pathTemplate', ({ pathTemplate, validFields, invalidFields }) => {
  function updateAs(caller, uid, fields) {
    return connectAs(caller).doc(pathTemplate.replace('{uid}', uid)).update(fields);
  }

  it('is allowed for the owner', async () => {
    await assertSucceeds(updateAs(owner, owner, validFields));
  });

  it.each(['another member', 'an admin', 'a signed-out caller'])('is refused for %s', async (caller) => {
    await assertFails(updateAs(callers[caller], owner, validFields));
  });

  it.each(invalidFields)('is refused with %j', async (fields) => {
    await assertFails(updateAs(owner, owner, fields));
  });

  it('is refused for a suspended owner', async () => {
    const uid = await createTestUser({ status: 'suspended' });
    await assertFails(updateAs(uid, uid, validFields));
  });

  it('is refused for a deleted owner', async () => {
    const uid = await createTestUser();
    await firestore.doc(`deletedUsers/${uid}`).set({});
    await assertFails(updateAs(uid, uid, validFields));
  });
});
