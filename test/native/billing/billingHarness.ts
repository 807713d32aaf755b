import { setImmediate as flushPromises } from 'node:timers/promises';

import * as expoIap from 'expo-iap';
import { Platform } from 'react-native';

import { createBillingService } from '@/lib/billing/billingService';
import {
  createAppleProduct,
  createGoogleProduct,
  createPurchase,
  PRODUCT_ID,
} from '@/test/native/billing/storeFixtures';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

export const iap = jest.mocked(expoIap);
export const USER_ID = '3f2b8c1e-5d47-4a90-b6c3-7e1f0a9d2c58';

export async function emitPurchase(purchase = createPurchase()) {
  iap.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
  await flushPromises();
}

export function createStoreError(code: expoIap.ErrorCode) {
  return Object.assign(new Error(code), { code });
}

export function emitError(code: expoIap.ErrorCode) {
  iap.purchaseErrorListener.mock.lastCall?.[0](createStoreError(code));
}

/** Makes the store answer a purchase request with `emitEvent`, after requestPurchase has resolved. */
export function respondToRequest(emitEvent: () => unknown) {
  iap.requestPurchase.mockImplementation(async () => {
    setTimeout(emitEvent);
    return [];
  });
}

/** By default the store sells one plan, owns nothing and completes a purchase, which the server accepts. */
export function createHarness() {
  Object.values(iap)
    .filter(jest.isMockFunction)
    .forEach((mockFunction) => mockFunction.mockReset());
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([Platform.OS === 'ios' ? createAppleProduct() : createGoogleProduct()]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  iap.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
  respondToRequest(() => emitPurchase());

  const backend = {
    getUserId: jest.fn().mockReturnValue(USER_ID),
    submitPurchase: jest.fn().mockResolvedValue({ isPremium: true }),
    fetchEntitlement: jest.fn(),
    reportError: jest.fn(),
  };
  const billing = createBillingService({ backend, productIds: [PRODUCT_ID] });
  const buyPlan = async () => billing.buy((await billing.getPlans())[0].id);
  return { backend, billing, buyPlan };
}
