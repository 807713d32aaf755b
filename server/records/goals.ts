import type { Database } from 'better-sqlite3';

import { mergeGoals } from '@/core/goals';
import type { Goal, Owned } from '@/core/schemas/records';
import { getStatement } from '@/server/database/statements';
import { ApiError } from '@/server/http/ApiError';
import { type ChangeRange, getFullRange, IN_CHANGE_RANGE } from '@/server/records/changes';
import { assertStampNotAhead, upsertIfNewer } from '@/server/records/lastWriteWins';

interface GoalRow {
  user_id: string;
  id: string;
  title: string;
  category: Goal['category'];
  source_result_id: string | null;
  source_short_id: string | null;
  target_per_week: number;
  reminder_days_json: string;
  reminder_time: string;
  status: Goal['status'];
  created_at: string;
  is_deleted: number;
  stamp: number;
}

function toGoal(row: GoalRow): Owned<Goal> {
  return {
    id: row.id,
    userId: row.user_id,
    title: row.title,
    category: row.category,
    sourceResultId: row.source_result_id ?? undefined,
    sourceShortId: row.source_short_id ?? undefined,
    targetPerWeek: row.target_per_week,
    reminderDays: JSON.parse(row.reminder_days_json),
    reminderTime: row.reminder_time,
    status: row.status,
    createdAt: row.created_at,
    deleted: Boolean(row.is_deleted),
    stamp: row.stamp,
  };
}

function findGoal(database: Database, userId: string, id: string): Goal | undefined {
  const row = getStatement<GoalRow>(database, 'SELECT * FROM goals WHERE user_id = ? AND id = ?').get(
    userId,
    id,
  );
  return row && toGoal(row);
}

export function listGoals(database: Database, range: ChangeRange): Owned<Goal>[] {
  return getStatement<GoalRow>(database, `SELECT * FROM goals WHERE ${IN_CHANGE_RANGE}`)
    .all(range)
    .map(toGoal);
}

export function listUndeletedGoals(database: Database, userId: string): Owned<Goal>[] {
  return listGoals(database, getFullRange(userId)).filter(({ deleted }) => !deleted);
}

/** A deleted goal still exists, as a tombstone. */
export function assertGoalExists(database: Database, userId: string, goalId: string): void {
  const row = getStatement(database, 'SELECT 1 FROM goals WHERE user_id = ? AND id = ?').get(userId, goalId);
  if (!row) throw new ApiError('invalid_request', 'no such goal', 'goalId');
}

export function saveGoal(database: Database, userId: string, sentGoal: Goal): void {
  assertStampNotAhead(sentGoal.stamp, 'stamp');
  const storedGoal = findGoal(database, userId, sentGoal.id);
  const goal = storedGoal ? mergeGoals(sentGoal, storedGoal) : sentGoal;
  upsertIfNewer(database, userId, 'goals', {
    id: goal.id,
    title: goal.title,
    category: goal.category,
    source_result_id: goal.sourceResultId,
    source_short_id: goal.sourceShortId,
    target_per_week: goal.targetPerWeek,
    reminder_days_json: JSON.stringify(goal.reminderDays),
    reminder_time: goal.reminderTime,
    status: goal.status,
    created_at: goal.createdAt,
    is_deleted: Number(goal.deleted),
    stamp: goal.stamp,
  });
}
