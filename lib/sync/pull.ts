import { toStoredAttempt } from '@/core/attempts';
import { getCheckInYearId, type CheckInYear } from '@/core/checkIns';
import type { CheckIn, ShortProgress } from '@/core/schemas/records';
import { pullResponseSchema, type PullResponse } from '@/core/schemas/sync';
import type { ResultShortProgress } from '@/core/shorts';
import type { ApiClient } from '@/lib/api/apiClient';
import { ApiError } from '@/lib/api/ApiError';
import { mergeEntries } from '@/lib/records/mergeRules';
import type { RecordRepository } from '@/lib/records/RecordRepository';
import type { RecordEntry, RecordKind, RecordTypes } from '@/lib/records/recordTypes';

function groupCheckIns(checkIns: CheckIn[]): CheckInYear[] {
  const years = new Map<string, CheckInYear>();
  for (const { goalId, date, done, stamp } of checkIns) {
    const id = getCheckInYearId(goalId, date);
    const year = years.get(id) ?? { id, goalId, days: {} };
    year.days[date] = [done, stamp];
    years.set(id, year);
  }
  return [...years.values()];
}

function groupShortProgress(rows: ShortProgress[]): ResultShortProgress[] {
  const progressByResultId = new Map<string, ResultShortProgress>();
  for (const { resultId, shortId, completedAt } of rows) {
    const progress = progressByResultId.get(resultId) ?? { id: resultId, completed: {} };
    progress.completed[shortId] = [true, Date.parse(completedAt)];
    progressByResultId.set(resultId, progress);
  }
  return [...progressByResultId.values()];
}

function toEntries<K extends RecordKind>(kind: K, records: RecordTypes[K][]): RecordEntry[] {
  return records.map((record) => ({ kind, record }));
}

function toRemoteEntries(page: PullResponse): RecordEntry[] {
  return [
    ...toEntries('attempts', page.attempts.map(toStoredAttempt)),
    ...toEntries('results', page.results),
    ...toEntries('shortProgress', groupShortProgress(page.shortProgress)),
    ...toEntries('goals', page.goals),
    ...toEntries('checkIns', groupCheckIns(page.checkIns)),
    ...toEntries('notes', page.notes),
  ];
}

function applyPage(repository: RecordRepository, page: PullResponse, requestedCursor: number): Promise<void> {
  return repository.transact(async (transaction) => {
    for (const remote of toRemoteEntries(page)) {
      const local = await transaction.getEntry(remote.kind, remote.record.id);
      transaction.putEntry(local ? mergeEntries(local, remote) : remote);
    }
    const { syncState } = transaction;
    // A clock correction or a discard rewinds the cursor while a page is in flight; that rewind must stand.
    if (syncState.cursor !== requestedCursor) return;
    // Only the last page's cursor covers this device's own uploads.
    const lastChangeMs = page.hasMore ? Math.max(syncState.lastChangeMs, page.cursor) : page.cursor;
    transaction.syncState = { ...syncState, cursor: page.cursor, lastChangeMs };
  });
}

export async function pullChanges(repository: RecordRepository, api: ApiClient): Promise<void> {
  let isUpToDate = false;
  while (!isUpToDate) {
    const { cursor } = repository.getSyncState();
    const { data } = await api({ method: 'GET', url: `/sync?cursor=${cursor}` });
    const page = pullResponseSchema.parse(data);
    // The server cannot report a rollback that did not restart it, such as that of a virtual machine.
    if (page.cursor < cursor) throw new ApiError('server_restored');
    await applyPage(repository, page, cursor);
    isUpToDate = !page.hasMore && repository.getSyncState().cursor === page.cursor;
  }
}
