import type { Database } from 'better-sqlite3';
import type { RequestHandler } from 'express';

import { LAST_CHANGE_HEADER } from '@/core/protocol';
import { getStatement } from '@/server/database/statements';
import { ApiError } from '@/server/http/ApiError';

/** A period in which the database has no record change. */
interface ChangeGap {
  startMs: number;
  endMs: number;
}

/** A `change_sequence` is also a time: see allocateSequence. */
function insertChangeGap(database: Database): void {
  getStatement(
    database,
    'REPLACE INTO change_gaps (start_ms, end_ms) SELECT coalesce(max(change_sequence), 0), ? FROM users',
  ).run(Date.now());
}

function listChangeGaps(database: Database): ChangeGap[] {
  return getStatement<ChangeGap>(
    database,
    'SELECT start_ms AS startMs, end_ms AS endMs FROM change_gaps',
  ).all();
}

function isInGap(timeMs: number, { startMs, endMs }: ChangeGap): boolean {
  // A gap that ends in the future was stored under a wrong clock, and would contain every new change.
  return startMs < timeMs && timeMs < endMs && endMs <= Date.now();
}

/**
 * Call once, at start. A device that has seen a change inside a gap has seen one that a restore removed.
 * The check needs no session, because the restored database may lack the device's token or account.
 */
export function createRestoreCheck(database: Database): RequestHandler {
  insertChangeGap(database);
  const gaps = listChangeGaps(database);
  return (request, _response, next) => {
    const lastChangeMs = Number(request.headers[LAST_CHANGE_HEADER]);
    if (gaps.some((gap) => isInGap(lastChangeMs, gap))) {
      throw new ApiError('server_restored', `the database was restored to before ${LAST_CHANGE_HEADER}`);
    }
    next();
  };
}
