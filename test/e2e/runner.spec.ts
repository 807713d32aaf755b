import type { Page } from '@playwright/test';

import {
  answerItems,
  getButton,
  getRunnerPosition,
  getText,
  openSignedIn,
} from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedOpenAttempt } from '@/test/support/accounts';
import { getPack } from '@/test/support/packs';

/** Sends explicit event times, so that the interval does not depend on the machine's load. */
async function doubleTap(page: Page, optionName: string, intervalMs: number) {
  const box = (await page.getByRole('radio', { name: optionName }).boundingBox())!;
  const point = {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    button: 'left',
    clickCount: 1,
  } as const;
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  for (const timestamp of [startMs / 1000, (startMs + intervalMs) / 1000]) {
    await session.send('Input.dispatchMouseEvent', { ...point, type: 'mousePressed', timestamp });
    await session.send('Input.dispatchMouseEvent', { ...point, type: 'mouseReleased', timestamp });
    await page.waitForTimeout(intervalMs);
  }
}

test('a first launch without a server reaches the first question', async ({ page, server }) => {
  server.setFailure({ kind: 'drop' });
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await auditScreen(page, 'welcome');
  await getButton(page, 'Start the type test').click();
  await expect(getRunnerPosition(page)).toHaveText('1 of 56');
});

for (const intervalMs of [50, 200]) {
  test(`two taps ${intervalMs} ms apart answer one item`, async ({ page }) => {
    await page.goto('/test/type/run');
    await doubleTap(page, 'Quite well', intervalMs);
    await expect(getText(page, /^Saved/)).toBeVisible();
    await page.reload();
    await expect(getRunnerPosition(page)).toHaveText('2 of 56');
  });
}

test('a double tap on the last item opens one Result and presses nothing on it', async ({ page, server }) => {
  const account = await createAccount(server);
  const attempt = await seedOpenAttempt(account, 'type', { answerCount: 55 });
  await openSignedIn(page, account, '/test/type/run');
  await expect(getText(page, 'Last question. Your result comes next.')).toBeVisible();
  await doubleTap(page, 'Very well', 200);
  await expect.poll(() => server.database.prepare('SELECT count(*) FROM results').pluck().get()).toBe(1);
  await expect(page).toHaveURL(`/result/result-${attempt.id}`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Back shows the chosen answer, and tapping it again advances', async ({ page }) => {
  await page.goto('/test/type/run');
  await answerItems(page, [4]);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Quite well' })).toBeChecked();
  await auditScreen(page, 'runner');
  await page.getByRole('radio', { name: 'Quite well' }).click();
  await expect(getRunnerPosition(page)).toHaveText('2 of 56');
});

test('focus moves to each new question', async ({ page }) => {
  await page.goto('/test/type/run');
  await page.getByRole('radio', { name: 'Not much' }).click();
  await expect(page.getByRole('heading', { name: getPack('type').items[1].text })).toBeFocused();
});

test('the up arrow and Enter choose the last option', async ({ page }) => {
  await page.goto('/test/type/run');
  await expect(page.getByRole('heading')).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(getRunnerPosition(page)).toHaveText('2 of 56');
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByRole('radio', { name: 'Very well' })).toBeChecked();
});

test('the right arrow does not skip an unanswered item', async ({ page }) => {
  await page.goto('/test/type/run');
  await answerItems(page, [1]);
  for (const key of ['ArrowLeft', 'ArrowRight', 'ArrowRight']) await page.keyboard.press(key, { delay: 100 });
  await expect(getRunnerPosition(page)).toHaveText('2 of 56');
});

test('the self-harm answer shows support in an unfinished attempt', async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  const attempt = await seedOpenAttempt(account, 'depression', { answerCount: 2 });
  const answer = {
    attemptId: attempt.id,
    itemId: 'depression.9',
    value: 1,
    answeredAt: new Date().toISOString(),
  };
  await account.api({ method: 'PUT', url: '/answers', data: { answers: [answer] } });
  await openSignedIn(page, account);
  await expect(page.getByRole('region', { name: 'Support' })).toContainText('hurting yourself');
});

test('an answer that shows fear of a partner brings support at once', async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  const fearItem = getPack('relationship-check-up').items.find(({ support }) => support)!;
  await seedOpenAttempt(account, 'relationship-check-up', { answerCount: fearItem.order - 1 });
  await openSignedIn(page, account, '/test/relationship-check-up/run');
  await answerItems(page, [fearItem.support!.answers[0]]);
  await expect(page.getByRole('region', { name: 'Support' })).toContainText('You deserve to feel safe');
  await auditScreen(page, 'runner-support');
});

test('a pair item offers its two statements', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server, 'premium'), '/test/decision-style/run');
  await expect(page.getByRole('radio')).toHaveText(
    getPack('decision-style').items[0].pair!.map(({ text }) => text),
  );
  await auditScreen(page, 'runner-pair');
});
