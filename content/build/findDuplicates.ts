export interface Duplicate<T> {
  original: T;
  duplicate: T;
}

/** Pairs each entry whose key occurred earlier with the first entry that had it. */
export function findDuplicates<T>(entries: T[], getKey: (entry: T) => string): Duplicate<T>[] {
  const originalsByKey = new Map<string, T>();
  const duplicates: Duplicate<T>[] = [];
  for (const entry of entries) {
    const key = getKey(entry);
    const original = originalsByKey.get(key);
    if (original === undefined) originalsByKey.set(key, entry);
    else duplicates.push({ original, duplicate: entry });
  }
  return duplicates;
}
