import { RecordTransaction } from '@/lib/records/RecordTransaction';
import { isPending, type PendingEntry, type RecordEntry, type SyncState } from '@/lib/records/recordTypes';
import {
  listKeys,
  readJson,
  removeByPrefix,
  writeDurably,
  type KeyValueStorage,
  type StoragePair,
} from '@/lib/storage/deviceStorage';
import { getOwnerPrefix } from '@/lib/storage/storageKeys';
import { withStorageLock } from '@/lib/storage/storageLock';

const INITIAL_SYNC_STATE: SyncState = { cursor: 0, clockOffsetMs: 0, lastChangeMs: 0 };

/** The first release stored no `lastChangeMs`. A cursor is the time of the last change pulled. */
function parseSyncState(value: string): SyncState {
  const stored: Omit<SyncState, 'lastChangeMs'> = JSON.parse(value);
  return { lastChangeMs: stored.cursor, ...stored };
}

export class RepositoryClosedError extends Error {}

export interface RepositoryOptions {
  storage: KeyValueStorage;
  ownerId: string;
  getDeviceTime: () => number;
  /** Called after entries have been stored, never before. */
  onChange?: (entries: RecordEntry[]) => void;
  /** Called after entries have been removed. */
  onRemove?: () => void;
}

/** One owner's records and write queue in device storage. */
export class RecordRepository {
  private readonly entries = new Map<string, RecordEntry>();
  private readonly ownerPrefix: string;
  private readonly recordPrefix: string;
  private readonly syncStateKey: string;
  private syncState = INITIAL_SYNC_STATE;
  private isClosed = false;

  constructor(private readonly options: RepositoryOptions) {
    this.ownerPrefix = getOwnerPrefix(options.ownerId);
    this.recordPrefix = `${this.ownerPrefix}records/`;
    this.syncStateKey = `${this.ownerPrefix}sync-state`;
  }

  /** Rejects if storage cannot be read, so that a failed read is never taken for an empty account. */
  async load(): Promise<{ corruptCount: number }> {
    const { storage } = this.options;
    const pairs = await storage.multiGet([
      this.syncStateKey,
      ...(await listKeys(storage, this.recordPrefix)),
    ]);
    const corruptPairs: StoragePair[] = [];
    for (const [key, value] of pairs) {
      if (!value) continue;
      try {
        if (key === this.syncStateKey) this.syncState = parseSyncState(value);
        else this.entries.set(key, JSON.parse(value));
      } catch {
        corruptPairs.push([key, value]);
      }
    }
    if (corruptPairs.length > 0) await this.quarantine(corruptPairs);
    return { corruptCount: corruptPairs.length };
  }

  /** Picks up a value that another browser tab wrote or removed. */
  async reloadKey(key: string): Promise<void> {
    if (!key.startsWith(this.recordPrefix)) return;
    const entry = await readJson<RecordEntry>(this.options.storage, key);
    if (entry) this.publish(new Map([[key, entry]]));
    else if (this.entries.has(key)) await this.dropRemovedEntries();
  }

  listEntries(): RecordEntry[] {
    return [...this.entries.values()];
  }

  listPendingEntries(): PendingEntry[] {
    return this.listEntries().filter(isPending);
  }

  getDeviceTime(): number {
    return this.options.getDeviceTime();
  }

  getSyncState(): SyncState {
    return this.syncState;
  }

  /** Resolves once the changes are stored. If it rejects, memory is unchanged. */
  transact<T>(operation: (transaction: RecordTransaction) => Promise<T>): Promise<T> {
    const { storage, getDeviceTime } = this.options;
    return withStorageLock(async () => {
      if (this.isClosed) throw new RepositoryClosedError('RecordRepository is closed');
      const transaction = new RecordTransaction(storage, this.recordPrefix, getDeviceTime(), this.syncState);
      const outcome = await operation(transaction);
      await this.commit(transaction);
      return outcome;
    });
  }

  /** Refuses further writes, such as those of a late reply after sign-out. */
  close(): Promise<void> {
    return withStorageLock(async () => {
      this.isClosed = true;
    });
  }

  async removeAll(): Promise<void> {
    await this.close();
    await removeByPrefix(this.options.storage, this.ownerPrefix);
  }

  /** Removes what the server already has. Unsent entries upload at the owner's next sign-in. */
  async removeSynced(): Promise<void> {
    await this.close();
    // Another browser tab may have queued an entry since the last read.
    await this.load();
    const keys = await listKeys(this.options.storage, this.ownerPrefix);
    const syncedKeys = keys.filter((key) => !this.entries.get(key)?.pending);
    // The cursor goes first, so that an interruption cannot leave it ahead of the records.
    await this.options.storage.multiRemove([this.syncStateKey, ...syncedKeys]);
  }

  private async commit({ changedEntries, removedKeys, syncState }: RecordTransaction): Promise<void> {
    const pairs = [...changedEntries].map(([key, entry]): StoragePair => [key, JSON.stringify(entry)]);
    if (pairs.length > 0) {
      await writeDurably(this.options.storage, pairs);
      this.publish(changedEntries);
    }
    // A separate, later write: the cursor must never pass records that failed to store.
    if (syncState !== this.syncState) {
      await writeDurably(this.options.storage, [[this.syncStateKey, JSON.stringify(syncState)]]);
      this.syncState = syncState;
    }
    // Last, so that the cursor has been rewound before a record that needs pulling again is gone.
    if (removedKeys.length > 0) {
      await this.options.storage.multiRemove(removedKeys);
      this.publishRemoval(removedKeys);
    }
  }

  /** All at once, because a sign-out in another browser tab reports each of its keys separately. */
  private async dropRemovedEntries(): Promise<void> {
    const loadedKeys = [...this.entries.keys()];
    const storedKeys = new Set(await listKeys(this.options.storage, this.recordPrefix));
    this.publishRemoval(loadedKeys.filter((key) => !storedKeys.has(key)));
  }

  private publish(changedEntries: Map<string, RecordEntry>): void {
    changedEntries.forEach((entry, key) => this.entries.set(key, entry));
    if (!this.isClosed) this.options.onChange?.([...changedEntries.values()]);
  }

  private publishRemoval(keys: string[]): void {
    keys.forEach((key) => this.entries.delete(key));
    if (!this.isClosed) this.options.onRemove?.();
  }

  /** Sets unparseable values aside and rewinds the cursor, so that the next pull restores them. */
  private async quarantine(pairs: StoragePair[]): Promise<void> {
    const { storage } = this.options;
    this.syncState = { ...this.syncState, cursor: 0 };
    await writeDurably(storage, [
      [this.syncStateKey, JSON.stringify(this.syncState)],
      ...pairs.map(([key, value]): StoragePair => [`${this.ownerPrefix}corrupt/${key}`, value]),
    ]);
    await storage.multiRemove(pairs.map(([key]) => key));
  }
}
