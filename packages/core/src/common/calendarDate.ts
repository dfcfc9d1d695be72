import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** `YYYY-MM-DD`. It names a day, not an instant, so it is never converted between time zones. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso.date('Enter a valid date.');

/** Returns local midnight of that day. `new Date('2020-10-30')` is UTC midnight, the previous day west of UTC. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

/** Returns the local day that contains `time`. */
export function toCalendarDate(time: Date | number): CalendarDate {
  return lightFormat(time, 'yyyy-MM-dd');
}
