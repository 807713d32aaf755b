import type { Page } from '@playwright/test';

import { plan } from '@/lib/i18n/en/plan';
import { revokeSessions } from '@/server/accounts/sessions';
import {
  getField,
  pressDialogButton,
  readStorageText,
  submitSignIn,
} from '@/test/e2e/support/accountActions';
import {
  answerItems,
  getButton,
  getRunnerPosition,
  getText,
  openSignedIn,
} from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedOpenAttempt, seedResult, type TestAccount } from '@/test/support/accounts';
import type { TestServer } from '@/test/support/testServer';

const TOKEN_KEY = 'tarn/session-token';

function countStoredAnswers(server: TestServer, { user }: TestAccount) {
  return server.database
    .prepare('SELECT count(*) FROM answers JOIN attempts USING (attempt_key) WHERE user_id = ?')
    .pluck()
    .get(user.id);
}

/** Starts and ends on Home. */
async function answerThreeItems(page: Page) {
  await getButton(page, 'Start the type test').click();
  await answerItems(page, [1, 2, 3]);
  await getButton(page, 'Save & exit').press('Enter');
}

async function requestSignOut(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
}

async function signInFromWelcome(page: Page, account: TestAccount) {
  await getButton(page, 'Start the type test').waitFor();
  await getButton(page, 'Sign in').press('Enter');
  await Promise.all([page.waitForResponse('**/sync?*'), submitSignIn(page, account)]);
}

test('a second phone resumes at the same item', async ({ page, server, openNewDevice }) => {
  const account = await createAccount(server);
  await openSignedIn(page, account);
  await answerThreeItems(page);
  await expect.poll(() => countStoredAnswers(server, account)).toBe(3);

  const secondPhone = await openNewDevice();
  await secondPhone.goto('/');
  await signInFromWelcome(secondPhone, account);
  await getButton(secondPhone, /^Resume/).click();
  await expect(getRunnerPosition(secondPhone)).toHaveText('4 of 56');
});

test('unsent work is hidden from the next account and uploads when its owner returns', async ({
  page,
  server,
}) => {
  const [firstAccount, secondAccount] = [await createAccount(server), await createAccount(server)];
  await openSignedIn(page, firstAccount);
  server.setFailure({ kind: 'drop' });
  await answerThreeItems(page);
  await expect(getButton(page, '1 unsent')).toBeVisible();
  await auditScreen(page, 'home-unsent');
  await requestSignOut(page);
  await expect(getText(page, 'One change hasn’t been sent')).toBeVisible();
  await auditScreen(page, 'settings-sign-out');
  await pressDialogButton(page, 'Sign out anyway');
  await page.waitForURL('/welcome');
  server.setFailure(undefined);

  await signInFromWelcome(page, secondAccount);
  await expect(getText(page, 'Begin with your type')).toBeVisible();
  await requestSignOut(page);
  await pressDialogButton(page, 'Sign out');
  await page.waitForURL('/welcome');
  expect(countStoredAnswers(server, secondAccount)).toBe(0);

  await signInFromWelcome(page, firstAccount);
  await expect(getText(page, /^3 of 56/)).toBeVisible();
  expect(countStoredAnswers(server, firstAccount)).toBe(3);
});

test('sign-out revokes the token and removes the account from the device', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedResult(account, 'type');
  await openSignedIn(page, account);
  await requestSignOut(page);
  await Promise.all([page.waitForResponse('**/auth/logout'), pressDialogButton(page, 'Sign out')]);
  await expect(account.api({ method: 'GET', url: '/account' })).rejects.toMatchObject({
    code: 'session_expired',
  });
  await expect
    .poll(() => readStorageText(page))
    .not.toMatch(new RegExp(`${account.user.id}|${account.token}`));
});

test('a write that is still uploading shows no sign on Home', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server));
  server.setFailure({ kind: 'delay', delayMs: 10_000, path: '/attempts' });
  await answerThreeItems(page);
  await expect(getText(page, /^3 of 56/)).toBeVisible();
  expect(await getButton(page, /unsent/).count()).toBe(0);
});

test('a rejected write is listed and can be retried', async ({ page, server }) => {
  const account = await createAccount(server);
  await openSignedIn(page, account);
  server.setFailure({ kind: 'status', status: 400, path: '/answers' });
  await answerThreeItems(page);
  await getButton(page, '1 unsent').click();
  await expect(getText(page, /^Four-letter type/)).toBeVisible();
  await expect(getText(page, 'Not accepted')).toBeVisible();
  await auditScreen(page, 'sync-rejected');

  server.setFailure(undefined);
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Everything is up to date')).toBeVisible();
  expect(countStoredAnswers(server, account)).toBe(3);
});

test('a rejected write can be discarded, which restores the account’s version', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedOpenAttempt(account, 'type', { answerCount: 2 });
  await openSignedIn(page, account);
  server.setFailure({ kind: 'status', status: 400, path: '/answers' });
  await getButton(page, /^Resume/).click();
  await expect(getRunnerPosition(page)).toHaveText('3 of 56');
  await page.keyboard.press('1');
  await expect(getRunnerPosition(page)).toHaveText('4 of 56');
  await getButton(page, 'Save & exit').press('Enter');
  await getButton(page, '1 unsent').click();

  await getButton(page, /^Discard Answers/).click();
  await expect(getText(page, /You’ll lose the answers that weren’t accepted/)).toBeVisible();
  await auditScreen(page, 'sync-discard');
  await pressDialogButton(page, 'Discard');

  await expect(getText(page, 'Sync is on')).toBeVisible();
  await page.goBack();
  await expect(getText(page, /^2 of 56/)).toBeVisible();
});

test('a token that outlives a reinstall does not sign the app in', async ({ page, server }) => {
  const { token } = await createAccount(server);
  await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [TOKEN_KEY, token]);
  const [request] = await Promise.all([page.waitForRequest('**/content/catalogue'), page.goto('/')]);
  await expect(getButton(page, 'Start the type test')).toBeVisible();
  expect(request.headers().authorization).toBeUndefined();
});

for (const tokenState of ['expired', 'unreadable']) {
  test(`an ${tokenState} token asks for sign-in and keeps unsent work`, async ({ page, server }) => {
    const account = await createAccount(server);
    await openSignedIn(page, account);
    server.setFailure({ kind: 'drop' });
    await answerThreeItems(page);
    if (tokenState === 'expired') revokeSessions(server.database, account.user.id);
    else await page.evaluate((key) => localStorage.removeItem(key), TOKEN_KEY);
    await page.reload();
    server.setFailure(undefined);

    await expect(getText(page, /^3 of 56/)).toBeVisible();
    await getButton(page, 'Sign in again').click();
    await expect(getField(page, 'E-mail')).toHaveValue(account.email);
    await submitSignIn(page, account);
    await expect.poll(() => countStoredAnswers(server, account)).toBe(3);
  });
}

test('another account that signs in over an expired session gets none of its screens or records', async ({
  page,
  server,
}) => {
  const expiredAccount = await createAccount(server);
  await seedResult(expiredAccount, 'type');
  await openSignedIn(page, expiredAccount);
  revokeSessions(server.database, expiredAccount.user.id);
  await page.goto('/settings/profile');
  await getField(page, 'Name').fill('Unsaved');
  await getButton(page, 'Sign in again').click();
  await submitSignIn(page, await createAccount(server));

  await expect(getText(page, 'Begin with your type')).toBeVisible();
  await expect(page.locator('[role=main]')).toHaveCount(1);
  expect(await readStorageText(page)).not.toContain(expiredAccount.user.id);
});

test('a phone wipes itself and says why after its account is deleted elsewhere', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedOpenAttempt(account, 'anxiety', { answerCount: 2 });
  await openSignedIn(page, account);
  await getButton(page, /^Resume/).click();
  await expect(getRunnerPosition(page)).toHaveText('3 of 7');
  await account.api({ method: 'DELETE', url: '/account' });
  await page.keyboard.press('1');

  await expect(getText(page, /Your account has been deleted/)).toBeVisible();
  await auditScreen(page, 'welcome-deleted');
  await expect(page.locator('[role=main]')).toHaveCount(1);
  expect(await readStorageText(page)).not.toContain(account.user.id);
});

test('sign-out in one tab closes an edited form in another', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server));
  const secondTab = await page.context().newPage();
  await secondTab.goto('/goal/new');
  await secondTab.getByRole('textbox').first().fill('Unsaved');
  await requestSignOut(page);
  await pressDialogButton(page, 'Sign out');

  await expect(getText(page, /^See yourself clearly/)).toBeVisible();
  await expect(getText(secondTab, /^See yourself clearly/)).toBeVisible();
  await expect(secondTab.locator('[role=main]')).toHaveCount(1);
});

test('sign-out in one tab turns off goal titles in reminders in another', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server));
  const secondTab = await page.context().newPage();
  const titlesSwitch = secondTab.getByRole('switch', { name: plan.settings.showTitles });
  await secondTab.goto('/settings');
  await titlesSwitch.click();
  await expect(titlesSwitch).toBeChecked();
  await requestSignOut(page);
  await pressDialogButton(page, 'Sign out');

  await signInFromWelcome(secondTab, await createAccount(server));
  await getButton(secondTab, 'Settings').click();
  await expect(titlesSwitch).not.toBeChecked();
});
