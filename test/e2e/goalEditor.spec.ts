import type { Page } from '@playwright/test';

import { getField, pressDialogButton } from '@/test/e2e/support/accountActions';
import { getButton, getText, selectOption } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { fetchGoals, getGoalCard, openPlan } from '@/test/e2e/support/planActions';
import { createAccount, seedResult, type TestAccount } from '@/test/support/accounts';
import { seedGoal } from '@/test/support/goals';

test.use({ timezoneId: 'America/New_York' });

let account: TestAccount;

test.beforeEach(async ({ page, server }) => {
  account = await createAccount(server);
  const result = await seedResult(account, 'anxiety');
  await seedGoal(account, { sourceResultId: result.id }, ['2025-01-06']);
  await openPlan(page, account);
  await getGoalCard(page, 'Walk').click();
});

test('Save stores the edited fields', async ({ page }) => {
  await auditScreen(page, 'goal-editor');
  await getField(page, 'Title').fill(' Run ');
  await selectOption(page, 'Category', 'Body');
  await getButton(page, 'More days a week').click();
  await selectOption(page, 'From a result (optional)', 'None');
  await getButton(page, 'Save').click();
  await expect(getGoalCard(page, 'Run')).toContainText('25%');
  await expect
    .poll(() => fetchGoals(account))
    .toMatchObject([{ title: 'Run', category: 'body', targetPerWeek: 4 }]);
  expect((await fetchGoals(account))[0].sourceResultId).toBeUndefined();
});

test('a blank title is refused beside its field', async ({ page }) => {
  await getField(page, 'Title').fill('  ');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give your goal a title of up to 80 characters.');
});

test('leaving with unsaved changes asks first', async ({ page }) => {
  await getField(page, 'Title').fill('Run');
  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Keep editing');
  await expect(getField(page, 'Title')).toHaveValue('Run');
  await getButton(page, 'Close').click();
  await pressDialogButton(page, 'Discard changes');
  await expect(getGoalCard(page, 'Walk')).toBeVisible();
});

test.describe('with unsaved changes in a browser,', () => {
  /** page.goBack would wait for a navigation, which the guard cancels. */
  const pressBrowserBack = (page: Page) => page.evaluate(() => history.back());

  test.beforeEach(({ page }) => getField(page, 'Title').fill('Run'));

  test('Back and "Keep editing" keep the text and the address', async ({ page }) => {
    const editorUrl = page.url();
    await pressBrowserBack(page);
    await pressDialogButton(page, 'Keep editing');
    await expect(getField(page, 'Title')).toHaveValue('Run');
    await expect(page).toHaveURL(editorUrl);
  });

  test('Back and "Discard changes" return to the plan', async ({ page }) => {
    await pressBrowserBack(page);
    await pressDialogButton(page, 'Discard changes');
    await expect(getField(page, 'Title')).toBeHidden();
    await expect(page).toHaveURL(/\/plan$/);
  });

  test('a reload asks first', async ({ page }) => {
    const dialogTypes: string[] = [];
    page.on('dialog', (dialog) => {
      dialogTypes.push(dialog.type());
      return dialog.accept();
    });
    await page.reload();
    expect(dialogTypes).toEqual(['beforeunload']);
  });

  test('Save returns to the plan without a question', async ({ page }) => {
    await getButton(page, 'Save').click();
    await expect(page).toHaveURL(/\/plan$/);
    await expect(getButton(page, 'Discard changes')).toBeHidden();
  });
});

test('the calendar ticks past days only', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'Wednesday 8 January' }).click();
  await expect(getText(page, '2 check-ins')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Friday 10 January' })).toBeDisabled();
  await auditScreen(page, 'goal-history');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('radio', { name: 'Wednesday 8 January, checked in' })).toBeVisible();
});

test('a paused goal can be found and restored', async ({ page }) => {
  await selectOption(page, 'Status', 'Paused');
  await getButton(page, 'Save').click();
  await getButton(page, /^Paused, done and archived/).click();
  await auditScreen(page, 'plan-inactive');
  await getButton(page, 'Restore: Walk').click();
  await getButton(page, 'See your plan').click();
  await expect(getGoalCard(page, 'Walk')).toContainText('33%');
});

test('Delete asks first', async ({ page }) => {
  await getButton(page, 'Delete goal').click();
  await pressDialogButton(page, 'Cancel');
  await getButton(page, 'Delete goal').click();
  await pressDialogButton(page, 'Delete');
  await expect(getText(page, 'Start with one small step')).toBeVisible();
  await expect.poll(() => fetchGoals(account)).toEqual([]);
});

test('an open dropdown is a dialog named after its field', async ({ page }) => {
  await page.getByLabel('Category: ').click();
  await expect(page.getByRole('dialog', { name: 'Category' })).toBeVisible();
  await auditScreen(page, 'goal-dropdown');
});
