import express from 'express';
import { exportJWK, generateKeyPair, importSPKI, jwtVerify, SignJWT, UnsecuredJWT } from 'jose';

import { createAppleSignIn } from '@/server/identity/appleSignIn';
import { createGoogleSignIn } from '@/server/identity/googleSignIn';
import { createClient } from '@/test/server/support/apiClient';
import { generateSigningKeys } from '@/test/server/support/appleCertificates';
import { expectError } from '@/test/server/support/expectError';
import { type Api, closeAfterTest, startApi } from '@/test/server/support/lifecycle';
import { startLocalServer } from '@/test/support/localServer';

const EMAIL = 'person@example.test';
const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.tarn.test' },
  google: { iss: 'https://accounts.google.com', aud: 'web-client' },
};
type Provider = keyof typeof CLAIMS;

const providerKeys = generateKeyPair('RS256');
const appleDeveloperKeys = generateSigningKeys();

let api: Api;
let failingPath: string | undefined;
let revocations: Record<string, string>[];

function createProviderApp() {
  return express()
    .use((request, response, next) => (request.path === failingPath ? response.sendStatus(500) : next()))
    .use(express.urlencoded())
    .get('/auth/keys', async (_request, response) => {
      response.json({ keys: [{ ...(await exportJWK((await providerKeys).publicKey)), kid: 'key-1' }] });
    })
    .post('/auth/token', (request, response) =>
      response.json({ refresh_token: `refresh-for-${request.body.code}` }),
    )
    .post('/auth/revoke', (request, response) => {
      revocations.push(request.body);
      response.end();
    });
}

beforeEach(async () => {
  failingPath = undefined;
  revocations = [];
  const { url } = closeAfterTest(await startLocalServer(createProviderApp()));
  const appleSettings = {
    APPLE_SIGN_IN_CLIENT_ID: CLAIMS.apple.aud,
    APPLE_SIGN_IN_TEAM_ID: 'TEAM',
    APPLE_SIGN_IN_KEY_ID: 'KEY',
    APPLE_SIGN_IN_KEY_FILE: appleDeveloperKeys.privateKey,
  };
  const identityProviders = {
    apple: createAppleSignIn(appleSettings, url),
    google: createGoogleSignIn(
      { GOOGLE_SIGN_IN_CLIENT_IDS: ['ios-client', 'web-client'] },
      `${url}/auth/keys`,
    ),
  };
  api = await startApi({ services: { identityProviders } });
});

function createClaims(provider: Provider, claims = {}) {
  const exp = Math.floor(Date.now() / 1000) + 600;
  return { ...CLAIMS[provider], sub: 'subject-1', email: EMAIL, email_verified: true, exp, ...claims };
}

async function signIdToken(provider: Provider, claims = {}, keys = providerKeys) {
  return new SignJWT(createClaims(provider, claims))
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign((await keys).privateKey);
}

const postIdToken = (provider: Provider, idToken: string, fields = {}) =>
  api.guest.post('/auth/platform', { provider, idToken, ...fields });
const logIn = async (provider: Provider, claims = {}, fields = {}) =>
  postIdToken(provider, await signIdToken(provider, claims), fields);

describe.each(['apple', 'google'] as const)('%s ID token', (provider) => {
  test('creates an account at the first sign-in', async () => {
    const { body } = await logIn(provider, {}, { displayName: 'Name' });
    expect(body.user).toMatchObject({ email: EMAIL, displayName: 'Name' });
  });

  test('finds the account by subject after the address changes', async () => {
    const { body } = await logIn(provider);
    expect((await logIn(provider, { email: 'changed@example.test' })).body.user.id).toBe(body.user.id);
  });

  test.each([
    ['another issuer', { iss: 'https://example.test' }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('is refused with %s', async (_name, claims) => {
    expectError(await logIn(provider, claims), 'invalid_credentials');
  });

  test('is refused when signed with another key', async () => {
    const idToken = await signIdToken(provider, {}, generateKeyPair('RS256'));
    expectError(await postIdToken(provider, idToken), 'invalid_credentials');
  });

  test('is refused when unsigned', async () => {
    expectError(
      await postIdToken(provider, new UnsecuredJWT(createClaims(provider)).encode()),
      'invalid_credentials',
    );
  });

  test("is refused when it is the dev stand-in's", async () => {
    expectError(await postIdToken(provider, `dev:${EMAIL}`), 'invalid_credentials');
  });
});

test("Google's issuer is accepted without its scheme", async () => {
  expect((await logIn('google', { iss: 'accounts.google.com' })).status).toBe(200);
});

test('an unreachable key set answers unavailable', async () => {
  failingPath = '/auth/keys';
  expectError(await logIn('google'), 'unavailable');
});

describe('account linking', () => {
  test('links two providers that both verified the address', async () => {
    const { body } = await logIn('google');
    expect((await logIn('apple', { email_verified: 'true' })).body.user.id).toBe(body.user.id);
  });

  test.each([false, 'false', undefined])(
    'ignores the address when email_verified is %p',
    async (isVerified) => {
      const existingUser = (await logIn('google')).body.user;
      const { user } = (await logIn('apple', { email_verified: isVerified })).body;
      expect(user.id).not.toBe(existingUser.id);
      expect(user.email).toBe('');
    },
  );

  test('does not link to a password account, whose address is unverified', async () => {
    await api.registerUser(EMAIL);
    expectError(await logIn('google'), 'email_in_use');
  });
});

describe("Apple's refresh token", () => {
  async function logInAndDeleteAccount() {
    const { body } = await logIn('apple', {}, { authorizationCode: 'code-1' });
    return createClient(api.url, body.token).delete('/account');
  }

  test('is revoked when the account is deleted', async () => {
    await logInAndDeleteAccount();
    expect(revocations).toMatchObject([
      { token: 'refresh-for-code-1', token_type_hint: 'refresh_token', client_id: CLAIMS.apple.aud },
    ]);
  });

  test("is revoked with a client secret signed by the developer's key", async () => {
    await logInAndDeleteAccount();
    const publicKey = await importSPKI(appleDeveloperKeys.publicKey, 'ES256');
    expect(await jwtVerify(revocations[0].client_secret, publicKey)).toMatchObject({
      protectedHeader: { kid: 'KEY' },
      payload: { iss: 'TEAM', sub: CLAIMS.apple.aud, aud: CLAIMS.apple.iss },
    });
  });

  test('has a failed revocation logged', async () => {
    failingPath = '/auth/revoke';
    await logInAndDeleteAccount();
    expect(api.logLines.join()).toContain('refresh token revocation failed');
  });

  test.each(['/auth/token', '/auth/revoke'])(
    'blocks neither sign-in nor deletion when %s fails',
    async (path) => {
      failingPath = path;
      expect((await logInAndDeleteAccount()).status).toBe(204);
    },
  );
});
