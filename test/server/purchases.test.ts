import { toDateTime } from '@/core/stamps';
import type { Subscription } from '@/server/billing/store';
import { DAY_MS, HOUR_MS } from '@/server/durations';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { advanceClock, type Api, startApi } from '@/test/server/support/lifecycle';
import { createCompletion, putAttempt } from '@/test/server/support/recordFixtures';

const PURCHASE = { store: 'apple', purchaseToken: 'token' };

let api: Api;
let user: RegisteredClient;
let expiresAtMs: number;
let subscription: Subscription;
let queryStore: jest.Mock;

beforeEach(async () => {
  expiresAtMs = Date.now() + 30 * DAY_MS;
  subscription = { purchaseId: 'purchase-1', lookupKey: 'key-1', entitledUntilMs: expiresAtMs };
  queryStore = jest.fn(async () => subscription);
  api = await startApi({
    services: { stores: { apple: { verifyPurchase: queryStore, fetchSubscription: queryStore } } },
  });
  user = await api.registerUser();
});

const getUser = async (client = user) => (await client.get('/account')).body.user;

test('a user without a purchase has no entitlement', async () => {
  expect((await user.get('/entitlement')).body).toEqual({ isPremium: false });
});

test('a verified purchase shows in the account', async () => {
  await user.post('/purchases', PURCHASE);
  expect(await getUser()).toMatchObject({ isPremium: true, premiumExpiresAt: toDateTime(expiresAtMs) });
});

test('a repeated purchase returns the same entitlement', async () => {
  await user.post('/purchases', PURCHASE);
  expect((await user.post('/purchases', PURCHASE)).body).toEqual({
    isPremium: true,
    expiresAt: toDateTime(expiresAtMs),
  });
});

test('an account that is deleted during verification answers account_deleted', async () => {
  queryStore.mockImplementationOnce(async () => {
    await user.delete('/account');
    return subscription;
  });
  expectError(await user.post('/purchases', PURCHASE), 'account_deleted');
});

describe('ownership', () => {
  test("another account's purchase grants nothing", async () => {
    await (await api.registerUser()).post('/purchases', PURCHASE);
    expectError(await user.post('/purchases', PURCHASE), 'purchase_in_use');
    expect((await getUser()).isPremium).toBe(false);
  });

  test('a purchase is refused when the store names another account as its buyer', async () => {
    subscription.buyerId = (await api.registerUser()).userId.toUpperCase();
    expectError(await user.post('/purchases', PURCHASE), 'purchase_in_use');
  });

  test("a purchase can move once its buyer's account is deleted", async () => {
    const buyer = await api.registerUser();
    subscription.buyerId = buyer.userId;
    await buyer.post('/purchases', PURCHASE);
    await buyer.delete('/account');
    expect((await user.post('/purchases', PURCHASE)).body.isPremium).toBe(true);
  });

  test('a subscription that is bought again from another account moves to that account', async () => {
    const previousOwner = await api.registerUser();
    await previousOwner.post('/purchases', PURCHASE);
    subscription.buyerId = user.userId;
    expect((await user.post('/purchases', PURCHASE)).body.isPremium).toBe(true);
    expect((await getUser(previousOwner)).isPremium).toBe(false);
  });
});

describe('refresh', () => {
  beforeEach(async () => {
    await user.post('/purchases', PURCHASE);
    queryStore.mockClear();
  });

  test('GET /entitlement picks up a refund at once', async () => {
    subscription.entitledUntilMs = undefined;
    expect((await user.get('/entitlement')).body).toEqual({ isPremium: false });
  });

  test('other routes do not call the store within an hour of a check', async () => {
    await getUser();
    expect(queryStore).not.toHaveBeenCalled();
  });

  test('a new attempt makes a due store call', async () => {
    advanceClock(HOUR_MS);
    await putAttempt(user);
    expect(queryStore).toHaveBeenCalledTimes(1);
  });

  test('completing a stored attempt does not call the store', async () => {
    await putAttempt(user);
    advanceClock(HOUR_MS);
    expect((await user.post('/results', createCompletion())).status).toBe(200);
    expect(queryStore).not.toHaveBeenCalled();
  });

  test('other routes pick up a refund after an hour', async () => {
    subscription.entitledUntilMs = undefined;
    advanceClock(HOUR_MS);
    expectError(await user.get('/content/packs/premium'), 'premium_required');
  });

  test('a renewal is picked up when the stored period ends', async () => {
    advanceClock(30 * DAY_MS - HOUR_MS / 2);
    await getUser();
    subscription.entitledUntilMs = expiresAtMs + 30 * DAY_MS;
    advanceClock(HOUR_MS / 2);
    expect((await getUser()).premiumExpiresAt).toBe(toDateTime(expiresAtMs + 30 * DAY_MS));
  });

  test('premium ends when the period ends without a renewal', async () => {
    advanceClock(31 * DAY_MS);
    expect((await getUser()).isPremium).toBe(false);
  });

  test('a failed store call does not downgrade', async () => {
    queryStore.mockRejectedValue(new Error('outage'));
    expect((await user.get('/entitlement')).body).toEqual({
      isPremium: true,
      expiresAt: toDateTime(expiresAtMs),
    });
  });

  test('a store call that times out does not downgrade', async () => {
    queryStore.mockReturnValue(new Promise(() => {}));
    expect((await user.get('/entitlement')).body.isPremium).toBe(true);
  });

  test('a failed store call is not repeated on the next request', async () => {
    queryStore.mockRejectedValue(new Error('outage'));
    advanceClock(HOUR_MS);
    await getUser();
    await getUser();
    expect(queryStore).toHaveBeenCalledTimes(1);
  });

  test('a slow check does not overwrite a later one', async () => {
    queryStore.mockImplementationOnce(async () => {
      advanceClock(1000);
      await user.post('/purchases', PURCHASE);
      return { ...subscription, entitledUntilMs: undefined };
    });
    expect((await user.get('/entitlement')).body.isPremium).toBe(true);
  });
});
