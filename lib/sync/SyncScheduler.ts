import type { SyncScope } from '@/lib/sync/synchronise';

export const PUSH_DELAY_MS = 1000;
export const POLL_INTERVAL_MS = 60_000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 120_000;

/** Decides when to sync: soon after a write, periodically, and with exponential back-off after a failure. */
export class SyncScheduler {
  private timer?: ReturnType<typeof setTimeout>;
  private lastRun: Promise<void> = Promise.resolve();
  private failureCount = 0;
  private isPushScheduled = false;
  private isStopped = false;

  constructor(private readonly synchronise: (scope: SyncScope) => Promise<void>) {}

  /** Writes within the delay share one push. During back-off they wait for the retry. */
  schedulePush(): void {
    if (this.isPushScheduled || this.failureCount > 0) return;
    this.isPushScheduled = true;
    this.scheduleRun('push', PUSH_DELAY_MS);
  }

  /** Runs after any sync in progress. Never rejects: a failure schedules a retry. */
  runNow(scope: SyncScope = 'full'): Promise<void> {
    this.lastRun = this.lastRun.then(() => this.run(scope));
    return this.lastRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async run(scope: SyncScope): Promise<void> {
    if (this.isStopped) return;
    clearTimeout(this.timer);
    this.isPushScheduled = false;
    try {
      await this.synchronise(scope);
      this.failureCount = 0;
      if (!this.isPushScheduled) this.scheduleRun('full', POLL_INTERVAL_MS);
    } catch {
      const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** this.failureCount);
      this.failureCount += 1;
      // Jitter keeps clients from retrying in step after an outage.
      this.scheduleRun('full', backoffMs * (0.5 + Math.random() / 2));
    }
  }

  private scheduleRun(scope: SyncScope, delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStopped) this.timer = setTimeout(() => this.runNow(scope), delayMs);
  }
}
