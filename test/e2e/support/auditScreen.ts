import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const ANIMATION_SETTLE_MS = 400;

/**
 * Asserts that axe finds no serious or critical violation on the current screen, light or dark.
 * With SCREENSHOT_DIR set, it also saves a picture of each.
 */
export async function auditScreen(page: Page, screenName: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    if (process.env.SCREENSHOT_DIR) {
      await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${screenName}-${colorScheme}.png` });
    }
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const descriptions = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect.soft(descriptions, `${screenName}, ${colorScheme}`).toEqual([]);
  }
}
