import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from 'better-sqlite3';

import { createUser } from '@/server/accounts/users';
import { createBackup } from '@/server/database/createBackup';
import { type CommitWrite, createGroupCommit } from '@/server/database/groupCommit';
import { getDatabasePath, openDatabase } from '@/server/database/openDatabase';
import { MINUTE_MS } from '@/server/durations';
import { saveGoal } from '@/server/records/goals';
import { pullChanges } from '@/server/records/pullChanges';
import { advanceClock, closeAfterTest, createTemporaryDirectory } from '@/test/server/support/lifecycle';
import { createGoal } from '@/test/server/support/recordFixtures';

const SYNCHRONOUS_FULL = 2;

const openDataDirectory = (directory: string) => closeAfterTest(openDatabase(getDatabasePath(directory)));

let dataDirectory: string;
let database: Database;
beforeEach(() => {
  dataDirectory = createTemporaryDirectory();
  database = openDataDirectory(dataDirectory);
});

describe('openDatabase', () => {
  test('syncs a write-ahead log on every commit', () => {
    expect(database.pragma('journal_mode', { simple: true })).toBe('wal');
    expect(database.pragma('synchronous', { simple: true })).toBe(SYNCHRONOUS_FULL);
  });

  test('refuses a database from a newer server', () => {
    database.pragma('user_version = 999');
    expect(() => openDataDirectory(dataDirectory)).toThrow('has schema version 999');
  });
});

describe('group commit', () => {
  let commitWrite: CommitWrite;
  beforeEach(() => {
    database.exec('CREATE TABLE entries (value)');
    commitWrite = createGroupCommit(database);
  });

  const insertValue = (value: string) => database.prepare('INSERT INTO entries VALUES (?)').run(value);
  const listValues = (connection = database) => connection.prepare('SELECT value FROM entries').pluck().all();

  test('a write resolves only once another connection can read it', async () => {
    const otherConnection = openDataDirectory(dataDirectory);
    await commitWrite(() => insertValue('first'));
    expect(listValues(otherConnection)).toEqual(['first']);
  });

  test('a write that throws rolls back alone', async () => {
    const outcomes = await Promise.allSettled([
      commitWrite(() => insertValue('first')),
      commitWrite(() => {
        insertValue('second');
        throw new Error('invalid write');
      }),
      commitWrite(() => insertValue('third')),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
    expect(listValues()).toEqual(['first', 'third']);
  });

  test('on a full disk, exactly the stored writes are acknowledged', async () => {
    database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
    const values = ['first', 'x'.repeat(1_000_000), 'third'];
    const outcomes = await Promise.allSettled(values.map((value) => commitWrite(() => insertValue(value))));
    expect(outcomes[1].status).toBe('rejected');
    expect(listValues()).toEqual(values.filter((_, index) => outcomes[index].status === 'fulfilled'));
  });
});

describe('backup', () => {
  let backupDirectory: string;
  beforeEach(() => {
    backupDirectory = path.join(createTemporaryDirectory(), 'backup');
  });

  test("includes the data directory's other files", () => {
    writeFileSync(path.join(dataDirectory, 'image.webp'), 'image');
    createBackup(dataDirectory, backupDirectory);
    expect(readFileSync(path.join(backupDirectory, 'image.webp'), 'utf8')).toBe('image');
  });

  test('refuses to overwrite a directory', () => {
    createBackup(dataDirectory, backupDirectory);
    expect(() => createBackup(dataDirectory, backupDirectory)).toThrow('already exists');
  });

  test('refuses a directory inside the data directory', () => {
    expect(() => createBackup(dataDirectory, path.join(dataDirectory, 'backup'))).toThrow('outside DATA_DIR');
  });

  test('writes nothing when the data directory has no database', () => {
    expect(() => createBackup(createTemporaryDirectory(), backupDirectory)).toThrow('check DATA_DIR');
    expect(existsSync(backupDirectory)).toBe(false);
  });

  test('after a restore, a device with a later cursor still receives new changes', () => {
    const userId = createUser(database, {});
    createBackup(dataDirectory, backupDirectory);
    for (const id of ['first', 'second']) saveGoal(database, userId, createGoal({ id }));
    const { cursor } = pullChanges(database, userId, 0);

    advanceClock(MINUTE_MS);
    const restoredDatabase = openDataDirectory(backupDirectory);
    saveGoal(restoredDatabase, userId, createGoal({ id: 'after-restore' }));

    expect(pullChanges(restoredDatabase, userId, cursor).goals).toMatchObject([{ id: 'after-restore' }]);
  });
});
