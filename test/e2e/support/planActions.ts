import type { Page } from '@playwright/test';

import type { Goal } from '@/core/schemas/records';
import { getButton, openSignedIn, openTab } from '@/test/e2e/support/appActions';
import type { TestAccount } from '@/test/support/accounts';

/** Opens Plan with the browser's clock running from `time`: by default a Thursday, in London or New York. */
export async function openPlan(page: Page, account: TestAccount, time = '2025-01-09T15:00:00Z') {
  await page.clock.install({ time });
  await openSignedIn(page, account);
  await openTab(page, 'Plan');
}

export function getGoalCard(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}, \\d+%`));
}

export function getCheckInButton(page: Page, title: string) {
  return page.getByRole('checkbox', { name: `Check in: ${title}` });
}

export async function fetchGoals({ api }: TestAccount) {
  const { data } = await api({ method: 'GET', url: '/goals' });
  return (data as { goals: Goal[] }).goals;
}
