import type { Page } from '@playwright/test';

import {
  fillCredentials,
  getField,
  giveConsent,
  pressDialogButton,
  readStorageText,
  submitSignIn,
  submitSignUp,
} from '@/test/e2e/support/accountActions';
import { answerItems, getButton, getText, openSignedIn, openTab } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedResult } from '@/test/support/accounts';
import { getPack } from '@/test/support/packs';
import type { TestServer } from '@/test/support/testServer';

const NEW_CREDENTIALS = { email: 'new@tarn.test', password: 'a-long-password' };

function listUserEmails(server: TestServer) {
  return server.database.prepare('SELECT email FROM users').pluck().all();
}

function getHomeAreas(page: Page) {
  return getText(page, 'Your six areas');
}

test('acceptance 2: after sign-up, Home shows the guest result under Personality', async ({
  page,
  openNewDevice,
}) => {
  await page.goto('/test/type/run');
  await answerItems(
    page,
    getPack('type').items.map(({ order }) => (order % 5) + 1),
  );
  await page.waitForURL('**/result/**');
  await page.goto('/account');
  await expect(getText(page, 'Your result on this device comes with you.')).toBeVisible();
  await auditScreen(page, 'account-sign-up');
  await Promise.all([page.waitForResponse('**/guest/merge'), submitSignUp(page, NEW_CREDENTIALS)]);
  await expect(getButton(page, /^Personality, 1 of \d+ tests done$/)).toBeVisible();
  await expect(getText(page, 'Latest result · Personality')).toBeVisible();

  const secondPhone = await openNewDevice();
  await secondPhone.goto('/account?mode=sign-in');
  await submitSignIn(secondPhone, NEW_CREDENTIALS);
  await expect(getButton(secondPhone, /^Personality, 1 of \d+ tests done$/)).toBeVisible();
});

test('acceptance 12: after deletion, sign-in fails and a fresh install shows an empty Home', async ({
  page,
  server,
  openNewDevice,
}) => {
  const account = await createAccount(server);
  await seedResult(account, 'type');
  await openSignedIn(page, account);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await expect(getText(page, /It doesn’t cancel a subscription/)).toBeVisible();
  await auditScreen(page, 'settings-deletion');
  await pressDialogButton(page, 'Delete for good');
  await expect(getText(page, /Your account has been deleted/)).toBeVisible();
  expect(await readStorageText(page)).not.toMatch(new RegExp(`${account.user.id}|${account.token}`));

  const freshInstall = await openNewDevice();
  await freshInstall.goto('/');
  await getButton(freshInstall, 'Sign in').click();
  await submitSignIn(freshInstall, account);
  await expect(getText(freshInstall, /e-mail and password don’t match/)).toBeVisible();
  await getButton(freshInstall, 'Create an account').click();
  await Promise.all([freshInstall.waitForResponse('**/sync?*'), submitSignUp(freshInstall, account)]);
  await expect(getButton(freshInstall, /, 0 of \d+ tests done$/)).toHaveCount(6);
  await expect(getButton(freshInstall, 'Start the type test')).toBeVisible();
});

test('a wrong password shows its own message and keeps the typed text', async ({ page, server }) => {
  const { email } = await createAccount(server);
  await page.goto('/account?mode=sign-in');
  await submitSignIn(page, { email, password: 'wrong-password' });
  await expect(getText(page, /e-mail and password don’t match/)).toBeVisible();
  await expect(getField(page, 'Password')).toHaveValue('wrong-password');
  await auditScreen(page, 'account-sign-in');
});

test('an e-mail in use shows its own message and carries over to sign-in', async ({ page, server }) => {
  const account = await createAccount(server);
  await page.goto('/account');
  await submitSignUp(page, account);
  await expect(getText(page, /That e-mail already has an account/)).toBeVisible();
  await getButton(page, 'Sign in instead').click();
  await expect(getField(page, 'E-mail')).toHaveValue(account.email);
});

test('an unreachable server shows the offline message', async ({ page, server }) => {
  await page.goto('/account?mode=sign-in');
  server.setFailure({ kind: 'drop' });
  await submitSignIn(page, NEW_CREDENTIALS);
  await expect(getText(page, /You seem to be offline/)).toBeVisible();
});

test('sign-up shows each invalid field its error', async ({ page }) => {
  await page.goto('/account');
  await fillCredentials(page, { email: 'new@', password: 'short' });
  await getButton(page, 'Create account').click();
  await expect(getText(page, 'Enter an address like name@example.com')).toBeVisible();
  await expect(getText(page, 'Use between 8 and 200 characters')).toBeVisible();
  await auditScreen(page, 'account-invalid');
});

test('sign-up requires age and consent', async ({ page, server }) => {
  await page.goto('/account');
  await fillCredentials(page, NEW_CREDENTIALS);
  await getButton(page, 'Create account').click();
  await expect(getText(page, 'Accounts are for people aged 16 or over')).toBeVisible();
  await expect(getText(page, 'An account needs your agreement')).toBeVisible();
  expect(listUserEmails(server)).toEqual([]);
});

test('a platform button creates an account only after age and consent', async ({ page, server }) => {
  await page.goto('/account?mode=sign-in');
  await getButton(page, 'Continue with Apple').click();
  await auditScreen(page, 'account-platform-consent');
  await pressDialogButton(page, 'Cancel');
  await getButton(page, 'Continue with Google').click();
  await pressDialogButton(page, 'I’m 16+ and I agree');
  await expect(getHomeAreas(page)).toBeVisible();
  expect(listUserEmails(server)).toEqual(['google@tarn.test']);
});

test('a platform button accepts the consent given in the sign-up form', async ({ page }) => {
  await page.goto('/account');
  await giveConsent(page);
  await getButton(page, 'Continue with Apple').press('Enter');
  await expect(getHomeAreas(page)).toBeVisible();
});

test('a forgotten password is reset by the mailed code only', async ({ page, server }) => {
  const { email } = await createAccount(server);
  await page.goto('/account?mode=sign-in');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgotten your password?').click();
  await getButton(page, 'Send me a code').click();
  await getField(page, 'New password').fill('another-password');
  const [code] = server.sentMail[0].text.match(/\d{8}/) ?? [''];

  await getField(page, 'Code').fill(code === '00000000' ? '11111111' : '00000000');
  await getButton(page, 'Save and sign in').press('Enter');
  await expect(getText(page, /That code is wrong or has expired/)).toBeVisible();
  await auditScreen(page, 'account-reset');
  await getField(page, 'Code').fill(code);
  await getButton(page, 'Save and sign in').click();
  await expect(getHomeAreas(page)).toBeVisible();
});

test('sign-in leaves neither Welcome nor Account in the stack', async ({ page, server }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, await createAccount(server));
  await expect(getHomeAreas(page)).toBeVisible();
  await expect(page.locator('[role=main]')).toHaveCount(1);
});

test('a test that needs an account says so, and opens over the Library after sign-up', async ({ page }) => {
  await page.goto('/tests');
  await getButton(page, /^Anxiety indicators/).click();
  await expect(getText(page, /A free account opens this test/)).toBeVisible();
  await submitSignUp(page, NEW_CREDENTIALS);
  await expect(getButton(page, 'Start')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('sign-up from Settings returns to it without a second copy', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'Create account').click();
  await submitSignUp(page, NEW_CREDENTIALS);
  await expect(getText(page, NEW_CREDENTIALS.email)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getHomeAreas(page)).toBeVisible();
  await openTab(page, 'Tests');
  await expect(page).toHaveURL('/tests');
});

test('a `next` that is not an in-app path leads to Home', async ({ page, server }) => {
  await page.goto(`/account?next=${encodeURIComponent(`${server.url}/health`)}`);
  await submitSignUp(page, NEW_CREDENTIALS);
  await expect(getHomeAreas(page)).toBeVisible();
});
