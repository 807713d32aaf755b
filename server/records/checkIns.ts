import type { Database } from 'better-sqlite3';

import type { CheckIn, Owned } from '@/core/schemas/records';
import { getStatement } from '@/server/database/statements';
import { type ChangeRange, getFullRange, IN_CHANGE_RANGE } from '@/server/records/changes';
import { assertGoalExists, listUndeletedGoals } from '@/server/records/goals';
import { assertStampNotAhead, upsertIfNewer } from '@/server/records/lastWriteWins';

interface CheckInRow {
  goal_id: string;
  date: string;
  is_done: number;
  stamp: number;
}

export function listCheckIns(database: Database, range: ChangeRange): Owned<CheckIn>[] {
  const rows = getStatement<CheckInRow>(
    database,
    `SELECT goal_id, date, is_done, stamp FROM check_ins WHERE ${IN_CHANGE_RANGE}`,
  ).all(range);
  return rows.map((row) => ({
    userId: range.userId,
    goalId: row.goal_id,
    date: row.date,
    done: Boolean(row.is_done),
    stamp: row.stamp,
  }));
}

export function listCheckInsOfUndeletedGoals(database: Database, userId: string): Owned<CheckIn>[] {
  const goalIds = new Set(listUndeletedGoals(database, userId).map(({ id }) => id));
  return listCheckIns(database, getFullRange(userId)).filter(({ goalId }) => goalIds.has(goalId));
}

export function saveCheckIn(database: Database, userId: string, checkIn: CheckIn): void {
  assertStampNotAhead(checkIn.stamp, 'stamp');
  assertGoalExists(database, userId, checkIn.goalId);
  upsertIfNewer(database, userId, 'check_ins', {
    goal_id: checkIn.goalId,
    date: checkIn.date,
    is_done: Number(checkIn.done),
    stamp: checkIn.stamp,
  });
}
