import type { Database } from 'better-sqlite3';

import { getItemOrder, getResultId } from '@/core/ids';
import { buildResult } from '@/core/results';
import type { TestPack } from '@/core/schemas/content';
import type { Answer, Attempt, AttemptWithAnswers, Owned, Result } from '@/core/schemas/records';
import { computeSha256 } from '@/server/hashing';
import { ApiError } from '@/server/http/ApiError';
import { forEachInField, runInField } from '@/server/http/fieldPaths';
import {
  assertAnswersBelongToAttempt,
  assertValidAnswer,
  deleteAnswers,
  listAnswers,
  upsertAnswer,
} from '@/server/records/answers';
import { findOrCreateAttempt, getAttemptPack, updateAttempt } from '@/server/records/attempts';
import { markChanged } from '@/server/records/changes';
import { getResult, insertResult } from '@/server/records/results';

const RETAKE_HASH_LENGTH = 8;
/** Keeps a retake's id within the 100 characters that `attemptSchema` allows. */
const RETAKE_PREFIX_LENGTH = 90;

function assertCompleted({ status, completedAt }: Attempt): void {
  if (status !== 'completed') throw new ApiError('invalid_request', 'must be "completed"', 'attempt.status');
  if (!completedAt)
    throw new ApiError('invalid_request', 'required for a completed attempt', 'attempt.completedAt');
}

function assertEveryItemAnswered(pack: TestPack, answers: Answer[]): void {
  forEachInField('answers', answers, (answer) => assertValidAnswer(pack, answer));
  const itemCount = pack.items.length;
  const answeredItemCount = new Set(answers.map(({ itemId }) => itemId)).size;
  if (answers.length !== itemCount || answeredItemCount !== itemCount) {
    throw new ApiError(
      'invalid_request',
      `must hold one answer for each of the ${itemCount} items`,
      'answers',
    );
  }
}

/** A result dated in the future by a wrong device clock would stay the latest one. */
function clampCompletionTime(attempt: Attempt): Attempt {
  const isInFuture = Date.parse(attempt.completedAt ?? '') > Date.now();
  return isInFuture ? { ...attempt, completedAt: new Date().toISOString() } : attempt;
}

function serializeValues(answers: Answer[]): string {
  return answers
    .toSorted((a, b) => getItemOrder(a.itemId) - getItemOrder(b.itemId))
    .map(({ value }) => value)
    .join();
}

/** The id is deterministic, so that repeating the request makes no second retake. */
function toRetake({ attempt, answers }: AttemptWithAnswers): AttemptWithAnswers {
  const hash = computeSha256(`${attempt.id}:${serializeValues(answers)}`).toString('hex');
  const id = `${attempt.id.slice(0, RETAKE_PREFIX_LENGTH)}-${hash.slice(0, RETAKE_HASH_LENGTH)}`;
  return { attempt: { ...attempt, id }, answers: answers.map((answer) => ({ ...answer, attemptId: id })) };
}

/**
 * Stores the answers, freezes the attempt and scores it. If the attempt is already completed, the same
 * values return the stored result and different values are stored as a retake.
 */
export function completeAttempt(
  database: Database,
  userId: string,
  completion: AttemptWithAnswers,
): Owned<Result> {
  const { attempt, answers } = completion;
  assertCompleted(attempt);
  assertAnswersBelongToAttempt(completion);
  const stored = runInField('attempt', () => findOrCreateAttempt(database, userId, attempt));
  const pack = getAttemptPack(database, attempt);
  assertEveryItemAnswered(pack, answers);
  const resultId = getResultId(attempt.id);
  markChanged(database, userId, 'attempts', attempt.id);

  if (stored.attempt.status === 'completed') {
    markChanged(database, userId, 'results', resultId);
    const isRetake = serializeValues(answers) !== serializeValues(listAnswers(database, stored));
    if (isRetake) return completeAttempt(database, userId, toRetake(completion));
  } else {
    deleteAnswers(database, stored.key);
    for (const answer of answers) upsertAnswer(database, stored.key, answer);
    const completedAttempt = clampCompletionTime(attempt);
    updateAttempt(database, stored.key, completedAttempt);
    insertResult(database, userId, buildResult(pack, { attempt: completedAttempt, answers }));
  }
  return getResult(database, userId, resultId);
}
