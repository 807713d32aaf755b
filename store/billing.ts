import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getTier } from '@/core/access';
import { entitlementSchema, type Entitlement } from '@/core/schemas/billing';
import { sortPlans, type SubscriptionPlan } from '@/core/subscriptionPlans';
import type { ApiRequest } from '@/lib/api/apiClient';
import { getApiErrorCode } from '@/lib/api/ApiError';
import type { BillingBackend, PurchaseOutcome } from '@/lib/billing/billingTypes';
import { getServices } from '@/lib/services';
import { getApi, reportUnexpectedError } from '@/store/api';
import { updateUser } from '@/store/session';
import { useSessionStore } from '@/store/useSessionStore';

/** One clock tick, so that a renewal is known before anything locks. */
const EXPIRY_LOOKAHEAD_MS = 60_000;

/** `not_started` precedes any payment. `unconfirmed` may follow one, which the server has not accepted yet. */
export type PurchaseFailure = 'not_started' | 'unconfirmed' | 'other_account' | 'store_error';
export type PurchaseStatus = PurchaseOutcome | PurchaseFailure;

async function requestEntitlement(request: ApiRequest): Promise<Entitlement> {
  const entitlement = entitlementSchema.parse((await getApi()(request)).data);
  await updateUser({ isPremium: entitlement.isPremium, premiumExpiresAt: entitlement.expiresAt });
  return entitlement;
}

export const billingBackend: BillingBackend = {
  getUserId() {
    const { user, token } = useSessionStore.getState();
    return token ? user?.id : undefined;
  },
  submitPurchase: (purchase) => requestEntitlement({ method: 'POST', url: '/purchases', data: purchase }),
  fetchEntitlement: () => requestEntitlement({ method: 'GET', url: '/entitlement' }),
  reportError: (error) => reportUnexpectedError(error),
};

export function usePlans(): UseQueryResult<SubscriptionPlan[]> {
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => getServices().billing.getPlans(),
    select: sortPlans,
  });
}

function handlePurchaseError(error: unknown): PurchaseFailure {
  reportUnexpectedError(error);
  const code = getApiErrorCode(error);
  if (code === undefined) return 'store_error';
  return code === 'purchase_in_use' ? 'other_account' : 'unconfirmed';
}

/** Asks the server first, so that nobody pays who has premium or whose purchase could not be recorded. Never rejects. */
export async function buyPlan(planId: string): Promise<PurchaseStatus> {
  const { billing } = getServices();
  const entitlement = await billing.getEntitlement().catch(reportUnexpectedError);
  if (!entitlement) return 'not_started';
  return entitlement.isPremium ? 'active' : billing.buy(planId).catch(handlePurchaseError);
}

/** Also finds a purchase that the account made in another device's store. Never rejects. */
export async function restorePurchase(): Promise<PurchaseStatus> {
  const { billing } = getServices();
  try {
    const outcome = await billing.restore();
    if (outcome !== 'inactive') return outcome;
    return (await billing.getEntitlement()).isPremium ? 'active' : 'inactive';
  } catch (error) {
    return handlePurchaseError(error);
  }
}

/** Picks up a renewal while the app stays open. A failed request leaves the stored entitlement unchanged. */
export function refreshExpiringEntitlement(nowMs: number): void {
  const { user, token } = useSessionStore.getState();
  const isExpiring = user?.isPremium && getTier(user, nowMs + EXPIRY_LOOKAHEAD_MS) !== 'premium';
  if (token && isExpiring) getServices().billing.getEntitlement().catch(reportUnexpectedError);
}
