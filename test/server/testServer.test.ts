import { SERVER_TIME_HEADER } from '@/core/protocol';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { type Api, startApi } from '@/test/server/support/lifecycle';
import { putAttempt } from '@/test/server/support/recordFixtures';

let api: Api;
let user: RegisteredClient;
beforeEach(async () => {
  api = await startApi();
  user = await api.registerUser();
});

test('a dropped request is not handled', async () => {
  api.setFailure({ kind: 'drop', path: '/attempts' });
  await expect(putAttempt(user)).rejects.toThrow();
  expect((await user.pullChanges()).attempts).toEqual([]);
});

test('a request whose response is dropped is handled', async () => {
  api.setFailure({ kind: 'drop-response', path: '/attempts' });
  await expect(putAttempt(user)).rejects.toThrow();
  expect((await user.pullChanges()).attempts).toHaveLength(1);
});

test('an injected status looks like an API error', async () => {
  api.setFailure({ kind: 'status', status: 503 });
  const response = await user.get('/account');
  expectError(response, 'unavailable');
  expect(response.headers.has(SERVER_TIME_HEADER)).toBe(true);
});

test('a delayed request is handled with its body', async () => {
  api.setFailure({ kind: 'delay', delayMs: 20 });
  expect((await putAttempt(user)).status).toBe(204);
});

test('clearing the rule restores the API', async () => {
  api.setFailure({ kind: 'drop' });
  api.setFailure(undefined);
  expect((await user.get('/account')).status).toBe(200);
});
