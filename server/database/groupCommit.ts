import type { Database } from 'better-sqlite3';

/** Runs the synchronous `write` atomically, and resolves with its return value once it is durable. */
export type CommitWrite = <T>(write: () => T) => Promise<T>;

interface PendingWrite {
  /** Runs the write and returns the callback that settles its promise. */
  run(): () => void;
  reject(error: unknown): void;
}

/**
 * Writes queued in one turn of the event loop share a transaction, and therefore one fsync.
 * Each has its own savepoint, so a write that throws rolls back alone.
 */
export function createGroupCommit(database: Database): CommitWrite {
  const queue: PendingWrite[] = [];
  const runInSavepoint = database.transaction((write: PendingWrite) => write.run());
  const runInTransaction = database.transaction((writes: PendingWrite[]) => writes.map(tryWrite));

  function tryWrite(write: PendingWrite): () => void {
    try {
      return runInSavepoint(write);
    } catch (error) {
      // On errors such as a full disk, SQLite rolls back the whole transaction.
      if (!database.inTransaction) throw error;
      return () => write.reject(error);
    }
  }

  function flushQueue(): void {
    const writes = queue.splice(0);
    try {
      for (const settlePromise of runInTransaction.immediate(writes)) settlePromise();
    } catch (error) {
      for (const write of writes) write.reject(error);
    }
  }

  return (write) =>
    new Promise((resolve, reject) => {
      if (queue.length === 0) setImmediate(flushQueue);
      queue.push({
        run() {
          const value = write();
          return () => resolve(value);
        },
        reject,
      });
    });
}
