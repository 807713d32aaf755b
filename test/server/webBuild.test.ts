import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expectError } from '@/test/server/support/expectError';
import { type Api, createTemporaryDirectory, startApi } from '@/test/server/support/lifecycle';

const PAGE_HEADERS = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };
const AXIOS_HEADERS = { accept: 'application/json, text/plain, */*' };
const INDEX_HTML = '<!doctype html><title>Tarn</title>';
const BUNDLE_PATH = `/index-${'a'.repeat(32)}.js`;

let api: Api;
beforeEach(async () => {
  // Under a dot directory, which static file servers refuse by default.
  const webDirectory = path.join(createTemporaryDirectory(), '.cache');
  mkdirSync(webDirectory);
  writeFileSync(path.join(webDirectory, 'index.html'), INDEX_HTML);
  writeFileSync(path.join(webDirectory, BUNDLE_PATH), 'void 0;'.repeat(1000));
  api = await startApi({ webDirectory });
});

test.each(['/', '/result/result-1', '/account'])(
  'the page %s gets an uncached index.html',
  async (pagePath) => {
    const { body, headers } = await api.guest.get(pagePath, PAGE_HEADERS);
    expect([body, headers.get('cache-control')]).toEqual([INDEX_HTML, 'no-cache']);
  },
);

test('an API call to the path of a page reaches the API', async () => {
  expectError(await api.guest.get('/account', AXIOS_HEADERS), 'session_expired');
});

test('a browser can open /health', async () => {
  expect((await api.guest.get('/health', PAGE_HEADERS)).body).toEqual({ status: 'ok' });
});

test('a hashed file is immutable', async () => {
  expect((await api.guest.get(BUNDLE_PATH)).headers.get('cache-control')).toBe(
    'public, max-age=31536000, immutable',
  );
});

test('a bundle is compressed', async () => {
  const { headers } = await api.guest.get(BUNDLE_PATH, { 'accept-encoding': 'gzip' });
  expect(headers.get('content-encoding')).toBe('gzip');
});

test('a missing file gets 404, not index.html', async () => {
  expectError(await api.guest.get('/missing.js'), 'not_found');
});

test("the content security policy allows only the build's own scripts, also over HTTP", async () => {
  const directives = (await api.guest.get('/', PAGE_HEADERS)).headers
    .get('content-security-policy')!
    .split(';');
  expect(directives).toContain("script-src 'self'");
  expect(directives).not.toContain('upgrade-insecure-requests');
});

test('an injected failure spares the web build', async () => {
  api.setFailure({ kind: 'drop' });
  expect((await api.guest.get('/account', PAGE_HEADERS)).status).toBe(200);
  expect((await api.guest.get(BUNDLE_PATH)).status).toBe(200);
});
