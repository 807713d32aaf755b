import type { Database } from 'better-sqlite3';
import type { Logger } from 'pino';

import type { Purchase } from '@/core/schemas/billing';
import { assertUserExists } from '@/server/accounts/users';
import {
  type CheckedSubscription,
  findPurchaseOwner,
  listPurchases,
  savePurchase,
  scheduleRetry,
  type StoredPurchase,
} from '@/server/billing/purchases';
import type { Store, StoreName, Stores, Subscription } from '@/server/billing/store';
import type { CommitWrite } from '@/server/database/groupCommit';
import { ApiError } from '@/server/http/ApiError';
import { callService, requireService } from '@/server/serviceCalls';

/** Keeps the stored purchases consistent with the stores. A failed refresh leaves a purchase unchanged. */
export interface Billing {
  addPurchase(userId: string, purchase: Purchase): Promise<void>;
  refreshAllPurchases(userId: string): Promise<void>;
  refreshDuePurchases(userId: string): Promise<void>;
}

interface BillingDependencies {
  database: Database;
  commitWrite: CommitWrite;
  stores: Stores;
  logger: Logger;
}

async function checkSubscription(
  { stores, logger }: BillingDependencies,
  storeName: StoreName,
  queryStore: (store: Store) => Promise<Subscription>,
): Promise<CheckedSubscription> {
  const serviceName = `${storeName} billing`;
  const store = requireService(stores[storeName], serviceName);
  const checkedAtMs = Date.now();
  const subscription = await callService(serviceName, () => queryStore(store), logger);
  return { ...subscription, store: storeName, checkedAtMs };
}

async function addPurchase(
  dependencies: BillingDependencies,
  userId: string,
  purchase: Purchase,
): Promise<void> {
  const { database, commitWrite } = dependencies;
  const subscription = await checkSubscription(dependencies, purchase.store, (store) =>
    store.verifyPurchase(purchase.purchaseToken),
  );
  await commitWrite(() => {
    assertUserExists(database, userId);
    const ownerId = findPurchaseOwner(database, subscription) ?? userId;
    if (ownerId !== userId) throw new ApiError('purchase_in_use', 'the purchase belongs to another account');
    savePurchase(database, userId, subscription);
  });
}

async function refreshPurchase(dependencies: BillingDependencies, purchase: StoredPurchase): Promise<void> {
  const { database, commitWrite, logger } = dependencies;
  try {
    const subscription = await checkSubscription(dependencies, purchase.store, (store) =>
      store.fetchSubscription(purchase.lookupKey),
    );
    await commitWrite(() => {
      const ownerId = findPurchaseOwner(database, subscription);
      if (ownerId) savePurchase(database, ownerId, subscription);
    });
  } catch (error) {
    logger.warn({ err: error, store: purchase.store }, 'purchase refresh failed');
    await commitWrite(() => scheduleRetry(database, purchase));
  }
}

export function createBilling(dependencies: BillingDependencies): Billing {
  const { database } = dependencies;
  const refreshesInProgress = new Map<string, Promise<void>>();

  /** Concurrent requests share one store call. */
  function joinRefresh(purchase: StoredPurchase): Promise<void> {
    const key = `${purchase.store}:${purchase.purchaseId}`;
    const refresh =
      refreshesInProgress.get(key) ??
      refreshPurchase(dependencies, purchase).finally(() => refreshesInProgress.delete(key));
    refreshesInProgress.set(key, refresh);
    return refresh;
  }

  return {
    addPurchase: (userId, purchase) => addPurchase(dependencies, userId, purchase),
    async refreshAllPurchases(userId) {
      await Promise.all(listPurchases(database, userId).map(joinRefresh));
    },
    async refreshDuePurchases(userId) {
      const duePurchases = listPurchases(database, userId).filter(
        ({ nextCheckAtMs }) => nextCheckAtMs <= Date.now(),
      );
      await Promise.all(duePurchases.map(joinRefresh));
    },
  };
}
