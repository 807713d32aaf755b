import dayjs, { type ConfigType } from 'dayjs';

import type { Result } from '@/core/schemas/records';

/** "7 January", with the year when it is not the current one. */
export function formatDate(date: ConfigType): string {
  return dayjs(date).format(dayjs(date).isSame(dayjs(), 'year') ? 'D MMMM' : 'D MMMM YYYY');
}

/** "Thursday 7 January" */
export function formatWeekdayDate(date: ConfigType): string {
  return dayjs(date).format('dddd D MMMM');
}

/** "INFJ · The Lantern Keeper" for a type result, and otherwise the headline. */
export function formatResultTitle({ typeCode, headline }: Result): string {
  return typeCode ? `${typeCode} · ${headline}` : headline;
}

/** "7 Jan", with the year when it is not the current one. */
export function formatShortDate(date: ConfigType): string {
  return dayjs(date).format(dayjs(date).isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** The result's date, with its time when another of `history` is from the same day. */
export function formatResultDate({ id, createdAt }: Result, history: Result[]): string {
  const sharesDay = history.some(
    (other) => other.id !== id && dayjs(other.createdAt).isSame(createdAt, 'day'),
  );
  return sharesDay ? `${formatDate(createdAt)}, ${dayjs(createdAt).format('HH:mm')}` : formatDate(createdAt);
}
