import dayjs, { type ConfigType } from 'dayjs';

/** ISO weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The calendar date in the device's time zone, as YYYY-MM-DD. Such dates sort as strings. */
export function toLocalDate(time: ConfigType): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Adds calendar days, so a 23- or 25-hour day counts as one. */
export function addDays(date: string, dayCount: number): string {
  return toLocalDate(dayjs(date).add(dayCount, 'day'));
}

export function getWeekday(date: ConfigType): number {
  return dayjs(date).day() || 7;
}

/** Monday to Sunday of the week that contains `date`, whatever the locale. */
export function listWeekDates(date: string): string[] {
  return WEEKDAYS.map((weekday) => addDays(date, weekday - getWeekday(date)));
}

/** Every date of the month that contains `date`. */
export function listMonthDates(date: string): string[] {
  const firstDate = toLocalDate(dayjs(date).startOf('month'));
  return Array.from({ length: dayjs(date).daysInMonth() }, (_, index) => addDays(firstDate, index));
}
