import { expect, test as base, type Page } from '@playwright/test';

import { FakePainter } from '@/test/e2e/support/FakePainter';
import { WEB_DIRECTORY } from '@/test/e2e/support/globalSetup';
import { startTestServer, type TestServer, type TestServerOptions } from '@/test/support/testServer';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** A fresh server for each test, which also serves the app. */
  server: TestServer;
  consoleErrors: string[];
  /** A page with empty storage: a second phone, or a fresh install. */
  openNewDevice: () => Promise<Page>;
}

function collectConsoleErrors(page: Page, consoleErrors: string[]) {
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => {
    // The browser itself logs every failed request, and tests fail requests on purpose.
    const isRequestFailure = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestFailure) consoleErrors.push(message.text());
  });
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({
      webDirectory: WEB_DIRECTORY,
      ...serverOptions,
      services: { painter: new FakePainter(), ...serverOptions.services },
    });
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  consoleErrors: async ({ server: _server }, provide) => {
    const consoleErrors: string[] = [];
    await provide(consoleErrors);
    expect(consoleErrors).toEqual([]);
  },
  page: async ({ page, consoleErrors }, provide) => {
    collectConsoleErrors(page, consoleErrors);
    await provide(page);
  },
  openNewDevice: async ({ browser, server, consoleErrors }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await (await browser.newContext({ baseURL: server.url })).newPage();
      collectConsoleErrors(page, consoleErrors);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

export { expect };
