import type { Locator, Page } from '@playwright/test';

import { publishContent } from '@/server/content/publishContent';
import { getAnswerForPoints } from '@/test/core/scoreScales';
import { answerItems, getButton, getText, openSignedIn } from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedResult } from '@/test/support/accounts';
import { getContent, getPack } from '@/test/support/packs';

function getSupportCard(page: Page) {
  return page.getByRole('region', { name: 'Support' });
}

function getChart(page: Page, name: RegExp) {
  return page.getByRole('img', { name });
}

async function expectAbove(upper: Locator, lower: Locator) {
  const [upperBox, lowerBox] = [await upper.boundingBox(), await lower.boundingBox()];
  expect(upperBox!.y + upperBox!.height).toBeLessThanOrEqual(lowerBox!.y);
}

test('acceptance 1: a guest completes the type test and sees a code and four axis bars', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Start the type test').click();
  await answerItems(
    page,
    getPack('type').items.map(({ pole }) => ('INFJ'.includes(pole!) ? 4 : 2)),
  );

  await expect(page.getByRole('heading', { name: 'Your type: I N F J' })).toHaveText('INFJ');
  await expect(getChart(page, /^\w+ or \w+: \w+ by 14\. Clear\.$/)).toHaveCount(4);
  await auditScreen(page, 'result-type');
});

test('acceptance 11: the highest anxiety band shows the support card above the Shorts', async ({
  page,
  server,
}) => {
  await openSignedIn(page, await createAccount(server), '/test/anxiety/run');
  await answerItems(page, Array(7).fill(4));

  await expect(page.getByRole('heading', { name: 'Very many signs of anxiety' })).toBeVisible();
  await expect(getSupportCard(page)).toBeInViewport({ ratio: 1 });
  await expectAbove(getSupportCard(page), getText(page, 'Your score: 21 of 21'));
  await expectAbove(getSupportCard(page), getButton(page, 'Open Shorts'));
  await auditScreen(page, 'result-support');
});

test('a report of fear replaces a warm headline and leads the scores', async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  const result = await seedResult(account, 'relationship-check-up', {
    getValue: (item) => getAnswerForPoints(item, item.support ? 4 : 5),
  });
  await openSignedIn(page, account, `/result/${result.id}`);

  await expect(page.getByRole('heading', { name: 'Your safety comes first' })).toBeVisible();
  await expect(getSupportCard(page)).toBeInViewport({ ratio: 1 });
  await expectAbove(
    getText(page, 'Living with fear or control').first(),
    getText(page, 'Much that you value together').first(),
  );
});

test('one answer throughout is balanced on every axis, with a gentle caution', async ({ page, server }) => {
  const account = await createAccount(server);
  const result = await seedResult(account, 'type', { getValue: () => 3 });
  await openSignedIn(page, account, `/result/${result.id}`);

  await expect(getChart(page, /An exact tie\. Balanced\.$/)).toHaveCount(4);
  await expect(getText(page, /same answer throughout, so this result may not describe you/)).toBeVisible();
});

test('a facet unfolds to its place in the sample and its error range', async ({ page, server }) => {
  const account = await createAccount(server);
  const result = await seedResult(account, 'big-five', {
    getValue: (item) => getAnswerForPoints(item, item.categoryId.startsWith('big-five.O') ? 5 : 3),
  });
  await openSignedIn(page, account, `/result/${result.id}`);

  await expect(getText(page, /^Among the highest 1% of 7,000 online volunteers/)).toBeVisible();
  await getButton(page, 'All 6 facets').click();
  await getButton(page, /^Imagination/).click();
  await expect(
    getText(page, /^Higher than about \d\d% of 7,000 .* likely between 1\d and 20\.$/),
  ).toBeVisible();
  await expect(getButton(page, 'Back')).toBeInViewport();
  await auditScreen(page, 'result-facet');
});

test('a result whose pack cannot be loaded shows its stored scores until it can', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  const result = await seedResult(account, 'anxiety', { getValue: () => 2 });
  server.setFailure({ kind: 'drop', path: '/content/packs' });
  await openSignedIn(page, account, `/result/${result.id}`);

  await expect(getSupportCard(page)).toBeVisible();
  await expect(getChart(page, /^Signs of anxiety: 14 on a scale from 0 to 21/)).toBeVisible();
  await auditScreen(page, 'result-stored');
  server.setFailure(undefined);
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Your score: 14 of 21')).toBeVisible();
});

test('a result of an earlier version uses no norms of the current one', async ({ page, server }) => {
  const account = await createAccount(server);
  const result = await seedResult(account, 'big-five');
  const packs = getContent().packs.map((pack) => {
    const { id, version, revision } = pack.test;
    return id === 'big-five'
      ? { ...pack, test: { ...pack.test, version: version + 1, revision: revision + 1 } }
      : pack;
  });
  publishContent(server.database, { ...getContent(), packs });
  await openSignedIn(page, account, `/result/${result.id}`);

  await expect(getText(page, /You took a different version of this test/)).toBeVisible();
  await expect(getChart(page, /^Openness: \d+ on a scale from 24 to 120/)).toBeVisible();
  await expect(getText(page, /Allowing for error/)).toHaveCount(0);
});

test('the inventory’s result and its evidence stay readable after premium ends', async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  const result = await seedResult(account, 'inventory');
  server.database.prepare('UPDATE purchases SET expires_at_ms = 1').run();
  await openSignedIn(
    page,
    { ...account, user: { ...account.user, isPremium: false } },
    `/result/${result.id}`,
  );

  await getButton(page, 'How far can I trust this?').click();
  await expect(getText(page, /^35 scales are validated.*The other 39 use our own questions/)).toBeVisible();
  await expect(getText(page, 'Excellent reliability (.96) · 60 questions')).toBeVisible();
  await auditScreen(page, 'evidence');
});

test('the Intro’s evidence leads to the sources and on to the guide to scores', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server), '/test/big-five');
  await expect(getText(page, 'Reliability .83 to .91 for the broad traits')).toBeVisible();
  await getButton(page, 'Sources and limits').click();
  await expect(page.getByRole('link', { name: /^Johnson \(2014\)/ })).toBeVisible();
  await getButton(page, /^How to read your scores/).click();
  await expect(page.getByRole('heading', { name: 'Three levels of evidence' })).toBeVisible();
  await auditScreen(page, 'reading-scores');
});

test('history leads to a comparison that tells change from measurement error', async ({ page, server }) => {
  const account = await createAccount(server, 'premium');
  const seedDrive = (daysAgo: number, disciplinePoints: number) =>
    seedResult(account, 'drive', {
      daysAgo,
      getValue: (item) => getAnswerForPoints(item, item.categoryId === 'drive.C5' ? disciplinePoints : 4),
    });
  await seedDrive(90, 4);
  await seedDrive(30, 2);
  const latestResult = await seedDrive(1, 4);
  await openSignedIn(page, account, `/result/${latestResult.id}`);

  await getButton(page, /^History/).click();
  await getButton(page, 'Change scale').click();
  await page.getByRole('radio', { name: 'Getting down to it' }).click();
  await expect(getChart(page, /over time: 40 of 50 on .*; 20 of 50 on .*; 40 of 50 on/)).toBeVisible();
  await auditScreen(page, 'history');

  await getButton(page, /^Compare with \d/)
    .first()
    .click();
  await expect(getText(page, '+20 · Larger than measurement error')).toBeVisible();
  await auditScreen(page, 'comparison');
  await getButton(page, 'Change date').click();
  await page.getByRole('radio').last().click();
  await expect(page.getByRole('heading', { name: 'No clear change' })).toBeVisible();
});

test('a first result has nothing to compare, and offers a retake', async ({ page, server }) => {
  const account = await createAccount(server);
  const result = await seedResult(account, 'burnout');
  await openSignedIn(page, account, `/result/${result.id}/compare`);

  await expect(page.getByRole('heading', { name: 'Nothing earlier to compare' })).toBeVisible();
  await getButton(page, 'See history').click();
  await auditScreen(page, 'history-single');
  await getButton(page, 'Take this test again').click();
  await expect(getButton(page, 'Start')).toBeVisible();
});
