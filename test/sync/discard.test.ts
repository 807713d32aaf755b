import type { ApiClient } from '@/lib/api/apiClient';
import { ApiError } from '@/lib/api/ApiError';
import type { RecordKind } from '@/lib/records/recordTypes';
import { discardRejectedEntry } from '@/lib/sync/discard';
import { createAccount } from '@/test/support/accounts';
import { startTestServer, type TestServer } from '@/test/support/testServer';
import { TestDevice } from '@/test/sync/TestDevice';

let server: TestServer;
let api: ApiClient;
let device: TestDevice;

function rejectQueuedWrites() {
  return device.sync(() => Promise.reject(new ApiError('invalid_request')), 'push');
}

async function rejectGoalEdit() {
  await device.saveGoal('g', { title: 'Accepted' });
  await device.sync(api);
  await device.saveGoal('g', { title: 'Refused' });
  await rejectQueuedWrites();
}

async function discardAndSync(kind: RecordKind, id: string) {
  await discardRejectedEntry(device.repository, kind, id);
  await device.restart();
  await device.sync(api);
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  ({ api } = await createAccount(server));
  device = new TestDevice();
});

test('discarding an edit restores the server’s version', async () => {
  await rejectGoalEdit();
  await discardAndSync('goals', 'g');
  expect(device.listRecords('goals')).toMatchObject([{ title: 'Accepted' }]);
  expect(device.repository.listPendingEntries()).toEqual([]);
});

test('discarding an edit keeps the goal’s queued check-ins', async () => {
  await rejectGoalEdit();
  await device.saveCheckIn('g', '2025-01-06', true);
  await discardAndSync('goals', 'g');
  expect(device.listRecords('checkIns')).toHaveLength(1);
});

test('discarding a new goal removes it and its refused check-ins', async () => {
  await device.saveGoal('g');
  await device.saveCheckIn('g', '2025-01-06', true);
  await rejectQueuedWrites();
  await discardAndSync('goals', 'g');
  expect(device.repository.listEntries()).toEqual([]);
});

test('discarding a check-in keeps the accepted ones of its year', async () => {
  await device.saveGoal('g');
  await device.saveCheckIn('g', '2025-01-06', true);
  await device.sync(api);
  await device.saveCheckIn('g', '2025-01-07', true);
  await rejectQueuedWrites();
  await discardAndSync('checkIns', 'g.2025');
  expect(Object.keys(device.listRecords('checkIns')[0].days)).toEqual(['2025-01-06']);
});

test('discarding a completion removes its result and restores the open attempt', async () => {
  const openAttempt = await device.saveAnswer('anxiety', 'a', 1, 2);
  await device.sync(api);
  await device.completeAnxietyTest('a', 1);
  await rejectQueuedWrites();
  await discardAndSync('attempts', 'a');
  expect(device.repository.listEntries()).toEqual([{ kind: 'attempts', record: openAttempt }]);
});

test('a record edited since its refusal is not discarded', async () => {
  await rejectGoalEdit();
  await device.saveGoal('g', { title: 'Corrected' });
  await discardAndSync('goals', 'g');
  expect(device.listRecords('goals')).toMatchObject([{ title: 'Corrected' }]);
});

test('another browser tab drops a discarded record', async () => {
  await rejectGoalEdit();
  const otherTab = new TestDevice(device.storage);
  await otherTab.restart();
  await discardRejectedEntry(device.repository, 'goals', 'g');
  await otherTab.repository.reloadKey('tarn/owners/owner/records/goals/g');
  expect(otherTab.repository.listEntries()).toEqual([]);
});
