import type { Database, Statement } from 'better-sqlite3';

const statementCaches = new WeakMap<Database, Map<string, Statement>>();

/** Prepares `sql` once for each connection. */
export function getStatement<Row = unknown>(database: Database, sql: string): Statement<unknown[], Row> {
  let cache = statementCaches.get(database);
  if (!cache) {
    cache = new Map();
    statementCaches.set(database, cache);
  }
  let statement = cache.get(sql);
  if (!statement) {
    statement = database.prepare(sql);
    cache.set(sql, statement);
  }
  return statement as Statement<unknown[], Row>;
}
