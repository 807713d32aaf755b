import type { BillingOptions, BillingService } from '@/lib/billing/billingTypes';

/** A browser has no store. It honours the purchases that the phone app has added to the account. */
export function createBillingService({ backend }: BillingOptions): BillingService {
  return {
    getPlans: async () => [],
    buy: () => Promise.reject(new Error('buy is not supported on the web')),
    restore: async () => 'inactive',
    getEntitlement: () => backend.fetchEntitlement(),
  };
}
