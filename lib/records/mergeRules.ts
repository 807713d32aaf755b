import type { StoredAttempt } from '@/core/attempts';
import { mergeGoals } from '@/core/goals';
import type { Goal, Result } from '@/core/schemas/records';
import { listStamps, mapStamps, mergeStampedMaps, pickLatest } from '@/core/stamps';
import type { RecordEntry, RecordKind, RecordTypes } from '@/lib/records/recordTypes';

type StampTransform = (stamp: number) => number;

interface MergeRule<T> {
  merge(local: T, remote: T, isLocalPending: boolean): T;
  listStamps(record: T): number[];
  mapStamps(record: T, transform: StampTransform): T;
}

function createSingleStampRule<T extends { stamp: number }>(): MergeRule<T> {
  return {
    merge: pickLatest,
    listStamps: ({ stamp }) => [stamp],
    mapStamps: (record, transform) => ({ ...record, stamp: transform(record.stamp) }),
  };
}

function mergeAttempts(local: StoredAttempt, remote: StoredAttempt, isLocalPending: boolean): StoredAttempt {
  // An unsent completion must reach the server, which keeps it as a retake if it differs.
  if (local.status === 'completed' && isLocalPending) return local;
  if (remote.status === 'completed') return remote;
  if (local.status === 'completed') return local;
  return { ...pickLatest(local, remote), answers: mergeStampedMaps(local.answers, remote.answers) };
}

/** The server's scores are authoritative; the stamp orders the visual alone. */
function mergeResults(local: Result, remote: Result): Result {
  const { visualUrl, isAiGenerated, stamp } = pickLatest(local, remote);
  return { ...remote, visualUrl, isAiGenerated, stamp };
}

const MERGE_RULES: { [K in RecordKind]: MergeRule<RecordTypes[K]> } = {
  attempts: {
    merge: mergeAttempts,
    listStamps: ({ stamp, answers }) => [stamp, ...listStamps(answers)],
    mapStamps: (attempt, transform) => ({
      ...attempt,
      stamp: transform(attempt.stamp),
      answers: mapStamps(attempt.answers, transform),
    }),
  },
  results: { ...createSingleStampRule<Result>(), merge: mergeResults },
  shortProgress: {
    merge: (local, remote) => ({ ...local, completed: mergeStampedMaps(local.completed, remote.completed) }),
    listStamps: ({ completed }) => listStamps(completed),
    mapStamps: (progress, transform) => ({
      ...progress,
      completed: mapStamps(progress.completed, transform),
    }),
  },
  goals: {
    ...createSingleStampRule<Goal>(),
    // The server has already applied mergeGoals to a goal that it acknowledged.
    merge: (local, remote, isLocalPending) =>
      isLocalPending ? mergeGoals(local, remote) : pickLatest(local, remote),
  },
  checkIns: {
    merge: (local, remote) => ({ ...local, days: mergeStampedMaps(local.days, remote.days) }),
    listStamps: ({ days }) => listStamps(days),
    mapStamps: (year, transform) => ({ ...year, days: mapStamps(year.days, transform) }),
  },
  notes: createSingleStampRule(),
};

export function mergeEntries<K extends RecordKind>(
  local: RecordEntry<K>,
  remote: RecordEntry<K>,
): RecordEntry<K> {
  const record = MERGE_RULES[local.kind].merge(local.record, remote.record, local.pending !== undefined);
  return { ...local, record };
}

export function getLatestStamp<K extends RecordKind>({ kind, record }: RecordEntry<K>): number {
  return Math.max(0, ...MERGE_RULES[kind].listStamps(record));
}

export function restampEntry<K extends RecordKind>(
  entry: RecordEntry<K>,
  transform: StampTransform,
): RecordEntry<K> {
  return { ...entry, record: MERGE_RULES[entry.kind].mapStamps(entry.record, transform) };
}
