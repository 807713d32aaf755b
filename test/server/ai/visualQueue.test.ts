import { readdirSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as yieldEventLoop } from 'node:timers/promises';

import { createVisualQueue, MAX_JOB_COUNT } from '@/server/ai/visuals/visualQueue';
import { HOUR_MS } from '@/server/durations';
import {
  MENTAL_REQUEST,
  pollVisual,
  startImageApi,
  TYPE_REQUEST,
  waitUntil,
} from '@/test/server/ai/support/aiApi';
import { respondWithJson } from '@/test/server/ai/support/modelServer';
import { expectError } from '@/test/server/support/expectError';

const respondWithFailure = respondWithJson(500, { error: 'generation failed' });
const runEndlessJob = () => new Promise<never>(() => {});

test('fifty equal requests at once make one model call and one file', async () => {
  const { guest, model, dataDirectory } = await startImageApi();
  const responses = await Promise.all(Array.from({ length: 50 }, () => pollVisual(guest, TYPE_REQUEST)));
  const fileNames = new Set(responses.map(({ body }) => path.basename(body.visualUrl)));
  expect(model.requests).toHaveLength(1);
  expect(readdirSync(path.join(dataDirectory, 'visuals'))).toEqual([...fileNames]);
});

test('a slow job answers 202 with Retry-After, and a later request gets its painting', async () => {
  const { user, model } = await startImageApi();
  const resumeResponses = model.pauseResponses();
  const { status, headers } = await user.post('/ai/visual', MENTAL_REQUEST);
  expect([status, headers.get('retry-after')]).toEqual([202, '2']);

  resumeResponses();
  expect((await pollVisual(user, MENTAL_REQUEST)).status).toBe(200);
  expect(model.requests).toHaveLength(1);
});

test('a job that fails between two polls reports its failure instead of restarting', async () => {
  const { user, model, logLines } = await startImageApi(respondWithFailure);
  const resumeResponses = model.pauseResponses();
  await user.post('/ai/visual', MENTAL_REQUEST);
  resumeResponses();
  await waitUntil(() => logLines.join().includes('visual generation failed'));

  expectError(await user.post('/ai/visual', MENTAL_REQUEST), 'generation_failed');
  expect(model.requests).toHaveLength(1);
});

test('a retry after a failure starts a new job', async () => {
  const { user, model } = await startImageApi();
  model.handler.mockImplementationOnce(respondWithFailure);
  expectError(await pollVisual(user, MENTAL_REQUEST), 'generation_failed');
  expect((await pollVisual(user, MENTAL_REQUEST)).status).toBe(200);
});

test('jobs run one at a time', async () => {
  const queue = createVisualQueue();
  const runJob = jest.fn(runEndlessJob);
  for (const sceneKey of ['first', 'second']) void queue.waitForJob(sceneKey, 'caller', runJob);
  await yieldEventLoop();
  expect(runJob).toHaveBeenCalledTimes(1);
});

test('a full queue refuses a new scene as unavailable', async () => {
  const queue = createVisualQueue();
  for (let index = 0; index < MAX_JOB_COUNT; index += 1)
    void queue.waitForJob(`scene-${index}`, `caller-${index}`, runEndlessJob);
  await expect(queue.waitForJob('new-scene', 'caller', runEndlessJob)).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a caller has at most two jobs in the queue', () => {
  const queue = createVisualQueue();
  const sceneKeys = ['first', 'second', 'third'];
  for (const sceneKey of sceneKeys) void queue.waitForJob(sceneKey, 'caller', runEndlessJob);
  expect(sceneKeys.filter(queue.hasJob)).toEqual(['first', 'second']);
});

test("a caller's third scene is painted in its turn, and its polls do not count as new jobs", async () => {
  const { user, model } = await startImageApi(undefined, {
    rateLimits: { visualJobsPerCaller: { limit: 3, windowMs: HOUR_MS } },
  });
  const resumeResponses = model.pauseResponses();
  await Promise.all(
    ['ESTJ', 'ISTJ'].map((typeCode) => user.post('/ai/visual', { ...TYPE_REQUEST, typeCode })),
  );
  expect((await user.post('/ai/visual', TYPE_REQUEST)).status).toBe(202);

  resumeResponses();
  expect((await pollVisual(user, TYPE_REQUEST)).status).toBe(200);
});
