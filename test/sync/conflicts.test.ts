import { setTimeout as delay } from 'node:timers/promises';

import { createApiClient, type ApiClient } from '@/lib/api/apiClient';
import { adoptRecords } from '@/lib/records/adoptRecords';
import { createAccount } from '@/test/support/accounts';
import { startLocalServer } from '@/test/support/localServer';
import { startTestServer, type TestServer } from '@/test/support/testServer';
import { TestDevice } from '@/test/sync/TestDevice';

const YEAR_MS = 365 * 86_400_000;

let server: TestServer;
let api: ApiClient;
let first: TestDevice;
let second: TestDevice;

async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync(api);
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());
beforeEach(async () => {
  ({ api } = await createAccount(server));
  first = new TestDevice();
  second = new TestDevice();
});

test('answers from two phones merge into one attempt', async () => {
  await first.saveAnswer('type', 'a', 1, 5);
  await syncInOrder(first, second);
  await first.saveAnswer('type', 'a', 2, 4);
  await second.saveAnswer('type', 'a', 3, 2);
  await syncInOrder(first, second);
  expect(Object.values(second.listRecords('attempts')[0].answers).map(([value]) => value)).toEqual([5, 4, 2]);
});

test.each([
  ['is right', 0, 0],
  ['is a year ahead', YEAR_MS, YEAR_MS],
  ['was a year ahead and has been set right', YEAR_MS, 0],
])(
  'a deleted goal stays deleted after an older edit from a phone whose clock %s',
  async (_, errorAtEditMs, errorAtSyncMs) => {
    await first.saveGoal('g');
    await syncInOrder(first, second);
    second.clockErrorMs = errorAtEditMs;
    await second.saveGoal('g', { title: 'Older edit' });
    // Longer than the error of a clock correction, which is at most one request's latency.
    await delay(500);
    await first.saveGoal('g', { deleted: true });
    second.clockErrorMs = errorAtSyncMs;
    await syncInOrder(first, second, first);
    expect([first, second].map((device) => device.listRecords('goals')[0].deleted)).toEqual([true, true]);
  },
);

test('an edit from a phone whose clock is a year behind replaces what it edited', async () => {
  await first.saveGoal('g');
  await syncInOrder(first, second);
  second.clockErrorMs = -YEAR_MS;
  await second.saveGoal('g', { title: 'Swim' });
  await syncInOrder(second, first);
  expect(first.listRecords('goals')[0].title).toBe('Swim');
});

test('equal completions on two phones make one result', async () => {
  await first.completeAnxietyTest('a', 1);
  await second.completeAnxietyTest('a', 1);
  await syncInOrder(first, second);
  expect(second.listRecords('results')).toHaveLength(1);
});

test('a differing completion is kept as a retake', async () => {
  await first.completeAnxietyTest('a', 1);
  await second.completeAnxietyTest('a', 2);
  await syncInOrder(first, second);
  expect(second.listRecords('results').map(({ scores }) => scores[0].raw)).toEqual([7, 14]);
});

test("a retake's painting does not replace the original result's", async () => {
  const visualUrl = `/visuals/${'b'.repeat(32)}.webp`;
  await first.completeAnxietyTest('a', 1);
  await second.completeAnxietyTest('a', 2);
  await second.repository.transact((transaction) =>
    transaction.updateRecord('results', 'result-a', (result, stamp) => ({ ...result!, visualUrl, stamp })),
  );
  await syncInOrder(first, second, first);
  const visualUrls = [first, second].map((device) =>
    device.listRecords('results').map((result) => result.visualUrl),
  );
  expect(visualUrls).toEqual([
    [undefined, visualUrl],
    [undefined, visualUrl],
  ]);
});

test('a result from a phone whose clock is a year ahead is not dated in the future', async () => {
  first.clockErrorMs = YEAR_MS;
  await first.completeAnxietyTest('a', 1);
  await first.sync(api);
  expect(Date.parse(first.listRecords('results')[0].createdAt)).toBeLessThanOrEqual(Date.now());
});

test('an edit made during a slow reply is not taken for a clock error', async () => {
  await first.saveGoal('g');
  await first.sync(async (request) => {
    const response = await api(request);
    if (jest.isMockFunction(Date.now)) return response;
    const startMs = Date.now();
    jest.spyOn(Date, 'now').mockReturnValue(startMs + 6000);
    await first.saveGoal('g', { title: 'Edited in flight' });
    jest.spyOn(Date, 'now').mockReturnValue(startMs + 10_000);
    return response;
  });
  await syncInOrder(second);
  expect(second.listRecords('goals')[0].title).toBe('Edited in flight');
});

test('one rejected write does not hold back the rest', async () => {
  await first.saveGoal('invalid', { targetPerWeek: 9 });
  await first.saveGoal('valid');
  await syncInOrder(first, second);
  expect(second.listRecords('goals').map(({ id }) => id)).toEqual(['valid']);
  expect(first.repository.listPendingEntries()).toMatchObject([
    { record: { id: 'invalid' }, pending: { rejectionCode: 'invalid_request' } },
  ]);
});

test('an edit made while its record uploads stays queued', async () => {
  await first.saveGoal('g');
  await first.sync(async (request) => {
    if (first.listRecords('goals')[0].title === 'Walk')
      await first.saveGoal('g', { title: 'Edited in flight' });
    return api(request);
  });
  await syncInOrder(first, second);
  expect(second.listRecords('goals')[0].title).toBe('Edited in flight');
});

test('an edit made while its refused record uploads is sent', async () => {
  await first.saveGoal('g', { targetPerWeek: 9 });
  await first.sync(async (request) => {
    if (first.listRecords('goals')[0].targetPerWeek === 9) await first.saveGoal('g', { targetPerWeek: 2 });
    return api(request);
  });
  await syncInOrder(second);
  expect(second.listRecords('goals')).toMatchObject([{ targetPerWeek: 2 }]);
});

test("a captive portal's 200 does not acknowledge a write", async () => {
  const portal = await startLocalServer((_request, response) =>
    response.end('<html>Sign in to Wi-Fi</html>'),
  );
  await first.saveGoal('g');
  await expect(first.sync(createApiClient(portal.url))).rejects.toMatchObject({ code: 'offline' });
  await portal.close();
  expect(first.repository.listPendingEntries()).toHaveLength(1);
});

test('a reply that arrives after sign-out stores nothing', async () => {
  await first.saveGoal('g');
  await first.sync(api);
  const signOutDuringRequest: ApiClient = async (request) => {
    await second.repository.removeSynced();
    return api(request);
  };
  await expect(second.sync(signOutDuringRequest)).rejects.toThrow('closed');
  expect(second.storage.values.size).toBe(0);
});

test("a guest's finished and unfinished attempts reach the account", async () => {
  const guest = new TestDevice(first.storage, 'guest');
  await guest.completeAnxietyTest('finished', 1);
  await guest.saveAnswer('type', 'unfinished', 1, 4);
  await adoptRecords(guest.repository, first.repository);
  await syncInOrder(first, second);
  expect(second.listRecords('attempts').map(({ status }) => status)).toEqual(['completed', 'in_progress']);
});
