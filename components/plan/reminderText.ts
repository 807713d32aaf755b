import dayjs, { type ConfigType } from 'dayjs';

import { getNextReminderMs } from '@/core/reminders';
import type { Goal } from '@/core/schemas/records';
import { getWeekday } from '@/core/weeks';
import { uses24HourClock } from '@/lib/hourCycle';
import { i18n } from '@/lib/i18n';

/** "20:00" or "8:00 pm", as the device prefers. */
export function formatTime(time: ConfigType): string {
  return dayjs(time).format(uses24HourClock() ? 'HH:mm' : 'h:mm\u00A0a');
}

/** "today 20:00", "Fri 08:30" or "no reminder". */
export function formatNextReminder(goal: Goal, nowMs: number): string {
  const nextMs = getNextReminderMs(goal, nowMs);
  if (nextMs === undefined) return i18n.t('plan:goal.noReminder');

  const values = { weekday: dayjs(nextMs).format('ddd'), time: formatTime(nextMs) };
  if (dayjs(nextMs).isSame(nowMs, 'day')) return i18n.t('plan:goal.reminderToday', values);
  const isInSevenDays = getWeekday(nextMs) === getWeekday(nowMs);
  return i18n.t(isInSevenDays ? 'plan:goal.reminderNextWeek' : 'plan:goal.reminderOnWeekday', values);
}
