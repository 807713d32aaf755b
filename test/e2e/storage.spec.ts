import {
  answerItems,
  getButton,
  getRunnerPosition,
  getText,
  openSignedIn,
} from '@/test/e2e/support/appActions';
import { auditScreen } from '@/test/e2e/support/auditScreen';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount } from '@/test/support/accounts';

/** Runs in the page: makes a Storage method throw for record keys until `window.restoreStorage` is called. */
function breakStorageMethod(methodName: 'getItem' | 'setItem') {
  const originalMethod = Storage.prototype[methodName];
  Object.assign(window, {
    restoreStorage: () => Object.assign(Storage.prototype, { [methodName]: originalMethod }),
  });
  Object.assign(Storage.prototype, {
    [methodName](key: string, value: string) {
      if (key.includes('/records/')) throw new Error('injected storage failure');
      return originalMethod.call(this, key, value);
    },
  });
}

test('a Result finished without the server shows, survives a restart and uploads once', async ({
  page,
  server,
}) => {
  await openSignedIn(page, await createAccount(server), '/test/anxiety/run');
  await answerItems(page, [1, 1, 1, 1, 1, 1]);
  server.setFailure({ kind: 'drop' });
  await answerItems(page, [2]);
  await expect(getButton(page, 'Open Shorts')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Open Shorts')).toBeVisible();

  server.setFailure(undefined);
  await page.reload();
  await expect.poll(() => server.database.prepare('SELECT count(*) FROM results').pluck().get()).toBe(1);
});

test('a failed write keeps the question and says so', async ({ page }) => {
  await page.goto('/test/type/run');
  await answerItems(page, [3]);
  await page.evaluate(breakStorageMethod, 'setItem' as const);
  await page.keyboard.press('3');
  await expect(page.getByRole('alert')).toContainText('couldn’t be saved');
  await expect(getRunnerPosition(page)).toHaveText('2 of 56');
  await auditScreen(page, 'runner-write-failure');
});

test('a failed read is reported, and a retry finds the answers', async ({ page }) => {
  await page.goto('/test/type/run');
  await answerItems(page, [3]);
  await page.addInitScript(breakStorageMethod, 'getItem' as const);
  await page.goto('/');
  await expect(getText(page, 'We couldn’t open your answers')).toBeVisible();
  await auditScreen(page, 'read-failure');

  await page.evaluate('window.restoreStorage()');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Resume Four-letter type')).toBeVisible();
});

test("a second tab does not overwrite the first tab's answers", async ({ page, context }) => {
  await page.goto('/test/type/run');
  await answerItems(page, [1]);
  const secondTab = await context.newPage();
  await secondTab.goto('/test/type/run');
  await expect(getRunnerPosition(secondTab)).toHaveText('2 of 56');

  await answerItems(page, [1, 1, 1]);
  await expect(getRunnerPosition(secondTab)).toHaveText('5 of 56');
  await answerItems(secondTab, [5]);
  await page.reload();
  await expect(getRunnerPosition(page)).toHaveText('6 of 56');
});

test('a test that is not on the device says so offline, and loads on retry', async ({ page, server }) => {
  const account = await createAccount(server);
  server.setFailure({ kind: 'drop', path: '/content/packs' });
  await openSignedIn(page, account, '/test/burnout');
  await expect(getText(page, 'Connect to load this test')).toBeVisible();
  await auditScreen(page, 'intro-offline');
  server.setFailure(undefined);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Start')).toBeVisible();
});
