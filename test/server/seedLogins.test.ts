import { seedLogins } from '@/dev/server/seedLogins';
import { TEST_LOGINS } from '@/dev/testLogins';
import { DAY_MS } from '@/server/durations';
import { createClient } from '@/test/server/support/apiClient';
import { type Api, startApi } from '@/test/server/support/lifecycle';
import { getContent } from '@/test/support/packs';

let api: Api;
beforeEach(async () => {
  api = await startApi({ content: getContent(), seedLogins: true });
});

async function logIn(login = TEST_LOGINS.premium) {
  const { token, user } = (await api.guest.post('/auth/login', login)).body;
  const [records] = await createClient(api.url, token).pullAllPages();
  return { user, ...records };
}

test('the free login has no premium and no history', async () => {
  expect(await logIn(TEST_LOGINS.free)).toMatchObject({
    user: { isPremium: false },
    attempts: [],
    goals: [],
  });
});

test('the premium login has premium', async () => {
  expect((await logIn()).user.isPremium).toBe(true);
});

test('the history has results in five areas, with a retake', async () => {
  const { results } = await logIn();
  expect(new Set(results.map(({ areaId }) => areaId)).size).toBe(5);
  expect(results.filter(({ testId }) => testId === 'anxiety')).toHaveLength(2);
});

test('no result is flagged for support or for its response pattern', async () => {
  const { results } = await logIn();
  expect(results.filter((result) => result.supportFlags.length > 0 || result.responsePattern)).toEqual([]);
});

test('every result has Short progress', async () => {
  const { results, shortProgress } = await logIn();
  expect(new Set(shortProgress.map(({ resultId }) => resultId))).toEqual(
    new Set(results.map(({ id }) => id)),
  );
});

test('the inventory is open with 120 answers', async () => {
  const openAttempts = (await logIn()).attempts.filter(({ attempt }) => attempt.status === 'in_progress');
  expect(openAttempts.map(({ attempt, answers }) => [attempt.testId, answers.length])).toEqual([
    ['inventory', 120],
  ]);
});

test('a goal over four weeks old has check-ins', async () => {
  const { goals, checkIns } = await logIn();
  const oldGoal = goals.find(({ createdAt }) => Date.parse(createdAt) < Date.now() - 28 * DAY_MS);
  expect(checkIns.filter(({ goalId }) => goalId === oldGoal?.id).length).toBeGreaterThanOrEqual(4);
});

test('seeding again changes nothing', async () => {
  const account = await logIn();
  await seedLogins(api.database);
  expect(await logIn()).toEqual(account);
});
