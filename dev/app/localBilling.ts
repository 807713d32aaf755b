import axios from 'axios';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

import type { SubscriptionPlan } from '@/core/subscriptionPlans';
import { STORE_ACCOUNT_PATH } from '@/dev/storeAccountPath';
import type { BillingBackend, BillingService, PurchaseOutcome } from '@/lib/billing/billingTypes';
import { delay } from '@/lib/delay';
import { createRecordId } from '@/lib/ids';
import { getServices } from '@/lib/services';

const STORE_NAME = Platform.OS === 'android' ? 'google' : 'apple';
const PAYMENT_DELAY_MS = 800;
const PLANS: SubscriptionPlan[] = [
  { id: 'monthly', period: { unit: 'month', count: 1 }, price: 4.99, displayPrice: '£4.99' },
  { id: 'yearly', period: { unit: 'year', count: 1 }, price: 34.99, displayPrice: '£34.99' },
];

/** Empty before the first purchase. */
async function fetchReceipt(): Promise<string> {
  return (await axios.get<string>(getServices().apiUrl + STORE_ACCOUNT_PATH)).data;
}

async function saveReceipt(receipt: string): Promise<void> {
  await axios.put(getServices().apiUrl + STORE_ACCOUNT_PATH, receipt, {
    headers: { 'Content-Type': 'text/plain' },
  });
}

/** Sells fixed plans without payment, by receipts that only the dev server accepts. */
export function createLocalBilling(backend: BillingBackend): BillingService {
  async function submitReceipt(purchaseToken: string): Promise<PurchaseOutcome> {
    const { isPremium } = await backend.submitPurchase({ store: STORE_NAME, purchaseToken });
    return isPremium ? 'active' : 'inactive';
  }

  return {
    storeName: STORE_NAME,
    async getPlans() {
      // Rejects offline, as a real store does.
      await fetchReceipt();
      return PLANS;
    },
    async buy(planId) {
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan) throw new Error(`PLANS has no plan with planId ${planId}`);
      await delay(PAYMENT_DELAY_MS);
      const expiresAtMs = dayjs().add(plan.period.count, plan.period.unit).valueOf();
      const receipt = `dev-receipt:${createRecordId()}:${expiresAtMs}`;
      await saveReceipt(receipt);
      return submitReceipt(receipt);
    },
    async restore() {
      const receipt = await fetchReceipt();
      return receipt ? submitReceipt(receipt) : 'inactive';
    },
    getEntitlement: () => backend.fetchEntitlement(),
  };
}
