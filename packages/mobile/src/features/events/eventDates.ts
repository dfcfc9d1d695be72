import type { CalendarDate } from '@fineweight/core/common/calendarDate';
import type { EventFields } from '@fineweight/core/events/event';

import { format } from 'date-fns/format';

import { parseCalendarDate, toCalendarDate } from '@fineweight/core/common/calendarDate';
import { getDayCount } from '@fineweight/core/events/event';
import { useNow } from '../../ui/useNow';

type EventDates = Pick<EventFields, 'startDate' | 'endDate'>;

export function useToday(): CalendarDate {
  return toCalendarDate(useNow());
}

export function formatDay(calendarDate: CalendarDate, pattern: string): string {
  return format(parseCalendarDate(calendarDate), pattern);
}

/** "22–24 Jan 2027". A month or year that both days share appears once. */
export function formatDateRange({ startDate, endDate }: EventDates): string {
  const endText = formatDay(endDate, 'd MMM yyyy');
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${formatDay(startDate, 'd')}–${endText}`;
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDay(startDate, isSameYear ? 'd MMM' : 'd MMM yyyy')} – ${endText}`;
}

/** "In 11 days", "Tomorrow", "On now" or "Ended". */
export function formatCountdown({ startDate, endDate }: EventDates, today: CalendarDate): string {
  if (endDate < today) return 'Ended';
  if (startDate <= today) return 'On now';
  const daysUntilStart = getDayCount({ startDate: today, endDate: startDate }) - 1;
  return daysUntilStart === 1 ? 'Tomorrow' : `In ${daysUntilStart} days`;
}
