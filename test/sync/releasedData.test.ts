import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Session } from '@/core/schemas/account';
import { createApiClient, type ApiClient } from '@/lib/api/apiClient';
import { RECORD_KINDS } from '@/lib/records/recordTypes';
import { getPremiumEndMs } from '@/server/billing/purchases';
import { getDatabasePath } from '@/server/database/openDatabase';
import { createTemporaryDirectory } from '@/test/server/support/lifecycle';
import { startTestServer, type TestServer } from '@/test/support/testServer';
import { TestDevice } from '@/test/sync/TestDevice';

// Each directory holds what that release stored for one premium account, whose device has one unsent answer.
const RELEASES_DIRECTORY = path.join(__dirname, 'releases');

describe.each(readdirSync(RELEASES_DIRECTORY))('data stored by %s', (version) => {
  const readFixture = (fileName: string) =>
    readFileSync(path.join(RELEASES_DIRECTORY, version, fileName), 'utf8');
  let server: TestServer;
  let session: Session;
  let api: ApiClient;
  let device: TestDevice;

  beforeEach(async () => {
    const databasePath = getDatabasePath(createTemporaryDirectory());
    new Sqlite(databasePath).exec(readFixture('database.sql')).close();
    server = await startTestServer({ databasePath });

    const email = server.database.prepare('SELECT email FROM users').pluck().get();
    const data = { email, password: 'correct-password' };
    session = (await createApiClient(server.url)({ method: 'POST', url: '/auth/login', data }))
      .data as Session;
    api = createApiClient(server.url, session.token);

    device = new TestDevice();
    await device.storage.multiSet(Object.entries(JSON.parse(readFixture('deviceStorage.json'))));
    await device.restart();
  });

  afterEach(() => server.close());

  test('the account keeps its paid period', () => {
    const premiumEndMs = getPremiumEndMs(server.database, session.user.id)!;
    expect(new Date(premiumEndMs).toISOString()).toMatch(/^2026-01-08/);
  });

  test('the server returns the same records', async () => {
    const { data } = await api({ method: 'GET', url: '/sync?cursor=0' });
    expect(data).toMatchObject(JSON.parse(readFixture('pull.json')));
  });

  test('the device loads every record', () => {
    const recordCounts = Object.fromEntries(
      RECORD_KINDS.map((kind) => [kind, device.listRecords(kind).length]),
    );
    expect(recordCounts).toEqual({
      attempts: 2,
      results: 1,
      shortProgress: 1,
      goals: 2,
      checkIns: 1,
      notes: 1,
    });
  });

  test('the unsent answer reaches another device', async () => {
    await device.sync(api);
    const otherDevice = new TestDevice();
    await otherDevice.sync(api);
    const openAttempt = otherDevice.listRecords('attempts').find(({ id }) => id === 'open')!;
    expect(Object.values(openAttempt.answers).map(([value]) => value)).toEqual([2, 3]);
  });
});
