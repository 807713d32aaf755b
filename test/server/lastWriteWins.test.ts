import { MAX_CLOCK_SKEW_MS } from '@/core/limits';
import { toDateTime } from '@/core/stamps';
import { DAY_MS } from '@/server/durations';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { startApi } from '@/test/server/support/lifecycle';
import {
  createAnswer,
  createCheckIn,
  createCompletion,
  createGoal,
  createNote,
  createShortProgress,
  createVisual,
  putAttempt,
  STAMP,
} from '@/test/server/support/recordFixtures';

const NEXT_YEAR_MS = Date.now() + 365 * DAY_MS;

let user: RegisteredClient;
beforeEach(async () => {
  user = await (await startApi()).registerUser();
});

const putGoal = (fields = {}) => user.put('/goals', { goals: [createGoal(fields)] });
const postResult = () => user.post('/results', createCompletion());
const putShortProgress = (stamp: number) =>
  user.put('/short-progress', { shortProgress: [createShortProgress({ completedAt: toDateTime(stamp) })] });

interface RecordType {
  name: string;
  stampField: string;
  /** Two values of one field of the record. */
  values: unknown[];
  putParent?(): Promise<unknown>;
  putValue(value: any, stamp: number): ReturnType<RegisteredClient['put']>;
  getValue(changes: any): unknown;
}

const RECORD_TYPES: RecordType[] = [
  {
    name: 'attempt',
    stampField: 'stamp',
    values: ['in_progress', 'abandoned'],
    putValue: (status, stamp) => putAttempt(user, { status, stamp }),
    getValue: ({ attempts }) => attempts[0].attempt.status,
  },
  {
    name: 'answer',
    stampField: 'answers.0.answeredAt',
    values: [1, 5],
    putParent: () => putAttempt(user),
    putValue: (value, stamp) =>
      user.put('/answers', { answers: [createAnswer({ value, answeredAt: toDateTime(stamp) })] }),
    getValue: ({ attempts }) => attempts[0].answers[0].value,
  },
  {
    name: 'goal',
    stampField: 'goals.0.stamp',
    values: ['First', 'Second'],
    putValue: (title, stamp) => putGoal({ title, stamp }),
    getValue: ({ goals }) => goals[0].title,
  },
  {
    name: 'check-in',
    stampField: 'checkIns.0.stamp',
    values: [true, false],
    putParent: () => putGoal(),
    putValue: (done, stamp) => user.put('/checkins', { checkIns: [createCheckIn({ done, stamp })] }),
    getValue: ({ checkIns }) => checkIns[0].done,
  },
  {
    name: 'note',
    stampField: 'notes.0.stamp',
    values: [false, true],
    putValue: (deleted, stamp) => user.put('/notes', { notes: [createNote({ deleted, stamp })] }),
    getValue: ({ notes }) => notes[0].deleted,
  },
  {
    name: 'result visual',
    stampField: 'visuals.0.stamp',
    values: ['/visuals/aaaaaaaaaaaaaaaa.webp', '/visuals/bbbbbbbbbbbbbbbb.webp'],
    putParent: postResult,
    putValue: (visualUrl, stamp) =>
      user.put('/result-visuals', { visuals: [createVisual({ visualUrl, stamp })] }),
    getValue: ({ results }) => results[0].visualUrl,
  },
];

describe.each(RECORD_TYPES)(
  '$name',
  ({ stampField, values: [firstValue, secondValue], putParent, putValue, getValue }) => {
    beforeEach(async () => {
      await putParent?.();
      await putValue(firstValue, STAMP);
    });

    test('a higher stamp replaces the record', async () => {
      const { cursor } = await user.pullChanges();
      await putValue(secondValue, STAMP + 1);
      expect(getValue(await user.pullChanges(cursor))).toBe(secondValue);
    });

    test.each([
      ['an equal', STAMP],
      ['a lower', STAMP - 1],
    ])('%s stamp succeeds, and the sender pulls the stored record', async (_name, stamp) => {
      const { cursor } = await user.pullChanges();
      expect((await putValue(secondValue, stamp)).status).toBe(204);
      expect(getValue(await user.pullChanges(cursor))).toBe(firstValue);
    });

    test('a stamp a year ahead is refused', async () => {
      expectError(await putValue(secondValue, NEXT_YEAR_MS), 'clock_skew', stampField);
    });
  },
);

test('a stamp within the allowed skew is accepted', async () => {
  expect((await putGoal({ stamp: Date.now() + MAX_CLOCK_SKEW_MS })).status).toBe(204);
});

test('a completion stamped a year ahead is refused', async () => {
  expectError(
    await user.post('/results', createCompletion([1, 2, 3], { stamp: NEXT_YEAR_MS })),
    'clock_skew',
    'attempt.stamp',
  );
});

describe('Short progress', () => {
  beforeEach(postResult);

  test('keeps the latest completedAt', async () => {
    for (const stamp of [STAMP + 1, STAMP + 2, STAMP]) await putShortProgress(stamp);
    expect((await user.pullChanges()).shortProgress).toMatchObject([{ completedAt: toDateTime(STAMP + 2) }]);
  });

  test('is refused when completedAt is a year ahead', async () => {
    expectError(await putShortProgress(NEXT_YEAR_MS), 'clock_skew', 'shortProgress.0.completedAt');
  });
});

test('a deleted goal stays deleted after an older edit', async () => {
  await putGoal({ deleted: true, stamp: STAMP + 2 });
  await putGoal({ title: 'Older edit', stamp: STAMP + 1 });
  expect((await user.pullChanges()).goals).toMatchObject([{ deleted: true }]);
});
