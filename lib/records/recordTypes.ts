import type { StoredAttempt } from '@/core/attempts';
import type { CheckInYear } from '@/core/checkIns';
import type { AiNote, Goal, Result } from '@/core/schemas/records';
import type { ResultShortProgress } from '@/core/shorts';

export interface RecordTypes {
  attempts: StoredAttempt;
  results: Result;
  shortProgress: ResultShortProgress;
  goals: Goal;
  checkIns: CheckInYear;
  notes: AiNote;
}

export type RecordKind = keyof RecordTypes;

/** In upload order: parents before their children. */
export const RECORD_KINDS: RecordKind[] = [
  'attempts',
  'results',
  'shortProgress',
  'goals',
  'checkIns',
  'notes',
];

export interface PendingUpload {
  /** Whatever the record holds with a higher stamp has not been acknowledged by the server. */
  baseStamp: number;
  isGuestMerge?: boolean;
  /** The error code of the server's refusal. The record is skipped until it changes or is retried. */
  rejectionCode?: string;
}

/** One stored value. The write queue is the set of entries with `pending`, so queueing is atomic with the write. */
export interface RecordEntry<K extends RecordKind = RecordKind> {
  kind: K;
  record: RecordTypes[K];
  pending?: PendingUpload;
}

export type PendingEntry<K extends RecordKind = RecordKind> = Required<RecordEntry<K>>;

export function isPending(entry: RecordEntry): entry is PendingEntry {
  return entry.pending !== undefined;
}

export interface SyncState {
  cursor: number;
  /** Server clock minus device clock. */
  clockOffsetMs: number;
  /** The server's time of the latest change that this device has pushed or pulled. */
  lastChangeMs: number;
}
