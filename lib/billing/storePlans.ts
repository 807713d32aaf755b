import {
  fetchProducts,
  type Product,
  type ProductSubscription,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';

import type { PeriodUnit, SubscriptionPlan } from '@/core/subscriptionPlans';

/** Play Billing's RecurrenceMode.INFINITE_RECURRING. */
const INFINITE_RECURRENCE_MODE = 1;
const ISO_PERIOD_PATTERN = /^P(\d+)([DWMY])$/;
const ISO_PERIOD_UNITS: Record<string, PeriodUnit> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

export interface StorePlan extends SubscriptionPlan {
  productId: string;
  /** Google Play only. */
  offerToken?: string;
}

function toApplePlan(product: ProductSubscriptionIOS): StorePlan | undefined {
  const { id, price, displayPrice, subscriptionPeriodUnitIOS: unit } = product;
  if (!price || !unit || unit === 'empty') return undefined;
  const period = { unit, count: Number(product.subscriptionPeriodNumberIOS) };
  return { id, productId: id, price, displayPrice, period };
}

/** Undefined for a trial, discount, prepaid or instalment offer, whose terms the Paywall does not state. */
function toGooglePlan(productId: string, offer: SubscriptionOffer): StorePlan | undefined {
  const firstPhase = offer.pricingPhasesAndroid?.pricingPhaseList.at(0);
  if (firstPhase?.recurrenceMode !== INFINITE_RECURRENCE_MODE || offer.installmentPlanDetailsAndroid) {
    return undefined;
  }
  const periodMatch = ISO_PERIOD_PATTERN.exec(firstPhase.billingPeriod);
  if (!periodMatch || !offer.offerTokenAndroid) return undefined;
  return {
    id: `${productId}:${offer.basePlanIdAndroid}`,
    productId,
    offerToken: offer.offerTokenAndroid,
    price: offer.price,
    displayPrice: firstPhase.formattedPrice,
    period: { unit: ISO_PERIOD_UNITS[periodMatch[2]], count: Number(periodMatch[1]) },
  };
}

function listProductPlans(product: Product | ProductSubscription): StorePlan[] {
  if (product.type !== 'subs') return [];
  const plans =
    product.platform === 'ios'
      ? [toApplePlan(product)]
      : product.subscriptionOffers.map((offer) => toGooglePlan(product.id, offer));
  return plans.filter((plan) => plan !== undefined);
}

export async function fetchStorePlans(productIds: string[]): Promise<StorePlan[]> {
  // fetchProducts throws for an empty list.
  if (productIds.length === 0) return [];
  const products = await fetchProducts({ skus: productIds, type: 'subs' });
  return products?.flatMap(listProductPlans) ?? [];
}
