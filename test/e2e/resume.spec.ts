import { publishContent } from '@/server/content/publishContent';
import { DAY_MS } from '@/server/durations';
import { pressDialogButton } from '@/test/e2e/support/accountActions';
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

function createNextVersion() {
  const pack = structuredClone(getPack('type'));
  pack.test.version += 1;
  pack.test.revision += 1;
  pack.items[0].text = 'I enjoy a brand new question.';
  return pack;
}

test('acceptance 3: the inventory resumes at item 121 after the app is closed', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server, 'premium'), '/test/inventory');
  await getButton(page, 'Start').click();
  await answerItems(
    page,
    Array.from({ length: 120 }, (_, index) => (index % 5) + 1),
  );
  await expect(getButton(page, 'Continue')).toBeVisible();
  await auditScreen(page, 'runner-breather');

  // Without the server, so that only the device's own storage can supply the answers.
  server.setFailure({ kind: 'drop' });
  await page.goto('/');
  await getButton(page, 'Resume Complete inventory').click();
  await expect(getRunnerPosition(page)).toHaveText('121 of 456');
  await expect(page.getByRole('heading', { name: getPack('inventory').items[120].text })).toBeVisible();
});

test('Save & exit leads a guest to Home, which offers to resume', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Start the type test').click();
  await answerItems(page, [1, 2]);
  await getButton(page, 'Save & exit').click();
  await expect(getText(page, /^2 of 56 · about/)).toBeVisible();
  await auditScreen(page, 'home-resume');
});

test('Home without results offers the type test', async ({ page, server }) => {
  await openSignedIn(page, await createAccount(server));
  await auditScreen(page, 'home-empty');
  await getButton(page, 'Start the type test').click();
  await expect(getRunnerPosition(page)).toHaveText('1 of 56');
});

test('an attempt shows its expiry date from day 23', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedOpenAttempt(account, 'type', { answerCount: 10, daysAgo: 24 });
  await openSignedIn(page, account);
  await expect(getText(page, /^Finish by .* to keep your answers/)).toBeVisible();
});

test('an attempt older than 30 days is abandoned, and restarts with its message', async ({
  page,
  server,
}) => {
  const account = await createAccount(server);
  await seedOpenAttempt(account, 'type', { answerCount: 10, daysAgo: 31 });
  await openSignedIn(page, account, '/test/type/run');
  await expect(getText(page, /More than 30 days have passed/)).toBeVisible();
  await expect(getRunnerPosition(page)).toHaveText('1 of 56');
  await expect
    .poll(() => server.database.prepare('SELECT status FROM attempts').pluck().get())
    .toBe('abandoned');
});

test('a version published during an attempt restarts it with its message', async ({ page, server }) => {
  await page.goto('/test/type/run');
  await answerItems(page, [1, 2, 3]);

  publishContent(server.database, { packs: [createNextVersion()], articles: [] });

  await page.reload();
  await expect(getText(page, /This test has been updated since you began/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'I enjoy a brand new question.' })).toBeVisible();
  await auditScreen(page, 'runner-restart');
});

test('an invalid pack does not replace the stored one', async ({ page, server }) => {
  const pack = structuredClone(getPack('type'));
  pack.test.revision += 1;
  publishContent(server.database, { packs: [pack], articles: [] });
  await page.route('**/content/packs/type', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...pack, items: [] } }),
  );
  await Promise.all([page.waitForResponse('**/content/packs/type'), page.goto('/test/type/run')]);
  await answerItems(page, [1]);

  await page.unrouteAll({ behavior: 'wait' });
  server.setFailure({ kind: 'drop' });
  await page.reload();
  await expect(page.getByRole('heading', { name: pack.items[1].text })).toBeVisible();
});

test('an attempt stays open until the pack of a new version has arrived', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedOpenAttempt(account, 'type', { answerCount: 10 });
  await seedOpenAttempt(account, 'anxiety', { answerCount: 2, daysAgo: 31 });
  publishContent(server.database, { packs: [createNextVersion()], articles: [] });
  server.setFailure({ kind: 'status', status: 500, path: '/content/packs/type' });

  await openSignedIn(page, account);
  const listStatuses = () =>
    server.database.prepare('SELECT status FROM attempts ORDER BY test_id').pluck().all();
  await expect.poll(listStatuses).toEqual(['abandoned', 'in_progress']);
});

test('Start over begins at the first item, also with two open attempts', async ({ page, server }) => {
  const account = await createAccount(server);
  await seedOpenAttempt(account, 'type', { answerCount: 10 });
  await seedOpenAttempt(account, 'type', { answerCount: 2 });
  await openSignedIn(page, account, '/test/type');
  await getButton(page, 'Start over').click();
  await pressDialogButton(page, 'Start over');
  await expect(getRunnerPosition(page)).toHaveText('1 of 56');
});

test('a runner left open past day 30 restarts with its message', async ({ page }) => {
  await page.goto('/test/type/run');
  await answerItems(page, [1, 2]);
  await page.clock.setFixedTime(Date.now() + 31 * DAY_MS);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getText(page, /More than 30 days have passed/)).toBeVisible();
  await expect(getRunnerPosition(page)).toHaveText('1 of 56');
});
