import { beforeEach, describe, expect, it } from 'vitest';

import { createId } from '@fineweight/core/common/id';
import {
  createEventRemindersQuery,
  createPastEventsQuery,
  createUpcomingEventsByIdQuery,
  createUpcomingEventsQuery,
} from '@fineweight/core/events/queries';
import { createTestEventFields, getRelativeDate } from '@fineweight/core/test/eventFixtures';
import { deleteEvent, setEventReminder, writeEvent } from '.';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { runQuery } from '../common/buildQuery';
import { firestore } from '../common/firebase';

const admin = await createTestUser({ role: 'admin' });
const TODAY = getRelativeDate(0);

async function publishEvent(overrides = {}, eventId = createId()) {
  await invokeAs(admin, writeEvent, { eventId, fields: createTestEventFields(overrides) });
  return eventId;
}

async function readNames(query = createUpcomingEventsQuery(TODAY)) {
  return (await runQuery(query)).map(({ name }) => name);
}

beforeEach(() => firestore.recursiveDelete(firestore.collection('events')));

describe('writeEvent', () => {
  it('replaces the event that has the same id', async () => {
    await publishEvent({ name: 'Second' }, await publishEvent({ name: 'First' }));
    expect(await readNames()).toEqual(['Second']);
  });

  it('refuses a member', async () => {
    const result = invokeAs(await createTestUser(), writeEvent, {
      eventId: createId(),
      fields: createTestEventFields(),
    });
    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses an end before the start', async () => {
    await expect(publishEvent({ endDate: TODAY })).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('deleteEvent', () => {
  it('removes the event', async () => {
    await invokeAs(admin, deleteEvent, { eventId: await publishEvent() });
    expect(await readNames()).toEqual([]);
  });

  it('refuses a member', async () => {
    const result = invokeAs(await createTestUser(), deleteEvent, { eventId: await publishEvent() });
    await expect(result).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('the event queries', () => {
  it('sort by first day', async () => {
    await publishEvent({ name: 'Short', startDate: '2030-05-10', endDate: '2030-05-10' });
    await publishEvent({ name: 'Long', startDate: '2030-05-01', endDate: '2030-05-20' });
    expect(await readNames()).toEqual(['Long', 'Short']);
  });

  it('list the longest event through its last day', async () => {
    await publishEvent({ name: 'Month', startDate: '2030-05-01', endDate: '2030-05-31' });
    expect(await readNames(createUpcomingEventsQuery('2030-05-31'))).toEqual(['Month']);
  });

  it('move an event to the past after its last day', async () => {
    const eventId = await publishEvent({ name: 'Ended', startDate: '2030-05-30', endDate: '2030-05-31' });
    expect(await readNames(createUpcomingEventsQuery('2030-06-01'))).toEqual([]);
    expect(await readNames(createUpcomingEventsByIdQuery('2030-06-01', [eventId]))).toEqual([]);
    expect(await readNames(createPastEventsQuery('2030-06-01'))).toEqual(['Ended']);
  });

  it('search by city', async () => {
    await publishEvent({ name: 'Match', city: 'San Diego' });
    await publishEvent({ name: 'Other', city: 'San Jose' });
    expect(await readNames(createUpcomingEventsQuery(TODAY, 'san di'))).toEqual(['Match']);
  });
});

describe('setEventReminder', () => {
  it('stores one reminder for repeated requests', async () => {
    const uid = await createTestUser({ plan: 'premium' });
    const request = { eventId: await publishEvent(), isEnabled: true };
    await Promise.all([invokeAs(uid, setEventReminder, request), invokeAs(uid, setEventReminder, request)]);
    expect(await runQuery(createEventRemindersQuery(uid))).toMatchObject([{ eventId: request.eventId }]);
  });

  it.each([
    ['a free member', {}],
    ['a lapsed member', { plan: 'premium', planRenewsAt: 1 }],
  ])('refuses %s', async (_name, userFields) => {
    const request = { eventId: await publishEvent(), isEnabled: true };
    const result = invokeAs(await createTestUser(userFields), setEventReminder, request);
    await expect(result).rejects.toMatchObject({ code: 'premiumRequired' });
  });

  it('refuses an unknown event', async () => {
    const uid = await createTestUser({ plan: 'premium' });
    const result = invokeAs(uid, setEventReminder, { eventId: createId(), isEnabled: true });
    await expect(result).rejects.toMatchObject({ code: 'notFound' });
  });

  it('lets a lapsed member remove a reminder', async () => {
    const uid = await createTestUser({ plan: 'premium' });
    const eventId = await publishEvent();
    await invokeAs(uid, setEventReminder, { eventId, isEnabled: true });
    await firestore.doc(`users/${uid}`).update({ planRenewsAt: 1 });
    await invokeAs(uid, setEventReminder, { eventId, isEnabled: false });
    expect(await runQuery(createEventRemindersQuery(uid))).toEqual([]);
  });
});
