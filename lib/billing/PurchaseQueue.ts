import { finishTransaction, type Purchase } from 'expo-iap';

import type { BillingBackend, PurchaseOutcome, StoreName } from '@/lib/billing/billingTypes';

/** Submits the store's purchases to the server, and finishes each transaction once the server has accepted it. */
export class PurchaseQueue {
  /** By purchase id. iOS redelivers an unfinished transaction only at the next launch, so retries need this copy. */
  private readonly unfinishedPurchases = new Map<string, Purchase>();
  private readonly activeSubmissions = new Map<string, Promise<PurchaseOutcome>>();

  constructor(
    private readonly backend: BillingBackend,
    private readonly storeName: StoreName,
  ) {}

  listUnfinishedPurchases(): Purchase[] {
    return [...this.unfinishedPurchases.values()];
  }

  /** Concurrent calls for one purchase share a request. */
  submitPurchase(purchase: Purchase): Promise<PurchaseOutcome> {
    const submission =
      this.activeSubmissions.get(purchase.id) ??
      this.submitAndFinish(purchase).finally(() => this.activeSubmissions.delete(purchase.id));
    this.activeSubmissions.set(purchase.id, submission);
    return submission;
  }

  /** Resolves with the best outcome among `purchases`. */
  async submitPurchases(purchases: Purchase[]): Promise<PurchaseOutcome> {
    const outcomes = await Promise.all(purchases.map((purchase) => this.submitPurchase(purchase)));
    if (outcomes.includes('active')) return 'active';
    return outcomes.includes('pending') ? 'pending' : 'inactive';
  }

  private async submitAndFinish(purchase: Purchase): Promise<PurchaseOutcome> {
    const { id, purchaseState, purchaseToken } = purchase;
    if (purchaseState !== 'purchased' || !purchaseToken) return 'pending';
    this.unfinishedPurchases.set(id, purchase);
    if (!this.backend.getUserId()) return 'inactive';

    const { isPremium } = await this.backend.submitPurchase({ store: this.storeName, purchaseToken });
    try {
      await finishTransaction({ purchase, isConsumable: false });
      this.unfinishedPurchases.delete(id);
    } catch (error) {
      // The entitlement is already granted, and the next sync finishes the transaction.
      this.backend.reportError(error);
    }
    return isPremium ? 'active' : 'inactive';
  }
}
