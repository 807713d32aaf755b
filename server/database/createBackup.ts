import { cpSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { getDatabasePath } from '@/server/database/openDatabase';

/** Copies a data directory, which may be in use, to a new directory that can itself serve as DATA_DIR. */
export function createBackup(dataDirectory: string, backupDirectory: string): void {
  const databasePath = getDatabasePath(dataDirectory);
  if (!existsSync(databasePath)) throw new Error(`${databasePath} does not exist: check DATA_DIR`);
  if (existsSync(backupDirectory)) throw new Error(`backup directory ${backupDirectory} already exists`);
  if (path.resolve(backupDirectory).startsWith(path.resolve(dataDirectory) + path.sep)) {
    throw new Error(`backup directory ${backupDirectory} must be outside DATA_DIR`);
  }
  mkdirSync(backupDirectory, { recursive: true, mode: 0o700 });

  // VACUUM INTO reads one snapshot. SQLite's backup API would restart on each write by the server.
  const database = new Sqlite(databasePath, { readonly: true });
  try {
    database.prepare('VACUUM INTO ?').run(getDatabasePath(backupDirectory));
  } finally {
    database.close();
  }

  // Files are copied after the snapshot, so that every file it refers to is included.
  cpSync(dataDirectory, backupDirectory, {
    recursive: true,
    filter: (sourcePath) => !path.resolve(sourcePath).startsWith(databasePath),
  });
}
