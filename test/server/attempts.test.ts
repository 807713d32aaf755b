import { toDateTime } from '@/core/stamps';
import { publishContent } from '@/server/content/publishContent';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { createPack } from '@/test/server/support/contentFixtures';
import { expectError } from '@/test/server/support/expectError';
import { type Api, startApi } from '@/test/server/support/lifecycle';
import {
  createAnswer,
  createAttempt,
  createCompletion,
  putAttempt,
  STAMP,
} from '@/test/server/support/recordFixtures';

let api: Api;
let user: RegisteredClient;
beforeEach(async () => {
  api = await startApi();
  user = await api.registerUser();
});

describe('PUT /attempts/:id', () => {
  test('refuses a body whose id differs from the path', async () => {
    expectError(await user.put('/attempts/another-id', createAttempt()), 'invalid_request', 'id');
  });

  test('refuses an unpublished test version', async () => {
    expectError(await putAttempt(user, { testVersion: 9 }), 'invalid_request', 'testVersion');
  });

  test('refuses to move an attempt to another test', async () => {
    await putAttempt(user);
    expectError(await putAttempt(user, { testId: 'starter', stamp: STAMP + 1 }), 'invalid_request', 'testId');
  });

  test('refuses to complete an attempt', async () => {
    expectError(await putAttempt(user, createCompletion().attempt), 'invalid_request', 'status');
  });

  test('does not check startedAt against the clock', async () => {
    expect((await putAttempt(user, { startedAt: '2999-01-01T00:00:00.000Z' })).status).toBe(204);
  });

  test('ignores a later write to a completed attempt', async () => {
    await user.post('/results', createCompletion());
    expect((await putAttempt(user, { status: 'abandoned', stamp: STAMP + 1 })).status).toBe(204);
    expect((await user.pullChanges()).attempts[0].attempt.status).toBe('completed');
  });
});

describe('PUT /answers', () => {
  beforeEach(() => putAttempt(user));

  test.each([
    ['attemptId', { attemptId: 'unknown' }],
    ['itemId', { itemId: 'free.4' }],
    ['itemId', { itemId: 'starter.1' }],
    ['itemId', { itemId: 'free.length' }],
    ['value', { value: 6 }],
    ['value', { value: 1.5 }],
  ])('names %s for %j and stores none of the batch', async (field, fields) => {
    const response = await user.put('/answers', { answers: [createAnswer(), createAnswer(fields)] });
    expectError(response, 'invalid_request', `answers.1.${field}`);
    expect((await user.pullChanges()).attempts[0].answers).toEqual([]);
  });

  test("checks items against the attempt's version, not the latest", async () => {
    publishContent(api.database, {
      packs: [createPack('free', { version: 2, revision: 2, itemCount: 2 })],
      articles: [],
    });
    expect((await user.put('/answers', { answers: [createAnswer({ itemId: 'free.3' })] })).status).toBe(204);
  });

  test('stores the answers of several attempts in one batch', async () => {
    await putAttempt(user, { id: 'attempt-2', testId: 'starter' });
    const answers = [createAnswer(), createAnswer({ attemptId: 'attempt-2', itemId: 'starter.2' })];
    await user.put('/answers', { answers });
    expect((await user.pullChanges()).attempts.flatMap((entry: any) => entry.answers)).toEqual(answers);
  });

  test('ignores a later answer to a completed attempt', async () => {
    const completion = createCompletion([1, 2, 3]);
    await user.post('/results', completion);
    const laterAnswer = createAnswer({ value: 5, answeredAt: toDateTime(STAMP + 1) });
    expect((await user.put('/answers', { answers: [laterAnswer] })).status).toBe(204);
    expect((await user.pullChanges()).attempts[0].answers).toEqual(completion.answers);
  });
});

describe('POST /guest/merge', () => {
  const finished = createCompletion([1, 2, 3], { id: 'finished' });
  const unfinished = { attempt: createAttempt(), answers: [createAnswer()] };

  test('stores finished and unfinished attempts', async () => {
    expect((await user.post('/guest/merge', { attempts: [finished, unfinished] })).status).toBe(204);
    expect(await user.pullChanges()).toMatchObject({
      attempts: [finished, unfinished],
      results: [{ attemptId: 'finished' }],
    });
  });

  test('is repeatable', async () => {
    await user.post('/guest/merge', { attempts: [finished, unfinished] });
    const { attempts, results } = await user.pullChanges();
    await user.post('/guest/merge', { attempts: [finished, unfinished] });
    expect(await user.pullChanges()).toMatchObject({ attempts, results });
  });

  test('names the full path of an invalid answer and stores nothing', async () => {
    const invalid = { attempt: createAttempt(), answers: [createAnswer({ attemptId: 'finished' })] };
    expectError(
      await user.post('/guest/merge', { attempts: [finished, invalid] }),
      'invalid_request',
      'attempts.1.answers.0.attemptId',
    );
    expect((await user.pullChanges()).attempts).toEqual([]);
  });
});
