import { CACHE_PREFIX } from '@/lib/storage/storageKeys';

export type StoragePair = [key: string, value: string];

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: StoragePair[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeByPrefix(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function readJson<T>(storage: KeyValueStorage, key: string): Promise<T | undefined> {
  const value = await storage.getItem(key);
  return value === null ? undefined : JSON.parse(value);
}

/** Writes data that cannot be downloaded again. If the write fails, evicts the caches and retries once. */
export async function writeDurably(storage: KeyValueStorage, pairs: StoragePair[]): Promise<void> {
  try {
    await storage.multiSet(pairs);
  } catch {
    await removeByPrefix(storage, CACHE_PREFIX);
    await storage.multiSet(pairs);
  }
}
