/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { addDays, getWeekday, listMonthDates, listWeekDates, toLocalDate } from '@/core/weeks';

declare function setTimeZone(name: string): void;

const HOUR_MS = 3_600_000;

beforeEach(() => setTimeZone('America/New_York'));

test('a week runs from Monday to Sunday', () => {
  expect(listWeekDates('2025-01-08').map(getWeekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test.each(['2025-01-06', '2025-01-09', '2025-01-12'])('%s is in the week of Monday 6 January', (date) => {
  expect(listWeekDates(date)[0]).toBe('2025-01-06');
});

describe.each([
  { timeZone: 'America/New_York', hourCount: 23, date: '2025-03-09', nextDate: '2025-03-10' },
  { timeZone: 'America/New_York', hourCount: 25, date: '2025-11-02', nextDate: '2025-11-03' },
  // Santiago's clocks skip midnight itself.
  { timeZone: 'America/Santiago', hourCount: 23, date: '2024-09-08', nextDate: '2024-09-09' },
])('a $hourCount-hour Sunday in $timeZone', ({ timeZone, hourCount, date, nextDate }) => {
  beforeEach(() => setTimeZone(timeZone));

  test('has one date for all of its hours', () => {
    const hours = Array.from({ length: 48 }, (_, index) => Date.parse(date) + index * HOUR_MS);
    expect(hours.filter((timeMs) => toLocalDate(timeMs) === date)).toHaveLength(hourCount);
  });

  test('is one day from the next date in both directions', () => {
    expect([addDays(date, 1), addDays(nextDate, -1)]).toEqual([nextDate, date]);
  });

  test('ends a week of seven distinct dates', () => {
    expect([...new Set(listWeekDates(date))].indexOf(date)).toBe(6);
  });
});

test('the date follows the device to Tokyo', () => {
  const timeMs = Date.parse('2025-01-12T20:00:00Z');
  expect(toLocalDate(timeMs)).toBe('2025-01-12');
  setTimeZone('Asia/Tokyo');
  expect(toLocalDate(timeMs)).toBe('2025-01-13');
});

test('a stored date keeps its week in Tokyo', () => {
  const expectedDates = listWeekDates('2025-01-12');
  setTimeZone('Asia/Tokyo');
  expect(listWeekDates('2025-01-12')).toEqual(expectedDates);
});

test('a leap February has 29 dates', () => {
  const dates = listMonthDates('2024-02-10');
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([29, '2024-02-01', '2024-02-29']);
});
