import { useMemo } from 'react';

import { getAttemptState, getRestartReason, type AttemptState, type StoredAttempt } from '@/core/attempts';
import { getResultId } from '@/core/ids';
import type { TestSummary } from '@/core/schemas/content';
import { writeAbandonment, writeAnswer, writeResultOnce, type AnswerWrite } from '@/lib/records/answerWrites';
import { fetchTestPack, getTests } from '@/store/content';
import { useClockStore } from '@/store/useClockStore';
import { useRecordStore, useRecordTable, writeRecords } from '@/store/useRecordStore';

export function saveAnswer(answer: AnswerWrite): Promise<StoredAttempt> {
  return writeRecords((transaction) => writeAnswer(transaction, answer));
}

export function abandonAttempt(attemptId: string): Promise<void> {
  return writeRecords((transaction) => writeAbandonment(transaction, attemptId));
}

/** Applies the 30-day and version rules to every open attempt. */
export function abandonStaleAttempts(): Promise<void> {
  return writeRecords(async (transaction) => {
    // The earlier of the two clocks, so that one phone set ahead cannot abandon attempts on all of them.
    const nowMs = transaction.deviceTime + Math.min(0, transaction.syncState.clockOffsetMs);
    for (const attempt of Object.values(useRecordStore.getState().attempts)) {
      const test = attempt.status === 'in_progress' && getTests().find(({ id }) => id === attempt.testId);
      if (test && getRestartReason(attempt, test, nowMs)) await writeAbandonment(transaction, attempt.id);
    }
  });
}

/** Only Android writes several keys atomically, so an interrupted write can leave a completion without its Result. */
export async function restoreMissingResults(): Promise<void> {
  const { attempts, results } = useRecordStore.getState();
  for (const attempt of Object.values(attempts)) {
    if (attempt.status !== 'completed' || getResultId(attempt.id) in results) continue;
    const pack = await fetchTestPack(attempt.testId);
    if (pack.test.version !== attempt.testVersion) continue;
    await writeRecords((transaction) => writeResultOnce(transaction, pack, attempt.id));
  }
}

/** Returns a lookup of what starting each test would do. */
export function useAttemptStates(): (test: TestSummary) => AttemptState {
  const attemptTable = useRecordTable('attempts');
  const nowMs = useClockStore((state) => state.nowMs);
  return useMemo(() => {
    const attempts = Object.values(attemptTable);
    return (test) => getAttemptState(attempts, test, nowMs);
  }, [attemptTable, nowMs]);
}

export function readAttemptState(test: TestSummary): AttemptState {
  return getAttemptState(Object.values(useRecordStore.getState().attempts), test, Date.now());
}
