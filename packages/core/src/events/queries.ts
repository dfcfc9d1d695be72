import type { CalendarDate } from '../common/calendarDate';
import type { QueryFilter, QuerySpec } from '../common/query';
import type { EventRecord, EventReference } from './event';

import { subDays } from 'date-fns/subDays';

import { parseCalendarDate, toCalendarDate } from '../common/calendarDate';
import { EVENTS_PATH, getCityKey, getEventRemindersPath, getSavedEventsPath, MAX_EVENT_DAYS } from './event';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_EVENT_IDS_PER_QUERY = 30;

const EVENTS_PAGE_SIZE = 20;
const SAVED_EVENTS_LIMIT = 150;

/** Notifee schedules at most 50 notifications on Android, and iOS at most 64. */
const EVENT_REMINDERS_LIMIT = 50;

/** Events whose last day is `today` or later, by first day. */
export function createUpcomingEventsQuery(today: CalendarDate, citySearchText = ''): QuerySpec<EventRecord> {
  const cityKey = getCityKey(citySearchText);
  const cityFilters: QueryFilter[] = cityKey ? [['cityKeys', 'array-contains', cityKey]] : [];
  // The bound on `startDate` keeps the index scan from growing with the number of past events.
  const earliestStartDate = toCalendarDate(subDays(parseCalendarDate(today), MAX_EVENT_DAYS));
  return {
    path: EVENTS_PATH,
    filters: [...cityFilters, ['startDate', '>=', earliestStartDate], ['endDate', '>=', today]],
    orderBy: [
      ['startDate', 'asc'],
      ['endDate', 'asc'],
    ],
    limit: EVENTS_PAGE_SIZE,
  };
}

export function createPastEventsQuery(today: CalendarDate): QuerySpec<EventRecord> {
  return {
    path: EVENTS_PATH,
    filters: [['endDate', '<', today]],
    orderBy: [['endDate', 'desc']],
    limit: EVENTS_PAGE_SIZE,
  };
}

export function createUpcomingEventsByIdQuery(today: CalendarDate, eventIds: string[]): QuerySpec<EventRecord> {
  return {
    path: EVENTS_PATH,
    filters: [
      ['id', 'in', eventIds],
      ['endDate', '>=', today],
    ],
    limit: MAX_EVENT_IDS_PER_QUERY,
  };
}

export function createSavedEventsQuery(uid: string): QuerySpec<EventReference> {
  return { path: getSavedEventsPath(uid), orderBy: [['createdAt', 'desc']], limit: SAVED_EVENTS_LIMIT };
}

export function createEventRemindersQuery(uid: string): QuerySpec<EventReference> {
  return { path: getEventRemindersPath(uid), orderBy: [['createdAt', 'desc']], limit: EVENT_REMINDERS_LIMIT };
}
