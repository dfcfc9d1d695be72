import type { CalendarDate } from '../common/calendarDate';
import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import { parseCalendarDate } from '../common/calendarDate';
import { getSearchWords } from '../common/searchText';

export const EVENTS_PATH = 'events';
export const MAX_EVENT_DAYS = 31;

const MAX_CITY_KEY_LENGTH = 30;
const REMINDER_HOUR = 9;

function createTextSchema(missingMessage: string, maxLength: number): z.ZodString {
  return z.string().trim().min(2, missingMessage).max(maxLength, `Use at most ${maxLength} characters.`);
}

/** Counts both the first and the last day. */
export function getDayCount({ startDate, endDate }: { startDate: CalendarDate; endDate: CalendarDate }): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate)) + 1;
}

export const eventFieldsSchema = z
  .object({
    name: createTextSchema("Enter the show's name.", 100),
    startDate: z.iso.date({ error: 'Choose the first day.', abort: true }),
    endDate: z.iso.date({ error: 'Choose the last day.', abort: true }),
    city: createTextSchema('Enter the city.', 80),
    venue: createTextSchema('Enter the venue.', 160),
    description: z.string().trim().max(2000, 'Use at most 2,000 characters.'),
  })
  .refine((fields) => getDayCount(fields) >= 1, { path: ['endDate'], error: "The last day can't be before the first." })
  .refine((fields) => getDayCount(fields) <= MAX_EVENT_DAYS, {
    path: ['endDate'],
    error: `A show can last at most ${MAX_EVENT_DAYS} days.`,
  });

export type EventFields = z.infer<typeof eventFieldsSchema>;

/** A date is null until it is chosen. */
export interface EventFormValues extends Omit<EventFields, 'startDate' | 'endDate'> {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

/** Refuses a new last day before the admin's `today`, which the server cannot know. A past event stays editable. */
export function createEventFormSchema(
  today: CalendarDate,
  storedFields?: EventFields,
): z.ZodType<EventFields, EventFormValues> {
  return eventFieldsSchema.refine(({ endDate }) => endDate >= today || endDate === storedFields?.endDate, {
    path: ['endDate'],
    error: 'That day has already passed.',
  });
}

export interface EventRecord extends EventFields {
  id: string;
  /** Every value of `getCityKey` that matches `city`. */
  cityKeys: string[];
}

/** A saved event or a reminder. Its document id is `eventId`. */
export interface EventReference {
  eventId: string;
  createdAt: EpochMs;
}

/** Normalizes typed text for the city search. Blank text gives an empty key. */
export function getCityKey(searchText: string): string {
  return getSearchWords(searchText).join(' ').slice(0, MAX_CITY_KEY_LENGTH).trimEnd();
}

/** Returns the prefixes that start at each word, so that both "san d" and "dieg" find San Diego. */
export function getCityKeys(city: string): string[] {
  const suffixes = getSearchWords(city).map((_, index, words) => getCityKey(words.slice(index).join(' ')));
  const prefixes = suffixes.flatMap((suffix) =>
    Array.from({ length: suffix.length }, (_, index) => suffix.slice(0, index + 1).trimEnd()),
  );
  return [...new Set(prefixes)];
}

export function createEventRecord(id: string, fields: EventFields): EventRecord {
  return { id, ...fields, cityKeys: getCityKeys(fields.city) };
}

/** The morning of the day before the event, in the device's time zone. */
export function getReminderTime({ startDate }: Pick<EventFields, 'startDate'>): EpochMs {
  return setHours(subDays(parseCalendarDate(startDate), 1), REMINDER_HOUR).getTime();
}

export function getEventPath(eventId: string): DocumentPath<EventRecord> {
  return `${EVENTS_PATH}/${eventId}`;
}

export function getSavedEventsPath(uid: string): string {
  return `users/${uid}/savedEvents`;
}

export function getSavedEventPath(uid: string, eventId: string): DocumentPath<EventReference> {
  return `${getSavedEventsPath(uid)}/${eventId}`;
}

export function getEventRemindersPath(uid: string): string {
  return `users/${uid}/eventReminders`;
}

export function getEventReminderPath(uid: string, eventId: string): DocumentPath<EventReference> {
  return `${getEventRemindersPath(uid)}/${eventId}`;
}
