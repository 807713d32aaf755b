import { create } from 'zustand';

import { getApiErrorCode } from '@/lib/api/ApiError';
import { delay } from '@/lib/delay';
import type { RecordRepository } from '@/lib/records/RecordRepository';
import type { RecordEntry } from '@/lib/records/recordTypes';
import { discardRejectedEntry } from '@/lib/sync/discard';
import { requeueRejectedEntries } from '@/lib/sync/push';
import { synchroniseRecords } from '@/lib/sync/synchronise';
import { SyncScheduler } from '@/lib/sync/SyncScheduler';
import { getApi, reportUnexpectedError } from '@/store/api';
import { getRepository } from '@/store/useRecordStore';
import { selectIsSessionExpired, useSessionStore } from '@/store/useSessionStore';

const SYNC_TIMEOUT_MS = 5000;

interface SyncStatus {
  isDeviceOnline: boolean;
  /** Why the last sync failed; undefined after a success. */
  failure?: 'offline' | 'error';
}

export const useSyncStore = create<SyncStatus>(() => ({ isDeviceOnline: true }));

let scheduler: SyncScheduler | undefined;

/** Binds sync to `repository` and the current session. */
export function startSync(repository: RecordRepository): void {
  stopSync();
  const api = getApi();
  const startedScheduler: SyncScheduler = new SyncScheduler(async (scope) => {
    let failure: SyncStatus['failure'];
    try {
      await synchroniseRecords(repository, api, scope);
    } catch (error) {
      failure = getApiErrorCode(error) === 'offline' ? 'offline' : 'error';
      reportUnexpectedError(error);
      throw error;
    } finally {
      if (scheduler === startedScheduler) useSyncStore.setState({ failure });
    }
  });
  scheduler = startedScheduler;
}

export function stopSync(): void {
  scheduler?.stop();
  scheduler = undefined;
  useSyncStore.setState({ failure: undefined });
}

export function schedulePush(): void {
  scheduler?.schedulePush();
}

/** Resolves when the attempt ends, whether or not it succeeded. Does nothing for a guest. */
export async function syncNow(): Promise<void> {
  if (selectIsSessionExpired(useSessionStore.getState())) {
    // The server stores nothing without a token, but it still reports a restore, which requeues the records.
    await synchroniseRecords(getRepository(), getApi(), 'full').catch(reportUnexpectedError);
  } else {
    await scheduler?.runNow();
  }
}

/** For actions that the person waits on, and that go ahead without the server. */
export function syncWithTimeout(): Promise<void> {
  return Promise.race([syncNow(), delay(SYNC_TIMEOUT_MS)]);
}

export async function retryRejectedWrites(): Promise<void> {
  await requeueRejectedEntries(getRepository());
  await syncNow();
}

export async function discardRejectedWrite({ kind, record }: RecordEntry): Promise<void> {
  await discardRejectedEntry(getRepository(), kind, record.id);
  await syncNow();
}

/** True when sync is running, its last run succeeded and nothing is queued. */
export function isFullySynced(): boolean {
  return (
    scheduler !== undefined &&
    !useSyncStore.getState().failure &&
    getRepository().listPendingEntries().length === 0
  );
}
