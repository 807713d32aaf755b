import {
  ErrorCode,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ExpoPurchaseError,
  type Purchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Entitlement } from '@/core/schemas/billing';
import type { BillingOptions, BillingService, PurchaseOutcome, StoreName } from '@/lib/billing/billingTypes';
import { PurchaseQueue } from '@/lib/billing/PurchaseQueue';
import { fetchStorePlans, type StorePlan } from '@/lib/billing/storePlans';

interface OpenRequest {
  resolve: (purchase: Purchase) => void;
  reject: (error: ExpoPurchaseError) => void;
}

/** `userId` binds the purchase to the account, which the server checks. */
function createRequest(
  { productId: sku, offerToken }: StorePlan,
  userId: string,
): RequestSubscriptionPropsByPlatforms {
  return offerToken
    ? { google: { skus: [sku], subscriptionOffers: [{ sku, offerToken }], obfuscatedAccountId: userId } }
    : { apple: { sku, appAccountToken: userId } };
}

function getStoreErrorCode(error: unknown): ErrorCode | undefined {
  return (error as ExpoPurchaseError).code;
}

function isUnacknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

class StoreBillingService implements BillingService {
  readonly storeName: StoreName = Platform.OS === 'ios' ? 'apple' : 'google';
  private readonly queue: PurchaseQueue;
  private connection?: Promise<void>;
  private openRequest?: OpenRequest;

  constructor(private readonly options: BillingOptions) {
    this.queue = new PurchaseQueue(options.backend, this.storeName);
  }

  async getPlans(): Promise<StorePlan[]> {
    await this.ensureConnection();
    return fetchStorePlans(this.options.productIds);
  }

  async buy(planId: string): Promise<PurchaseOutcome> {
    const plan = (await this.getPlans()).find(({ id }) => id === planId);
    if (!plan) throw new Error(`the store has no plan with planId ${planId}`);
    // Google Play would charge for a second product beside one that the server has not accepted yet.
    const ownedOutcome = await this.submitOwnedPurchases();
    if (ownedOutcome !== 'inactive') return ownedOutcome;

    try {
      return await this.queue.submitPurchase(await this.requestPlan(plan));
    } catch (error) {
      const code = getStoreErrorCode(error);
      if (code === ErrorCode.UserCancelled) return 'cancelled';
      if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
      if (code === ErrorCode.AlreadyOwned) return this.submitOwnedPurchases();
      throw error;
    }
  }

  async restore(): Promise<PurchaseOutcome> {
    await this.ensureConnection();
    try {
      await restorePurchases();
    } catch (error) {
      if (getStoreErrorCode(error) === ErrorCode.UserCancelled) return 'cancelled';
      throw error;
    }
    return this.submitOwnedPurchases();
  }

  getEntitlement(): Promise<Entitlement> {
    return this.options.backend.fetchEntitlement();
  }

  async syncPurchases(): Promise<void> {
    await this.ensureConnection();
    // Google Play sends no event for a purchase that completed while the app was closed.
    const unacknowledgedPurchases = (await getAvailablePurchases()).filter(isUnacknowledged);
    await this.queue.submitPurchases([...unacknowledgedPurchases, ...this.queue.listUnfinishedPurchases()]);
  }

  private async submitOwnedPurchases(): Promise<PurchaseOutcome> {
    return this.queue.submitPurchases(await getAvailablePurchases());
  }

  /** The store reports the outcome to the listeners, although requestPurchase can also reject. */
  private async requestPlan(plan: StorePlan): Promise<Purchase> {
    const userId = this.options.backend.getUserId();
    if (!userId) throw new Error('buy was called without a live session');
    try {
      return await new Promise<Purchase>((resolve, reject) => {
        this.openRequest = { resolve, reject };
        requestPurchase({ type: 'subs', request: createRequest(plan, userId) }).catch(reject);
      });
    } finally {
      this.openRequest = undefined;
    }
  }

  private handlePurchase(purchase: Purchase): void {
    const { openRequest } = this;
    this.openRequest = undefined;
    if (openRequest) openRequest.resolve(purchase);
    else this.queue.submitPurchase(purchase).catch((error) => this.options.backend.reportError(error));
  }

  /** The connection lasts as long as the process. After a failure, the next call tries again. */
  private ensureConnection(): Promise<void> {
    this.connection ??= this.openConnection();
    return this.connection;
  }

  private async openConnection(): Promise<void> {
    // Before initConnection, which redelivers unfinished transactions.
    const listeners = [
      // With deduplication, a request that returns an earlier transaction would never settle.
      purchaseUpdatedListener((purchase) => this.handlePurchase(purchase), { dedupeTransactionIOS: false }),
      purchaseErrorListener((error) => this.openRequest?.reject(error)),
    ];
    try {
      await initConnection();
    } catch (error) {
      listeners.forEach((listener) => listener.remove());
      this.connection = undefined;
      throw error;
    }
  }
}

export function createBillingService(options: BillingOptions): BillingService {
  return new StoreBillingService(options);
}
