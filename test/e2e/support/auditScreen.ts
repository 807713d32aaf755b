import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { saveScreenshots } from '@/test/e2e/support/saveScreenshots';

const ANIMATION_SETTLE_MS = 400;

/**
 * Asserts that axe finds no serious or critical violation on the current screen, light or dark.
 * With SCREENSHOT_DIR set, it also saves pictures of the screen.
 */
export async function auditScreen(page: Page, screenName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const descriptions = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect.soft(descriptions, `${screenName}, ${colorScheme}`).toEqual([]);
  }
  if (process.env.SCREENSHOT_DIR) await saveScreenshots(page, `${process.env.SCREENSHOT_DIR}/${screenName}`);
}
