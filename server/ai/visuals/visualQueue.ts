import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import type { Visual } from '@/core/schemas/records';
import { MINUTE_MS, SECOND_MS } from '@/server/durations';
import { ApiError } from '@/server/http/ApiError';

export const MAX_JOB_COUNT = 32;
/** One for the app's background requests, which run in sequence, and one for an open Result. */
const MAX_JOB_COUNT_PER_CALLER = 2;
const RESPONSE_TIMEOUT_MS = 3 * SECOND_MS;

interface QueuedJob {
  /** The caller that enqueued the job. */
  callerKey: string;
  promise: Promise<Visual>;
}

/** Runs one job at a time, as image servers do. Requests for the same scene share a job. */
export interface VisualQueue {
  hasJob(sceneKey: string): boolean;
  isCallerAtLimit(callerKey: string): boolean;
  /**
   * Joins the scene's job or enqueues `runJob`. Resolves to undefined if the job outlasts a short wait.
   * A caller at its limit gets undefined too, and a later poll enqueues the job.
   */
  waitForJob(sceneKey: string, callerKey: string, runJob: () => Promise<Visual>): Promise<Visual | undefined>;
}

function waitForResponseTimeout(): Promise<undefined> {
  return sleep(RESPONSE_TIMEOUT_MS, undefined, { ref: false });
}

export function createVisualQueue(): VisualQueue {
  const jobs = new Map<string, QueuedJob>();
  // A caller's next poll gets the outcome of the job it waited for. Otherwise a job that fails between
  // two polls would restart forever, and the caller would never see the failure.
  const polledJobs = new LRUCache<string, Promise<Visual>>({ max: 10_000, ttl: MINUTE_MS });
  let lastJob: Promise<unknown> = Promise.resolve();

  function isCallerAtLimit(callerKey: string): boolean {
    const callerJobs = [...jobs.values()].filter((job) => job.callerKey === callerKey);
    return callerJobs.length >= MAX_JOB_COUNT_PER_CALLER;
  }

  function enqueueJob(sceneKey: string, callerKey: string, runJob: () => Promise<Visual>): Promise<Visual> {
    if (jobs.size >= MAX_JOB_COUNT) throw new ApiError('unavailable', 'the image queue is full');
    const job = lastJob.then(runJob).finally(() => jobs.delete(sceneKey));
    jobs.set(sceneKey, { callerKey, promise: job });
    lastJob = Promise.allSettled([job]);
    return job;
  }

  return {
    hasJob: (sceneKey) => jobs.has(sceneKey),
    isCallerAtLimit,
    async waitForJob(sceneKey, callerKey, runJob) {
      const pollKey = `${callerKey} ${sceneKey}`;
      const existingJob = jobs.get(sceneKey)?.promise ?? polledJobs.get(pollKey);
      if (!existingJob && isCallerAtLimit(callerKey)) return waitForResponseTimeout();
      const job = existingJob ?? enqueueJob(sceneKey, callerKey, runJob);
      polledJobs.delete(pollKey);
      const visual = await Promise.race([job, waitForResponseTimeout()]);
      if (!visual) polledJobs.set(pollKey, job);
      return visual;
    },
  };
}
