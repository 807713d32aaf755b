import { toAttemptWithAnswers } from '@/core/attempts';
import { MAX_BATCH_SIZE, MAX_MERGE_ATTEMPT_COUNT } from '@/core/limits';
import type { CheckIn, ResultVisual, ShortProgress } from '@/core/schemas/records';
import { listEntriesAfter, toDateTime } from '@/core/stamps';
import type { ApiRequest, ApiResponse } from '@/lib/api/apiClient';
import type { RecordRepository } from '@/lib/records/RecordRepository';
import type { PendingEntry, RecordKind } from '@/lib/records/recordTypes';
import { moveRecordsToRetake } from '@/lib/sync/retakes';

interface UploadRequest extends ApiRequest {
  /** Runs before the uploaded entries leave the queue. */
  handleResponse?: (repository: RecordRepository, response: ApiResponse) => Promise<void>;
}

export function splitIntoBatches<T>(values: T[], batchSize: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}

function createPutRequests(url: string, field: string, records: unknown[]): ApiRequest[] {
  return splitIntoBatches(records, MAX_BATCH_SIZE).map((batch) => ({
    method: 'PUT',
    url,
    data: { [field]: batch },
  }));
}

function createAttemptRequests({ record, pending }: PendingEntry<'attempts'>): UploadRequest[] {
  if (record.status === 'completed') {
    return [
      {
        method: 'POST',
        url: '/results',
        data: toAttemptWithAnswers(record),
        handleResponse: (repository, response) => moveRecordsToRetake(repository, record.id, response),
      },
    ];
  }
  const { attempt, answers } = toAttemptWithAnswers(record, pending.baseStamp);
  const answerRequests = createPutRequests('/answers', 'answers', answers);
  if (attempt.stamp <= pending.baseStamp) return answerRequests;
  return [{ method: 'PUT', url: `/attempts/${attempt.id}`, data: attempt }, ...answerRequests];
}

function createGuestMergeRequests(entries: PendingEntry<'attempts'>[]): ApiRequest[] {
  return splitIntoBatches(entries, MAX_MERGE_ATTEMPT_COUNT).map((batch) => ({
    method: 'POST',
    url: '/guest/merge',
    data: { attempts: batch.map(({ record }) => toAttemptWithAnswers(record)) },
  }));
}

// The server builds a result from its attempt, so the visual is all that a result uploads.
function toResultVisuals({ record }: PendingEntry<'results'>): ResultVisual[] {
  const { id, visualUrl, isAiGenerated = false, stamp } = record;
  return visualUrl ? [{ resultId: id, visualUrl, isAiGenerated, stamp }] : [];
}

function toShortProgress({ record, pending }: PendingEntry<'shortProgress'>): ShortProgress[] {
  return listEntriesAfter(record.completed, pending.baseStamp).map(([shortId, [, stamp]]) => ({
    shortId,
    resultId: record.id,
    completedAt: toDateTime(stamp),
  }));
}

function toCheckIns({ record, pending }: PendingEntry<'checkIns'>): CheckIn[] {
  return listEntriesAfter(record.days, pending.baseStamp).map(([date, [done, stamp]]) => ({
    goalId: record.goalId,
    date,
    done,
    stamp,
  }));
}

const REQUEST_BUILDERS: { [K in RecordKind]: (entries: PendingEntry<K>[]) => UploadRequest[] } = {
  attempts: (entries) => [
    ...createGuestMergeRequests(entries.filter(({ pending }) => pending.isGuestMerge)),
    ...entries.filter(({ pending }) => !pending.isGuestMerge).flatMap(createAttemptRequests),
  ],
  results: (entries) => createPutRequests('/result-visuals', 'visuals', entries.flatMap(toResultVisuals)),
  shortProgress: (entries) =>
    createPutRequests('/short-progress', 'shortProgress', entries.flatMap(toShortProgress)),
  goals: (entries) =>
    createPutRequests(
      '/goals',
      'goals',
      entries.map(({ record }) => record),
    ),
  checkIns: (entries) => createPutRequests('/checkins', 'checkIns', entries.flatMap(toCheckIns)),
  notes: (entries) =>
    createPutRequests(
      '/notes',
      'notes',
      entries.map(({ record }) => record),
    ),
};

/** The idempotent requests that upload `entries`, in the order to send them. */
export function createUploadRequests<K extends RecordKind>(
  kind: K,
  entries: PendingEntry<K>[],
): UploadRequest[] {
  return REQUEST_BUILDERS[kind](entries);
}
