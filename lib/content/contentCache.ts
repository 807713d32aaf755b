import AsyncStorage from '@react-native-async-storage/async-storage';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { listKeys, removeByPrefix } from '@/lib/storage/deviceStorage';
import { CACHE_PREFIX } from '@/lib/storage/storageKeys';

// Compressed, because the whole catalogue as JSON would take half of Android's 6 MB storage limit.
function encodeValue(value: unknown): string {
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify(value))), true));
}

function decodeValue<T>(encoded: string): T {
  return JSON.parse(strFromU8(inflateSync(strToU8(atob(encoded), true))));
}

/** An unreadable entry is a cache miss, since the server has the content. */
export async function readCache<T>(name: string): Promise<T | undefined> {
  try {
    const encoded = await AsyncStorage.getItem(CACHE_PREFIX + name);
    return encoded === null ? undefined : decodeValue<T>(encoded);
  } catch {
    return undefined;
  }
}

/** Returns whether the value was stored. Content still works from memory when storage is full. */
export async function writeCache(name: string, value: unknown): Promise<boolean> {
  try {
    await AsyncStorage.setItem(CACHE_PREFIX + name, encodeValue(value));
    return true;
  } catch {
    return false;
  }
}

/** Returns `storedValue` itself if `value` equals it, which spares a write and a render. */
export async function updateCache<T>(name: string, value: T, storedValue: T): Promise<T> {
  if (JSON.stringify(value) === JSON.stringify(storedValue)) return storedValue;
  await writeCache(name, value);
  return value;
}

export async function listCacheNames(namePrefix: string): Promise<string[]> {
  const keys = await listKeys(AsyncStorage, CACHE_PREFIX + namePrefix);
  return keys.map((key) => key.slice(CACHE_PREFIX.length));
}

export function removeCache(name: string): Promise<void> {
  return AsyncStorage.removeItem(CACHE_PREFIX + name);
}

export function clearCache(): Promise<void> {
  return removeByPrefix(AsyncStorage, CACHE_PREFIX);
}
