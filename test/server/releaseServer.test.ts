import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import path from 'node:path';

import { loadContent } from '@/content/build/loadContent';
import { TEST_LOGINS } from '@/dev/testLogins';
import { publishContent } from '@/server/content/publishContent';
import { getDatabasePath, openDatabase } from '@/server/database/openDatabase';
import { createClient, PASSWORD, registerClient } from '@/test/server/support/apiClient';
import { createPack } from '@/test/server/support/contentFixtures';
import { expectError } from '@/test/server/support/expectError';
import { closeAfterTest, createTemporaryDirectory } from '@/test/server/support/lifecycle';
import { buyPremium, createCompletion, createGoal } from '@/test/server/support/recordFixtures';
import { spawnScript, startServerProcess } from '@/test/server/support/serverProcess';

async function startRelease(dataDirectory = createTemporaryDirectory()) {
  const server = closeAfterTest(await startServerProcess(dataDirectory));
  return { ...server, dataDirectory, guest: createClient(server.url) };
}

function publishFixturePack(dataDirectory: string) {
  const database = openDatabase(getDatabasePath(dataDirectory));
  publishContent(database, { packs: [createPack('free')], articles: [] });
  database.close();
}

test("it starts with no settings and serves the repository's tests in order", async () => {
  const { guest } = await startRelease();
  const { tests } = (await guest.get('/content/catalogue')).body;
  expect(tests.map(({ id }: any) => id)).toEqual(loadContent().packs.map(({ test }) => test.id));
});

test('it has no stand-ins or test logins', async () => {
  const { url, guest } = await startRelease();
  const user = await registerClient(url);
  expectError(await buyPremium(user), 'unavailable');
  expectError(
    await guest.post('/auth/platform', { provider: 'apple', idToken: 'dev:a@example.test' }),
    'unavailable',
  );
  expectError(await guest.post('/auth/password-reset', { email: user.email }), 'unavailable');
  expectError(await guest.post('/auth/login', TEST_LOGINS.premium), 'invalid_credentials');
});

test('it exits with a message on an invalid setting', async () => {
  const { exited } = spawnScript(['start'], { DATA_DIR: createTemporaryDirectory(), PORT: 'eighty' });
  expect(await exited).toEqual({ exitCode: 1, stderr: expect.stringContaining('Invalid setting PORT') });
});

test('it serves a pack that another process publishes, without a restart', async () => {
  const { guest, dataDirectory } = await startRelease();
  expectError(await guest.get('/content/packs/free'), 'not_found');
  publishFixturePack(dataDirectory);
  expect((await guest.get('/content/packs/free')).body).toEqual(createPack('free'));
});

test('on SIGTERM it finishes a request in progress and exits with 0', async () => {
  const server = await startRelease();
  const request = createRequest(`${server.url}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  const exited = server.close('SIGTERM');
  request.end(JSON.stringify({ email: 'person@example.test', password: PASSWORD }));

  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await exited).exitCode).toBe(0);
});

test('after SIGKILL during writes, every acknowledged write is stored and none is partial', async () => {
  const server = await startRelease();
  publishFixturePack(server.dataDirectory);
  const user = await registerClient(server.url);
  const acknowledgedIds: string[] = [];

  async function writeUntilKilled(writerIndex: number) {
    for (let index = 0; ; index += 1) {
      const id = `attempt-${writerIndex}-${index}`;
      const { body } = await user.post('/results', createCompletion([1, 2, 3], { id }));
      if (acknowledgedIds.push(body.result.attemptId) === 200) server.close('SIGKILL');
    }
  }
  await Promise.allSettled(Array.from({ length: 20 }, (_, writerIndex) => writeUntilKilled(writerIndex)));

  const client = createClient((await startRelease(server.dataDirectory)).url, user.token);
  const pages = await client.pullAllPages();
  const attempts = pages.flatMap((page) => page.attempts);
  const storedIds = pages.flatMap((page) => page.results.map(({ attemptId }) => attemptId));
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(200);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(attempts).toMatchObject(storedIds.map((id) => createCompletion([1, 2, 3], { id })));
});

test('a backup of the running server can be started as DATA_DIR', async () => {
  const { url, dataDirectory } = await startRelease();
  const user = await registerClient(url);
  await user.put('/goals', { goals: [createGoal()] });
  const backupDirectory = path.join(createTemporaryDirectory(), 'backup');

  await spawnScript(['admin', 'backup', backupDirectory], { DATA_DIR: dataDirectory }).exited;

  const restoredServer = await startRelease(backupDirectory);
  expect((await createClient(restoredServer.url, user.token).get('/goals')).body.goals).toMatchObject([
    createGoal(),
  ]);
});
