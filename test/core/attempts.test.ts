import {
  applyAnswer,
  createAttempt,
  getAttemptState,
  getResumeIndex,
  isExpiringSoon,
  toAttemptWithAnswers,
  toStoredAttempt,
  type StoredAttempt,
} from '@/core/attempts';
import { estimateMinutesLeft } from '@/core/pace';

const DAY_MS = 86_400_000;
const TEST = { id: 't', version: 1 };

function answerItems(
  itemOrders: number[],
  attempt = createAttempt('a', TEST, 0, 1),
  stamp = 2,
): StoredAttempt {
  return itemOrders.reduce(
    (current, itemOrder) => applyAnswer(current, { itemOrder, value: stamp, itemCount: 3, nowMs: 5, stamp }),
    attempt,
  );
}

describe('answering', () => {
  test('an attempt with a gap stays in progress', () => {
    expect(answerItems([1, 3]).status).toBe('in_progress');
  });

  test('the last missing answer completes the attempt', () => {
    expect(answerItems([1, 3, 2])).toMatchObject({
      status: 'completed',
      completedAt: '1970-01-01T00:00:00.005Z',
    });
  });

  test('a completed attempt is frozen', () => {
    const completed = answerItems([1, 2, 3]);
    expect(answerItems([1], completed, 4)).toBe(completed);
  });

  test('resume opens the first unanswered item', () => {
    expect(getResumeIndex(answerItems([1, 3]), 3)).toBe(1);
  });

  test('an attempt survives conversion to the API form and back', () => {
    const attempt = answerItems([1, 3]);
    expect(toStoredAttempt(toAttemptWithAnswers(attempt))).toEqual(attempt);
  });
});

describe('getAttemptState', () => {
  const attempt = answerItems([1]);

  test('resumes at exactly 30 days', () => {
    expect(getAttemptState([attempt], TEST, 30 * DAY_MS).kind).toBe('resume');
  });

  test('restarts after 30 days', () => {
    expect(getAttemptState([attempt], TEST, 30 * DAY_MS + 1)).toMatchObject({
      kind: 'restart',
      reason: 'expired',
    });
  });

  test('restarts after a version change', () => {
    expect(getAttemptState([attempt], { id: 't', version: 2 }, 0)).toMatchObject({
      reason: 'version_changed',
    });
  });

  test('resumes an attempt of a newer version than this device has', () => {
    expect(getAttemptState([{ ...attempt, testVersion: 2 }], TEST, 0).kind).toBe('resume');
  });

  test('forgets an expired attempt once a later one is completed', () => {
    const later = answerItems([1, 2, 3], createAttempt('b', TEST, 31 * DAY_MS, 3), 4);
    expect(getAttemptState([attempt, later], TEST, 32 * DAY_MS)).toEqual({ kind: 'new' });
  });

  test('resumes the fuller of two open attempts', () => {
    const newer = answerItems([1], createAttempt('b', TEST, 0, 3), 4);
    expect(getAttemptState([answerItems([1, 2]), newer], TEST, 0)).toMatchObject({ attempt: { id: 'a' } });
  });

  test('the expiry date shows from day 23', () => {
    expect([23 * DAY_MS - 1, 23 * DAY_MS].map((nowMs) => isExpiringSoon(attempt, nowMs))).toEqual([
      false,
      true,
    ]);
  });
});

describe('estimateMinutesLeft', () => {
  const size = { itemCount: 70, estMinutes: 7 };
  const createTimes = (intervalMs: number) => Array.from({ length: 10 }, (_, index) => index * intervalMs);

  test("uses the test's estimate before there is a pace", () => {
    expect(estimateMinutesLeft(size, [])).toBe(7);
  });

  test("follows the person's pace", () => {
    expect(estimateMinutesLeft(size, createTimes(12_000))).toBe(12);
  });

  test('ignores a pause', () => {
    const times = createTimes(3000).map((time, index) => (index >= 5 ? time + DAY_MS : time));
    expect(estimateMinutesLeft(size, times)).toBe(3);
  });
});
