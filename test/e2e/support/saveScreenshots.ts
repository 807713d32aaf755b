import type { Page } from '@playwright/test';

import { PREFERENCES_KEY } from '@/lib/storage/storageKeys';

const LAYOUT_SETTLE_MS = 600;
const THEME_SETTLE_MS = 200;

/** Changes the preferences as another browser tab would, so that the screen keeps its state. */
function writePreferences(page: Page, preferences: object) {
  return page.evaluate(
    ([key, value]) => {
      localStorage[key] = value;
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [PREFERENCES_KEY, JSON.stringify(preferences)],
  );
}

/** Saves the screen, dark and light: at desktop width, at 320 wide with large text, and as it is. */
export async function saveScreenshots(page: Page, pathPrefix: string) {
  const preferences = await page.evaluate((key) => JSON.parse(localStorage[key] ?? '{}'), PREFERENCES_KEY);
  const layouts = [
    { name: 'desktop', viewport: { width: 1280, height: 800 }, preferences },
    {
      name: 'small',
      viewport: { width: 320, height: 568 },
      preferences: { ...preferences, textSize: 'large' },
    },
    { name: 'phone', viewport: page.viewportSize()!, preferences },
  ];
  for (const layout of layouts) {
    await page.setViewportSize(layout.viewport);
    await writePreferences(page, layout.preferences);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_SETTLE_MS);
      await page.screenshot({ path: `${pathPrefix}-${layout.name}-${colorScheme}.png` });
    }
  }
}
