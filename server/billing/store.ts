import type { Purchase } from '@/core/schemas/billing';
import { ApiError } from '@/server/http/ApiError';

export type StoreName = Purchase['store'];

/** The current state of a subscription, as its store reports it. */
export interface Subscription {
  /** Stays the same across renewals. */
  purchaseId: string;
  /** The argument for a later `fetchSubscription` call. */
  lookupKey: string;
  /** Includes any grace period. Absent when the subscription is expired, refunded, paused or unpaid. */
  entitledUntilMs?: number;
  /** True after a refund. Google Play reports a refund only as an early expiry. */
  isRevoked?: boolean;
  /** The user id that the app attached to the purchase. */
  buyerId?: string;
  /** The purchase that this one superseded in a plan change. */
  replacedPurchaseId?: string;
}

/** Both methods throw `invalid_purchase` when the store rejects the purchase. Other errors are outages. */
export interface Store {
  verifyPurchase(purchaseToken: string): Promise<Subscription>;
  fetchSubscription(lookupKey: string): Promise<Subscription>;
}

export type Stores = Partial<Record<StoreName, Store>>;

export function createInvalidPurchaseError(): ApiError {
  return new ApiError('invalid_purchase', 'not a valid purchase of a premium plan', 'purchaseToken');
}
