import { MINUTE_MS } from '@/server/durations';
import { RATE_LIMITS } from '@/server/http/rateLimits';
import { createClient, PASSWORD } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { type Api, startApi } from '@/test/server/support/lifecycle';
import { createAnswer, putAttempt } from '@/test/server/support/recordFixtures';

const ONE_PER_MINUTE = { limit: 1, windowMs: MINUTE_MS };
const BEHIND_PROXY = { TRUSTED_PROXY_COUNT: '1' };
const FIRST_ADDRESS = { 'x-forwarded-for': '192.0.2.1' };
const SECOND_ADDRESS = { 'x-forwarded-for': '192.0.2.2' };

async function collectStatuses(requestCount: number, sendRequest: () => Promise<{ status: number }>) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) statuses.push((await sendRequest()).status);
  return statuses;
}

test('a request past the limit gets rate_limited and Retry-After', async () => {
  const user = await (await startApi({ rateLimits: { requestsPerUser: ONE_PER_MINUTE } })).registerUser();
  await user.get('/sync');
  const response = await user.get('/sync');
  expectError(response, 'rate_limited');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('signed-in users behind one address have separate limits', async () => {
  const api = await startApi({ rateLimits: { requestsPerUser: ONE_PER_MINUTE } });
  const [firstUser, secondUser] = [await api.registerUser(), await api.registerUser()];
  await collectStatuses(2, () => firstUser.get('/sync'));
  expect((await secondUser.get('/sync')).status).toBe(200);
});

describe('the limit by address', () => {
  const rateLimits = { anonymousRequestsPerAddress: ONE_PER_MINUTE };

  test('covers requests with invalid tokens', async () => {
    const { url } = await startApi({ rateLimits });
    await createClient(url, 'first-token').get('/sync');
    expectError(await createClient(url, 'second-token').get('/sync'), 'rate_limited');
  });

  test('ignores X-Forwarded-For by default', async () => {
    const { guest } = await startApi({ rateLimits });
    await guest.get('/content/catalogue', FIRST_ADDRESS);
    expectError(await guest.get('/content/catalogue', SECOND_ADDRESS), 'rate_limited');
  });

  test('uses X-Forwarded-For behind a trusted proxy', async () => {
    const { guest } = await startApi({ rateLimits, environment: BEHIND_PROXY });
    await guest.get('/content/catalogue', FIRST_ADDRESS);
    expect((await guest.get('/content/catalogue', SECOND_ADDRESS)).status).toBe(200);
  });
});

describe('the release limits', () => {
  let api: Api;
  beforeEach(async () => {
    api = await startApi({ rateLimits: RATE_LIMITS, environment: BEHIND_PROXY });
  });

  const logIn = (email: string, password: string, headers = FIRST_ADDRESS) =>
    api.guest.post('/auth/login', { email, password }, headers);

  test('refuse the eleventh wrong password', async () => {
    const { email } = await api.registerUser();
    expect(await collectStatuses(11, () => logIn(email, 'wrong'))).toEqual([...Array(10).fill(401), 429]);
  });

  test('let the owner log in while another address guesses the password', async () => {
    const { email } = await api.registerUser();
    await collectStatuses(RATE_LIMITS.failedLoginsPerEmail.limit + 1, () => logIn(email, 'wrong'));
    expect((await logIn(email, PASSWORD, SECOND_ADDRESS)).status).toBe(200);
  });

  test('do not count successful logins as guesses', async () => {
    const { email } = await api.registerUser();
    expect(await collectStatuses(11, () => logIn(email, PASSWORD))).toEqual(Array(11).fill(200));
  });

  test('send at most five reset mails an hour for one e-mail and IP address', async () => {
    const { email } = await api.registerUser();
    await collectStatuses(6, () => api.guest.post('/auth/password-reset', { email }));
    expect(api.sentMail).toHaveLength(5);
  });

  test('let 200 people sign in from one address', async () => {
    let personCount = 0;
    const statuses = await collectStatuses(200, () =>
      api.guest.post('/auth/platform', {
        provider: 'google',
        idToken: `dev:person-${personCount++}@example.test`,
      }),
    );
    expect(statuses).toEqual(Array(200).fill(200));
  });

  test('allow a minute of answers at two a second, each with a pull', async () => {
    const user = await api.registerUser();
    await putAttempt(user);
    const statuses = await collectStatuses(120, async () => {
      await user.pullChanges();
      return user.put('/answers', { answers: [createAnswer()] });
    });
    expect(statuses).toEqual(Array(120).fill(204));
  });
});
