import { addDays } from 'date-fns/addDays';
import { nextFriday } from 'date-fns/nextFriday';

import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import {
  createEventRecord,
  getEventPath,
  getEventReminderPath,
  getSavedEventPath,
} from '@fineweight/core/events/event';
import { firestore, getReference } from '../../src/common/firebase';
import { TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';

/** Invented shows. `startOffset` counts days from the next Friday. */
const SAMPLE_EVENTS = [
  {
    name: 'Front Range Coin & Bullion Expo',
    city: 'Denver',
    venue: 'Sample Fairgrounds, Hall B',
    startOffset: 7,
    dayCount: 3,
  },
  { name: 'Harborside Stackers Meet', city: 'San Diego', venue: 'Sample Pier Pavilion', startOffset: 15, dayCount: 1 },
  { name: 'Thames Sovereign Fair', city: 'London', venue: 'Sample Guild Rooms', startOffset: 22, dayCount: 2 },
  { name: 'Great Lakes Silver Show', city: 'Chicago', venue: 'Sample Convention Center', startOffset: 35, dayCount: 3 },
  { name: 'Isar Edelmetallbörse', city: 'München', venue: 'Sample Messehalle 2', startOffset: 50, dayCount: 2 },
  { name: 'Maple Collectors Weekend', city: 'Toronto', venue: 'Sample Lakeshore Hotel', startOffset: 64, dayCount: 2 },
  { name: 'Goldfields Money Fair', city: 'Perth', venue: 'Sample Exhibition Hall', startOffset: 85, dayCount: 2 },
  { name: 'Desert Winter Coin Show', city: 'Tucson', venue: 'Sample Community Center', startOffset: -21, dayCount: 2 },
];

const DESCRIPTION =
  'More than 120 dealer tables of bullion, world coins and supplies, with free appraisals and a testing bench.\n\n' +
  'Doors open from 10:00 to 18:00. Tickets are sold at the door, and children get in free. This is an invented sample show.';

export async function seedEvents(): Promise<void> {
  const now = Date.now();
  const batch = firestore.batch();
  for (const [index, { startOffset, dayCount, ...fields }] of SAMPLE_EVENTS.entries()) {
    const eventId = getSampleId(`event/${fields.name}`);
    const startDate = toCalendarDate(addDays(nextFriday(now), startOffset));
    const endDate = toCalendarDate(addDays(nextFriday(now), startOffset + dayCount - 1));
    const record = createEventRecord(eventId, { ...fields, startDate, endDate, description: DESCRIPTION });
    batch.set(getReference(getEventPath(eventId)), record);

    const reference = { eventId, createdAt: now };
    if (index === 0) batch.set(getReference(getEventReminderPath(TEST_LOGINS.premium.uid, eventId)), reference);
    if (index === 0 || index === 3) {
      for (const { uid } of [TEST_LOGINS.free, TEST_LOGINS.premium]) {
        batch.set(getReference(getSavedEventPath(uid, eventId)), reference);
      }
    }
  }
  await batch.commit();
}
