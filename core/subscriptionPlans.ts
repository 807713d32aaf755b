export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

const UNITS_PER_YEAR: Record<PeriodUnit, number> = { day: 365, week: 52, month: 12, year: 1 };

/** An auto-renewing subscription, as the store prices it for this person. */
export interface SubscriptionPlan {
  id: string;
  period: { unit: PeriodUnit; count: number };
  /** The amount for one period, in the store's currency. */
  price: number;
  /** `price`, formatted by the store. */
  displayPrice: string;
}

function getYearlyPrice({ price, period }: SubscriptionPlan): number {
  return (price * UNITS_PER_YEAR[period.unit]) / period.count;
}

/** Smallest payment first. */
export function sortPlans(plans: SubscriptionPlan[]): SubscriptionPlan[] {
  return [...plans].sort((a, b) => a.price - b.price);
}

/** How much less `plan` costs than `basePlan` over the same time. Rounded down, so that it never overstates. */
export function getSavingPercent(plan: SubscriptionPlan, basePlan: SubscriptionPlan): number {
  return Math.max(0, Math.floor(100 - (100 * getYearlyPrice(plan)) / getYearlyPrice(basePlan)));
}
