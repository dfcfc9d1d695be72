import { describe, expect, it } from 'vitest';

import { createTestEventFields } from '../../test/eventFixtures';
import { createEventFormSchema, eventFieldsSchema, getCityKey, getCityKeys, getReminderTime } from './event';

function getMessages(schema, overrides) {
  return schema.safeParse(createTestEventFields(overrides)).error?.issues.map(({ message }) => message) ?? [];
}

describe('eventFieldsSchema', () => {
  it.each([
    ['a one-day event', '2027-03-01', '2027-03-01', []],
    ['a 31-day event', '2027-03-01', '2027-03-31', []],
    ['a 32-day event', '2027-03-01', '2027-04-01', ['A show can last at most 31 days.']],
    ['an end before the start', '2027-03-02', '2027-03-01', ["The last day can't be before the first."]],
    ['a day that does not exist', '2027-02-29', '2027-03-01', ['Choose the first day.']],
    ['missing dates', null, null, ['Choose the first day.', 'Choose the last day.']],
  ])('validates %s', (_name, startDate, endDate, expectedMessages) => {
    expect(getMessages(eventFieldsSchema, { startDate, endDate })).toEqual(expectedMessages);
  });
});

describe('createEventFormSchema', () => {
  const dates = { startDate: '2027-01-08', endDate: '2027-01-10' };

  it('refuses a new event that has ended', () => {
    expect(getMessages(createEventFormSchema('2027-01-11'), dates)).toEqual(['That day has already passed.']);
  });

  it('accepts a new event on its last day', () => {
    expect(getMessages(createEventFormSchema('2027-01-10'), dates)).toEqual([]);
  });

  it('accepts an edit of a past event', () => {
    expect(getMessages(createEventFormSchema('2027-01-11', createTestEventFields(dates)), dates)).toEqual([]);
  });
});

describe('getCityKeys', () => {
  it.each([
    ['San Diego', 'san d'],
    ['San Diego', ' DIEG '],
    ['München', 'munch'],
    ['St. Louis, MO', 'st louis'],
    ['Llanfairpwllgwyngyllgogerychwyrndrobwll', 'Llanfairpwllgwyngyllgogerychwyrndrobwll'],
  ])('matches %s to the search "%s"', (city, searchText) => {
    expect(getCityKeys(city)).toContain(getCityKey(searchText));
  });

  it('does not match a city that shares only its first word', () => {
    expect(getCityKeys('San Jose')).not.toContain(getCityKey('San Diego'));
  });
});

describe('getReminderTime', () => {
  it('is 09:00 local time on the previous day', () => {
    expect(getReminderTime({ startDate: '2027-03-01' })).toBe(new Date(2027, 1, 28, 9).getTime());
  });
});
