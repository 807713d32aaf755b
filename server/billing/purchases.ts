import type { Database } from 'better-sqlite3';

import type { Entitlement } from '@/core/schemas/billing';
import { toDateTime } from '@/core/stamps';
import type { StoreName, Subscription } from '@/server/billing/store';
import { getStatement } from '@/server/database/statements';
import { HOUR_MS, MINUTE_MS } from '@/server/durations';

const CHECK_INTERVAL_MS = HOUR_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;
/** How many tests can be unlocked by attempts that arrive after a paid period has ended. */
const LATE_UNLOCK_LIMIT = 5;

export interface StoredPurchase {
  store: StoreName;
  purchaseId: string;
  lookupKey: string;
  nextCheckAtMs: number;
}

export interface CheckedSubscription extends Subscription {
  store: StoreName;
  /** When the request to the store started. */
  checkedAtMs: number;
}

export function listPurchases(database: Database, userId: string): StoredPurchase[] {
  return getStatement<StoredPurchase>(
    database,
    `SELECT store, purchase_id AS purchaseId, lookup_key AS lookupKey, next_check_at_ms AS nextCheckAtMs
     FROM purchases WHERE user_id = ?`,
  ).all(userId);
}

/** When the user's premium ends or last ended. Undefined if they have never had it. */
export function getPremiumEndMs(database: Database, userId: string): number | undefined {
  const row = getStatement<{ endMs: number | null }>(
    database,
    `SELECT max(expires_at_ms) AS endMs FROM purchases
     WHERE user_id = ? AND NOT EXISTS (
       SELECT 1 FROM purchases AS successors
       WHERE successors.store = purchases.store AND successors.replaced_purchase_id = purchases.purchase_id
     )`,
  ).get(userId);
  return row?.endMs ?? undefined;
}

/** Counts one late unlock against the purchase that ended at `premiumEndMs`. False if it allows no more. */
export function claimLateUnlock(database: Database, userId: string, premiumEndMs: number): boolean {
  const { changes } = getStatement(
    database,
    `UPDATE purchases SET late_unlock_count = late_unlock_count + 1
     WHERE user_id = ? AND expires_at_ms = ? AND NOT is_revoked AND late_unlock_count < ?`,
  ).run(userId, premiumEndMs, LATE_UNLOCK_LIMIT);
  return changes > 0;
}

export function getStoredEntitlement(database: Database, userId: string): Entitlement {
  const endMs = getPremiumEndMs(database, userId);
  if (endMs === undefined || endMs <= Date.now()) return { isPremium: false };
  return { isPremium: true, expiresAt: toDateTime(endMs) };
}

/** The buyer, while that account exists. Otherwise the account that holds the purchase, if any. */
export function findPurchaseOwner(database: Database, subscription: CheckedSubscription): string | undefined {
  const row = getStatement<{ ownerId: string | null }>(
    database,
    `SELECT coalesce(
       (SELECT id FROM users WHERE id = lower(?)),
       (SELECT user_id FROM purchases WHERE store = ? AND purchase_id = ?)
     ) AS ownerId`,
  ).get(subscription.buyerId, subscription.store, subscription.purchaseId);
  return row?.ownerId ?? undefined;
}

/**
 * A subscription that stops entitling within its paid period counts as revoked, and ends at the time of the
 * check. An older check is ignored.
 */
export function savePurchase(database: Database, userId: string, subscription: CheckedSubscription): void {
  const { store, purchaseId, lookupKey, checkedAtMs, entitledUntilMs = 0, isRevoked = false } = subscription;
  const isEntitled = entitledUntilMs > checkedAtMs;
  getStatement(
    database,
    `INSERT INTO purchases (store, purchase_id, user_id, lookup_key, replaced_purchase_id, expires_at_ms,
                            checked_at_ms, next_check_at_ms)
     VALUES (:store, :purchaseId, :userId, :lookupKey, :replacedPurchaseId, :expiresAtMs,
             :checkedAtMs, :nextCheckAtMs)
     ON CONFLICT DO UPDATE SET
       user_id = :userId,
       lookup_key = :lookupKey,
       replaced_purchase_id = coalesce(:replacedPurchaseId, replaced_purchase_id),
       expires_at_ms = coalesce(:expiresAtMs, min(expires_at_ms, :checkedAtMs)),
       is_revoked = NOT :isEntitled AND (is_revoked OR :isRevoked OR coalesce(expires_at_ms, 0) > :checkedAtMs),
       late_unlock_count = iif(:isEntitled, 0, late_unlock_count),
       checked_at_ms = :checkedAtMs,
       next_check_at_ms = :nextCheckAtMs
     WHERE checked_at_ms <= :checkedAtMs`,
  ).run({
    store,
    purchaseId,
    userId,
    lookupKey,
    isEntitled: Number(isEntitled),
    isRevoked: Number(isRevoked),
    // An unpaid plan change leaves the earlier purchase in force.
    replacedPurchaseId: isEntitled ? subscription.replacedPurchaseId : null,
    expiresAtMs: isEntitled ? entitledUntilMs : null,
    checkedAtMs,
    nextCheckAtMs: Math.min(checkedAtMs + CHECK_INTERVAL_MS, isEntitled ? entitledUntilMs : Infinity),
  });
}

export function scheduleRetry(database: Database, { store, purchaseId }: StoredPurchase): void {
  getStatement(database, 'UPDATE purchases SET next_check_at_ms = ? WHERE store = ? AND purchase_id = ?').run(
    Date.now() + RETRY_INTERVAL_MS,
    store,
    purchaseId,
  );
}
