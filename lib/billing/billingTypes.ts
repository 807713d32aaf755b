import type { Entitlement, Purchase } from '@/core/schemas/billing';
import type { SubscriptionPlan } from '@/core/subscriptionPlans';

export type StoreName = Purchase['store'];

/** `pending` awaits payment or approval in the store. `inactive` means that no purchase grants premium. */
export type PurchaseOutcome = 'active' | 'inactive' | 'pending' | 'cancelled';

/** `buy` and `restore` reject with ApiError when the server does not accept a purchase. */
export interface BillingService {
  /** Undefined where purchases cannot be made. */
  readonly storeName?: StoreName;
  getPlans(): Promise<SubscriptionPlan[]>;
  buy(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  /** The account's entitlement, after the server has checked it with the store. */
  getEntitlement(): Promise<Entitlement>;
  /** Listens for purchases from the first call on, and submits those that the server has not accepted yet. */
  syncPurchases?(): Promise<void>;
}

/** What a BillingService needs from the app. Both requests store the entitlement that they return. */
export interface BillingBackend {
  /** Undefined without a live session. */
  getUserId(): string | undefined;
  submitPurchase(purchase: Purchase): Promise<Entitlement>;
  fetchEntitlement(): Promise<Entitlement>;
  reportError(error: unknown): void;
}

export interface BillingOptions {
  backend: BillingBackend;
  productIds: string[];
}
