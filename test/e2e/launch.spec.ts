import { answerItems, getButton, getText, openSignedIn, openTab } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount } from '@/test/support/accounts';

const DEFERRED_SCRIPT = '**/deferredComponents-*.js';

test('a newcomer who follows a link to a tab gets Welcome in place of Home', async ({ page }) => {
  await page.goto('/tests');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getButton(page, 'Start the type test')).toBeVisible();
  await expect(page).toHaveURL('/welcome');
});

test('a newcomer who leaves the first question returns to Welcome', async ({ page }) => {
  await page.goto('/test/type/run');
  await getButton(page, 'Save & exit').click();
  await expect(getButton(page, 'Start the type test')).toBeVisible();
  await expect(page).toHaveURL('/welcome');
});

test('the browser’s Back leads from the first test to Home once there is an answer', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Start the type test').click();
  await answerItems(page, [1]);
  await page.goBack();
  await expect(getText(page, 'Your six areas')).toBeVisible();
});

test('a tab keeps its scroll position', async ({ page }) => {
  await page.goto('/tests');
  const firstRow = getButton(page, /^Four-letter type/);
  await firstRow.hover();
  await page.mouse.wheel(0, 150);
  await expect(firstRow).not.toBeInViewport();
  await openTab(page, 'Read');
  await openTab(page, 'Tests');
  await expect(firstRow).toBeVisible();
  await expect(firstRow).not.toBeInViewport();
});

test('a sheet opens offline although it was never opened online', async ({ page, context }) => {
  const [response] = await Promise.all([page.waitForResponse(DEFERRED_SCRIPT), page.goto('/tests')]);
  await response.finished();
  await context.setOffline(true);
  await getButton(page, 'Filter by area').click();
  await expect(getText(page, 'All areas')).toBeVisible();
});

test('the Goal Editor opens once a failed script download succeeds', async ({ page, server }) => {
  await page.route(DEFERRED_SCRIPT, (route) => route.abort());
  await openSignedIn(page, await createAccount(server), '/goal/new');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await auditScreen(page, 'loading');
  await page.unroute(DEFERRED_SCRIPT);
  await expect(page.getByLabel('Title')).toBeVisible();
});

test('the router’s sitemap is not a page', async ({ page }) => {
  await page.goto('/_sitemap');
  await expect(getText(page, 'There’s nothing here')).toBeVisible();
});
