import type { Locator, Page } from '@playwright/test';

import { selectShorts } from '@/core/shorts';
import { MINUTE_MS } from '@/server/durations';
import { getButton, getText, openSignedIn } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedResult, type TestAccount } from '@/test/support/accounts';
import { getPack } from '@/test/support/packs';

/** Longer than a card must stay in view to be completed. */
const READING_TIME_MS = 1500;

async function seedShorts(account: TestAccount, testId: string, getValue?: () => number) {
  const result = await seedResult(account, testId, { getValue });
  return { shorts: selectShorts(getPack(testId), result, []), path: `/result/${result.id}/shorts` };
}

/** Adjacent cards are hidden from the accessibility tree. */
function getCurrentCard(page: Page) {
  return page.getByRole('article');
}

function getReadBadge(page: Page) {
  return getCurrentCard(page).getByText('Read', { exact: true });
}

async function swipeFrom(element: Locator, distanceX: number) {
  const { mouse } = element.page();
  await element.hover();
  const box = await element.boundingBox();
  if (!box) throw new Error('element has no bounding box');
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distanceX, box.y + box.height / 2, { steps: 8 });
  await mouse.up();
}

test('acceptance 7: viewing every Short gives the full count in Area Review', async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  const { shorts } = await seedShorts(account, 'type');
  await openSignedIn(page, account);
  await getButton(page, /Latest result/).click();
  await getButton(page, 'Open Shorts').click();
  for (const { body } of shorts) {
    await expect(getCurrentCard(page)).toContainText(body);
    await expect(getReadBadge(page)).toBeVisible();
    await getButton(page, 'Next Short').click();
  }
  await auditScreen(page, 'shorts-end');
  await getButton(page, 'Review this area').click();
  await expect(page.getByRole('group', { name: 'Four-letter type' })).toContainText('8 of 8 read');
  await auditScreen(page, 'area-review');
});

test('a free user who has read three Shorts has a full count, and can read each again', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  const { shorts, path } = await seedShorts(account, 'type');
  await openSignedIn(page, account, path);
  for (const position of [1, 2, 3]) {
    await expect(page.getByRole('progressbar', { name: `${position} of 3 read` })).toBeVisible();
    await page.keyboard.press('ArrowRight');
  }
  await getButton(page, 'Review this area').click();
  await expect(page.getByRole('group', { name: 'Four-letter type' })).toContainText(
    /3 of 3 read.*5 more with Premium/,
  );
  await page.getByRole('button', { name: shorts[1].title }).click();
  await expect(getCurrentCard(page)).toContainText(shorts[1].body);
  await auditScreen(page, 'shorts-action');
});

test('the fourth card of a free user leads to the Paywall and holds no locked text', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  const { shorts, path } = await seedShorts(account, 'type');
  await openSignedIn(page, account, `${path}?shortId=${shorts[2].id}`);
  await getButton(page, 'Next Short').click();
  await expect(getCurrentCard(page)).toContainText('5 more Shorts');
  await expect(page.locator('body')).not.toContainText(shorts[3].body);
  await auditScreen(page, 'shorts-locked');
  await getButton(page, 'See Premium').click();
  await expect(page).toHaveURL(/\/paywall\?feature=shorts/);
});

test('a card that is passed over or only adjacent stays unread', async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  const { shorts, path } = await seedShorts(account, 'type');
  await page.clock.install();
  await openSignedIn(page, account, path);
  await expect(getReadBadge(page)).toBeVisible();
  // With timers paused, a slow machine cannot leave the second card in view for too long.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await page.keyboard.press('ArrowRight');
  await expect(getCurrentCard(page)).toContainText(shorts[1].title);
  await page.keyboard.press('ArrowRight');
  await page.clock.resume();
  await expect(getReadBadge(page)).toBeVisible();

  await page.reload();
  await expect(getCurrentCard(page)).toContainText(shorts[1].title);
});

test('a card below the support card is completed only once its end is scrolled into view', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  const { path } = await seedShorts(account, 'anxiety', () => 3);
  await page.setViewportSize({ width: 360, height: 640 });
  await openSignedIn(page, account, path);
  await expect(page.getByRole('region', { name: 'Support' })).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(READING_TIME_MS);
  await expect(getReadBadge(page)).toBeHidden();

  await getButton(page, 'Add to plan').scrollIntoViewIfNeeded();
  await expect(getReadBadge(page)).toBeVisible();
  await auditScreen(page, 'shorts-support');
});

test('a swipe turns the card without pressing the button under it', async ({ page, server }) => {
  const account = await createAccount(server);
  const { shorts, path } = await seedShorts(account, 'type');
  await openSignedIn(page, account, `${path}?shortId=${shorts[1].id}`);
  await swipeFrom(getButton(page, 'Add to plan'), -160);
  await expect(getText(page, '3 of 3')).toBeVisible();
  await swipeFrom(getCurrentCard(page), 160);
  await expect(getText(page, '2 of 3')).toBeVisible();
  await expect(getButton(page, 'Add to plan')).toBeVisible();
});

test('focus moves to a card’s title after a turn, and not on opening', async ({ page, server }) => {
  const account = await createAccount(server);
  const { shorts, path } = await seedShorts(account, 'anxiety', () => 3);
  await openSignedIn(page, account, path);
  await expect(page.getByRole('heading', { name: shorts[0].title })).not.toBeFocused();
  await getButton(page, 'Next Short').click();
  await expect(page.getByRole('heading', { name: shorts[1].title })).toBeFocused();
});

test('the inventory’s deck can be browsed by chapter', async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  const { shorts, path } = await seedShorts(account, 'inventory');
  await openSignedIn(page, account, path);
  await getButton(page, 'Chapter 1 of 15').click();
  await auditScreen(page, 'shorts-chapters');
  await getButton(page, /^Chapter 3 /).click();
  await expect(getText(page, '21 of 148')).toBeVisible();
  await expect(getCurrentCard(page)).toContainText(shorts[20].title);
});

test('an area without results offers its first test', async ({ page }) => {
  await page.goto('/area/personality');
  await auditScreen(page, 'area-empty');
  await getButton(page, /^Four-letter type/).click();
  await expect(page).toHaveURL('/test/type');
});
