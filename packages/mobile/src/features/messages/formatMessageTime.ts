import type { EpochMs } from '@fineweight/core/common/time';

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { HOUR_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { formatDate, formatTime } from '../../ui/formatDate';

const DAYS_PER_WEEK = 7;

/** "Today", "Tomorrow", "Yesterday", a weekday within the past week, or the date. */
function formatDay(time: EpochMs, now: EpochMs): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === -1) return 'Tomorrow';
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount > 0 && dayCount < DAYS_PER_WEEK ? format(time, 'EEEE') : formatDate(time);
}

/** "Today 14:20". */
export function formatDayAndTime(time: EpochMs, now: EpochMs): string {
  return `${formatDay(time, now)} ${formatTime(time)}`;
}

/** The time of day for today, and the day otherwise. */
export function formatListTime(time: EpochMs, now: EpochMs): string {
  return differenceInCalendarDays(now, time) <= 0 ? formatTime(time) : formatDay(time, now);
}

/** "23 h" or "40 min", rounded down so that it never promises more time than is left. */
export function formatTimeLeft(endTime: EpochMs, now: EpochMs): string {
  const remainingMs = endTime - now;
  if (remainingMs >= HOUR_MS) return `${Math.floor(remainingMs / HOUR_MS)} h`;
  return `${Math.max(Math.floor(remainingMs / MINUTE_MS), 1)} min`;
}
