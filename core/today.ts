import { getWeekProgress, isCheckedIn, type CheckInTable } from '@/core/checkIns';
import { isActive } from '@/core/goals';
import type { Goal } from '@/core/schemas/records';
import { getWeekday, listWeekDates } from '@/core/weeks';

/**
 * Active goals that are short of their target, with those that have a reminder today first, by time.
 * A goal checked in today keeps its index, so that the check-in can be undone.
 */
export function listTodayGoals(goals: Goal[], checkIns: CheckInTable, today: string): Goal[] {
  const weekDates = listWeekDates(today);
  const weekday = getWeekday(today);
  const openGoals = goals
    .filter(isActive)
    .filter(
      (goal) =>
        isCheckedIn(checkIns, goal.id, today) || !getWeekProgress(checkIns, goal, weekDates).isTargetMet,
    );
  return [
    ...openGoals
      .filter(({ reminderDays }) => reminderDays.includes(weekday))
      .sort((a, b) => a.reminderTime.localeCompare(b.reminderTime)),
    ...openGoals.filter(({ reminderDays }) => !reminderDays.includes(weekday)),
  ];
}
