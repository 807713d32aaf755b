import type { Database } from 'better-sqlite3';
import type { RequestHandler } from 'express';

import { getStatement } from '@/server/database/statements';

/** Answers 500 when the database cannot be read. */
export function createHealthCheck(database: Database): RequestHandler {
  return (_request, response) => {
    getStatement(database, 'SELECT 1 FROM users LIMIT 1').get();
    response.json({ status: 'ok' });
  };
}
