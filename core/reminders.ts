import dayjs from 'dayjs';

import { isActive } from '@/core/goals';
import type { Goal, GoalFields } from '@/core/schemas/records';
import { addDays, getWeekday, toLocalDate, WEEKDAYS } from '@/core/weeks';

/** iOS holds 64 pending notifications, and can drop all of them above that. */
export const MAX_PENDING_REMINDER_COUNT = 60;

/** When a repeating notification fires. */
export interface ReminderTrigger {
  /** An ISO weekday. Undefined means every day. */
  weekday?: number;
  /** HH:mm, in the device's time zone. */
  time: string;
}

/** Goals that are due at the same moment share one reminder. */
export interface Reminder extends ReminderTrigger {
  goals: Goal[];
}

export function hasReminders(goal: GoalFields): boolean {
  return isActive(goal) && goal.reminderDays.length > 0;
}

/** The first occurrence after `nowMs`. */
export function getNextTriggerMs({ weekday, time }: ReminderTrigger, nowMs: number): number {
  const today = toLocalDate(nowMs);
  const getOccurrenceMs = (dayOffset: number): number =>
    dayjs(`${addDays(today, dayOffset)}T${time}`).valueOf();
  const periodDays = weekday === undefined ? 1 : 7;
  const dayOffset = weekday === undefined ? 0 : (weekday - getWeekday(today) + 7) % 7;
  const occurrenceMs = getOccurrenceMs(dayOffset);
  return occurrenceMs > nowMs ? occurrenceMs : getOccurrenceMs(dayOffset + periodDays);
}

export function getNextReminderMs(goal: Goal, nowMs: number): number | undefined {
  if (!hasReminders(goal)) return undefined;
  const { reminderDays, reminderTime: time } = goal;
  return Math.min(...reminderDays.map((weekday) => getNextTriggerMs({ weekday, time }, nowMs)));
}

function listRemindersAt(time: string, allGoals: Goal[]): Reminder[] {
  const goals = allGoals.filter(({ reminderTime }) => reminderTime === time);
  const weeklyReminders = WEEKDAYS.map((weekday) => ({
    weekday,
    time,
    goals: goals.filter(({ reminderDays }) => reminderDays.includes(weekday)),
  }));
  const isDaily = weeklyReminders.every((reminder) => reminder.goals.length === goals.length);
  return isDaily ? [{ time, goals }] : weeklyReminders.filter((reminder) => reminder.goals.length > 0);
}

/** The reminders that should be pending, soonest first. */
export function listReminders(goals: Goal[], nowMs: number): Reminder[] {
  const remindedGoals = goals.filter(hasReminders);
  const times = new Set(remindedGoals.map(({ reminderTime }) => reminderTime));
  return [...times]
    .flatMap((time) => listRemindersAt(time, remindedGoals))
    .map((reminder) => ({ reminder, nextMs: getNextTriggerMs(reminder, nowMs) }))
    .sort((a, b) => a.nextMs - b.nextMs)
    .slice(0, MAX_PENDING_REMINDER_COUNT)
    .map(({ reminder }) => reminder);
}
