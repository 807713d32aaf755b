import { buildResult } from '@/core/results';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { createPack } from '@/test/server/support/contentFixtures';
import { expectError } from '@/test/server/support/expectError';
import { type Api, startApi } from '@/test/server/support/lifecycle';
import {
  createAnswer,
  createCheckIn,
  createCompletion,
  createGoal,
  createNote,
  createShortProgress,
  createVisual,
  putAllRecordTypes,
  putAttempt,
  STAMP,
} from '@/test/server/support/recordFixtures';

const NO_RECORDS = { attempts: [], results: [], goals: [], checkIns: [], shortProgress: [], notes: [] };

let api: Api;
let user: RegisteredClient;
beforeEach(async () => {
  api = await startApi();
  user = await api.registerUser();
});

describe('GET /sync', () => {
  test('returns every record as it was written, with its owner', async () => {
    await putAllRecordTypes(user);
    const { userId } = user;
    const { attempt, answers } = createCompletion();
    const { visualUrl, isAiGenerated, stamp } = createVisual();
    expect(await user.pullChanges()).toEqual({
      attempts: [{ attempt: { ...attempt, userId }, answers }],
      results: [
        { ...buildResult(createPack('free'), { attempt, answers }), visualUrl, isAiGenerated, stamp, userId },
      ],
      goals: [{ ...createGoal(), userId }],
      checkIns: [{ ...createCheckIn(), userId }],
      shortProgress: [{ ...createShortProgress(), userId }],
      notes: [{ ...createNote(), userId }],
      cursor: expect.any(Number),
      hasMore: false,
    });
  });

  test('returns nothing after the latest cursor', async () => {
    await putAllRecordTypes(user);
    const { cursor } = await user.pullChanges();
    expect(await user.pullChanges(cursor)).toEqual({ ...NO_RECORDS, cursor, hasMore: false });
  });

  test('returns an attempt with all its answers after one of them changes', async () => {
    const answers = [createAnswer({ itemId: 'free.1' }), createAnswer({ itemId: 'free.2' })];
    await putAttempt(user);
    await user.put('/answers', { answers: [answers[0]] });
    const { cursor } = await user.pullChanges();
    await user.put('/answers', { answers: [answers[1]] });
    expect((await user.pullChanges(cursor)).attempts[0].answers).toEqual(answers);
  });

  test('returns each record once across bounded pages', async () => {
    const ids = Array.from({ length: 60 }, (_, index) => `record-${index}`);
    for (const id of ids) {
      await user.post('/results', createCompletion([1, 2, 3], { id }));
      await user.put('/goals', { goals: [createGoal({ id })] });
    }

    const pages = await user.pullAllPages();

    expect(Math.max(...pages.map(({ attempts }) => attempts.length))).toBe(25);
    expect(pages.flatMap(({ attempts }) => attempts.map(({ attempt }) => attempt.id))).toEqual(ids);
    expect(pages.flatMap(({ results }) => results.map(({ attemptId }) => attemptId))).toEqual(ids);
    expect(pages.flatMap(({ goals }) => goals.map(({ id }) => id))).toEqual(ids);
  });

  test.each(['-1', 'abc', '1.5', '1&cursor=2'])('refuses the cursor %s', async (cursor) => {
    expectError(await user.get(`/sync?cursor=${cursor}`), 'invalid_request', 'cursor');
  });
});

describe('a deleted goal', () => {
  beforeEach(() =>
    user.put('/goals', { goals: [createGoal(), createGoal({ id: 'deleted', deleted: true })] }),
  );

  test('is omitted from GET /goals', async () => {
    expect((await user.get('/goals')).body).toEqual({ goals: [{ ...createGoal(), userId: user.userId }] });
  });

  test('accepts check-ins, which GET /checkins omits', async () => {
    const { status } = await user.put('/checkins', {
      checkIns: [createCheckIn(), createCheckIn({ goalId: 'deleted' })],
    });
    expect(status).toBe(204);
    expect((await user.get('/checkins')).body).toEqual({
      checkIns: [{ ...createCheckIn(), userId: user.userId }],
    });
  });
});

test.each([
  ['/goals', { goals: [createGoal({ sourceResultId: 'unknown', sourceShortId: 'unknown' })] }],
  ['/notes', { notes: [createNote({ resultIds: ['unknown'] })] }],
])('PUT %s keeps a reference to a result that the server does not have', async (path, body) => {
  await user.put(path, body);
  expect(await user.pullChanges()).toMatchObject(body);
});

describe('another account', () => {
  let otherUser: RegisteredClient;
  beforeEach(async () => {
    await putAllRecordTypes(user);
    otherUser = await api.registerUser();
  });

  test('reads none of the records', async () => {
    await otherUser.put('/notes', { notes: [createNote({ id: 'own' })] });
    expect(await otherUser.pullChanges()).toMatchObject({ ...NO_RECORDS, notes: [{ id: 'own' }] });
    expect((await otherUser.get('/goals')).body).toEqual({ goals: [] });
    expect((await otherUser.get('/checkins')).body).toEqual({ checkIns: [] });
  });

  test("overwrites none of the records with the same ids and the owner's userId", async () => {
    const changes = await user.pullChanges();
    const fields = { userId: user.userId, stamp: STAMP + 1 };

    await otherUser.post('/results', createCompletion([5, 5, 5], fields));
    await otherUser.put('/result-visuals', { visuals: [createVisual({ ...fields, isAiGenerated: false })] });
    await otherUser.put('/goals', { goals: [createGoal({ ...fields, deleted: true })] });
    await otherUser.put('/checkins', { checkIns: [createCheckIn({ ...fields, done: false })] });
    await otherUser.put('/notes', { notes: [createNote({ ...fields, deleted: true })] });

    expect(await user.pullChanges()).toEqual(changes);
  });

  test.each([
    ['/answers', { answers: [createAnswer()] }, 'answers.0.attemptId'],
    ['/checkins', { checkIns: [createCheckIn()] }, 'checkIns.0.goalId'],
    ['/short-progress', { shortProgress: [createShortProgress()] }, 'shortProgress.0.resultId'],
    ['/result-visuals', { visuals: [createVisual()] }, 'visuals.0.resultId'],
  ])('cannot use a record as the parent in PUT %s', async (path, body, field) => {
    expectError(await otherUser.put(path, body), 'invalid_request', field);
  });
});
