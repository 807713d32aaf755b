import type { Page } from '@playwright/test';

import { getButton } from '@/test/e2e/support/appActions';

interface Credentials {
  email: string;
  password: string;
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true });
}

export async function fillCredentials(page: Page, { email, password }: Credentials) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
}

export async function giveConsent(page: Page) {
  await page.getByRole('checkbox', { name: /I am 16 or over/ }).click();
  await page.getByRole('checkbox', { name: /Tarn may store/ }).click();
}

/** Submits Account's sign-up form. */
export async function submitSignUp(page: Page, credentials: Credentials) {
  await fillCredentials(page, credentials);
  await giveConsent(page);
  await getButton(page, 'Create account').click();
}

/** Submits Account's sign-in form. */
export async function submitSignIn(page: Page, credentials: Credentials) {
  await fillCredentials(page, credentials);
  await getField(page, 'Password').press('Enter');
}

/** By keyboard, because the app ignores an immediate second tap at the point that opened the dialog. */
export function pressDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).press('Enter');
}

/** Every key and value in the device's storage, as one string. */
export function readStorageText(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
