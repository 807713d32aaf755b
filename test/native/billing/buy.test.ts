import { Platform } from 'react-native';

import { ApiError } from '@/lib/api/ApiError';
import { delay } from '@/lib/delay';
import {
  createHarness,
  createStoreError,
  emitError,
  emitPurchase,
  iap,
  respondToRequest,
  USER_ID,
} from '@/test/native/billing/billingHarness';
import { createPurchase, PRODUCT_ID } from '@/test/native/billing/storeFixtures';

const { ErrorCode } = iap;

test('the request binds the purchase to the account', async () => {
  await createHarness().buyPlan();
  const subscriptionOffers = [{ sku: PRODUCT_ID, offerToken: 'yearly-offer-token' }];
  const request = Platform.select({
    ios: { apple: { sku: PRODUCT_ID, appAccountToken: USER_ID } },
    android: { google: { skus: [PRODUCT_ID], subscriptionOffers, obfuscatedAccountId: USER_ID } },
  });
  expect(iap.requestPurchase).toHaveBeenCalledWith({ type: 'subs', request });
});

test('a completed purchase is submitted once, with its store and token', async () => {
  const { backend, buyPlan } = createHarness();
  expect(await buyPlan()).toBe('active');
  const store = Platform.select({ ios: 'apple', android: 'google' });
  expect(backend.submitPurchase.mock.calls).toEqual([[{ store, purchaseToken: 'purchase-token' }]]);
});

test('the transaction is finished only after the server has accepted it', async () => {
  const { backend, buyPlan } = createHarness();
  const events: string[] = [];
  backend.submitPurchase.mockImplementation(async () => {
    await delay(1);
    events.push('accepted');
    return { isPremium: true };
  });
  iap.finishTransaction.mockImplementation(async () => void events.push('finished'));
  await buyPlan();
  expect(events).toEqual(['accepted', 'finished']);
  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: createPurchase(), isConsumable: false });
});

test.each(['offline', 'unavailable', 'invalid_purchase', 'purchase_in_use'] as const)(
  'the transaction stays unfinished after the API error %s',
  async (code) => {
    const { backend, buyPlan } = createHarness();
    backend.submitPurchase.mockRejectedValue(new ApiError(code));
    await expect(buyPlan()).rejects.toMatchObject({ code });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  },
);

test('a purchase that the server finds expired is inactive', async () => {
  const { backend, buyPlan } = createHarness();
  backend.submitPurchase.mockResolvedValue({ isPremium: false });
  expect(await buyPlan()).toBe('inactive');
});

test('an accepted purchase is active even if finishing it fails', async () => {
  const { buyPlan } = createHarness();
  iap.finishTransaction.mockRejectedValue(createStoreError(ErrorCode.ServiceError));
  expect(await buyPlan()).toBe('active');
});

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
])('the error event %s gives the outcome %s', async (code, expectedOutcome) => {
  const { buyPlan } = createHarness();
  respondToRequest(() => emitError(code));
  expect(await buyPlan()).toBe(expectedOutcome);
});

test('a cancellation that rejects requestPurchase is not an error', async () => {
  const { buyPlan } = createHarness();
  iap.requestPurchase.mockRejectedValue(createStoreError(ErrorCode.UserCancelled));
  expect(await buyPlan()).toBe('cancelled');
});

test('any other store error rejects', async () => {
  const { buyPlan } = createHarness();
  respondToRequest(() => emitError(ErrorCode.BillingUnavailable));
  await expect(buyPlan()).rejects.toMatchObject({ code: ErrorCode.BillingUnavailable });
});

test('a pending purchase is neither submitted nor finished', async () => {
  const { backend, buyPlan } = createHarness();
  respondToRequest(() => emitPurchase(createPurchase({ purchaseState: 'pending' })));
  expect(await buyPlan()).toBe('pending');
  expect(backend.submitPurchase).not.toHaveBeenCalled();
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

test('a pending purchase is finished when its payment arrives', async () => {
  const { buyPlan } = createHarness();
  respondToRequest(() => emitPurchase(createPurchase({ purchaseState: 'pending' })));
  await buyPlan();
  await emitPurchase();
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test('a subscription that the store account owns is used instead of a new payment', async () => {
  const { buyPlan } = createHarness();
  iap.getAvailablePurchases.mockResolvedValue([createPurchase({ productId: 'premium.monthly' })]);
  expect(await buyPlan()).toBe('active');
  expect(iap.requestPurchase).not.toHaveBeenCalled();
});

test('the already-owned error submits the owned purchase', async () => {
  const { buyPlan } = createHarness();
  iap.getAvailablePurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([createPurchase()]);
  respondToRequest(() => emitError(ErrorCode.AlreadyOwned));
  expect(await buyPlan()).toBe('active');
});
