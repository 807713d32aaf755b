import type { Goal } from '@/core/schemas/records';
import type { StampedMap } from '@/core/stamps';
import { getSum } from '@/core/statistics';

/** One goal's check-ins in one calendar year, keyed by YYYY-MM-DD. */
export interface CheckInYear {
  id: string;
  goalId: string;
  days: StampedMap<boolean>;
}

/** Keyed by getCheckInYearId. */
export type CheckInTable = Record<string, CheckInYear | undefined>;

export interface WeekProgress {
  doneCount: number;
  /** A whole number, capped at 100. */
  percent: number;
  isTargetMet: boolean;
}

export interface WeekSummary {
  /** Excludes check-ins beyond a goal's target, so that one goal cannot make up for another. */
  doneCount: number;
  targetCount: number;
  /** The dates on which any goal has a check-in. */
  doneDates: string[];
}

export function getCheckInYearId(goalId: string, date: string): string {
  return `${goalId}.${date.slice(0, 4)}`;
}

/** Takes constant time, however long the history is. */
export function isCheckedIn(checkIns: CheckInTable, goalId: string, date: string): boolean {
  return checkIns[getCheckInYearId(goalId, date)]?.days[date]?.[0] ?? false;
}

export function getWeekProgress(checkIns: CheckInTable, goal: Goal, weekDates: string[]): WeekProgress {
  const doneCount = weekDates.filter((date) => isCheckedIn(checkIns, goal.id, date)).length;
  return {
    doneCount,
    percent: Math.min(100, Math.round((doneCount * 100) / goal.targetPerWeek)),
    isTargetMet: doneCount >= goal.targetPerWeek,
  };
}

export function summariseWeek(checkIns: CheckInTable, goals: Goal[], weekDates: string[]): WeekSummary {
  const cappedCounts = goals.map((goal) =>
    Math.min(goal.targetPerWeek, getWeekProgress(checkIns, goal, weekDates).doneCount),
  );
  return {
    doneCount: getSum(cappedCounts),
    targetCount: getSum(goals.map(({ targetPerWeek }) => targetPerWeek)),
    doneDates: weekDates.filter((date) => goals.some(({ id }) => isCheckedIn(checkIns, id, date))),
  };
}

/** Marks every day as not done. Removing the days instead would not reach other devices. */
export function clearCheckIns(year: CheckInYear, stamp: number): CheckInYear {
  return { ...year, days: Object.fromEntries(Object.keys(year.days).map((date) => [date, [false, stamp]])) };
}
