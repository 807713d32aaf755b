import { ApiError } from '@/lib/api/ApiError';
import { createHarness, createStoreError, emitPurchase, iap } from '@/test/native/billing/billingHarness';
import { createPurchase } from '@/test/native/billing/storeFixtures';

const { ErrorCode } = iap;

describe('restore', () => {
  test('submits the purchases that the store lists after synchronising', async () => {
    const { billing } = createHarness();
    iap.restorePurchases.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([createPurchase()]);
    });
    expect(await billing.restore()).toBe('active');
  });

  test('is inactive when the store account owns nothing', async () => {
    expect(await createHarness().billing.restore()).toBe('inactive');
  });

  test('is cancelled when the store’s sign-in prompt is dismissed', async () => {
    const { billing } = createHarness();
    iap.restorePurchases.mockRejectedValue(createStoreError(ErrorCode.UserCancelled));
    expect(await billing.restore()).toBe('cancelled');
  });
});

describe('syncPurchases', () => {
  test('finishes a transaction that is redelivered while connecting', async () => {
    const { billing } = createHarness();
    iap.initConnection.mockImplementation(() => emitPurchase().then(() => true));
    await billing.syncPurchases?.();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('holds a redelivered transaction until there is a session', async () => {
    const { backend, billing } = createHarness();
    await billing.syncPurchases?.();
    backend.getUserId.mockReturnValueOnce(undefined);
    await emitPurchase();
    expect(backend.submitPurchase).not.toHaveBeenCalled();
    await billing.syncPurchases?.();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('retries a purchase whose submission failed', async () => {
    const { backend, billing, buyPlan } = createHarness();
    backend.submitPurchase.mockRejectedValueOnce(new ApiError('offline'));
    await expect(buyPlan()).rejects.toThrow(ApiError);
    await billing.syncPurchases?.();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('retries a transaction that failed to finish', async () => {
    const { billing, buyPlan } = createHarness();
    iap.finishTransaction.mockRejectedValueOnce(createStoreError(ErrorCode.ServiceError));
    await buyPlan();
    await billing.syncPurchases?.();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test('acknowledges a Google Play purchase that completed while the app was closed', async () => {
    const { billing } = createHarness();
    iap.getAvailablePurchases.mockResolvedValue([createPurchase({ isAcknowledgedAndroid: false })]);
    await billing.syncPurchases?.();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('does not submit a finished purchase again', async () => {
    const { backend, billing, buyPlan } = createHarness();
    await buyPlan();
    iap.getAvailablePurchases.mockResolvedValue([createPurchase({ isAcknowledgedAndroid: true })]);
    await billing.syncPurchases?.();
    expect(backend.submitPurchase).toHaveBeenCalledTimes(1);
  });

  test('submits duplicate events for one transaction once', async () => {
    const { backend, billing } = createHarness();
    await billing.syncPurchases?.();
    await Promise.all([emitPurchase(), emitPurchase()]);
    expect(backend.submitPurchase).toHaveBeenCalledTimes(1);
  });

  test('connects once across calls', async () => {
    const { billing } = createHarness();
    await Promise.all([billing.syncPurchases?.(), billing.getPlans()]);
    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  test('connects again after a failed connection', async () => {
    const { billing } = createHarness();
    iap.initConnection.mockRejectedValueOnce(createStoreError(ErrorCode.InitConnection));
    await expect(billing.syncPurchases?.()).rejects.toMatchObject({ code: ErrorCode.InitConnection });
    expect(await billing.getPlans()).toHaveLength(1);
  });
});
