import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { parse } from 'papaparse';

import { getField, pressDialogButton, readStorageText } from '@/test/e2e/support/accountActions';
import { answerItems, getButton, getText, openSignedIn } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedResult } from '@/test/support/accounts';
import { getPack } from '@/test/support/packs';

async function downloadExport(page: Page, buttonName: RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return readFile(await download.path(), 'utf8');
}

async function openSettingsAsGuest(page: Page, optionNumbers: number[]) {
  await page.goto('/test/type/run');
  await answerItems(page, optionNumbers);
  await getButton(page, 'Save & exit').press('Enter');
  await getButton(page, 'Settings').click();
}

test('a saved name reaches the account and the greeting', async ({ page, server }) => {
  const account = await createAccount(server);
  await openSignedIn(page, account, '/settings');
  await expect(getText(page, 'Sync is on')).toBeVisible();
  await auditScreen(page, 'settings');
  await getButton(page, /^Your profile/).click();
  await getField(page, 'Name').fill('Robin');
  await auditScreen(page, 'settings-profile');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Robin/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, /^Good \w+, Robin$/)).toBeVisible();
  expect((await account.api({ method: 'GET', url: '/account' })).data).toMatchObject({
    user: { displayName: 'Robin' },
  });
});

test('leaving the profile asks before it discards a typed name', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server), '/settings');
  await getButton(page, /^Your profile/).click();
  await getField(page, 'Name').fill('Robin');
  await getButton(page, 'Back').click();
  await pressDialogButton(page, 'Keep editing');
  await expect(getField(page, 'Name')).toHaveValue('Robin');
});

test('appearance choices survive a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).press('Enter');
  await page.getByRole('radio', { name: 'Large' }).press('Enter');
  await page.getByRole('switch', { name: /^Haptics/ }).click();
  await page.reload();

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(10, 17, 34)');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('font-size', '19.2px');
  await expect(page.getByRole('switch', { name: /^Haptics/ })).not.toBeChecked();
});

test('a guest can read what is stored', async ({ page }) => {
  await page.goto('/settings');
  await expect(getText(page, 'You’re here as a guest')).toBeVisible();
  await auditScreen(page, 'settings-guest');
  await getButton(page, 'What is stored, and why').click();
  await expect(getText(page, /your answers never leave this device/)).toBeVisible();
  await auditScreen(page, 'settings-privacy');
});

test('a guest exports their answers with the wording', async ({ page }) => {
  await openSettingsAsGuest(page, [5]);
  const { attempts } = JSON.parse(await downloadExport(page, /^Export everything/));
  const pack = getPack('type');
  expect(attempts).toMatchObject([
    { answers: [{ question: pack.items[0].text, ...pack.test.answerOptions[4] }] },
  ]);
});

test('scores export as CSV while offline', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedResult(account, 'anxiety', { getValue: () => 1 });
  await openSignedIn(page, account, '/settings');
  server.setFailure({ kind: 'drop' });
  const { data: rows } = parse(await downloadExport(page, /^Export scores/), { header: true });
  expect(rows).toContainEqual(
    expect.objectContaining({ test: 'Anxiety indicators', score: '7', max_score: '21' }),
  );
});

test('a guest erases the device and returns to Welcome', async ({ page }) => {
  await openSettingsAsGuest(page, [1, 2]);
  await getButton(page, 'Erase this device’s data').click();
  await pressDialogButton(page, 'Erase for good');
  await expect(page).toHaveURL('/welcome');
  expect(await readStorageText(page)).not.toContain('tarn/owners/');
});
