import { flattenContent } from '@/core/contentExport';
import { testSummarySchema } from '@/core/schemas/content';
import { toDateTime } from '@/core/stamps';
import { publishContent } from '@/server/content/publishContent';
import { DAY_MS } from '@/server/durations';
import { createClient, type RegisteredClient } from '@/test/server/support/apiClient';
import { CONTENT, createPack } from '@/test/server/support/contentFixtures';
import { expectError } from '@/test/server/support/expectError';
import { advanceClock, type Api, startApi } from '@/test/server/support/lifecycle';
import { buyPremium, putAttempt } from '@/test/server/support/recordFixtures';

const [starterPack, premiumPack, freePack] = CONTENT.packs;

let api: Api;
let user: RegisteredClient;
beforeEach(async () => {
  api = await startApi();
  user = await api.registerUser();
});

test('the catalogue has a summary of every test, in the published order', async () => {
  expect((await api.guest.get('/content/catalogue')).body).toEqual({
    format: 1,
    tests: CONTENT.packs.map(({ test }) => testSummarySchema.parse(test)),
  });
});

test('articles need no account', async () => {
  expect((await api.guest.get('/content/articles')).body).toEqual({ format: 1, articles: CONTENT.articles });
});

test('an invalid token is reported, not treated as a guest', async () => {
  expectError(await createClient(api.url, 'unknown').get('/content/packs/premium'), 'session_expired');
});

describe('GET /content/packs', () => {
  test.each(['guest', 'free user'])('gives a %s only the summary of a premium test', async (tier) => {
    const { body } = await (tier === 'guest' ? api.guest : user).get('/content/packs');
    expect(body).toEqual({
      ...flattenContent({ packs: [starterPack, freePack], articles: CONTENT.articles }),
      tests: [starterPack.test, testSummarySchema.parse(premiumPack.test), freePack.test],
    });
  });

  test('gives a premium user everything', async () => {
    await buyPremium(user);
    expect((await user.get('/content/packs')).body).toEqual(flattenContent(CONTENT));
  });

  test("does not serve a premium user's cached response to a guest", async () => {
    await buyPremium(user);
    await user.get('/content/packs');
    expect((await api.guest.get('/content/packs')).body.items).toEqual([
      ...starterPack.items,
      ...freePack.items,
    ]);
  });
});

describe('GET /content/packs/:id', () => {
  const getPremiumPack = () => user.get('/content/packs/premium');
  const beginPremiumTest = (startMs = Date.now()) =>
    putAttempt(user, { testId: 'premium', startedAt: toDateTime(startMs) });

  test('gives a guest a free pack', async () => {
    expect((await api.guest.get('/content/packs/free')).body).toEqual(freePack);
  });

  test('answers not_found for an unknown test', async () => {
    expectError(await api.guest.get('/content/packs/unknown'), 'not_found');
  });

  test('refuses a free user a premium pack', async () => {
    expectError(await getPremiumPack(), 'premium_required');
  });

  test('gives a premium user a premium pack', async () => {
    await buyPremium(user);
    expect((await getPremiumPack()).body).toEqual(premiumPack);
  });

  test('keeps a test that was begun under premium open after premium ends', async () => {
    await buyPremium(user);
    await beginPremiumTest();
    advanceClock(DAY_MS);
    expect((await getPremiumPack()).status).toBe(200);
  });

  test('counts an attempt that was started under premium and uploaded 30 days later', async () => {
    await buyPremium(user);
    const startMs = Date.now();
    advanceClock(30 * DAY_MS);
    await beginPremiumTest(startMs);
    expect((await getPremiumPack()).status).toBe(200);
  });

  test('does not count a backdated attempt that arrives 31 days after premium ended', async () => {
    await buyPremium(user);
    const startMs = Date.now();
    advanceClock(31 * DAY_MS);
    await beginPremiumTest(startMs);
    expectError(await getPremiumPack(), 'premium_required');
  });

  test('does not count an attempt that was started after premium ended', async () => {
    await buyPremium(user);
    advanceClock(DAY_MS);
    await beginPremiumTest();
    expectError(await getPremiumPack(), 'premium_required');
  });

  test("stores a never-premium user's attempt without unlocking the pack", async () => {
    expect((await beginPremiumTest()).status).toBe(204);
    expectError(await getPremiumPack(), 'premium_required');
  });

  test('does not count a backdated attempt after a purchase that had already expired', async () => {
    await buyPremium(user, Date.now() - DAY_MS);
    await beginPremiumTest(Date.now() - 2 * DAY_MS);
    expectError(await getPremiumPack(), 'premium_required');
  });
});

describe('HTTP caching', () => {
  const PATH = '/content/packs/free';

  test.each([
    ['gzip', 'gzip'],
    ['identity', null],
  ])('Accept-Encoding %s gets Content-Encoding %s', async (acceptedEncoding, expectedEncoding) => {
    const { headers, body } = await api.guest.get(PATH, { 'accept-encoding': acceptedEncoding });
    expect(headers.get('content-encoding')).toBe(expectedEncoding);
    expect(body).toEqual(freePack);
  });

  test('an unchanged pack answers 304, also after another pack is published', async () => {
    const etag = (await api.guest.get(PATH)).headers.get('etag')!;
    publishContent(api.database, { packs: [createPack('another')], articles: [] });
    expect((await api.guest.get(PATH, { 'if-none-match': etag })).status).toBe(304);
  });

  test('a new revision replaces the cached one', async () => {
    const etag = (await api.guest.get(PATH)).headers.get('etag')!;
    publishContent(api.database, { packs: [createPack('free', { revision: 2 })], articles: [] });
    expect((await api.guest.get(PATH, { 'if-none-match': etag })).body.test.revision).toBe(2);
  });
});
