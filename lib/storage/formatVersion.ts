import { readJson, writeDurably, type KeyValueStorage } from '@/lib/storage/deviceStorage';
import { FORMAT_VERSION_KEY } from '@/lib/storage/storageKeys';

export const STORAGE_FORMAT_VERSION = 1;

/** Marks new storage with the format version, and refuses storage written by a later release. */
export async function ensureFormatVersion(storage: KeyValueStorage): Promise<void> {
  const storedVersion = await readJson<number>(storage, FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    await writeDurably(storage, [[FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION)]]);
  } else if (storedVersion !== STORAGE_FORMAT_VERSION) {
    throw new Error(`storage format version is ${storedVersion}, expected ${STORAGE_FORMAT_VERSION}`);
  }
}
