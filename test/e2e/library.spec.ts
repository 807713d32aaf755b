import { STARTER_CONTENT } from '@/lib/content/starterContent';
import { getButton, getText, openSignedIn, openTab } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedOpenAttempt, seedResult } from '@/test/support/accounts';

test('search ignores case, accents and punctuation', async ({ page }) => {
  await page.goto('/tests');
  await page.getByRole('searchbox').fill('BÚRNOUT');
  await expect(getButton(page, /questions/)).toHaveCount(1);
  await expect(getButton(page, /^Burn-out/)).toBeVisible();
});

test('a search without matches offers all tests again', async ({ page }) => {
  await page.goto('/tests');
  await page.getByRole('searchbox').fill('zzz');
  await auditScreen(page, 'library-empty');
  await getButton(page, 'Show all tests').click();
  await expect(getButton(page, /^Four-letter type/)).toBeVisible();
});

test('the sheet filters by area', async ({ page }) => {
  await page.goto('/tests');
  await getButton(page, 'Filter by area').click();
  await auditScreen(page, 'library-filter');
  await page.getByRole('radio', { name: /Career Wellbeing/ }).click();
  await getButton(page, /questions/)
    .first()
    .hover();
  await page.mouse.wheel(0, 400);
  await expect(getButton(page, /questions/)).toHaveCount(8);
});

test('scrolling reaches the last test', async ({ page }) => {
  await page.goto('/tests');
  await getButton(page, /^Four-letter type/).hover();
  const lastTest = STARTER_CONTENT.catalogue.tests.at(-1)!;
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getText(page, lastTest.title)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a row shows whether its test is done, in progress or locked', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedResult(account, 'type');
  await seedOpenAttempt(account, 'anxiety', { answerCount: 3 });
  await openSignedIn(page, account);
  await openTab(page, 'Tests');
  await expect(getButton(page, /^Four-letter type.*Done$/)).toBeVisible();
  await auditScreen(page, 'library');
  await page.getByRole('searchbox').fill('indicators');
  await expect(getButton(page, /^Anxiety indicators.*In progress, 3 of 7$/)).toBeVisible();
  await expect(getButton(page, /^Depression indicators.*Premium$/)).toBeVisible();
});

test('the Intro of a mental test has the disclaimer and leads to support lines', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server), '/test/anxiety');
  await expect(getText(page, /A screening test is not a diagnosis/)).toBeVisible();
  await auditScreen(page, 'intro');
  await getButton(page, 'See support lines').click();
  await expect(getButton(page, 'Call 988')).toBeVisible();
  await auditScreen(page, 'support');
});

test('support lines follow the chosen country without an account', async ({ page }) => {
  await page.goto('/support');
  await getButton(page, /Change country/).click();
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await expect(getButton(page, 'Call 116 123')).toBeVisible();
});

test('a desktop window shows every area filter without scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/tests');
  await expect(page.getByRole('radio', { name: 'Positive' })).toBeInViewport({ ratio: 1 });
});
