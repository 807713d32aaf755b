import type { Database } from 'better-sqlite3';

import { getStatement } from '@/server/database/statements';
import { ApiError } from '@/server/http/ApiError';

/** Tombstones count. Answers and results are bounded by their attempts. */
const MAX_ROWS_PER_ACCOUNT = {
  attempts: 10_000,
  goals: 10_000,
  notes: 25_000,
  check_ins: 200_000,
  short_progress: 200_000,
};

export type LimitedTable = keyof typeof MAX_ROWS_PER_ACCOUNT;

/** Call once a request, after its writes and in their transaction, so that the error rolls them back. */
export function assertWithinRowLimit(database: Database, userId: string, table: LimitedTable): void {
  const maxRowCount = MAX_ROWS_PER_ACCOUNT[table];
  const [{ rowCount }] = getStatement<{ rowCount: number }>(
    database,
    `SELECT count(*) AS rowCount FROM ${table} WHERE user_id = ?`,
  ).all(userId);
  if (rowCount > maxRowCount) {
    throw new ApiError('payload_too_large', `an account may store at most ${maxRowCount} rows in ${table}`);
  }
}
