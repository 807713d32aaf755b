import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createClient, registerClient } from '@/test/server/support/apiClient';
import { CONTENT } from '@/test/server/support/contentFixtures';
import { startTestServer, type TestServerOptions } from '@/test/support/testServer';

const openResources: { close(): unknown }[] = [];

afterEach(async () => {
  jest.restoreAllMocks();
  for (const resource of openResources.splice(0).reverse()) await resource.close();
});

export function closeAfterTest<T extends { close(): unknown }>(resource: T) {
  openResources.push(resource);
  return resource;
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'tarn-test-'));
  closeAfterTest({ close: () => rmSync(directory, { recursive: true }) });
  return directory;
}

/** A test server with the fixture content, closed after the current test. */
export async function startApi(options?: TestServerOptions) {
  const server = closeAfterTest(await startTestServer({ content: CONTENT, ...options }));
  return {
    ...server,
    guest: createClient(server.url),
    registerUser: (email?: string) => registerClient(server.url, email),
  };
}

export type Api = Awaited<ReturnType<typeof startApi>>;

/** Moves Date.now() forward and holds it there until the end of the test. */
export function advanceClock(durationMs: number) {
  const nowMs = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
}
