import type { ApiClient } from '@/lib/api/apiClient';
import { getApiErrorCode, type ApiErrorCode } from '@/lib/api/ApiError';
import { getLatestStamp } from '@/lib/records/mergeRules';
import { RepositoryClosedError, type RecordRepository } from '@/lib/records/RecordRepository';
import {
  RECORD_KINDS,
  type PendingEntry,
  type PendingUpload,
  type RecordKind,
} from '@/lib/records/recordTypes';
import { createUploadRequests } from '@/lib/sync/uploadRequests';

const ENTRIES_PER_BATCH = 50;

/** Refusals of the record itself, which resending would repeat. */
const REJECTION_CODES: ApiErrorCode[] = [
  'invalid_request',
  'not_found',
  'payload_too_large',
  'premium_required',
];

function updatePendingUploads(
  repository: RecordRepository,
  sentEntries: PendingEntry[],
  getNextPending: (current: PendingEntry, sent: PendingEntry) => PendingUpload | undefined,
): Promise<void> {
  return repository.transact(async (transaction) => {
    for (const sent of sentEntries) {
      const current = await transaction.getEntry(sent.kind, sent.record.id);
      // Another browser tab has signed this owner out.
      if (!current) throw new RepositoryClosedError();
      const pending = current.pending && getNextPending({ ...current, pending: current.pending }, sent);
      transaction.putEntry({ ...current, pending });
    }
  });
}

/** An entry that was edited while its upload was in flight stays queued. */
function getUnacknowledgedUpload(current: PendingEntry, sent: PendingEntry): PendingUpload | undefined {
  const sentStamp = getLatestStamp(sent);
  return getLatestStamp(current) > sentStamp ? { baseStamp: sentStamp } : undefined;
}

/** An entry that was edited while its upload was in flight has not been refused in its current form. */
function markRejected(repository: RecordRepository, entry: PendingEntry, code: ApiErrorCode): Promise<void> {
  return updatePendingUploads(repository, [entry], (current, sent) =>
    getLatestStamp(current) > getLatestStamp(sent)
      ? current.pending
      : { ...current.pending, rejectionCode: code },
  );
}

async function uploadBatch(
  repository: RecordRepository,
  api: ApiClient,
  kind: RecordKind,
  entries: PendingEntry[],
): Promise<void> {
  try {
    for (const { handleResponse, ...request } of createUploadRequests(kind, entries)) {
      const response = await api(request);
      await handleResponse?.(repository, response);
    }
    await updatePendingUploads(repository, entries, getUnacknowledgedUpload);
  } catch (error) {
    const code = getApiErrorCode(error);
    if (!code || !REJECTION_CODES.includes(code)) throw error;
    if (entries.length === 1) return markRejected(repository, entries[0], code);
    // The server refuses a batch whole, so resend each entry alone to isolate the refused one.
    for (const entry of entries) await uploadBatch(repository, api, kind, [entry]);
  }
}

/** The entries of the first kind that has any, so that a child is never sent before its parent. */
function selectNextBatch(repository: RecordRepository): PendingEntry[] {
  const queue = repository.listPendingEntries().filter(({ pending }) => !pending.rejectionCode);
  const firstKind = RECORD_KINDS.find((kind) => queue.some((entry) => entry.kind === kind));
  return queue.filter(({ kind }) => kind === firstKind).slice(0, ENTRIES_PER_BATCH);
}

export async function pushChanges(repository: RecordRepository, api: ApiClient): Promise<void> {
  let batch = selectNextBatch(repository);
  while (batch.length > 0) {
    await uploadBatch(repository, api, batch[0].kind, batch);
    batch = selectNextBatch(repository);
  }
}

export function requeueRejectedEntries(repository: RecordRepository): Promise<void> {
  const rejectedEntries = repository.listPendingEntries().filter(({ pending }) => pending.rejectionCode);
  return updatePendingUploads(repository, rejectedEntries, () => ({ baseStamp: 0 }));
}
