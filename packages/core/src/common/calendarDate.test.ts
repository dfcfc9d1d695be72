import { expect, it } from 'vitest';

import { parseCalendarDate, toCalendarDate } from './calendarDate';

it('keeps 2020-10-30 on that day in UTC−7', () => {
  const date = parseCalendarDate('2020-10-30');
  expect(date.getTimezoneOffset()).toBe(7 * 60);
  expect(toCalendarDate(date)).toBe('2020-10-30');
});
