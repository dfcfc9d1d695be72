import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, it } from 'vitest';

import { getNotificationPath } from '@fineweight/core/notifications/notification';
import { createNotificationsQuery, createUnreadNotificationsQuery } from '@fineweight/core/notifications/queries';
import { createTestNotification } from '@fineweight/core/test/notificationFixtures';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const owner = await createTestUser();
const otherCallers = {
  'another member': await createTestUser(),
  'an admin': await createTestUser({ role: 'admin' }),
  'a signed-out caller': null,
};

describe('notifications', () => {
  it('can be listed by the owner', () => assertSucceeds(runQueryAs(owner, createNotificationsQuery(owner))));

  it('can be filtered to unread by the owner', () =>
    assertSucceeds(runQueryAs(owner, createUnreadNotificationsQuery(owner))));

  it.each(Object.entries(otherCallers))('cannot be listed by %s', (_caller, uid) =>
    assertFails(runQueryAs(uid, createNotificationsQuery(owner))),
  );

  it.each(Object.entries({ 'the owner': owner, ...otherCallers }))('cannot be written by %s', (_caller, uid) =>
    assertFails(connectAs(uid).doc(getNotificationPath(owner, 'id')).set(createTestNotification())),
  );
});
