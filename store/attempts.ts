import { useMemo } from 'react';

import { getAttemptState, getRestartReason, type AttemptState, type StoredAttempt } from '@/core/attempts';
import { getResultId } from '@/core/ids';
import type { TestSummary } from '@/core/schemas/content';
import { writeAbandonment, writeAnswer, writeResultOnce, type AnswerWrite } from '@/lib/records/answerWrites';
import type { RecordTransaction } from '@/lib/records/RecordTransaction';
import { reportUnexpectedError } from '@/store/api';
import { fetchTestPack } from '@/store/content';
import { useClockStore } from '@/store/useClockStore';
import { useRecordStore, useRecordTable, writeRecords } from '@/store/useRecordStore';

function listOpenAttempts(): StoredAttempt[] {
  return Object.values(useRecordStore.getState().attempts).filter(({ status }) => status === 'in_progress');
}

async function writeAbandonments(transaction: RecordTransaction, testId: string): Promise<void> {
  for (const attempt of listOpenAttempts()) {
    if (attempt.testId === testId) await writeAbandonment(transaction, attempt.id);
  }
}

/** A completion also abandons any other open attempt of the test, such as one begun on another device. */
export function saveAnswer(answer: AnswerWrite): Promise<StoredAttempt> {
  return writeRecords(async (transaction) => {
    const attempt = await writeAnswer(transaction, answer);
    if (attempt.status === 'completed') await writeAbandonments(transaction, attempt.testId);
    return attempt;
  });
}

export function abandonOpenAttempts(testId: string): Promise<void> {
  return writeRecords((transaction) => writeAbandonments(transaction, testId));
}

/** Applies the 30-day and version rules to every open attempt. */
export async function abandonStaleAttempts(): Promise<void> {
  for (const attempt of listOpenAttempts()) {
    // The stored pack's version, not the catalogue's: until a new pack arrives, the old one stays in use.
    const pack = await fetchTestPack(attempt.testId).catch(reportUnexpectedError);
    if (!pack) continue;
    await writeRecords(async (transaction) => {
      // The earlier of the two clocks, so that one phone set ahead cannot abandon attempts on all of them.
      const nowMs = transaction.deviceTime + Math.min(0, transaction.syncState.clockOffsetMs);
      if (getRestartReason(attempt, pack.test, nowMs)) await writeAbandonment(transaction, attempt.id);
    });
  }
}

/** Only Android writes several keys atomically, so an interrupted write can leave a completion without its Result. */
export async function restoreMissingResults(): Promise<void> {
  const { attempts, results } = useRecordStore.getState();
  for (const attempt of Object.values(attempts)) {
    if (attempt.status !== 'completed' || getResultId(attempt.id) in results) continue;
    const pack = await fetchTestPack(attempt.testId).catch(reportUnexpectedError);
    if (!pack || pack.test.version !== attempt.testVersion) continue;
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
