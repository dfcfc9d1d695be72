import type { Domain } from './projection';

import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { DAY_PATTERN, HOUR_PATTERN, MINUTE_PATTERN } from './timeFormat';

export interface TimeTick {
  time: number;
  text: string;
}

/** One spacing of ticks, aligned to the local calendar. */
interface TimeStep {
  approximateMs: number;
  listDates: (interval: { start: number; end: number }) => Date[];
  getPattern: (date: Date) => string;
}

function createMinuteStep(count: number): TimeStep {
  return {
    approximateMs: count * MINUTE_MS,
    listDates: (interval) => eachMinuteOfInterval(interval).filter((date) => date.getMinutes() % count === 0),
    getPattern: () => MINUTE_PATTERN,
  };
}

function createHourStep(count: number): TimeStep {
  return {
    approximateMs: count * HOUR_MS,
    listDates: (interval) => eachHourOfInterval(interval).filter((date) => date.getHours() % count === 0),
    getPattern: (date) => (date.getHours() === 0 ? DAY_PATTERN : HOUR_PATTERN),
  };
}

function createDayStep(count: number): TimeStep {
  return {
    approximateMs: count * DAY_MS,
    listDates: (interval) => eachDayOfInterval(interval, { step: count }),
    getPattern: () => DAY_PATTERN,
  };
}

function createWeekStep(count: number): TimeStep {
  return {
    approximateMs: count * 7 * DAY_MS,
    listDates: (interval) => eachWeekOfInterval(interval, { step: count, weekStartsOn: 1 }),
    getPattern: () => DAY_PATTERN,
  };
}

function createMonthStep(count: number): TimeStep {
  return {
    approximateMs: count * 30 * DAY_MS,
    listDates: (interval) => eachMonthOfInterval(interval).filter((date) => date.getMonth() % count === 0),
    getPattern: (date) => (date.getMonth() === 0 ? 'yyyy' : 'MMM'),
  };
}

const TIME_STEPS = [
  ...[5, 15, 30].map(createMinuteStep),
  ...[1, 2, 3, 6, 12].map(createHourStep),
  ...[1, 2, 4].map(createDayStep),
  ...[1, 2].map(createWeekStep),
  ...[1, 2, 3].map(createMonthStep),
];
const LARGEST_TIME_STEP = createMonthStep(6);

/** Returns the finest calendar ticks that divide `domain` into at most `maxStepCount` steps. */
export function getTimeTicks({ min, max }: Domain, maxStepCount: number): TimeTick[] {
  if (min === max) return [];
  const step = TIME_STEPS.find(({ approximateMs }) => approximateMs * maxStepCount >= max - min) ?? LARGEST_TIME_STEP;
  return step
    .listDates({ start: min, end: max })
    .filter((date) => date.getTime() >= min)
    .map((date) => ({ time: date.getTime(), text: format(date, step.getPattern(date)) }));
}
