import type { Database } from 'better-sqlite3';

import { ANSWER_VALUES } from '@/core/answerScales';
import { getItemId, getItemOrder } from '@/core/ids';
import type { Item, TestPack } from '@/core/schemas/content';
import type { Answer, AttemptWithAnswers } from '@/core/schemas/records';
import { toDateTime } from '@/core/stamps';
import { getStatement } from '@/server/database/statements';
import { ApiError } from '@/server/http/ApiError';
import { forEachInField } from '@/server/http/fieldPaths';
import { findAttempt, getAttemptPack, type StoredAttempt } from '@/server/records/attempts';
import { markChanged } from '@/server/records/changes';
import { assertStampNotAhead } from '@/server/records/lastWriteWins';

interface AnswerRow {
  itemOrder: number;
  value: number;
  answeredAtMs: number;
}

interface AttemptWithPack extends StoredAttempt {
  pack: TestPack;
}

/** In item order. */
export function listAnswers(database: Database, { key, attempt }: StoredAttempt): Answer[] {
  return getStatement<AnswerRow>(
    database,
    `SELECT item_order AS itemOrder, value, answered_at_ms AS answeredAtMs
     FROM answers WHERE attempt_key = ? ORDER BY item_order`,
  )
    .all(key)
    .map(({ itemOrder, value, answeredAtMs }) => ({
      attemptId: attempt.id,
      itemId: getItemId(attempt.testId, itemOrder),
      value,
      answeredAt: toDateTime(answeredAtMs),
    }));
}

export function assertValidAnswer({ test, items }: TestPack, answer: Answer): void {
  assertStampNotAhead(Date.parse(answer.answeredAt), 'answeredAt');
  const item: Item | undefined = items[getItemOrder(answer.itemId) - 1];
  if (item?.id !== answer.itemId) {
    throw new ApiError('invalid_request', `not an item of ${test.id} version ${test.version}`, 'itemId');
  }
  if (!ANSWER_VALUES[item.scale].includes(answer.value)) {
    throw new ApiError('invalid_request', `not on the ${item.scale} scale`, 'value');
  }
}

export function assertAnswersBelongToAttempt({ attempt, answers }: AttemptWithAnswers): void {
  forEachInField('answers', answers, ({ attemptId }) => {
    if (attemptId !== attempt.id) throw new ApiError('invalid_request', 'must equal attempt.id', 'attemptId');
  });
}

export function upsertAnswer(database: Database, attemptKey: number, answer: Answer): void {
  getStatement(
    database,
    `INSERT INTO answers (attempt_key, item_order, value, answered_at_ms) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET value = excluded.value, answered_at_ms = excluded.answered_at_ms
     WHERE excluded.answered_at_ms > answered_at_ms`,
  ).run(attemptKey, getItemOrder(answer.itemId), answer.value, Date.parse(answer.answeredAt));
}

export function deleteAnswers(database: Database, attemptKey: number): void {
  getStatement(database, 'DELETE FROM answers WHERE attempt_key = ?').run(attemptKey);
}

function getAttemptWithPack(database: Database, userId: string, attemptId: string): AttemptWithPack {
  const stored = findAttempt(database, userId, attemptId);
  if (!stored) throw new ApiError('invalid_request', 'no such attempt', 'attemptId');
  return { ...stored, pack: getAttemptPack(database, stored.attempt) };
}

/** `answers` may belong to several attempts. The answers of a completed attempt do not change. */
export function saveAnswers(database: Database, userId: string, answers: Answer[]): void {
  const attemptsById = new Map<string, AttemptWithPack>();
  forEachInField('answers', answers, (answer) => {
    const stored =
      attemptsById.get(answer.attemptId) ?? getAttemptWithPack(database, userId, answer.attemptId);
    attemptsById.set(answer.attemptId, stored);
    assertValidAnswer(stored.pack, answer);
    if (stored.attempt.status !== 'completed') upsertAnswer(database, stored.key, answer);
  });
  for (const attemptId of attemptsById.keys()) markChanged(database, userId, 'attempts', attemptId);
}
