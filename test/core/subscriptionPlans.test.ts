import { getSavingPercent, sortPlans, type PeriodUnit } from '@/core/subscriptionPlans';

function createPlan(price: number, unit: PeriodUnit, count = 1) {
  return { id: `${count}-${unit}`, price, displayPrice: `£${price}`, period: { unit, count } };
}

const monthlyPlan = createPlan(4.99, 'month');

test('a saving of 41.6% is rounded down', () => {
  expect(getSavingPercent(createPlan(34.99, 'year'), monthlyPlan)).toBe(41);
});

test('a period of several units is priced per unit', () => {
  expect(getSavingPercent(createPlan(12, 'month', 3), createPlan(5, 'month'))).toBe(20);
});

test('a plan that costs more over the same time saves nothing', () => {
  expect(getSavingPercent(createPlan(70, 'year'), monthlyPlan)).toBe(0);
});

test('the smallest payment comes first', () => {
  expect(sortPlans([createPlan(34.99, 'year'), monthlyPlan])[0]).toBe(monthlyPlan);
});
