import { getItemId, getResultId } from '@/core/ids';
import type {
  AiNote,
  Answer,
  Attempt,
  CheckIn,
  Goal,
  ResultVisual,
  ShortProgress,
} from '@/core/schemas/records';
import { toDateTime } from '@/core/stamps';
import type { Client } from '@/test/server/support/apiClient';

export const STAMP = Date.parse('2025-01-01T00:00:00.000Z');
export const ATTEMPT_ID = 'attempt-1';
export const RESULT_ID = getResultId(ATTEMPT_ID);
const GOAL_ID = 'goal-1';
const DATE_TIME = toDateTime(STAMP);

export function createAttempt(fields: Partial<Attempt> = {}): Attempt {
  return {
    id: ATTEMPT_ID,
    testId: 'free',
    testVersion: 1,
    status: 'in_progress',
    startedAt: DATE_TIME,
    stamp: STAMP,
    ...fields,
  };
}

export function createAnswer(fields: Partial<Answer> = {}): Answer {
  return { attemptId: ATTEMPT_ID, itemId: 'free.1', value: 3, answeredAt: DATE_TIME, ...fields };
}

/** The body of POST /results. `values` is in item order. */
export function createCompletion(values = [1, 2, 3], attemptFields: Partial<Attempt> = {}) {
  const attempt = createAttempt({ status: 'completed', completedAt: DATE_TIME, ...attemptFields });
  const answers = values.map((value, index) =>
    createAnswer({ attemptId: attempt.id, itemId: getItemId(attempt.testId, index + 1), value }),
  );
  return { attempt, answers };
}

export function createGoal(fields: Partial<Goal> = {}): Goal {
  return {
    id: GOAL_ID,
    title: 'Walk at lunch',
    category: 'body',
    targetPerWeek: 3,
    reminderDays: [1, 3],
    reminderTime: '12:30',
    status: 'active',
    createdAt: DATE_TIME,
    stamp: STAMP,
    deleted: false,
    ...fields,
  };
}

export function createCheckIn(fields: Partial<CheckIn> = {}): CheckIn {
  return { goalId: GOAL_ID, date: '2025-01-01', done: true, stamp: STAMP, ...fields };
}

export function createNote(fields: Partial<AiNote> = {}): AiNote {
  return {
    id: 'note-1',
    areaId: 'mental',
    resultIds: [RESULT_ID],
    text: 'A note.',
    isAiGenerated: true,
    createdAt: DATE_TIME,
    saved: true,
    stamp: STAMP,
    deleted: false,
    ...fields,
  };
}

export function createShortProgress(fields: Partial<ShortProgress> = {}): ShortProgress {
  return { shortId: 'free.total.low.insight', resultId: RESULT_ID, completedAt: DATE_TIME, ...fields };
}

export function createVisual(fields: Partial<ResultVisual> = {}): ResultVisual {
  return {
    resultId: RESULT_ID,
    visualUrl: '/visuals/0123456789abcdef.webp',
    isAiGenerated: true,
    stamp: STAMP,
    ...fields,
  };
}

export function putAttempt(client: Client, fields: Partial<Attempt> = {}) {
  const attempt = createAttempt(fields);
  return client.put(`/attempts/${attempt.id}`, attempt);
}

/** Stores one record of each type. */
export async function putAllRecordTypes(client: Client) {
  await client.post('/results', createCompletion());
  await client.put('/result-visuals', { visuals: [createVisual()] });
  await client.put('/short-progress', { shortProgress: [createShortProgress()] });
  await client.put('/goals', { goals: [createGoal()] });
  await client.put('/checkins', { checkIns: [createCheckIn()] });
  await client.put('/notes', { notes: [createNote()] });
}

/** Buys premium from the dev stand-in store. */
export function buyPremium(client: Client, expiresAtMs = Date.now() + 60_000) {
  return client.post('/purchases', {
    store: 'apple',
    purchaseToken: `dev-receipt:purchase-1:${expiresAtMs}`,
  });
}
