import type { EventFields, EventRecord } from '../src/events/event';

import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '../src/common/calendarDate';
import { createId } from '../src/common/id';
import { createEventRecord } from '../src/events/event';

/** Returns the local day that is `dayOffset` days from today. */
export function getRelativeDate(dayOffset: number): string {
  return toCalendarDate(addDays(Date.now(), dayOffset));
}

export function createTestEventFields(overrides: Partial<EventFields> = {}): EventFields {
  return {
    name: 'Test Coin Expo',
    startDate: getRelativeDate(10),
    endDate: getRelativeDate(12),
    city: 'Denver',
    venue: 'Test Hall',
    description: '',
    ...overrides,
  };
}

export function createTestEvent(overrides: Partial<EventFields> = {}): EventRecord {
  return createEventRecord(createId(), createTestEventFields(overrides));
}
