import { MAX_BATCH_SIZE, MAX_NOTE_LENGTH } from '@/core/limits';
import { SERVER_TIME_HEADER } from '@/core/protocol';
import { PASSWORD, type RegisteredClient } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { type Api, startApi } from '@/test/server/support/lifecycle';
import { createGoal, createNote, putAllRecordTypes } from '@/test/server/support/recordFixtures';

const ALLOWED_ORIGIN = 'https://app.example.test';

let api: Api;
let user: RegisteredClient;
beforeEach(async () => {
  api = await startApi({ environment: { ALLOWED_ORIGINS: ALLOWED_ORIGIN } });
  user = await api.registerUser();
});

test.each([
  'GET /account',
  'PATCH /account',
  'DELETE /account',
  'POST /auth/logout',
  'GET /entitlement',
  'POST /purchases',
  'PUT /attempts/id',
  'PUT /answers',
  'POST /results',
  'POST /guest/merge',
  'GET /goals',
  'PUT /goals',
  'GET /checkins',
  'PUT /checkins',
  'PUT /short-progress',
  'PUT /notes',
  'PUT /result-visuals',
  'GET /sync',
])('%s requires a session', async (route) => {
  const [method, path] = route.split(' ');
  expectError(await api.guest.sendRequest(method, path), 'session_expired');
});

describe('headers', () => {
  test.each(['/health', '/account', '/content/catalogue', '/unknown'])(
    'GET %s has the server time',
    async (path) => {
      const startMs = Date.now();
      const serverTimeMs = Number((await api.guest.get(path)).headers.get(SERVER_TIME_HEADER));
      expect(serverTimeMs).toBeGreaterThanOrEqual(startMs);
      expect(serverTimeMs).toBeLessThanOrEqual(Date.now());
    },
  );

  test.each(['/account', '/sync', '/goals', '/entitlement'])('GET %s is not cacheable', async (path) => {
    expect((await user.get(path)).headers.get('cache-control')).toBe('no-store');
  });

  test("an allowed origin can read the API's own headers", async () => {
    const { headers } = await user.get('/account', { origin: ALLOWED_ORIGIN });
    expect(headers.get('access-control-allow-origin')).toBe(ALLOWED_ORIGIN);
    expect(headers.get('access-control-expose-headers')).toBe('x-server-time,x-last-change,Retry-After,ETag');
  });

  test('a preflight needs no session', async () => {
    const requestHeaders = { origin: ALLOWED_ORIGIN, 'access-control-request-headers': 'authorization' };
    const { status, headers } = await api.guest.sendRequest('OPTIONS', '/goals', undefined, requestHeaders);
    expect([status, headers.get('access-control-allow-headers')]).toEqual([204, 'authorization']);
  });

  test('another origin is not allowed', async () => {
    const { headers } = await user.get('/account', { origin: 'https://other.example.test' });
    expect(headers.get('access-control-allow-origin')).toBeNull();
  });
});

describe('invalid input', () => {
  test('the error names the path of the field', async () => {
    expectError(
      await user.put('/goals', { goals: [createGoal(), createGoal({ title: ' ' })] }),
      'invalid_request',
      'goals.1.title',
    );
  });

  test.each([
    ['no body', undefined],
    ['malformed JSON', '{"goals": ['],
    ['deeply nested JSON', `{"goals": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ])('%s is refused', async (_name, body) => {
    expectError(await user.put('/goals', body), 'invalid_request');
  });

  test('a malformed path is refused', async () => {
    expectError(await user.get('/content/packs/%E0%A4'), 'invalid_request');
  });

  test('a batch over the size limit is refused', async () => {
    expectError(
      await user.put('/goals', { goals: Array(MAX_BATCH_SIZE + 1).fill(createGoal()) }),
      'invalid_request',
      'goals',
    );
  });

  test('a body over the size limit is refused', async () => {
    expectError(await user.put('/goals', { padding: 'x'.repeat(3_000_000) }), 'payload_too_large');
  });

  test('routes other than record writes have a 32 KB limit', async () => {
    expectError(await api.guest.post('/auth/login', { padding: 'x'.repeat(40_000) }), 'payload_too_large');
  });

  test('a large batch without a session answers session_expired, so that the app keeps it', async () => {
    expectError(
      await api.guest.put('/goals', { goals: Array(MAX_BATCH_SIZE).fill(createGoal()) }),
      'session_expired',
    );
  });

  test('a full batch of the longest notes is within the size limit', async () => {
    const notes = Array(MAX_BATCH_SIZE).fill(createNote({ text: '語'.repeat(MAX_NOTE_LENGTH) }));
    expect((await user.put('/notes', { notes })).status).toBe(204);
  });
});

describe('a database failure', () => {
  beforeEach(() => void api.database.close());

  test('fails the health check', async () => {
    expectError(await api.guest.get('/health'), 'internal_error');
  });

  test('is logged and not described to the client', async () => {
    expect((await user.get('/sync')).body.error.message).toBe('the server failed to handle the request');
    expect(api.logLines.join()).toContain('The database connection is not open');
  });
});

describe('logs', () => {
  test('a request is logged by its route pattern', async () => {
    await user.get('/content/packs/free');
    expect(JSON.parse(api.logLines.at(-1)!)).toEqual({
      level: 30,
      time: expect.any(Number),
      method: 'GET',
      route: '/content/packs/:id',
      status: 200,
      durationMs: expect.any(Number),
      msg: 'request',
    });
  });

  test('no credential, answer, label or user text is logged', async () => {
    await putAllRecordTypes(user);
    await user.put('/goals', '{"title": "Walk at lunch');
    const privateValues = [user.token, user.email, PASSWORD, 'free.1', 'Low on free', 'Walk at lunch'];
    expect(privateValues.filter((value) => api.logLines.join().includes(value))).toEqual([]);
  });
});
