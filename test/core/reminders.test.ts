/** @jest-environment ./test/support/timeZoneEnvironment.js */
import dayjs from 'dayjs';

import { getNextReminderMs, listReminders } from '@/core/reminders';
import { WEEKDAYS } from '@/core/weeks';
import { buildGoal } from '@/test/support/goals';

declare function setTimeZone(name: string): void;

const WEDNESDAY_NOON_MS = Date.parse('2025-03-05T12:00:00-05:00');

beforeEach(() => setTimeZone('America/New_York'));

describe('getNextReminderMs', () => {
  test.each([
    ['later today', [1, 3], '20:00', '2025-03-05 20:00'],
    ['on the next chosen day once today’s has passed', [1, 3, 5], '08:30', '2025-03-07 08:30'],
    ['a week ahead when the only one is due now', [3], '12:00', '2025-03-12 12:00'],
    ['at the same local time after the clocks change', [7], '09:00', '2025-03-09 09:00'],
  ])('is %s', (_, reminderDays, reminderTime, expected) => {
    const nextMs = getNextReminderMs(buildGoal({ reminderDays, reminderTime }), WEDNESDAY_NOON_MS);
    expect(dayjs(nextMs).format('YYYY-MM-DD HH:mm')).toBe(expected);
  });

  test('is undefined without reminder days', () => {
    expect(getNextReminderMs(buildGoal(), WEDNESDAY_NOON_MS)).toBeUndefined();
  });
});

describe('listReminders', () => {
  test('gives one reminder for each chosen day, soonest first', () => {
    const reminders = listReminders([buildGoal({ reminderDays: [1, 3, 5] })], WEDNESDAY_NOON_MS);
    expect(reminders.map(({ weekday }) => weekday)).toEqual([5, 1, 3]);
  });

  test('gives one daily reminder for all seven days', () => {
    const goal = buildGoal({ reminderDays: WEEKDAYS });
    expect(listReminders([goal], WEDNESDAY_NOON_MS)).toEqual([{ time: '09:00', goals: [goal] }]);
  });

  test('merges goals that are due at the same moment', () => {
    const goals = [buildGoal({ reminderDays: WEEKDAYS }), buildGoal({ id: 'read', reminderDays: [4] })];
    const goalCounts = listReminders(goals, WEDNESDAY_NOON_MS).map((reminder) => reminder.goals.length);
    expect(goalCounts).toEqual([2, 1, 1, 1, 1, 1, 1]);
  });

  test('keeps the soonest 60 of twenty goals on six days each', () => {
    const goals = Array.from({ length: 20 }, (_, index) =>
      buildGoal({ id: `goal-${index}`, reminderDays: [1, 2, 3, 4, 5, 6], reminderTime: `08:${10 + index}` }),
    );
    const expectedTriggers = [4, 5, 6].flatMap((weekday) =>
      goals.map(({ reminderTime }) => ({ weekday, time: reminderTime })),
    );
    expect(listReminders(goals, WEDNESDAY_NOON_MS)).toMatchObject(expectedTriggers);
  });
});
