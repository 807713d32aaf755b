import type { RegisteredClient } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { type Api, startApi } from '@/test/server/support/lifecycle';
import {
  createCheckIn,
  createCompletion,
  createGoal,
  createNote,
  createShortProgress,
  putAllRecordTypes,
  putAttempt,
  STAMP,
} from '@/test/server/support/recordFixtures';

/** `keyColumn` distinguishes the rows of one account. */
const TABLES = {
  attempts: { maxRowCount: 10_000, keyColumn: 'id' },
  goals: { maxRowCount: 10_000, keyColumn: 'id' },
  notes: { maxRowCount: 25_000, keyColumn: 'id' },
  check_ins: { maxRowCount: 200_000, keyColumn: 'date' },
  short_progress: { maxRowCount: 200_000, keyColumn: 'short_id' },
};
type Table = keyof typeof TABLES;

/** Valid both as record ids and as check-in dates. */
const NEW_KEYS = ['2025-02-01', '2025-02-02'];

let api: Api;
let user: RegisteredClient;
beforeEach(async () => {
  api = await startApi();
  user = await api.registerUser();
  await putAllRecordTypes(user);
});

const countRows = (table: Table) => api.database.prepare(`SELECT count(*) FROM ${table}`).pluck().get();

/** Copies the only row of `table` until the account has room for `freeRowCount` more. */
function fillTable(table: Table, freeRowCount = 0) {
  const { maxRowCount, keyColumn } = TABLES[table];
  const columns = api.database
    .prepare("SELECT name FROM pragma_table_info(?) WHERE name != 'attempt_key'")
    .pluck()
    .all(table);
  const values = columns.map((column) => (column === keyColumn ? "'copy-' || copy_number" : column));
  api.database.exec(
    `WITH RECURSIVE copies (copy_number) AS (
       SELECT 1 UNION ALL SELECT copy_number + 1 FROM copies LIMIT ${maxRowCount - freeRowCount - 1}
     )
     INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM ${table}, copies`,
  );
}

test.each<[string, Table, (path: string, key: string) => ReturnType<RegisteredClient['put']>]>([
  ['/attempts/:id', 'attempts', (_path, id) => putAttempt(user, { id })],
  ['/results', 'attempts', (path, id) => user.post(path, createCompletion([1, 2, 3], { id }))],
  [
    '/guest/merge',
    'attempts',
    (path, id) => user.post(path, { attempts: [createCompletion([1, 2, 3], { id })] }),
  ],
  ['/goals', 'goals', (path, id) => user.put(path, { goals: [createGoal({ id })] })],
  ['/notes', 'notes', (path, id) => user.put(path, { notes: [createNote({ id })] })],
  ['/checkins', 'check_ins', (path, date) => user.put(path, { checkIns: [createCheckIn({ date })] })],
  [
    '/short-progress',
    'short_progress',
    (path, shortId) => user.put(path, { shortProgress: [createShortProgress({ shortId })] }),
  ],
])('%s stores rows of %s up to the limit and refuses the next', async (path, table, writeRecord) => {
  fillTable(table, 1);
  await writeRecord(path, NEW_KEYS[0]);
  expectError(await writeRecord(path, NEW_KEYS[1]), 'payload_too_large');
  expect(countRows(table)).toBe(TABLES[table].maxRowCount);
});

test('an account at the limit can still edit a stored record', async () => {
  fillTable('goals');
  const editedGoal = createGoal({ title: 'Edited', stamp: STAMP + 1 });
  expect((await user.put('/goals', { goals: [editedGoal] })).status).toBe(204);
});

test("one account's rows do not count against another", async () => {
  fillTable('goals');
  const otherUser = await api.registerUser();
  expect((await otherUser.put('/goals', { goals: [createGoal()] })).status).toBe(204);
});
