import {
  AppStoreServerAPIClient,
  type Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import express from 'express';

import { toDateTime } from '@/core/stamps';
import { createAppStore } from '@/server/billing/appStore';
import { DAY_MS } from '@/server/durations';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { createCertificateChain, generateSigningKeys } from '@/test/server/support/appleCertificates';
import { expectError } from '@/test/server/support/expectError';
import { advanceClock, type Api, closeAfterTest, startApi } from '@/test/server/support/lifecycle';
import { putAttempt, buyPremium } from '@/test/server/support/recordFixtures';
import { startLocalServer } from '@/test/support/localServer';

const chain = createCertificateChain();
const BUNDLE_ID = 'app.tarn.test';
const SETTINGS = {
  APP_STORE_BUNDLE_ID: BUNDLE_ID,
  APP_STORE_APP_ID: 1,
  APP_STORE_PRODUCT_IDS: ['monthly'],
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_KEY_FILE: generateSigningKeys().privateKey,
  APP_STORE_ROOT_CERTIFICATE_FILES: [chain.rootCertificate],
};
const EXPIRES_AT_MS = Date.now() + 30 * DAY_MS;
const GRACE_END_MS = Date.now() + 6 * DAY_MS;
const TRANSACTION = {
  originalTransactionId: '1000',
  bundleId: BUNDLE_ID,
  productId: 'monthly',
  environment: 'Production',
  expiresDate: EXPIRES_AT_MS,
};

let api: Api;
let user: RegisteredClient;
/** What the local App Store Server API reports. */
let storeState: { httpStatus: number; status: Status; transaction: Record<string, unknown> };

function createAppStoreApi() {
  return express().get('/:environment/inApps/v1/subscriptions/1000', async (request, response) => {
    const transaction = { ...TRANSACTION, ...storeState.transaction };
    const { environment, originalTransactionId } = transaction;
    if (request.params.environment !== environment) return response.sendStatus(404);
    const lastTransaction = {
      originalTransactionId,
      status: storeState.status,
      signedTransactionInfo: await chain.signPayload(transaction),
      signedRenewalInfo: await chain.signPayload({ environment, gracePeriodExpiresDate: GRACE_END_MS }),
    };
    response.status(storeState.httpStatus).json({ data: [{ lastTransactions: [lastTransaction] }] });
  });
}

/** Apple's own verifier and API client, without OCSP and with requests sent to `url`. */
function createLocalClient(url: string, environment: Environment) {
  class LocalApiClient extends AppStoreServerAPIClient {
    protected makeFetchRequest(path: string): any {
      return fetch(`${url}/${environment}${path}`);
    }
  }
  return {
    environment,
    verifier: new SignedDataVerifier([chain.rootCertificate], false, environment, BUNDLE_ID, 1),
    api: new LocalApiClient(SETTINGS.APP_STORE_KEY_FILE, 'key', 'issuer', BUNDLE_ID, environment),
  };
}

beforeEach(async () => {
  storeState = { httpStatus: 200, status: Status.ACTIVE, transaction: {} };
  const { url } = closeAfterTest(await startLocalServer(createAppStoreApi()));
  const apple = createAppStore(SETTINGS, (_settings, environment) => createLocalClient(url, environment));
  api = await startApi({ services: { stores: { apple } } });
  user = await api.registerUser();
});

async function postTransaction(fields = {}, signer = chain) {
  return user.post('/purchases', {
    store: 'apple',
    purchaseToken: await signer.signPayload({ ...TRANSACTION, ...fields }),
  });
}

test('an active subscription grants premium until it expires', async () => {
  expect((await postTransaction()).body).toEqual({ isPremium: true, expiresAt: toDateTime(EXPIRES_AT_MS) });
});

test.each(['Production', 'Sandbox'])('a renewal in %s extends premium', async (environment) => {
  storeState.transaction = { environment };
  await postTransaction({ environment });
  storeState.transaction = { environment, expiresDate: EXPIRES_AT_MS + DAY_MS };
  expect((await user.get('/entitlement')).body.expiresAt).toBe(toDateTime(EXPIRES_AT_MS + DAY_MS));
});

test('a grace period grants premium until the grace period ends', async () => {
  storeState.status = Status.BILLING_GRACE_PERIOD;
  storeState.transaction = { expiresDate: Date.now() - DAY_MS };
  expect((await postTransaction()).body).toEqual({ isPremium: true, expiresAt: toDateTime(GRACE_END_MS) });
});

test.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)(
  'a replayed transaction grants nothing once its status is %s',
  async (statusName) => {
    storeState.status = Status[statusName];
    expect((await postTransaction()).body).toEqual({ isPremium: false });
  },
);

test('a refund ends premium', async () => {
  await postTransaction();
  storeState.transaction = { revocationDate: Date.now() };
  expect((await user.get('/entitlement')).body).toEqual({ isPremium: false });
});

test('a refund that is noticed after the paid period lets no late attempt unlock a pack', async () => {
  const { expiresAt } = (await postTransaction()).body;
  const expiresAtMs = Date.parse(expiresAt);
  storeState.transaction = { revocationDate: Date.now() };
  advanceClock(expiresAtMs - Date.now() + DAY_MS);
  await putAttempt(user, { testId: 'premium', startedAt: toDateTime(expiresAtMs - DAY_MS) });
  expectError(await user.get('/content/packs/premium'), 'premium_required');
});

test('a transaction signed under another root certificate is refused', async () => {
  expectError(await postTransaction({}, createCertificateChain()), 'invalid_purchase');
});

test('a transaction with an altered payload is refused', async () => {
  const [header, , signature] = (await chain.signPayload({ ...TRANSACTION, productId: 'other' })).split('.');
  const payload = Buffer.from(JSON.stringify(TRANSACTION)).toString('base64url');
  const purchaseToken = [header, payload, signature].join('.');
  expectError(await user.post('/purchases', { store: 'apple', purchaseToken }), 'invalid_purchase');
});

test.each([
  { bundleId: 'app.other' },
  { productId: 'other' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
])('a transaction with %j is refused', async (fields) => {
  expectError(await postTransaction(fields), 'invalid_purchase');
});

test("the dev stand-in's receipt is refused", async () => {
  expectError(await buyPremium(user), 'invalid_purchase');
});

test("a transaction with another account's appAccountToken is refused", async () => {
  storeState.transaction = { appAccountToken: (await api.registerUser()).userId };
  expectError(await postTransaction(), 'purchase_in_use');
});

test('an API failure answers unavailable, so that the app retries', async () => {
  storeState.httpStatus = 500;
  expectError(await postTransaction(), 'unavailable');
});
