import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, it } from 'vitest';

import { getEventPath, getEventReminderPath, getSavedEventPath } from '@fineweight/core/events/event';
import {
  createEventRemindersQuery,
  createSavedEventsQuery,
  createUpcomingEventsByIdQuery,
  createUpcomingEventsQuery,
} from '@fineweight/core/events/queries';
import { createLatestNewsQuery } from '@fineweight/core/news/queries';
import { createTestEvent } from '@fineweight/core/test/eventFixtures';
import { firestore } from '../../src/common/firebase';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const owner = await createTestUser({ plan: 'premium' });
const admin = await createTestUser({ role: 'admin' });
const OTHER_CALLERS = Object.entries({
  'another member': await createTestUser(),
  'an admin': admin,
  'a signed-out caller': null,
});

const event = createTestEvent();
await firestore.doc(getEventPath(event.id)).set(event);

function saveEventAs(callerUid, { ownerUid = owner, eventId = event.id, fields = {} } = {}) {
  return connectAs(callerUid)
    .doc(getSavedEventPath(ownerUid, eventId))
    .set({ eventId, createdAt: 1, ...fields });
}

describe.each(
  Object.entries({
    'upcoming events': createUpcomingEventsQuery('2027-01-11', 'Denver'),
    'events by id': createUpcomingEventsByIdQuery('2027-01-11', [event.id]),
    news: createLatestNewsQuery(),
  }),
)('%s', (_name, query) => {
  it('can be queried by a member', () => assertSucceeds(runQueryAs(owner, query)));
  it('cannot be queried signed out', () => assertFails(runQueryAs(null, query)));
  it('cannot be written, even by an admin', () =>
    assertFails(connectAs(admin).doc(`${query.path}/id`).set({ id: 'id' })));
});

describe.each(
  Object.entries({ 'saved events': createSavedEventsQuery(owner), reminders: createEventRemindersQuery(owner) }),
)('%s', (_name, query) => {
  it('can be queried by the owner', () => assertSucceeds(runQueryAs(owner, query)));
  it.each(OTHER_CALLERS)('cannot be queried by %s', (_caller, uid) => assertFails(runQueryAs(uid, query)));
});

describe('a saved event', () => {
  const path = getSavedEventPath(owner, event.id);

  it('can be written by the owner', () => assertSucceeds(saveEventAs(owner)));
  it('can be deleted by the owner', () => assertSucceeds(connectAs(owner).doc(path).delete()));
  it.each(OTHER_CALLERS)('cannot be written by %s', (_caller, uid) => assertFails(saveEventAs(uid)));
  it.each(OTHER_CALLERS)('cannot be deleted by %s', (_caller, uid) => assertFails(connectAs(uid).doc(path).delete()));

  it('cannot be written by a suspended owner', async () => {
    const ownerUid = await createTestUser({ status: 'suspended' });
    await assertFails(saveEventAs(ownerUid, { ownerUid }));
  });

  it.each([
    ['an unknown event', { eventId: 'unknown' }],
    ['a mismatched id', { fields: { eventId: 'other' } }],
    ['an extra field', { fields: { note: 'text' } }],
    ['a time that is not a number', { fields: { createdAt: 'now' } }],
  ])('is refused with %s', (_name, options) => assertFails(saveEventAs(owner, options)));
});

describe('a reminder', () => {
  it('cannot be written by its Premium owner', () =>
    assertFails(connectAs(owner).doc(getEventReminderPath(owner, event.id)).set({ eventId: event.id, createdAt: 1 })));
});
