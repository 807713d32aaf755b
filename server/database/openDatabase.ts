import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite, { type Database } from 'better-sqlite3';

import { runMigrations } from '@/server/database/runMigrations';

export function getDatabasePath(dataDirectory: string): string {
  return path.resolve(dataDirectory, 'tarn.sqlite');
}

/** Creates the database if needed and migrates it. `databasePath` may be ":memory:". */
export function openDatabase(databasePath: string): Database {
  mkdirSync(path.dirname(databasePath), { recursive: true, mode: 0o700 });
  const database = new Sqlite(databasePath);
  database.pragma('journal_mode = WAL');
  // FULL syncs the log on every commit, so an acknowledged write survives a power failure.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  runMigrations(database);
  return database;
}
