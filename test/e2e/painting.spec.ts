import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { answerItems, getButton, getText, openSignedIn } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { FakePainter } from '@/test/e2e/support/FakePainter';
import { test as base, expect } from '@/test/e2e/support/fixtures';
import { createAccount, seedResult, type TestAccount } from '@/test/support/accounts';

const FAILURE_MESSAGE = "Couldn't generate now, try again";

const test = base.extend<{ painter: FakePainter; account: TestAccount }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  painter: ({}, provide) => provide(new FakePainter()),
  serverOptions: ({ painter }, provide) => provide({ services: { painter } }),
  account: async ({ server }, provide) => provide(await createAccount(server)),
});

function getHero(page: Page) {
  return getButton(page, /^View full screen/);
}

function getPainting(page: Page) {
  return page.locator('img[src*="/visuals/"]').filter({ visible: true });
}

async function openLatestResult(page: Page, account: TestAccount) {
  await openSignedIn(page, account);
  await getButton(page, /Latest result/).click();
}

test('a slow painting replaces the drawn scene without a layout shift', async ({
  page,
  account,
  painter,
}) => {
  const resumeJobs = painter.suspendJobs();
  await seedResult(account, 'type');
  await openLatestResult(page, account);
  await page.waitForResponse((response) => response.status() === 202);
  await expect(getText(page, 'Painting your scene')).toBeVisible();
  await expect(getHero(page).locator('svg')).toBeVisible();
  const headline = getText(page, /^The Lantern Keeper$/);
  const expectedBox = await headline.boundingBox();

  resumeJobs();
  await expect(getButton(page, 'AI painting · Why this scene?')).toBeVisible();
  expect(await headline.boundingBox()).toEqual(expectedBox);
});

test('a slow painting still arrives after the Result is closed', async ({ page, account, painter }) => {
  painter.isFailing = true;
  await seedResult(account, 'type');
  // The background request fails first, so that only the Result's own request can bring the painting.
  await Promise.all([page.waitForResponse('**/ai/visual'), openSignedIn(page, account)]);
  painter.isFailing = false;
  const resumeJobs = painter.suspendJobs();
  await getButton(page, /Latest result/).click();
  await getButton(page, 'Close').click();
  await page.waitForResponse((response) => response.status() === 202);

  resumeJobs();
  await expect(getPainting(page)).toBeVisible();
});

test('a failed painting keeps the drawn scene and can be retried', async ({ page, account, painter }) => {
  painter.isFailing = true;
  await seedResult(account, 'type');
  await Promise.all([page.waitForResponse('**/ai/visual'), openSignedIn(page, account)]);
  await getButton(page, /Latest result/).click();
  await expect(getButton(page, FAILURE_MESSAGE)).toBeVisible();
  await expect(getHero(page).locator('svg')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('/visuals/');
  await auditScreen(page, 'painting-failed');

  painter.isFailing = false;
  await getButton(page, FAILURE_MESSAGE).click();
  await expect(getPainting(page)).toBeVisible();
  await expect(getButton(page, FAILURE_MESSAGE)).toBeHidden();
});

test('a result made offline gets its painting when the connection returns', async ({ page, account }) => {
  await openSignedIn(page, account, '/test/anxiety/run');
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await page.context().setOffline(true);
  await answerItems(page, Array(7).fill(1));
  await expect(getText(page, 'Painting arrives once you’re online')).toBeVisible();
  await getButton(page, 'Close').click();

  await page.context().setOffline(false);
  await expect(getPainting(page)).toBeVisible();
});

test('a painting reaches another device without a second AI request', async ({
  page,
  account,
  server,
  openNewDevice,
}) => {
  await seedResult(account, 'type');
  await Promise.all([page.waitForResponse('**/result-visuals'), openSignedIn(page, account)]);
  server.setFailure({ kind: 'drop', path: '/ai/visual' });
  const otherPage = await openNewDevice();
  await openSignedIn(otherPage, account);
  await expect(getPainting(otherPage)).toBeVisible();
});

test('AI requests hold only the area, band labels and type code', async ({ page, account }) => {
  const typeResult = await seedResult(account, 'type');
  const burnoutResult = await seedResult(account, 'burnout', { daysAgo: 1 });
  // A set, because each poll repeats its request.
  const requestBodies = new Set<string>();
  page.on('request', (request) => {
    if (request.url().includes('/ai/')) requestBodies.add(String(request.postData()));
  });
  await openSignedIn(page, account);
  await expect
    .poll(() => [...requestBodies].map((body) => JSON.parse(body)))
    .toStrictEqual([
      { area: 'personality', bandLabels: typeResult.scores.map(({ band }) => band), typeCode: 'INFJ' },
      { area: 'career', bandLabels: burnoutResult.sceneCues.map(({ label }) => label) },
    ]);
});

test('a picture that no model made is not labelled as AI', async ({ page, account, painter }) => {
  painter.isAiGenerated = false;
  await seedResult(account, 'type');
  await openLatestResult(page, account);
  await expect(getHero(page).locator('img')).toHaveJSProperty('complete', true);
  await getButton(page, 'Why this scene?').click();
  await expect(page.getByRole('dialog')).not.toContainText('AI');
});

test('"Why this scene?" and the spoken label give the trait behind each motif', async ({ page, account }) => {
  const result = await seedResult(account, 'type');
  await openLatestResult(page, account);
  const spokenLabel = await getHero(page).getAttribute('aria-label');
  await getButton(page, /Why this scene\?$/).click();
  for (const { label } of result.sceneCues) {
    await expect(page.getByRole('dialog')).toContainText(label);
    expect(spokenLabel).toContain(label);
  }
  await auditScreen(page, 'painting-why');
});

test('the share card is previewed, then downloaded as an image', async ({ page, account }) => {
  await seedResult(account, 'type');
  await openLatestResult(page, account);
  await getButton(page, 'Share your painting').click();
  await expect(page.getByTestId('share-card')).toContainText(/INFJ.*The Lantern Keeper.*Tarn/);
  await auditScreen(page, 'painting-share');
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share').click()]);
  const previewBox = await page.getByTestId('share-card').boundingBox();
  const metadata = await sharp(await download.path()).metadata();
  expect(metadata).toMatchObject({ format: 'png', width: previewBox?.width });
});

test('the share card of a mental test names neither the test nor its band', async ({ page, account }) => {
  await seedResult(account, 'anxiety', { getValue: () => 1 });
  await openLatestResult(page, account);
  await getButton(page, 'Share your painting').click();
  await expect(page.getByTestId('share-card')).toHaveText('A landscape of my ownTarn· AI painting');
});

test('the gallery leads from Home to a Result and its full-screen picture', async ({ page, account }) => {
  await seedResult(account, 'type', { daysAgo: 1 });
  await seedResult(account, 'burnout');
  await openSignedIn(page, account);
  await getButton(page, 'Your gallery').click();
  await expect(getPainting(page)).toHaveCount(2);
  await auditScreen(page, 'gallery');
  await page.getByRole('radio', { name: 'Personality' }).click();
  await expect(getButton(page, /^Burn-out/)).toBeHidden();
  await getButton(page, /^Four-letter type/).click();
  await getHero(page).click();
  await expect(page.getByRole('img', { name: /^Everything by this lake/ })).toBeVisible();
  await auditScreen(page, 'painting-full-screen');
});

test('the full-screen picture opens whole, and one tap zooms in', async ({ page, account }) => {
  const result = await seedResult(account, 'type');
  await openSignedIn(page, account, `/result/${result.id}/painting`);
  await expect(getPainting(page)).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Zoom in or out').click();
  await expect(getPainting(page)).not.toBeInViewport({ ratio: 0.5 });
});
