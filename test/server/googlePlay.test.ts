import express from 'express';
import { OAuth2Client } from 'google-auth-library';

import { toDateTime } from '@/core/stamps';
import { createGooglePlay } from '@/server/billing/googlePlay';
import { DAY_MS } from '@/server/durations';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { type Api, closeAfterTest, startApi } from '@/test/server/support/lifecycle';
import { startLocalServer } from '@/test/support/localServer';

const SETTINGS = {
  GOOGLE_PLAY_PACKAGE_NAME: 'app.tarn.test',
  GOOGLE_PLAY_PRODUCT_IDS: ['monthly'],
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: { client_email: '', private_key: '' },
};
const SUBSCRIPTION_PATH =
  '/androidpublisher/v3/applications/app.tarn.test/purchases/subscriptionsv2/tokens/:token';
const ACCESS_TOKEN = 'access-token';
const TOKEN = 'play-token-1';
const EXPIRY_TIME = toDateTime(Date.now() + 30 * DAY_MS);

let api: Api;
let user: RegisteredClient;
/** What the local Google Play API answers for each purchase token: a subscription or an HTTP status. */
let responsesByToken: Map<string, object | number>;

function createGooglePlayApi() {
  return express().get(SUBSCRIPTION_PATH, (request, response) => {
    const isAuthorized = request.headers.authorization === `Bearer ${ACCESS_TOKEN}`;
    const reply = isAuthorized ? (responsesByToken.get(request.params.token) ?? 400) : 401;
    if (typeof reply === 'number') response.status(reply).json({ error: { code: reply } });
    else response.json(reply);
  });
}

beforeEach(async () => {
  responsesByToken = new Map();
  const { url } = closeAfterTest(await startLocalServer(createGooglePlayApi()));
  const auth = new OAuth2Client({ credentials: { access_token: ACCESS_TOKEN } });
  api = await startApi({
    services: { stores: { google: createGooglePlay(SETTINGS, { apiOrigin: url, auth }) } },
  });
  user = await api.registerUser();
});

function setSubscription({
  token = TOKEN,
  state = 'ACTIVE',
  productId = 'monthly',
  expiryTime = EXPIRY_TIME,
  ...fields
}) {
  responsesByToken.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [{ productId, expiryTime }],
    ...fields,
  });
}

const postToken = (purchaseToken = TOKEN, client = user) =>
  client.post('/purchases', { store: 'google', purchaseToken });
const getEntitlement = async () => (await user.get('/entitlement')).body;

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'state %s grants premium until expiry',
  async (state) => {
    setSubscription({ state });
    expect((await postToken()).body).toEqual({ isPremium: true, expiresAt: EXPIRY_TIME });
  },
);

test.each(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED', 'PENDING_PURCHASE_CANCELED', 'UNSPECIFIED'])(
  'state %s grants nothing',
  async (state) => {
    setSubscription({ state });
    expect((await postToken()).body).toEqual({ isPremium: false });
  },
);

test('a cancelled subscription past its expiry grants nothing', async () => {
  setSubscription({ state: 'CANCELED', expiryTime: '2020-01-01T00:00:00.123456789Z' });
  expect((await postToken()).body).toEqual({ isPremium: false });
});

test('a recovery from account hold is picked up', async () => {
  setSubscription({ state: 'ON_HOLD' });
  await postToken();
  setSubscription({ state: 'ACTIVE' });
  expect((await getEntitlement()).isPremium).toBe(true);
});

test('a refund that revokes the subscription ends premium', async () => {
  setSubscription({ state: 'ACTIVE' });
  await postToken();
  setSubscription({ state: 'EXPIRED' });
  expect(await getEntitlement()).toEqual({ isPremium: false });
});

test('a token that Google no longer keeps grants nothing', async () => {
  responsesByToken.set(TOKEN, 410);
  expect((await postToken()).body).toEqual({ isPremium: false });
});

test.each([
  'forged-token',
  `dev-receipt:purchase-1:${Date.now() + DAY_MS}`,
  `${TOKEN}?alias`,
  `x/../${TOKEN}`,
])('the unknown token %s is refused', async (purchaseToken) => {
  setSubscription({ state: 'ACTIVE' });
  expectError(await postToken(purchaseToken), 'invalid_purchase');
});

test('a subscription to another product is refused', async () => {
  setSubscription({ productId: 'other' });
  expectError(await postToken(), 'invalid_purchase');
});

test("a subscription with another account's id is refused", async () => {
  const { userId } = await api.registerUser();
  setSubscription({ externalAccountIdentifiers: { obfuscatedExternalAccountId: userId } });
  expectError(await postToken(), 'purchase_in_use');
});

describe('a plan change', () => {
  beforeEach(async () => {
    setSubscription({ state: 'ACTIVE' });
    await postToken();
  });

  test('retires the linked token once it is paid', async () => {
    setSubscription({ token: 'play-token-2', linkedPurchaseToken: TOKEN });
    await postToken('play-token-2', await api.registerUser());
    expect(await getEntitlement()).toEqual({ isPremium: false });
  });

  test('leaves the linked token in force while it is pending', async () => {
    setSubscription({ token: 'play-token-2', state: 'PENDING', linkedPurchaseToken: TOKEN });
    expect((await postToken('play-token-2')).body.isPremium).toBe(true);
  });
});

test.each([401, 429, 500])("Google's status %d answers unavailable", async (status) => {
  responsesByToken.set(TOKEN, status);
  expectError(await postToken(), 'unavailable');
});

test('a failure is logged without the purchase token', async () => {
  responsesByToken.set(TOKEN, 500);
  await postToken();
  expect(api.logLines.join()).toContain('Google Play answered status 500');
  expect(api.logLines.join()).not.toContain(TOKEN);
});
