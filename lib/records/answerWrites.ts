import { applyAnswer, createAttempt, toAttemptWithAnswers, type StoredAttempt } from '@/core/attempts';
import { getResultId } from '@/core/ids';
import { buildResult } from '@/core/results';
import type { TestPack } from '@/core/schemas/content';
import type { RecordTransaction } from '@/lib/records/RecordTransaction';

export interface AnswerWrite {
  pack: TestPack;
  attemptId: string;
  itemOrder: number;
  value: number;
}

export async function writeResultOnce(
  transaction: RecordTransaction,
  pack: TestPack,
  attemptId: string,
): Promise<void> {
  const attemptEntry = await transaction.getEntry('attempts', attemptId);
  if (!attemptEntry || (await transaction.getEntry('results', getResultId(attemptId)))) return;
  transaction.putEntry(attemptEntry);
  transaction.putEntry({
    kind: 'results',
    record: buildResult(pack, toAttemptWithAnswers(attemptEntry.record)),
  });
}

/** The first answer creates the attempt. The last one completes it and adds its Result to the same write. */
export async function writeAnswer(
  transaction: RecordTransaction,
  { pack, attemptId, itemOrder, value }: AnswerWrite,
): Promise<StoredAttempt> {
  const nowMs = transaction.deviceTime + transaction.syncState.clockOffsetMs;
  // The later clock, so that the attempt expires early on neither this device nor another.
  const startMs = Math.max(nowMs, transaction.deviceTime);
  const attempt = await transaction.updateRecord('attempts', attemptId, (current, stamp) =>
    applyAnswer(current ?? createAttempt(attemptId, pack.test, startMs, stamp), {
      itemOrder,
      value,
      itemCount: pack.items.length,
      nowMs,
      stamp,
    }),
  );
  if (attempt.status === 'completed') await writeResultOnce(transaction, pack, attemptId);
  return attempt;
}

export async function writeAbandonment(transaction: RecordTransaction, attemptId: string): Promise<void> {
  await transaction.updateRecord('attempts', attemptId, (current, stamp): StoredAttempt | undefined =>
    current?.status === 'in_progress' ? { ...current, status: 'abandoned', stamp } : current,
  );
}
