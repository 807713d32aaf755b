import type { Database } from 'better-sqlite3';

import type { PullResponse } from '@/core/schemas/sync';
import { getStatement } from '@/server/database/statements';
import { listAnswers } from '@/server/records/answers';
import { listAttempts } from '@/server/records/attempts';
import { getLatestSequence, type SyncedTable } from '@/server/records/changes';
import { listCheckIns } from '@/server/records/checkIns';
import { listGoals } from '@/server/records/goals';
import { listNotes } from '@/server/records/notes';
import { listResults } from '@/server/records/results';
import { listShortProgress } from '@/server/records/shortProgress';

/** A page ends where the first of these counts is reached. */
const MAX_RECORDS_PER_PAGE: Record<SyncedTable, number> = {
  attempts: 25,
  results: 25,
  goals: 500,
  check_ins: 2000,
  short_progress: 2000,
  notes: 200,
};

/** For each table with a full page of changes after `cursor`, the sequence of the last one that fits. */
function listPageEnds(database: Database, userId: string, cursor: number): number[] {
  return Object.entries(MAX_RECORDS_PER_PAGE).flatMap(([table, maxCount]) => {
    const row = getStatement<{ sequence: number }>(
      database,
      `SELECT sequence FROM ${table} WHERE user_id = ? AND sequence > ? ORDER BY sequence LIMIT 1 OFFSET ${maxCount - 1}`,
    ).get(userId, cursor);
    return row?.sequence ?? [];
  });
}

export function pullChanges(database: Database, userId: string, cursor: number): PullResponse {
  const latestSequence = getLatestSequence(database, userId);
  const lastSequence = Math.min(latestSequence, ...listPageEnds(database, userId, cursor));
  const range = { userId, afterSequence: cursor, lastSequence };
  return {
    attempts: listAttempts(database, range).map((stored) => ({
      attempt: stored.attempt,
      answers: listAnswers(database, stored),
    })),
    results: listResults(database, range),
    goals: listGoals(database, range),
    checkIns: listCheckIns(database, range),
    shortProgress: listShortProgress(database, range),
    notes: listNotes(database, range),
    cursor: lastSequence,
    hasMore: lastSequence < latestSequence,
  };
}
