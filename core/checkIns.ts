import type { StampedMap } from '@/core/stamps';

/** One goal's check-ins in one calendar year, keyed by YYYY-MM-DD. */
export interface CheckInYear {
  id: string;
  goalId: string;
  days: StampedMap<boolean>;
}

export function getCheckInYearId(goalId: string, date: string): string {
  return `${goalId}.${date.slice(0, 4)}`;
}
