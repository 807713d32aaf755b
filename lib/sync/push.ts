import type { ApiClient } from '@/lib/api/apiClient';
import { getApiErrorCode, type ApiErrorCode } from '@/lib/api/ApiError';
import { getLatestStamp } from '@/lib/records/mergeRules';
import type { RecordRepository } from '@/lib/records/RecordRepository';
import {
  RECORD_KINDS,
  type PendingEntry,
  type PendingUpload,
  type RecordKind,
} from '@/lib/records/recordTypes';
import { createUploadRequests, splitIntoBatches } from '@/lib/sync/uploadRequests';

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
      if (!current?.pending) continue;
      transaction.putEntry({
        ...current,
        pending: getNextPending({ ...current, pending: current.pending }, sent),
      });
    }
  });
}

/** An entry that was edited while its upload was in flight stays queued. */
function getUnacknowledgedUpload(current: PendingEntry, sent: PendingEntry): PendingUpload | undefined {
  const sentStamp = getLatestStamp(sent);
  return getLatestStamp(current) > sentStamp ? { baseStamp: sentStamp } : undefined;
}

async function uploadBatch(
  repository: RecordRepository,
  api: ApiClient,
  kind: RecordKind,
  entries: PendingEntry[],
): Promise<void> {
  try {
    for (const request of createUploadRequests(kind, entries)) await api(request);
    await updatePendingUploads(repository, entries, getUnacknowledgedUpload);
  } catch (error) {
    const code = getApiErrorCode(error);
    if (!code || !REJECTION_CODES.includes(code)) throw error;
    if (entries.length === 1) {
      await updatePendingUploads(repository, entries, ({ pending }) => ({ ...pending, rejectionCode: code }));
      return;
    }
    // The server refuses a batch whole, so resend each entry alone to isolate the refused one.
    for (const entry of entries) await uploadBatch(repository, api, kind, [entry]);
  }
}

export async function pushChanges(repository: RecordRepository, api: ApiClient): Promise<void> {
  // One snapshot for all kinds, so that a child written during the push is not sent before its parent.
  const queue = repository.listPendingEntries().filter(({ pending }) => !pending.rejectionCode);
  for (const kind of RECORD_KINDS) {
    const entries = queue.filter((entry) => entry.kind === kind);
    for (const batch of splitIntoBatches(entries, ENTRIES_PER_BATCH)) {
      await uploadBatch(repository, api, kind, batch);
    }
  }
}

export function requeueRejectedEntries(repository: RecordRepository): Promise<void> {
  const rejectedEntries = repository.listPendingEntries().filter(({ pending }) => pending.rejectionCode);
  return updatePendingUploads(repository, rejectedEntries, () => ({ baseStamp: 0 }));
}
