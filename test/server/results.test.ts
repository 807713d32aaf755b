import { buildResult } from '@/core/results';
import { pullResponseSchema } from '@/core/schemas/sync';
import { toDateTime } from '@/core/stamps';
import { publishContent } from '@/server/content/publishContent';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { createPack } from '@/test/server/support/contentFixtures';
import { expectError } from '@/test/server/support/expectError';
import { type Api, startApi } from '@/test/server/support/lifecycle';
import {
  ATTEMPT_ID,
  createAnswer,
  createCompletion,
  createVisual,
  putAttempt,
  RESULT_ID,
  STAMP,
} from '@/test/server/support/recordFixtures';

let api: Api;
let user: RegisteredClient;
beforeEach(async () => {
  api = await startApi();
  user = await api.registerUser();
});

const postResult = async (completion = createCompletion()) =>
  (await user.post('/results', completion)).body.result;

test('the server builds the same result as the device', async () => {
  const completion = createCompletion([5, 4, 3]);
  expect(await postResult(completion)).toEqual({
    ...buildResult(createPack('free'), completion),
    userId: user.userId,
  });
});

test('an attempt is scored against its own version', async () => {
  const reversedPack = createPack('free', { version: 2, revision: 2 });
  reversedPack.items[0].reverse = true;
  publishContent(api.database, { packs: [reversedPack], articles: [] });

  expect((await postResult(createCompletion([5, 1, 1], { id: 'old' }))).scores[0].raw).toBe(7);
  expect((await postResult(createCompletion([5, 1, 1], { id: 'new', testVersion: 2 }))).scores[0].raw).toBe(
    3,
  );
});

test('the submitted answers replace stored ones with later stamps', async () => {
  await putAttempt(user);
  await user.put('/answers', { answers: [createAnswer({ value: 5, answeredAt: toDateTime(STAMP + 1) })] });
  await postResult();
  expect((await user.pullChanges()).attempts[0].answers).toEqual(createCompletion().answers);
});

test('an attempt that was abandoned later can still be completed', async () => {
  await putAttempt(user, { status: 'abandoned', stamp: STAMP + 1 });
  await postResult();
  expect((await user.pullChanges()).attempts[0].attempt.status).toBe('completed');
});

test.each([
  ['an unanswered item', createCompletion([1, 2]), 'answers'],
  ['a repeated item', { ...createCompletion(), answers: Array(3).fill(createAnswer()) }, 'answers'],
  ['a value outside the scale', createCompletion([1, 2, 9]), 'answers.2.value'],
  ['an attempt in progress', createCompletion([1, 2, 3], { status: 'in_progress' }), 'attempt.status'],
  ['no completedAt', createCompletion([1, 2, 3], { completedAt: undefined }), 'attempt.completedAt'],
  ['an unpublished version', createCompletion([1, 2, 3], { testVersion: 9 }), 'attempt.testVersion'],
])('a completion with %s is refused and stores nothing', async (_name, completion, field) => {
  expectError(await user.post('/results', completion), 'invalid_request', field);
  expect((await user.pullChanges()).attempts).toEqual([]);
});

describe('a second completion', () => {
  test('makes one result from concurrent requests', async () => {
    await Promise.all([postResult(), postResult(), postResult()]);
    expect((await user.pullChanges()).results).toHaveLength(1);
  });

  test('with the same values in any order returns the stored result', async () => {
    const { attempt, answers } = createCompletion();
    await postResult({ attempt, answers });
    await user.put('/result-visuals', { visuals: [createVisual()] });
    expect(await postResult({ attempt, answers: answers.toReversed() })).toMatchObject({
      id: RESULT_ID,
      visualUrl: createVisual().visualUrl,
    });
  });

  test('with different values is kept as a retake', async () => {
    await postResult(createCompletion([1, 1, 1]));
    await postResult(createCompletion([5, 5, 5]));
    expect((await user.pullChanges()).results).toMatchObject([
      { attemptId: ATTEMPT_ID, scores: [{ raw: 3 }] },
      { attemptId: expect.stringMatching(/^attempt-1-[0-9a-f]{8}$/), scores: [{ raw: 15 }] },
    ]);
  });

  test('makes one retake however often it is repeated', async () => {
    await postResult(createCompletion([1, 1, 1]));
    const retake = await postResult(createCompletion([5, 5, 5]));
    expect(await postResult(createCompletion([5, 5, 5]))).toEqual(retake);
  });

  test('gives a retake a valid id when the original id has the maximum length', async () => {
    const id = 'a'.repeat(100);
    await postResult(createCompletion([1, 1, 1], { id }));
    await postResult(createCompletion([5, 5, 5], { id }));
    expect(pullResponseSchema.parse(await user.pullChanges()).attempts).toHaveLength(2);
  });

  test.each([
    ['the same', [1, 1, 1]],
    ['different', [5, 5, 5]],
  ])('with %s values makes the caller pull the original again', async (_name, values) => {
    await postResult(createCompletion([1, 1, 1]));
    const { cursor } = await user.pullChanges();
    await postResult(createCompletion(values));
    const { attempts, results } = await user.pullChanges(cursor);
    expect([attempts[0].attempt.id, results[0].id]).toEqual([ATTEMPT_ID, RESULT_ID]);
  });
});
