import { getLatestStamp } from '@/lib/records/mergeRules';
import type { RecordEntry, RecordKind, RecordTypes, SyncState } from '@/lib/records/recordTypes';
import { readJson, type KeyValueStorage } from '@/lib/storage/deviceStorage';

/** Collects changes for RecordRepository.transact to store in one write. */
export class RecordTransaction {
  /** By storage key. */
  readonly changedEntries = new Map<string, RecordEntry>();
  readonly removedKeys: string[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly recordPrefix: string,
    readonly deviceTime: number,
    public syncState: SyncState,
  ) {}

  /** Reads storage rather than memory, because another browser tab may have written since. */
  async getEntry<K extends RecordKind>(kind: K, id: string): Promise<RecordEntry<K> | undefined> {
    const key = this.getKey(kind, id);
    const changedEntry = this.changedEntries.get(key) as RecordEntry<K> | undefined;
    return changedEntry ?? readJson<RecordEntry<K>>(this.storage, key);
  }

  /** Stores `entry` as given, without queueing it. */
  putEntry(entry: RecordEntry): void {
    this.changedEntries.set(this.getKey(entry.kind, entry.record.id), entry);
  }

  /** Removes the entry from this device only. Takes effect at commit, after every other change. */
  removeEntry(kind: RecordKind, id: string): void {
    this.removedKeys.push(this.getKey(kind, id));
  }

  /**
   * Stores and queues a local edit. `change` receives a stamp above every stamp in the record,
   * and returns the current record, or undefined, to change nothing.
   */
  async updateRecord<K extends RecordKind, R extends RecordTypes[K] | undefined>(
    kind: K,
    id: string,
    change: (current: RecordTypes[K] | undefined, stamp: number) => R,
  ): Promise<R> {
    const current = await this.getEntry(kind, id);
    const latestStamp = current ? getLatestStamp(current) : 0;
    const stamp = Math.max(this.deviceTime + this.syncState.clockOffsetMs, latestStamp + 1);
    const record = change(current?.record, stamp);
    if (record && record !== current?.record) {
      this.putEntry({ kind, record, pending: { baseStamp: current?.pending?.baseStamp ?? latestStamp } });
    }
    return record;
  }

  private getKey(kind: RecordKind, id: string): string {
    return `${this.recordPrefix}${kind}/${id}`;
  }
}
