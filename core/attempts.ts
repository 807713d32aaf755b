import { getItemId, getItemOrder } from '@/core/ids';
import type { Item, TestSummary } from '@/core/schemas/content';
import type { Attempt, AttemptWithAnswers } from '@/core/schemas/records';
import { listEntriesAfter, listStamps, toDateTime, type StampedMap } from '@/core/stamps';
import { getAnswerFlags, type SupportFlag } from '@/core/support';

const DAY_MS = 24 * 60 * 60 * 1000;
export const ATTEMPT_LIFETIME_DAYS = 30;
const EXPIRY_WARNING_DAY = 23;
const EXPIRY_NOTICE_DAYS = 14;

/** An attempt as the device stores it: one value, with its answers keyed by item order. */
export interface StoredAttempt extends Attempt {
  answers: StampedMap<number>;
}

export type RestartReason = 'expired' | 'version_changed';

/** What starting a test would do, given the person's attempts of it. */
export type AttemptState =
  | { kind: 'new' }
  | { kind: 'resume'; attempt: StoredAttempt }
  | { kind: 'restart'; attempt: StoredAttempt; reason: RestartReason };

type TestVersion = Pick<TestSummary, 'id' | 'version'>;

export function createAttempt(id: string, test: TestVersion, nowMs: number, stamp: number): StoredAttempt {
  const startedAt = toDateTime(nowMs);
  return {
    id,
    testId: test.id,
    testVersion: test.version,
    status: 'in_progress',
    startedAt,
    stamp,
    answers: {},
  };
}

export function countAnswers(attempt: StoredAttempt): number {
  return Object.keys(attempt.answers).length;
}

export function getAttemptFlags(items: Item[], attempt: StoredAttempt | undefined): SupportFlag[] {
  return getAnswerFlags(
    items,
    items.map(({ order }) => attempt?.answers[order]?.[0]),
  );
}

/** The index of the first unanswered item, or of the last item when merged answers cover them all. */
export function getResumeIndex(attempt: StoredAttempt | undefined, itemCount: number): number {
  let index = 0;
  while (index < itemCount - 1 && attempt?.answers[index + 1]) index += 1;
  return index;
}

interface AnswerInput {
  itemOrder: number;
  value: number;
  itemCount: number;
  /** The server-corrected time. */
  nowMs: number;
  stamp: number;
}

/** Completes the attempt once every item has an answer. A completed attempt is frozen. */
export function applyAnswer(attempt: StoredAttempt, input: AnswerInput): StoredAttempt {
  if (attempt.status === 'completed') return attempt;
  const { itemOrder, value, itemCount, nowMs, stamp } = input;
  const answered: StoredAttempt = {
    ...attempt,
    answers: { ...attempt.answers, [itemOrder]: [value, stamp] },
  };
  if (countAnswers(answered) < itemCount) return answered;
  return { ...answered, status: 'completed', completedAt: toDateTime(nowMs), stamp };
}

export function getExpiryTime(attempt: Attempt): number {
  return Date.parse(attempt.startedAt) + ATTEMPT_LIFETIME_DAYS * DAY_MS;
}

export function isExpiringSoon(attempt: Attempt, nowMs: number): boolean {
  return nowMs >= Date.parse(attempt.startedAt) + EXPIRY_WARNING_DAY * DAY_MS;
}

/** True until two weeks after expiry, which is how long Home explains a restart. */
export function isRecentAttempt(attempt: Attempt, nowMs: number): boolean {
  return nowMs <= getExpiryTime(attempt) + EXPIRY_NOTICE_DAYS * DAY_MS;
}

export function getRestartReason(
  attempt: Attempt,
  test: TestVersion,
  nowMs: number,
): RestartReason | undefined {
  if (attempt.status === 'completed') return undefined;
  if (attempt.testVersion < test.version) return 'version_changed';
  return nowMs > getExpiryTime(attempt) ? 'expired' : undefined;
}

/** The time of the last answer. Abandoning an attempt is not activity, so its own stamp does not count. */
export function getLastActivityTime(attempt: StoredAttempt): number {
  return Math.max(0, ...listStamps(attempt.answers));
}

export function getAttemptState(attempts: StoredAttempt[], test: TestVersion, nowMs: number): AttemptState {
  const recentFirst = attempts
    .filter(({ testId }) => testId === test.id)
    .sort((a, b) => getLastActivityTime(b) - getLastActivityTime(a));

  // Two devices can each begin an attempt, and then the fuller one resumes.
  const resumable = recentFirst
    .filter((attempt) => attempt.status === 'in_progress' && !getRestartReason(attempt, test, nowMs))
    .sort((a, b) => countAnswers(b) - countAnswers(a))
    .at(0);
  if (resumable) return { kind: 'resume', attempt: resumable };

  const latest = recentFirst.at(0);
  const reason = latest && getRestartReason(latest, test, nowMs);
  return latest && reason ? { kind: 'restart', attempt: latest, reason } : { kind: 'new' };
}

/** The API's form, with the answers written after `baseStamp`. */
export function toAttemptWithAnswers(
  { answers, ...attempt }: StoredAttempt,
  baseStamp = -1,
): AttemptWithAnswers {
  return {
    attempt,
    answers: listEntriesAfter(answers, baseStamp).map(([itemOrder, [value, stamp]]) => ({
      attemptId: attempt.id,
      itemId: getItemId(attempt.testId, Number(itemOrder)),
      value,
      answeredAt: toDateTime(stamp),
    })),
  };
}

export function toStoredAttempt({ attempt, answers }: AttemptWithAnswers): StoredAttempt {
  const entries = answers.map(({ itemId, value, answeredAt }) => [
    getItemOrder(itemId),
    [value, Date.parse(answeredAt)],
  ]);
  return { ...attempt, answers: Object.fromEntries(entries) };
}
