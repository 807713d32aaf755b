import type { Page } from '@playwright/test';

import { getButton, getRunnerPosition, getText, openSignedIn } from '@/test/e2e/support/appActions';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createAccount, seedOpenAttempt } from '@/test/support/accounts';

test.use({ hasTouch: true });

interface Touch {
  /** From the first touch. Sent as the event's time, so that it does not depend on the machine's load. */
  offsetMs?: number;
  distanceX?: number;
}

async function touchOption(page: Page, optionName: string, touches: Touch[]) {
  const box = (await page.getByRole('radio', { name: optionName }).boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now();
  for (const { offsetMs = 0, distanceX = 0 } of touches) {
    await page.waitForTimeout(offsetMs);
    const timestamp = (startMs + offsetMs) / 1000;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x, y }],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + distanceX, y }],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }
}

test('two touches 200 ms apart answer one item', async ({ page }) => {
  await page.goto('/test/type/run');
  await touchOption(page, 'Quite well', [{}, { offsetMs: 200 }]);
  await expect(getText(page, /^Saved/)).toBeVisible();
  await page.reload();
  await expect(getRunnerPosition(page)).toHaveText('2 of 56');
});

test('a swipe over an option does not choose it', async ({ page }) => {
  await page.goto('/test/type/run');
  await touchOption(page, 'Quite well', [{ distanceX: -60 }]);
  await page.getByRole('radio', { name: 'Not much' }).tap();
  await expect(getRunnerPosition(page)).toHaveText('2 of 56');
  await getButton(page, 'Back').tap();
  await expect(page.getByRole('radio', { name: 'Not much' })).toBeChecked();
});

test('a second touch on the last item presses nothing on the Result', async ({ page, server }) => {
  const account = await createAccount(server);
  const attempt = await seedOpenAttempt(account, 'type', { answerCount: 55 });
  await openSignedIn(page, account, '/test/type/run');
  await touchOption(page, 'Very well', [{}, { offsetMs: 200 }]);
  await expect.poll(() => server.database.prepare('SELECT count(*) FROM results').pluck().get()).toBe(1);
  await expect(page).toHaveURL(`/result/result-${attempt.id}`);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a touch switches the tab', async ({ page }) => {
  await page.goto('/tests');
  await page.getByRole('tab', { name: 'Read' }).tap();
  await expect(page).toHaveURL('/read');
});

test('a cancelled touch on a tab leaves that tab hidden', async ({ page }) => {
  await page.goto('/plan');
  const { x, y } = (await page.getByRole('tab', { name: 'Tests' }).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const searchField = page.getByRole('searchbox', { includeHidden: true });

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 20, y: y + 20 }],
  });
  await expect(searchField).toBeAttached();
  await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });

  await expect(searchField).toBeHidden();
  await expect(page).toHaveURL('/plan');
});
