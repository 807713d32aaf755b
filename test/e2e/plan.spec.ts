import type { Page } from '@playwright/test';

import { getActionGoalId, toAction } from '@/core/actions';
import { getField, submitSignIn, submitSignUp } from '@/test/e2e/support/accountActions';
import { answerItems, getButton, getText, openSignedIn, openTab } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { fetchGoals, getCheckInButton, getGoalCard, openPlan } from '@/test/e2e/support/planActions';
import { createAccount, seedResult } from '@/test/support/accounts';
import { buildGoal, seedGoal } from '@/test/support/goals';
import { getPack } from '@/test/support/packs';

declare const shownNotifications: EventTarget[];

const INTROVERT_ACTION_TITLE = 'Half an hour alone after a busy day';

test.use({ timezoneId: 'America/New_York' });

/** Replaces the browser's Notification, whose prompt and banners a test cannot reach. */
function mockNotifications(page: Page, promptResponse: NotificationPermission) {
  return page.addInitScript(`
    window.shownNotifications = [];
    window.Notification = class extends EventTarget {
      static permission = 'default';
      static requestPermission = async () => (this.permission = '${promptResponse}');
      constructor() {
        super();
        shownNotifications.push(this);
      }
    };
  `);
}

async function saveGoalWithReminder(page: Page, title: string) {
  await getButton(page, 'New goal').click();
  await getField(page, 'Title').fill(title);
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await getField(page, 'Reminder time').fill('20:00');
  await getButton(page, 'Save').click();
}

async function openActionSheetAsGuest(page: Page) {
  await page.goto('/test/type/run');
  await answerItems(
    page,
    getPack('type').items.map(({ pole }) => (pole === 'I' ? 5 : 1)),
  );
  await getButton(page, 'Add actions to plan').click();
}

test('acceptance 8: two check-ins against a target of three show 67%', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedGoal(account, { targetPerWeek: 3 });
  await openPlan(page, account);
  await getCheckInButton(page, 'Walk').click();
  await expect(getGoalCard(page, 'Walk')).toContainText('33%');
  await page.getByRole('radio', { name: 'Tuesday 7 January' }).click();
  await getCheckInButton(page, 'Walk').click();
  await expect(getGoalCard(page, 'Walk')).toContainText('67%');
  await auditScreen(page, 'plan');
});

test('acceptance 9: with notifications denied, a goal saves and the banner shows', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  await mockNotifications(page, 'denied');
  await openPlan(page, account);
  await saveGoalWithReminder(page, 'Read');
  await expect(getGoalCard(page, 'Read')).toContainText('Active · today 8:00 pm');
  await expect(page.getByRole('main').getByText(/notifications are off/)).toBeVisible();
  await expect.poll(() => fetchGoals(account)).toMatchObject([{ reminderDays: [4], reminderTime: '20:00' }]);
  await auditScreen(page, 'plan-denied');
  await getButton(page, 'Open Settings').click();
  await expect(getText(page, /this site’s permissions/)).toBeVisible();
  await auditScreen(page, 'settings-reminders');
});

test('a reminder appears in an open tab, and clicking it opens the goal', async ({ page, server }) => {
  await mockNotifications(page, 'granted');
  await openPlan(page, await createAccount(server));
  await saveGoalWithReminder(page, 'Read');
  await expect(getGoalCard(page, 'Read')).toBeVisible();
  await page.clock.fastForward('10:00:00');
  await expect.poll(() => page.evaluate(() => shownNotifications.length)).toBe(1);
  await page.evaluate(() => shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(getField(page, 'Title')).toHaveValue('Read');
});

test('the check-in that meets the target is celebrated and can be undone', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedGoal(account, {}, ['2025-01-06', '2025-01-07']);
  await openPlan(page, account);
  await getCheckInButton(page, 'Walk').click();
  await expect(getText(page, /Nicely done/)).toBeVisible();
  await expect(getGoalCard(page, 'Walk')).toContainText('Target met this week');
  await auditScreen(page, 'plan-target-met');
  await getCheckInButton(page, 'Walk').click();
  await expect(getGoalCard(page, 'Walk')).toContainText('67%');
});

test('an open Plan rolls over at midnight on Sunday, and yesterday can be ticked', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  await seedGoal(account, {}, ['2025-01-06']);
  await openPlan(page, account, '2025-01-12T23:50:00-05:00');
  await expect(getText(page, '1 of 3 check-ins this week')).toBeVisible();
  await page.clock.fastForward('15:00');
  await expect(getText(page, '0 of 3 check-ins this week')).toBeVisible();
  await getButton(page, 'Check in for yesterday').click();
  await getCheckInButton(page, 'Walk').click();
  await expect(getText(page, '2 of 3 check-ins last week')).toBeVisible();
});

test('a check-in made on Home while offline syncs later', async ({ page, server, context }) => {
  const account = await createAccount(server);
  await seedGoal(account);
  await openSignedIn(page, account);
  await context.setOffline(true);
  await getCheckInButton(page, 'Walk').click();
  await expect(getGoalCard(page, 'Walk')).toContainText('1 of 3 this week');
  await context.setOffline(false);
  await expect
    .poll(async () => (await account.api({ method: 'GET', url: '/checkins' })).data)
    .toMatchObject({ checkIns: [{ goalId: 'walk', done: true }] });
});

test('an empty Plan suggests actions from the latest result', async ({ page, server }) => {
  const account = await createAccount(server);
  const result = await seedResult(account, 'type');
  await openSignedIn(page, account);
  await openTab(page, 'Plan');
  await expect(getButton(page, /^Add to plan: /)).toHaveCount(4);
  await auditScreen(page, 'plan-empty');
  await getButton(page, /^Add to plan: /)
    .first()
    .click();
  await expect.poll(() => fetchGoals(account)).toMatchObject([{ sourceResultId: result.id }]);
});

test('a guest who adds an action has it in their plan after signing up', async ({ page }) => {
  await openActionSheetAsGuest(page);
  await auditScreen(page, 'plan-action-sheet');
  await getButton(page, `Add to plan: ${INTROVERT_ACTION_TITLE}`).click();
  await submitSignUp(page, { email: 'guest@tarn.test', password: 'correct-password' });
  await getButton(page, 'Add actions to plan').press('Enter');
  await expect(page.getByRole('img', { name: 'In your plan' })).toHaveCount(1);
  await getButton(page, 'See your plan').click();
  await expect(getGoalCard(page, INTROVERT_ACTION_TITLE)).toContainText('Active');
});

test('a guest who adds an action and signs in keeps the account’s edited goal for it', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  const action = toAction(
    getPack('type').shorts.find(({ goal }) => goal?.title === INTROVERT_ACTION_TITLE)!,
  )!;
  const editedGoal = buildGoal({
    id: getActionGoalId(action),
    sourceShortId: action.shortId,
    title: 'Quiet time',
  });
  await seedGoal(account, editedGoal);
  server.setFailure({ kind: 'delay', path: '/sync', delayMs: 1000 });
  await openActionSheetAsGuest(page);
  await getButton(page, `Add to plan: ${INTROVERT_ACTION_TITLE}`).press('Enter');
  await getButton(page, 'Sign in instead').click();
  await submitSignIn(page, account);
  await getButton(page, 'Add actions to plan').press('Enter');
  await getButton(page, 'See your plan').click();
  await expect(getGoalCard(page, editedGoal.title)).toBeVisible();
  expect(await fetchGoals(account)).toMatchObject([editedGoal]);
});

test('after four weeks on a goal, Home leads to a retake and its comparison', async ({ page, server }) => {
  const account = await createAccount(server);
  const result = await seedResult(account, 'anxiety', { daysAgo: 30 });
  await seedGoal(account, { sourceResultId: result.id, createdAt: result.createdAt });
  await openSignedIn(page, account);
  await getButton(page, 'Retake the test').scrollIntoViewIfNeeded();
  await auditScreen(page, 'home-retake');
  await getButton(page, 'Retake the test').click();
  await getButton(page, 'Start').press('Enter');
  await answerItems(page, [1, 1, 1, 1, 1, 1, 1]);
  await getButton(page, 'Close').click();
  await getButton(page, /^Your comparison is ready/).click();
  await expect(page).toHaveURL(/\/result\/[\w-]+\/compare$/);
});
