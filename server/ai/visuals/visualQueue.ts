import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import type { Visual } from '@/core/schemas/records';
import { MINUTE_MS, SECOND_MS } from '@/server/durations';
import { ApiError } from '@/server/http/ApiError';

export const MAX_JOB_COUNT = 32;
const RESPONSE_TIMEOUT_MS = 3 * SECOND_MS;

/** Runs one job at a time, as image servers do. Requests for the same scene share a job. */
export interface VisualQueue {
  hasJob(sceneKey: string): boolean;
  /** Joins the scene's job or enqueues `runJob`. Resolves to undefined if the job outlasts a short wait. */
  waitForJob(sceneKey: string, callerKey: string, runJob: () => Promise<Visual>): Promise<Visual | undefined>;
}

export function createVisualQueue(): VisualQueue {
  const jobs = new Map<string, Promise<Visual>>();
  // A caller's next poll gets the outcome of the job it waited for. Otherwise a job that fails between
  // two polls would restart forever, and the caller would never see the failure.
  const polledJobs = new LRUCache<string, Promise<Visual>>({ max: 10_000, ttl: MINUTE_MS });
  let lastJob: Promise<unknown> = Promise.resolve();

  function enqueueJob(sceneKey: string, runJob: () => Promise<Visual>): Promise<Visual> {
    if (jobs.size >= MAX_JOB_COUNT) throw new ApiError('unavailable', 'the image queue is full');
    const job = lastJob.then(runJob).finally(() => jobs.delete(sceneKey));
    jobs.set(sceneKey, job);
    lastJob = Promise.allSettled([job]);
    return job;
  }

  return {
    hasJob: (sceneKey) => jobs.has(sceneKey),
    async waitForJob(sceneKey, callerKey, runJob) {
      const pollKey = `${callerKey} ${sceneKey}`;
      const job = jobs.get(sceneKey) ?? polledJobs.get(pollKey) ?? enqueueJob(sceneKey, runJob);
      polledJobs.delete(pollKey);
      const visual = await Promise.race([job, sleep(RESPONSE_TIMEOUT_MS, undefined, { ref: false })]);
      if (!visual) polledJobs.set(pollKey, job);
      return visual;
    },
  };
}
