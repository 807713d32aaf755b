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
