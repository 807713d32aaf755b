/** A value with the stamp of its last write. A tuple keeps large maps compact in device storage. */
export type Stamped<T> = [value: T, stamp: number];

export type StampedMap<T> = Record<string, Stamped<T>>;

/** The server keeps the first write on a tie, so `remote` wins ties. */
export function pickLatest<T extends { stamp: number }>(local: T, remote: T): T {
  return local.stamp > remote.stamp ? local : remote;
}

export function mergeStampedMaps<T>(local: StampedMap<T>, remote: StampedMap<T>): StampedMap<T> {
  const newerLocalEntries = Object.entries(local).filter(
    ([key, [, stamp]]) => stamp > (remote[key]?.[1] ?? -1),
  );
  return { ...remote, ...Object.fromEntries(newerLocalEntries) };
}

export function listStamps<T>(map: StampedMap<T>): number[] {
  return Object.values(map).map(([, stamp]) => stamp);
}

export function mapStamps<T>(map: StampedMap<T>, transform: (stamp: number) => number): StampedMap<T> {
  return Object.fromEntries(
    Object.entries(map).map(([key, [value, stamp]]) => [key, [value, transform(stamp)]]),
  );
}

export function listEntriesAfter<T>(map: StampedMap<T>, baseStamp: number): [string, Stamped<T>][] {
  return Object.entries(map).filter(([, [, stamp]]) => stamp > baseStamp);
}

export function toDateTime(stamp: number): string {
  return new Date(stamp).toISOString();
}
