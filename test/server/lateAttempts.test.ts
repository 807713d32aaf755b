import { toDateTime } from '@/core/stamps';
import type { Subscription } from '@/server/billing/store';
import { DAY_MS, HOUR_MS } from '@/server/durations';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { createPack } from '@/test/server/support/contentFixtures';
import { advanceClock, startApi } from '@/test/server/support/lifecycle';
import { createCompletion, putAttempt } from '@/test/server/support/recordFixtures';

const TEST_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];
const PURCHASE = { store: 'apple', purchaseToken: 'token' };
const PERIOD_MS = 7 * DAY_MS;

let user: RegisteredClient;
let subscription: Subscription;
let startedAt: string;

beforeEach(async () => {
  subscription = { purchaseId: 'purchase-1', lookupKey: 'key-1', entitledUntilMs: Date.now() + PERIOD_MS };
  const queryStore = async () => subscription;
  const api = await startApi({
    content: {
      packs: [createPack('free'), ...TEST_IDS.map((id) => createPack(id, { isPremium: true }))],
      articles: [],
    },
    services: { stores: { apple: { verifyPurchase: queryStore, fetchSubscription: queryStore } } },
  });
  user = await api.registerUser();
  await user.post('/purchases', PURCHASE);
  startedAt = toDateTime(Date.now());
});

async function putAttempts(testIds: string[]) {
  for (const [index, testId] of testIds.entries()) {
    await putAttempt(user, { id: `attempt-${testId}-${index}`, testId, startedAt });
  }
}

function createDatedCompletion(testId: string) {
  return createCompletion([1, 2, 3], { testId, startedAt, completedAt: startedAt });
}

async function listUnlockedTestIds() {
  const responses = await Promise.all(TEST_IDS.map((id) => user.get(`/content/packs/${id}`)));
  return TEST_IDS.filter((_, index) => responses[index].status === 200);
}

describe('after the paid period ends,', () => {
  beforeEach(() => advanceClock(PERIOD_MS + DAY_MS));

  test('late attempts unlock five tests at most', async () => {
    await putAttempts(TEST_IDS);
    expect(await listUnlockedTestIds()).toEqual(TEST_IDS.slice(0, 5));
  });

  test.each(['free', 'a'])('repeated attempts of the test "%s" do not use up the limit', async (testId) => {
    await putAttempts([...Array(5).fill(testId), 'b']);
    expect(await listUnlockedTestIds()).toContain('b');
  });

  test('a new paid period restores the limit', async () => {
    await putAttempts(TEST_IDS.slice(0, 5));
    subscription.entitledUntilMs = Date.now() + PERIOD_MS;
    await user.post('/purchases', PURCHASE);
    advanceClock(PERIOD_MS + DAY_MS);
    await putAttempts(['g']);
    expect(await listUnlockedTestIds()).toContain('g');
  });

  test('a late attempt unlocks nothing if the store reports a revocation', async () => {
    subscription.isRevoked = true;
    await putAttempts(['a']);
    expect(await listUnlockedTestIds()).toEqual([]);
  });

  test('an attempt counts if it is the first request after a renewal', async () => {
    subscription.entitledUntilMs = Date.now() + PERIOD_MS;
    await putAttempt(user, { testId: 'a', startedAt: toDateTime(Date.now()) });
    advanceClock(PERIOD_MS + DAY_MS);
    expect(await listUnlockedTestIds()).toEqual(['a']);
  });
});

describe('after a refund within the paid period,', () => {
  beforeEach(async () => {
    await putAttempts(['g']);
    subscription.entitledUntilMs = undefined;
    advanceClock(HOUR_MS);
  });

  test.each([
    ['PUT /attempts', () => putAttempts(['a'])],
    ['POST /results', () => user.post('/results', createDatedCompletion('a'))],
    ['POST /guest/merge', () => user.post('/guest/merge', { attempts: [createDatedCompletion('a')] })],
  ])('%s unlocks no further test', async (_route, sendAttempt) => {
    await sendAttempt();
    expect(await listUnlockedTestIds()).toEqual(['g']);
  });

  test('a late attempt is still scored and reaches other devices', async () => {
    await user.post('/results', createDatedCompletion('a'));
    expect((await user.get('/sync?cursor=0')).body.results).toMatchObject([
      { testId: 'a', scores: [{ raw: 6, band: 'Low on a' }] },
    ]);
  });
});
