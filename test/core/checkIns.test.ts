import { getWeekProgress, summariseWeek } from '@/core/checkIns';
import { listTodayGoals } from '@/core/today';
import { listWeekDates } from '@/core/weeks';
import { buildCheckInTable, buildGoal } from '@/test/support/goals';

const WEEK_DATES = listWeekDates('2025-01-06');
const [MONDAY, TUESDAY, WEDNESDAY] = WEEK_DATES;

describe('getWeekProgress', () => {
  test.each([
    [0, 0, false],
    [1, 33, false],
    [2, 67, false],
    [3, 100, true],
    [5, 100, true],
  ])('%i check-ins against a target of 3 give %i%%', (doneCount, percent, isTargetMet) => {
    const checkIns = buildCheckInTable({ walk: WEEK_DATES.slice(0, doneCount) });
    expect(getWeekProgress(checkIns, buildGoal(), WEEK_DATES)).toEqual({ doneCount, percent, isTargetMet });
  });

  test('ignores the Sunday before and the Monday after', () => {
    const checkIns = buildCheckInTable({ walk: ['2025-01-05', '2025-01-13'] });
    expect(getWeekProgress(checkIns, buildGoal(), WEEK_DATES).doneCount).toBe(0);
  });

  test('ignores a check-in that was undone', () => {
    const checkIns = buildCheckInTable({ walk: [MONDAY] });
    checkIns['walk.2025'].days[MONDAY] = [false, 2];
    expect(getWeekProgress(checkIns, buildGoal(), WEEK_DATES).doneCount).toBe(0);
  });

  test('counts both years of a week that spans New Year', () => {
    const checkIns = buildCheckInTable({ walk: ['2024-12-31', '2025-01-01'] });
    expect(getWeekProgress(checkIns, buildGoal(), listWeekDates('2025-01-01')).doneCount).toBe(2);
  });
});

test('the summary counts each goal up to its own target', () => {
  const goals = [buildGoal({ targetPerWeek: 1 }), buildGoal({ id: 'read' })];
  const checkIns = buildCheckInTable({ walk: [MONDAY, WEDNESDAY], read: [MONDAY] });
  expect(summariseWeek(checkIns, goals, WEEK_DATES)).toEqual({
    doneCount: 2,
    targetCount: 4,
    doneDates: [MONDAY, WEDNESDAY],
  });
});

describe('listTodayGoals', () => {
  test('puts goals with a reminder today first, by time', () => {
    const goals = [
      buildGoal({ id: 'other-day', reminderDays: [5], reminderTime: '06:00' }),
      buildGoal({ id: 'evening', reminderDays: [2], reminderTime: '20:00' }),
      buildGoal({ id: 'morning', reminderDays: [2], reminderTime: '08:00' }),
    ];
    expect(listTodayGoals(goals, {}, TUESDAY).map(({ id }) => id)).toEqual([
      'morning',
      'evening',
      'other-day',
    ]);
  });

  test('omits a paused goal', () => {
    expect(listTodayGoals([buildGoal({ status: 'paused' })], {}, TUESDAY)).toEqual([]);
  });

  test('omits a goal whose target was met on an earlier day', () => {
    const checkIns = buildCheckInTable({ walk: [MONDAY] });
    expect(listTodayGoals([buildGoal({ targetPerWeek: 1 })], checkIns, TUESDAY)).toEqual([]);
  });

  test('keeps a goal whose target was met today', () => {
    const checkIns = buildCheckInTable({ walk: [TUESDAY] });
    expect(listTodayGoals([buildGoal({ targetPerWeek: 1 })], checkIns, TUESDAY)).toHaveLength(1);
  });
});
