import type { Database } from 'better-sqlite3';

import type { Owned, ShortProgress } from '@/core/schemas/records';
import { getStatement } from '@/server/database/statements';
import { type ChangeRange, IN_CHANGE_RANGE } from '@/server/records/changes';
import { assertStampNotAhead, upsertIfNewer } from '@/server/records/lastWriteWins';
import { assertResultExists } from '@/server/records/results';

export function listShortProgress(database: Database, range: ChangeRange): Owned<ShortProgress>[] {
  return getStatement<Owned<ShortProgress>>(
    database,
    `SELECT user_id AS userId, short_id AS shortId, result_id AS resultId, completed_at AS completedAt
     FROM short_progress WHERE ${IN_CHANGE_RANGE}`,
  ).all(range);
}

export function saveShortProgress(database: Database, userId: string, progress: ShortProgress): void {
  const stamp = Date.parse(progress.completedAt);
  assertStampNotAhead(stamp, 'completedAt');
  assertResultExists(database, userId, progress.resultId);
  upsertIfNewer(database, userId, 'short_progress', {
    result_id: progress.resultId,
    short_id: progress.shortId,
    completed_at: progress.completedAt,
    stamp,
  });
}
