import { MAX_CONCURRENT_NOTE_COUNT } from '@/server/ai/notes/notesRouter';
import { DAY_MS, MINUTE_MS } from '@/server/durations';
import { MENTAL_REQUEST, startTextApi, waitUntil } from '@/test/server/ai/support/aiApi';
import { respondWithJson } from '@/test/server/ai/support/modelServer';
import type { RegisteredClient } from '@/test/server/support/apiClient';
import { expectError } from '@/test/server/support/expectError';
import { advanceClock } from '@/test/server/support/lifecycle';

function requestNote(user: RegisteredClient) {
  return user.post('/ai/note', MENTAL_REQUEST);
}

async function getParallelStatuses(user: RegisteredClient, requestCount: number) {
  const responses = await Promise.all(Array.from({ length: requestCount }, () => requestNote(user)));
  return responses.map(({ status }) => status).sort();
}

function buyPremium(user: RegisteredClient) {
  return user.post('/purchases', {
    store: 'apple',
    purchaseToken: `dev-receipt:${user.userId}:${Date.now() + DAY_MS}`,
  });
}

test("a free user's second note of the day gets daily_note_limit", async () => {
  const { user } = await startTextApi();
  await requestNote(user);
  expectError(await requestNote(user), 'daily_note_limit');
});

test('the limit resets the next day', async () => {
  const { user } = await startTextApi();
  await requestNote(user);
  advanceClock(DAY_MS);
  expect((await requestNote(user)).status).toBe(200);
});

test('each user has a separate limit', async () => {
  const { user, registerUser } = await startTextApi();
  await requestNote(user);
  expect((await requestNote(await registerUser())).status).toBe(200);
});

test('parallel requests give one note from one model call', async () => {
  const { user, model } = await startTextApi();
  expect(await getParallelStatuses(user, 4)).toEqual([200, 429, 429, 429]);
  expect(model.requests).toHaveLength(1);
});

test('a failed note does not count, even against a parallel request', async () => {
  const { user, model } = await startTextApi();
  model.handler.mockImplementationOnce(respondWithJson(500, {}));
  expect(await getParallelStatuses(user, 2)).toEqual([200, 502]);
});

test('a note does not count if the app disconnects before it is written', async () => {
  const { url, user, model, logLines } = await startTextApi();
  const abortController = new AbortController();
  model.handler.mockImplementationOnce(() => abortController.abort());
  const abortedRequest = fetch(`${url}/ai/note`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
    body: JSON.stringify(MENTAL_REQUEST),
    signal: abortController.signal,
  });
  await Promise.allSettled([abortedRequest]);
  await waitUntil(() => logLines.join().includes('note generation failed'));
  expect((await requestNote(user)).status).toBe(200);
});

test('buying premium lifts the limit at once', async () => {
  const { user } = await startTextApi();
  await requestNote(user);
  await buyPremium(user);
  expect(await getParallelStatuses(user, 2)).toEqual([200, 200]);
});

test("a premium user's rate limit has a code that does not open the Paywall", async () => {
  const { user } = await startTextApi(undefined, {
    rateLimits: { noteRequestsPerUser: { limit: 1, windowMs: MINUTE_MS } },
  });
  await buyPremium(user);
  await requestNote(user);
  expectError(await requestNote(user), 'rate_limited');
});

test('a note is unavailable while too many others are in progress', async () => {
  const { user, model, registerUser } = await startTextApi();
  const resumeResponses = model.pauseResponses();
  const otherNotes = Array.from({ length: MAX_CONCURRENT_NOTE_COUNT }, async () =>
    requestNote(await registerUser()),
  );
  await waitUntil(() => model.requests.length === MAX_CONCURRENT_NOTE_COUNT);
  expectError(await requestNote(user), 'unavailable');
  resumeResponses();
  await Promise.all(otherNotes);
});
