import type { Database } from 'better-sqlite3';

import { MAX_CLOCK_SKEW_MS } from '@/core/limits';
import { getStatement } from '@/server/database/statements';
import { ApiError } from '@/server/http/ApiError';
import { allocateSequence, type SyncedTable } from '@/server/records/changes';

/** Values by column name, without `user_id` and `sequence`. The names must never come from a request. */
type StampedRow = Record<string, string | number | undefined> & { stamp: number };

/** A stamp from the future would win against every later write. */
export function assertStampNotAhead(stamp: number, field: string): void {
  if (stamp > Date.now() + MAX_CLOCK_SKEW_MS) {
    throw new ApiError('clock_skew', `more than ${MAX_CLOCK_SKEW_MS} ms ahead of the server's clock`, field);
  }
}

/**
 * Inserts `row`, or replaces the stored row if `row.stamp` is strictly higher. The sequence rises
 * either way, so that the sender of a losing write pulls the winning one.
 */
export function upsertIfNewer(database: Database, userId: string, table: SyncedTable, row: StampedRow): void {
  const columns = Object.keys(row);
  const assignments = columns.map(
    (column) => `${column} = iif(excluded.stamp > stamp, excluded.${column}, ${column})`,
  );
  getStatement(
    database,
    `INSERT INTO ${table} (user_id, sequence, ${columns.join()}) VALUES (?, ?, ${columns.map(() => '?').join()})
     ON CONFLICT DO UPDATE SET sequence = excluded.sequence, ${assignments.join()}`,
  ).run(userId, allocateSequence(database, userId), ...Object.values(row));
}
