import type { CalendarDate } from '@fineweight/core/common/calendarDate';
import type { EpochMs } from '@fineweight/core/common/time';

import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { parseCalendarDate } from '@fineweight/core/common/calendarDate';
import { MINUTE_MS } from '@fineweight/core/common/time';

const timeFormatter = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** "8 Jan 2027". */
export function formatDate(time: EpochMs | Date): string {
  return format(time, 'd MMM yyyy');
}

export function formatCalendarDate(calendarDate: CalendarDate): string {
  return formatDate(parseCalendarDate(calendarDate));
}

/** The time of day, on the locale's 12- or 24-hour clock. */
export function formatTime(time: EpochMs): string {
  return timeFormatter.format(time);
}

/** "40 minutes ago". */
export function formatTimeAgo(time: EpochMs, now: EpochMs): string {
  return now - time < MINUTE_MS
    ? 'just now'
    : formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}
