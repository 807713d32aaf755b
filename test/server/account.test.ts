import { saveIdentity } from '@/server/accounts/identities';
import { DAY_MS } from '@/server/durations';
import { createClient, PASSWORD, type RegisteredClient } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { advanceClock, type Api, startApi } from '@/test/server/support/lifecycle';
import { buyPremium, putAllRecordTypes } from '@/test/server/support/recordFixtures';

let api: Api;
let user: RegisteredClient;
beforeEach(async () => {
  api = await startApi();
  user = await api.registerUser();
});

const logIn = () => api.guest.post('/auth/login', { email: user.email, password: PASSWORD });

function countRowsByTable() {
  const tables = api.database.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
  return Object.fromEntries(
    tables.map((table) => [table, api.database.prepare(`SELECT count(*) FROM ${table}`).pluck().get()]),
  );
}

describe('profile', () => {
  test('stores a display name as plain text', async () => {
    const displayName = "Zoë'); DROP TABLE users; --";
    await user.patch('/account', { displayName });
    expect((await user.get('/account')).body.user.displayName).toBe(displayName);
  });

  test('removes the display name when it is blank', async () => {
    await user.patch('/account', { displayName: 'Name' });
    expect((await user.patch('/account', { displayName: ' ' })).body.user).not.toHaveProperty('displayName');
  });
});

describe('deletion', () => {
  test('removes every row of the account except its ownerless session', async () => {
    await putAllRecordTypes(user);
    const rowCounts = countRowsByTable();
    const deletedUser = await api.registerUser();
    await putAllRecordTypes(deletedUser);
    await buyPremium(deletedUser);
    await api.guest.post('/auth/password-reset', { email: deletedUser.email });

    expect((await deletedUser.delete('/account')).status).toBe(204);

    expect(countRowsByTable()).toEqual({ ...rowCounts, sessions: rowCounts.sessions + 1 });
  });

  test('leaves no trace of the account in the database pages', async () => {
    await putAllRecordTypes(user);
    await user.delete('/account');
    const bytes = api.database.serialize();
    expect([user.email, user.userId, 'Walk at lunch'].filter((text) => bytes.includes(text))).toEqual([]);
  });

  test('logs a refresh token that cannot be revoked because its provider is not configured', async () => {
    const { database, logLines, registerUser } = await startApi({ services: { identityProviders: {} } });
    const appleUser = await registerUser();
    saveIdentity(database, {
      provider: 'apple',
      subject: 'subject-1',
      userId: appleUser.userId,
      refreshToken: 'token-1',
    });
    await appleUser.delete('/account');
    expect(logLines.join()).toContain('refresh token revocation failed');
  });

  test('makes login fail', async () => {
    await user.delete('/account');
    expectError(await logIn(), 'invalid_credentials');
  });

  test.each(['/sync', '/content/catalogue'])('tells another device on GET %s', async (path) => {
    const otherDevice = createClient(api.url, (await logIn()).body.token);
    await user.delete('/account');
    expectError(await otherDevice.get(path), 'account_deleted');
  });

  test('tells a device whose session had already expired', async () => {
    advanceClock(91 * DAY_MS);
    await createClient(api.url, (await logIn()).body.token).delete('/account');
    expectError(await user.get('/sync'), 'account_deleted');
  });

  test('frees the address for a new, empty account', async () => {
    await putAllRecordTypes(user);
    await user.delete('/account');
    const newUser = await api.registerUser(user.email);
    expect(await newUser.pullChanges()).toMatchObject({ attempts: [], results: [], goals: [], notes: [] });
  });
});
