import type { KeyValueStorage, StoragePair } from '@/lib/storage/deviceStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  capacityBytes = Infinity;
  isReadFailing = false;

  getSizeBytes(pairs: Iterable<StoragePair> = this.values) {
    return [...pairs].reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);
  }

  async getItem(key: string) {
    if (this.isReadFailing) throw new Error('injected read failure');
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  multiGet(keys: readonly string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  async multiSet(pairs: StoragePair[]) {
    if (
      this.capacityBytes < Infinity &&
      this.getSizeBytes(new Map([...this.values, ...pairs])) > this.capacityBytes
    ) {
      throw new Error('storage is full');
    }
    pairs.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}
