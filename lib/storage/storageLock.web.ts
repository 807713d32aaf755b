/** Runs read-modify-write tasks one at a time, across all tabs. */
export async function withStorageLock<T>(task: () => Promise<T>): Promise<T> {
  return navigator.locks.request('tarn/storage', task);
}
