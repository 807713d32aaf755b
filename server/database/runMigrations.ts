import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from 'better-sqlite3';

const MIGRATIONS_DIRECTORY = path.join(__dirname, 'migrations');

/** SQLite's `user_version` holds the number of migrations applied. */
export function runMigrations(database: Database): void {
  const fileNames = readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort();

  const applyPendingMigrations = database.transaction(() => {
    const appliedCount = Number(database.pragma('user_version', { simple: true }));
    if (appliedCount > fileNames.length) {
      throw new Error(
        `${database.name} has schema version ${appliedCount}, but this server supports up to ${fileNames.length}`,
      );
    }
    fileNames.slice(appliedCount).forEach((fileName, index) => {
      database.exec(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
      database.pragma(`user_version = ${appliedCount + index + 1}`);
    });
  });
  applyPendingMigrations.immediate();
}
