import { expect, type Page } from '@playwright/test';

import { USER_KEY } from '@/lib/storage/storageKeys';
import type { TestAccount } from '@/test/support/accounts';

/** Opens the app as `account` without the Account screen, and waits until its records have been pulled. */
export async function openSignedIn(
  page: Page,
  { user, token }: Pick<TestAccount, 'user' | 'token'>,
  path = '/',
) {
  await page.goto('/health');
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [
      [USER_KEY, JSON.stringify(user)],
      ['tarn/session-token', token],
    ],
  );
  // The app requests the catalogue only after its first sync has ended.
  await Promise.all([page.waitForResponse('**/content/catalogue'), page.goto('/')]);
  if (path !== '/') await page.goto(path);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Covered screens stay in the DOM, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

const TAB_PATHS = { Home: '/', Tests: '/tests', Plan: '/plan', Read: '/read' };

export async function openTab(page: Page, name: keyof typeof TAB_PATHS) {
  await page.getByRole('tab', { name }).click();
  await page.waitForURL(({ pathname }) => pathname === TAB_PATHS[name]);
}

export async function selectOption(page: Page, label: string, optionName: string) {
  await page.getByLabel(`${label}: `).click();
  await page.getByRole('radio', { name: optionName }).click();
}

export function getRunnerPosition(page: Page) {
  return getText(page, /^\d+ of \d+$/);
}

/** Answers items in the runner by number key. `optionNumbers` are 1-based positions among the options. */
export async function answerItems(page: Page, optionNumbers: number[]) {
  for (const optionNumber of optionNumbers) {
    const options = page.getByRole('radiogroup');
    await expect(options.or(getButton(page, 'Continue'))).toBeVisible();
    if (!(await options.isVisible())) await getButton(page, 'Continue').click();
    const question = await page.getByRole('heading').last().elementHandle();
    await page.keyboard.press(String(optionNumber));
    await page.waitForFunction((element) => !element?.isConnected, question);
  }
}
