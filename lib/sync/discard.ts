import { getResultId } from '@/core/ids';
import type { RecordRepository } from '@/lib/records/RecordRepository';
import type { RecordKind } from '@/lib/records/recordTypes';

function listRejectedCheckInYearIds(repository: RecordRepository, goalId: string): string[] {
  return repository
    .listPendingEntries()
    .filter(({ record, pending }) => pending.rejectionCode && 'goalId' in record && record.goalId === goalId)
    .map(({ record }) => record.id);
}

/**
 * Removes a refused entry and the entries that cannot be stored without it, and rewinds the cursor, so that
 * the next pull restores the server's versions. Does nothing if the entry has been edited or accepted since.
 */
export function discardRejectedEntry(
  repository: RecordRepository,
  kind: RecordKind,
  id: string,
): Promise<void> {
  return repository.transact(async (transaction) => {
    const entry = await transaction.getEntry(kind, id);
    if (!entry?.pending?.rejectionCode) return;

    transaction.removeEntry(kind, id);
    if (kind === 'attempts') {
      transaction.removeEntry('results', getResultId(id));
      transaction.removeEntry('shortProgress', getResultId(id));
    } else if (kind === 'goals') {
      for (const yearId of listRejectedCheckInYearIds(repository, id))
        transaction.removeEntry('checkIns', yearId);
    }
    transaction.syncState = { ...transaction.syncState, cursor: 0 };
  });
}
