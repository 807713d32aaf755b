let lastTask: Promise<unknown> = Promise.resolve();

/** Runs read-modify-write tasks one at a time. Web storage is synchronous, so no other tab's event interrupts one. */
export function withStorageLock<T>(task: () => Promise<T>): Promise<T> {
  const outcome = lastTask.then(task, task);
  lastTask = outcome;
  return outcome;
}
