import { sessionSchema } from '@/core/schemas/account';
import { DAY_MS } from '@/server/durations';
import { createClient, PASSWORD } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { advanceClock, type Api, startApi } from '@/test/server/support/lifecycle';

const EMAIL = 'person@example.test';

let api: Api;
beforeEach(async () => {
  api = await startApi();
});

const register = (email: string, password = PASSWORD) =>
  api.guest.post('/auth/register', { email, password });
const logIn = (email: string, password = PASSWORD) => api.guest.post('/auth/login', { email, password });

describe('registration', () => {
  test('returns a token and a free user', async () => {
    const { user } = sessionSchema.parse((await register(EMAIL)).body);
    expect(user).toMatchObject({ email: EMAIL, isPremium: false, locale: 'en' });
  });

  test('refuses an address in use, whatever its case or surrounding spaces', async () => {
    await register(EMAIL);
    expectError(await register('  Person@Example.TEST '), 'email_in_use');
  });

  test('creates one account from concurrent requests', async () => {
    const responses = await Promise.all([register(EMAIL), register(EMAIL)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('names the field of a short password', async () => {
    expectError(await register(EMAIL, 'short'), 'invalid_request', 'password');
  });

  test('ignores a claim of premium in the body', async () => {
    const { body } = await api.guest.post('/auth/register', {
      email: EMAIL,
      password: PASSWORD,
      isPremium: true,
    });
    expect(body.user.isPremium).toBe(false);
  });

  test('stores the password as an Argon2id hash', async () => {
    await register(EMAIL);
    expect(api.database.prepare('SELECT password_hash FROM users').pluck().get()).toMatch(
      /^\$argon2id\$v=19\$m=19456,t=2/,
    );
  });
});

describe('login', () => {
  test('matches the address whatever its case or surrounding spaces', async () => {
    const { userId } = await api.registerUser(EMAIL);
    expect((await logIn(' PERSON@example.test ')).body.user.id).toBe(userId);
  });

  test('refuses a wrong password', async () => {
    await register(EMAIL);
    expectError(await logIn(EMAIL, 'wrong password'), 'invalid_credentials');
  });

  test('answers an unknown address exactly as a wrong password', async () => {
    await register(EMAIL);
    expect((await logIn('unknown@example.test')).body).toEqual((await logIn(EMAIL, 'wrong password')).body);
  });

  test('accepts a password whose accents are encoded differently', async () => {
    await register(EMAIL, 'crème brûlée'.normalize('NFC'));
    expect((await logIn(EMAIL, 'crème brûlée'.normalize('NFD'))).status).toBe(200);
  });
});

describe('sessions', () => {
  test('a token is not stored in the database', async () => {
    const { token } = await api.registerUser();
    expect(api.database.serialize().includes(token)).toBe(false);
  });

  test.each([
    ['missing', undefined],
    ['unknown', 'not-a-token'],
  ])('a token that is %s answers session_expired', async (_name, token) => {
    expectError(await createClient(api.url, token).get('/account'), 'session_expired');
  });

  test('a session expires after 90 days without use', async () => {
    const user = await api.registerUser();
    advanceClock(91 * DAY_MS);
    expectError(await user.get('/account'), 'session_expired');
  });

  test('use renews a session', async () => {
    const user = await api.registerUser();
    advanceClock(60 * DAY_MS);
    await user.get('/account');
    advanceClock(60 * DAY_MS);
    expect((await user.get('/account')).status).toBe(200);
  });

  test('logout revokes its own session only', async () => {
    const firstDevice = await api.registerUser(EMAIL);
    const secondDevice = createClient(api.url, (await logIn(EMAIL)).body.token);

    expect((await firstDevice.post('/auth/logout')).status).toBe(204);

    expectError(await firstDevice.get('/account'), 'session_expired');
    expect((await secondDevice.get('/account')).status).toBe(200);
  });
});
