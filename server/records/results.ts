import type { Database } from 'better-sqlite3';

import type { Owned, Result, ResultVisual } from '@/core/schemas/records';
import { getStatement } from '@/server/database/statements';
import { ApiError } from '@/server/http/ApiError';
import { allocateSequence, type ChangeRange, IN_CHANGE_RANGE, markChanged } from '@/server/records/changes';
import { assertStampNotAhead } from '@/server/records/lastWriteWins';

interface ResultRow {
  user_id: string;
  visual_url: string | null;
  is_ai_generated: number | null;
  stamp: number;
  result_json: string;
}

function toResult(row: ResultRow): Owned<Result> {
  const result: Result = JSON.parse(row.result_json);
  const visual =
    row.visual_url === null ? {} : { visualUrl: row.visual_url, isAiGenerated: Boolean(row.is_ai_generated) };
  return { ...result, ...visual, userId: row.user_id, stamp: row.stamp };
}

export function getResult(database: Database, userId: string, id: string): Owned<Result> {
  const row = getStatement<ResultRow>(database, 'SELECT * FROM results WHERE user_id = ? AND id = ?').get(
    userId,
    id,
  );
  if (!row) throw new Error('a completed attempt has no result row');
  return toResult(row);
}

export function listResults(database: Database, range: ChangeRange): Owned<Result>[] {
  return getStatement<ResultRow>(database, `SELECT * FROM results WHERE ${IN_CHANGE_RANGE}`)
    .all(range)
    .map(toResult);
}

export function insertResult(database: Database, userId: string, result: Result): void {
  getStatement(
    database,
    'INSERT INTO results (user_id, id, attempt_id, stamp, sequence, result_json) VALUES (?, ?, ?, ?, ?, ?)',
  ).run(
    userId,
    result.id,
    result.attemptId,
    result.stamp,
    allocateSequence(database, userId),
    JSON.stringify(result),
  );
}

export function assertResultExists(database: Database, userId: string, resultId: string): void {
  const row = getStatement(database, 'SELECT 1 FROM results WHERE user_id = ? AND id = ?').get(
    userId,
    resultId,
  );
  if (!row) throw new ApiError('invalid_request', 'no such result', 'resultId');
}

export function saveResultVisual(database: Database, userId: string, visual: ResultVisual): void {
  assertStampNotAhead(visual.stamp, 'stamp');
  assertResultExists(database, userId, visual.resultId);
  getStatement(
    database,
    `UPDATE results SET visual_url = :visualUrl, is_ai_generated = :isAiGenerated, stamp = :stamp
     WHERE user_id = :userId AND id = :resultId AND stamp < :stamp`,
  ).run({ ...visual, userId, isAiGenerated: Number(visual.isAiGenerated) });
  markChanged(database, userId, 'results', visual.resultId);
}
