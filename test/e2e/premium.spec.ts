import type { Page } from '@playwright/test';

import { DAY_MS } from '@/server/durations';
import { submitSignIn, submitSignUp } from '@/test/e2e/support/accountActions';
import { answerItems, getButton, getText, openSignedIn, openTab } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedOpenAttempt, seedResult, type TestAccount } from '@/test/support/accounts';
import { getContent } from '@/test/support/packs';

/** Starts, renews or ends the account's subscription on the server. */
function setSubscriptionExpiry({ api, user }: TestAccount, expiresAtMs: number) {
  const purchaseToken = `dev-receipt:${user.id}:${expiresAtMs}`;
  return api({ method: 'POST', url: '/purchases', data: { store: 'apple', purchaseToken } });
}

function getLockIcons(page: Page) {
  return page.getByTestId('lock-icon').filter({ visible: true });
}

/** The starter and the free test of each area fill the unfiltered list's first screen. */
async function openSocialTests(page: Page) {
  await openTab(page, 'Tests');
  await page.getByRole('radio', { name: 'Social' }).click();
  await expect(getButton(page, /^Loneliness/)).toBeVisible();
}

async function expectIntro(page: Page, title: string) {
  await expect(getButton(page, 'Start')).toBeVisible();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

test('acceptance 5: a premium test opens the Paywall, and buying opens the test', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  const premiumTestCount = getContent().packs.filter((pack) => pack.test.isPremium).length;
  await openSignedIn(page, account);
  await openSocialTests(page);
  await getButton(page, /^Loneliness/).click();
  await expect(page.getByRole('heading', { name: 'Loneliness' })).toBeVisible();
  await expect(getText(page, `${premiumTestCount} more tests`)).toBeVisible();
  await page.getByRole('radio', { name: /^Yearly/ }).click();
  await expect(getText(page, '£34.99 a year. Renews until you cancel.')).toBeVisible();
  await auditScreen(page, 'paywall');

  await getButton(page, 'Buy Premium').click();
  await expectIntro(page, 'Loneliness');
  const { data } = await account.api({ method: 'GET', url: '/entitlement' });
  expect(data).toMatchObject({ isPremium: true });
});

test('acceptance 6: Restore after a reinstall removes the lock icons', async ({
  page,
  server,
  openNewDevice,
}) => {
  const firstAccount = await createAccount(server);
  await openSignedIn(page, firstAccount, '/paywall');
  await getButton(page, 'Buy Premium').click();
  await expect(getText(page, 'You have Premium')).toBeVisible();
  // Signing in to the buyer's account would unlock by itself, so only the store keeps the purchase.
  await firstAccount.api({ method: 'DELETE', url: '/account' });
  await page.close();

  const reinstalledPage = await openNewDevice();
  await openSignedIn(reinstalledPage, await createAccount(server));
  await openSocialTests(reinstalledPage);
  await expect(getLockIcons(reinstalledPage).first()).toBeInViewport();
  await getButton(reinstalledPage, /^Loneliness/).click();
  await getButton(reinstalledPage, 'Restore purchase').click();
  await expectIntro(reinstalledPage, 'Loneliness');
  await getButton(reinstalledPage, 'Back').click();
  await expect(getButton(reinstalledPage, /^Loneliness/)).toBeVisible();
  await expect(getLockIcons(reinstalledPage)).toHaveCount(0);
});

test('Restore asks a guest to sign in, which brings back their premium', async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  await page.goto('/test/loneliness');
  await getButton(page, 'Restore purchase').click();
  await submitSignIn(page, account);
  await expectIntro(page, 'Loneliness');
});

test('Restore without a purchase says that none was found', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server), '/paywall');
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByRole('alert')).toContainText('We didn’t find an active subscription');
  await auditScreen(page, 'paywall-nothing-restored');
});

test('a guest who buys signs up first and comes back to the Paywall', async ({ page }) => {
  await page.goto('/test/loneliness');
  await getButton(page, 'Buy Premium').click();
  await submitSignUp(page, { email: 'buyer@tarn.test', password: 'correct-password' });
  await getButton(page, 'Buy Premium').press('Enter');
  await expectIntro(page, 'Loneliness');
});

test('Buy takes no payment while the server is unreachable', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server), '/paywall');
  server.setFailure({ kind: 'drop', path: '/entitlement' });
  await getButton(page, 'Buy Premium').click();
  await expect(page.getByRole('alert')).toContainText('you haven’t been charged');
  server.setFailure(undefined);
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByRole('alert')).toContainText('We didn’t find an active subscription');
});

test('a purchase stays locked until the server confirms it', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server), '/test/loneliness');
  server.setFailure({ kind: 'status', status: 503, path: '/purchases' });
  await getButton(page, 'Buy Premium').click();
  await expect(page.getByRole('alert')).toContainText('there’s no need to pay again');
  server.setFailure(undefined);
  await getButton(page, 'Restore purchase').click();
  await expectIntro(page, 'Loneliness');
});

test('plans that fail to load can be retried', async ({ page, server }) => {
  server.setFailure({ kind: 'drop' });
  await page.goto('/paywall');
  await expect(page.getByRole('alert')).toContainText('The plans couldn’t be loaded');
  await expect(getButton(page, 'Buy Premium')).toBeDisabled();
  await auditScreen(page, 'paywall-offline');
  server.setFailure(undefined);
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('radio', { name: /^Monthly/ })).toBeChecked();
});

test('deep links to a premium test open the Paywall', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server));
  for (const path of ['/test/loneliness', '/test/loneliness/run']) {
    await page.goto(path);
    await expect(page).toHaveURL('/paywall?feature=test&testId=loneliness');
  }
  await getButton(page, 'Close').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the Paywall of a mental test leads to support lines', async ({ page }) => {
  await page.goto('/test/depression');
  await expect(getButton(page, 'Buy Premium')).toBeEnabled();
  await auditScreen(page, 'paywall-mental');
  await getButton(page, 'See support lines').click();
  await expect(getButton(page, 'Call 988')).toBeVisible();
});

test('buying from the locked Shorts returns to the whole deck', async ({ page, server }) => {
  const account = await createAccount(server);
  const result = await seedResult(account, 'type');
  await openSignedIn(page, account, `/result/${result.id}/shorts`);
  for (const position of [1, 2, 3]) {
    await expect(getText(page, new RegExp(`^${position} of 3$`))).toBeVisible();
    await getButton(page, 'Next Short').click();
  }
  await getButton(page, 'See Premium').click();
  await expect(getText(page, `every Short of your ${result.testTitle} result`)).toBeVisible();
  await expect(getButton(page, 'Buy Premium')).toBeEnabled();
  await getButton(page, 'Buy Premium').press('Enter');
  await expect(getText(page, /^4 of 8$/)).toBeVisible();
});

test('Settings shows the status, and a premium user is not sold to again', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server), '/settings');
  await getButton(page, /free plan/).click();
  await getButton(page, 'Buy Premium').click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
  await expect(getButton(page, 'Buy Premium')).toHaveCount(0);
  await auditScreen(page, 'paywall-active');
  await getButton(page, 'Done').click();
  await expect(page).toHaveURL('/settings');
  await expect(getText(page, /Your current period runs until/)).toBeVisible();
  await expect(getButton(page, /^Manage in the App Store/)).toBeVisible();
  await auditScreen(page, 'settings-premium');
});

test('premium holds offline until it expires', async ({ page, server }) => {
  const account = await createAccount(server);
  await setSubscriptionExpiry(account, Date.now() + 2 * DAY_MS);
  await page.clock.install();
  await openSignedIn(page, account);
  server.setFailure({ kind: 'drop' });
  await page.clock.fastForward(DAY_MS);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/account')),
    page.reload(),
  ]);
  await openSocialTests(page);
  await expect(getLockIcons(page)).toHaveCount(0);

  await page.clock.fastForward(2 * DAY_MS);
  await expect(getLockIcons(page).first()).toBeVisible();
});

test('a renewal is picked up when the stored expiry passes in an open app', async ({ page, server }) => {
  const account = await createAccount(server);
  await setSubscriptionExpiry(account, Date.now() + DAY_MS);
  await page.clock.install();
  await openSignedIn(page, account);
  await openSocialTests(page);
  await setSubscriptionExpiry(account, Date.now() + 30 * DAY_MS);
  await Promise.all([page.waitForResponse('**/entitlement'), page.clock.fastForward(2 * DAY_MS)]);
  await expect(getLockIcons(page)).toHaveCount(0);
  await getButton(page, /^Loneliness/).click();
  await expectIntro(page, 'Loneliness');
});

test('a lapsed user can finish an open attempt, but not begin another', async ({ page, server }) => {
  const account = await createAccount(server);
  await setSubscriptionExpiry(account, Date.now() + DAY_MS);
  await seedOpenAttempt(account, 'depression', { answerCount: 7 });
  await setSubscriptionExpiry(account, Date.now());
  await openSignedIn(page, account, '/test/depression');
  await getButton(page, 'Resume').click();
  const uploadResponse = page.waitForResponse('**/results');
  await answerItems(page, [1, 1]);
  await expect(getButton(page, 'Open Shorts')).toBeVisible();
  expect((await uploadResponse).ok()).toBe(true);

  await page.goto('/test/depression/run');
  await expect(getButton(page, 'Buy Premium')).toBeVisible();
});

test('the runner stays open when premium expires during an attempt', async ({ page, server }) => {
  const account = await createAccount(server);
  await setSubscriptionExpiry(account, Date.now() + DAY_MS);
  await page.clock.install();
  await openSignedIn(page, account);
  await openSocialTests(page);
  await getButton(page, /^Loneliness/).click();
  await getButton(page, 'Start').click();
  await answerItems(page, [1]);
  await setSubscriptionExpiry(account, Date.now());
  await Promise.all([page.waitForResponse('**/entitlement'), page.clock.fastForward(2 * DAY_MS)]);
  await answerItems(page, [1]);
  await expect(getText(page, /^3 of \d+$/)).toBeVisible();
});

test('a result whose test is locked keeps its scores and leads to the Paywall', async ({ page, server }) => {
  const account = await createAccount(server);
  const result = await seedResult(account, 'loneliness');
  await openSignedIn(page, account, `/result/${result.id}`);
  await expect(getText(page, 'What each one means is part of Premium.')).toBeVisible();
  await auditScreen(page, 'result-locked');
  await getButton(page, 'Open Shorts').click();
  await getButton(page, 'Buy Premium').click();
  await expect(page.getByRole('heading', { name: 'Your Shorts' })).toBeVisible();
});
