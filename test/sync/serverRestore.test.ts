import { cpSync } from 'node:fs';
import path from 'node:path';

import { createApiClient, type ApiClient } from '@/lib/api/apiClient';
import { writeUnsavedNote } from '@/lib/records/noteWrites';
import { RECORD_KINDS } from '@/lib/records/recordTypes';
import { createSession } from '@/server/accounts/sessions';
import { createBackup } from '@/server/database/createBackup';
import { getDatabasePath } from '@/server/database/openDatabase';
import { DAY_MS } from '@/server/durations';
import { advanceClock, createTemporaryDirectory } from '@/test/server/support/lifecycle';
import { createAccount, type TestAccount } from '@/test/support/accounts';
import { seedGoal } from '@/test/support/goals';
import { startTestServer, type TestServer } from '@/test/support/testServer';
import { TestDevice } from '@/test/sync/TestDevice';

let dataDirectory: string;
let server: TestServer;
let account: TestAccount;
let device: TestDevice;

const api: ApiClient = (request) => createApiClient(server.url, account.token)(request);

async function startServer(directory: string) {
  dataDirectory = directory;
  server = await startTestServer({ databasePath: getDatabasePath(directory) });
}

async function restartServer(directory = dataDirectory) {
  await server.close();
  await startServer(directory);
}

function createDiskSnapshot(source: string, destination: string) {
  cpSync(source, destination, { recursive: true });
}

function backUpServer(copyDirectory = createBackup) {
  const backupDirectory = path.join(createTemporaryDirectory(), 'backup');
  copyDirectory(dataDirectory, backupDirectory);
  return backupDirectory;
}

async function uploadGoalAndRestoreServer(copyDirectory = createBackup) {
  const backupDirectory = backUpServer(copyDirectory);
  await device.saveGoal('lost');
  await device.sync(api);
  await restartServer(backupDirectory);
}

async function syncNewDevice() {
  const newDevice = new TestDevice();
  await newDevice.sync(api);
  return newDevice;
}

async function listServerGoalIds() {
  return (await syncNewDevice()).listRecords('goals').map(({ id }) => id);
}

async function syncAndListMethods() {
  const spiedApi = jest.fn(api);
  await device.sync(spiedApi);
  return spiedApi.mock.calls.map(([{ method }]) => method);
}

beforeEach(async () => {
  await startServer(createTemporaryDirectory());
  account = await createAccount(server);
  device = new TestDevice();
});
afterEach(() => server.close());

test.each([
  ['a backup', createBackup],
  ['a disk snapshot', createDiskSnapshot],
])('a device uploads its records again after a restore from %s', async (_, copyDirectory) => {
  await uploadGoalAndRestoreServer(copyDirectory);
  await device.sync(api);
  expect(await listServerGoalIds()).toEqual(['lost']);
});

test('every kind of record returns to the server', async () => {
  const backupDirectory = backUpServer();
  const visual = { visualUrl: `/visuals/${'b'.repeat(32)}.webp`, isAiGenerated: true };
  await device.saveAnswer('type', 'open', 1, 4);
  await device.completeAnxietyTest('a', 1);
  await device.saveGoal('g');
  await device.saveCheckIn('g', '2025-01-06', true);
  await device.repository.transact(async (transaction) => {
    const id = 'result-a';
    await transaction.updateRecord('results', id, (result, stamp) => ({ ...result!, ...visual, stamp }));
    await transaction.updateRecord('shortProgress', id, (_, stamp) => ({
      id,
      completed: { s: [true, stamp] },
    }));
    await writeUnsavedNote(transaction, {
      areaId: 'social',
      resultIds: [],
      text: 'Rest.',
      isAiGenerated: true,
    });
  });
  await device.sync(api);
  const expectedRecords = RECORD_KINDS.map((kind) => device.listRecords(kind));

  await restartServer(backupDirectory);
  await device.sync(api);

  const newDevice = await syncNewDevice();
  expect(RECORD_KINDS.map((kind) => newDevice.listRecords(kind))).toEqual(expectedRecords);
});

test('a check-in of a lost goal is accepted', async () => {
  await uploadGoalAndRestoreServer();
  await device.saveCheckIn('lost', '2025-01-06', true);
  await device.sync(api, 'push');
  expect((await syncNewDevice()).listRecords('checkIns')).toMatchObject([{ goalId: 'lost' }]);
});

test('a restore is detected by a device that has pushed but never pulled', async () => {
  const backupDirectory = backUpServer();
  await device.saveGoal('lost');
  await device.sync(api, 'push');
  await device.restart();
  await restartServer(backupDirectory);
  await device.sync(api);
  expect(await listServerGoalIds()).toEqual(['lost']);
});

test('a restore is detected after another device has written and the server has restarted', async () => {
  await uploadGoalAndRestoreServer();
  await seedGoal({ api }, { id: 'new' });
  await restartServer();
  await device.sync(api);
  expect(await listServerGoalIds()).toEqual(['lost', 'new']);
});

test('a restore is detected from a sync state without lastChangeMs', async () => {
  await uploadGoalAndRestoreServer();
  const { cursor, clockOffsetMs } = device.repository.getSyncState();
  device.storage.values.set('tarn/owners/owner/sync-state', JSON.stringify({ cursor, clockOffsetMs }));
  await device.restart();
  await seedGoal({ api }, { id: 'new' });
  await device.sync(api);
  expect(await listServerGoalIds()).toEqual(['lost', 'new']);
});

test('a restore is detected after a corrupt value has rewound the cursor', async () => {
  await uploadGoalAndRestoreServer();
  device.storage.values.set('tarn/owners/owner/records/notes/n', '{"kind":"no');
  await device.restart();
  await device.sync(api);
  expect(await listServerGoalIds()).toEqual(['lost']);
});

test('a rollback of the running server is detected from its lower cursor', async () => {
  await device.saveGoal('lost');
  await device.sync(api);
  server.database.exec('DELETE FROM goals; UPDATE users SET change_sequence = 0');
  await device.sync(api);
  expect(await listServerGoalIds()).toEqual(['lost']);
});

test('a repeated upload does not undo an edit made since the restore', async () => {
  await uploadGoalAndRestoreServer();
  await seedGoal({ api }, { id: 'lost', title: 'Edited', stamp: Date.now() });
  await device.sync(api);
  expect(device.listRecords('goals')).toMatchObject([{ title: 'Edited' }]);
});

test('records outlast a sign-out when the backup lacks the session token', async () => {
  const backupDirectory = backUpServer();
  const { token } = createSession(server.database, account.user.id);
  await device.saveGoal('lost');
  await device.sync(createApiClient(server.url, token));
  await restartServer(backupDirectory);

  await expect(device.sync(createApiClient(server.url, token))).rejects.toMatchObject({
    code: 'session_expired',
  });
  await device.repository.removeSynced();
  await device.restart();
  await device.sync(api);

  expect(await listServerGoalIds()).toEqual(['lost']);
});

test('an ordinary restart causes no upload', async () => {
  await device.saveGoal('g');
  await device.sync(api);
  await restartServer();
  expect(await syncAndListMethods()).toEqual(['GET']);
});

test('an ordinary restart causes no upload after a push whose response was slow', async () => {
  await device.saveGoal('g');
  let nowMs = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs++);
  await device.sync(api, 'push');
  await restartServer();
  expect(await syncAndListMethods()).toEqual(['GET']);
});

test('a start with the server’s clock ahead causes no upload', async () => {
  advanceClock(DAY_MS);
  await restartServer();
  jest.restoreAllMocks();
  await device.saveGoal('g');
  await device.sync(api);
  expect(await syncAndListMethods()).toEqual(['GET']);
});
