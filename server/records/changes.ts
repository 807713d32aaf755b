import type { Database } from 'better-sqlite3';

import { getStatement } from '@/server/database/statements';

/** The tables whose rows have a `stamp` and a `sequence`. */
export type SyncedTable = 'attempts' | 'results' | 'goals' | 'check_ins' | 'short_progress' | 'notes';

/** Selects one user's records with `afterSequence` < sequence <= `lastSequence`. */
export interface ChangeRange {
  userId: string;
  afterSequence: number;
  lastSequence: number;
}

/** The SQL condition for a ChangeRange that is bound as named parameters. */
export const IN_CHANGE_RANGE =
  'user_id = :userId AND sequence > :afterSequence AND sequence <= :lastSequence';

export function getFullRange(userId: string): ChangeRange {
  return { userId, afterSequence: 0, lastSequence: Number.MAX_SAFE_INTEGER };
}

/**
 * A sequence is never below the clock in milliseconds. After a restore from backup, new changes
 * therefore still come after the cursors that devices hold.
 */
export function allocateSequence(database: Database, userId: string): number {
  const [{ sequence }] = getStatement<{ sequence: number }>(
    database,
    `UPDATE users SET change_sequence = max(change_sequence + 1, ?) WHERE id = ?
     RETURNING change_sequence AS sequence`,
  ).all(Date.now(), userId);
  return sequence;
}

export function getLatestSequence(database: Database, userId: string): number {
  const row = getStatement<{ sequence: number }>(
    database,
    'SELECT change_sequence AS sequence FROM users WHERE id = ?',
  ).get(userId);
  return row?.sequence ?? 0;
}

/** Makes every device of the user pull the record again. */
export function markChanged(
  database: Database,
  userId: string,
  table: 'attempts' | 'results',
  id: string,
): void {
  getStatement(database, `UPDATE ${table} SET sequence = ? WHERE user_id = ? AND id = ?`).run(
    allocateSequence(database, userId),
    userId,
    id,
  );
}
