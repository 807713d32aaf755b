import sharp from 'sharp';

import { createPaintingRequest, getResultScene } from '@/core/paintings';
import { buildResult } from '@/core/results';
import { visualSchema } from '@/core/schemas/records';
import { simulateAttempt } from '@/dev/server/simulateAttempt';
import { resolveRequest } from '@/server/ai/publishedBands';
import { composeRequestedScene } from '@/server/ai/visuals/requestedScene';
import { MINUTE_MS } from '@/server/durations';
import {
  createMentalRequest,
  MENTAL_REQUEST,
  pollVisual,
  startAiApi,
  startImageApi,
  TYPE_REQUEST,
} from '@/test/server/ai/support/aiApi';
import { IMAGE_METADATA_TEXT } from '@/test/server/ai/support/modelServer';
import { expectError } from '@/test/server/support/expectError';
import { getContent, getPack } from '@/test/support/packs';

const ONE_PER_MINUTE = { limit: 1, windowMs: MINUTE_MS };
const APP_ORIGIN = 'http://app.test';

async function fetchPainting() {
  const { url, user } = await startImageApi(undefined, { environment: { ALLOWED_ORIGINS: APP_ORIGIN } });
  const { body } = await pollVisual(user, MENTAL_REQUEST);
  const response = await fetch(url + body.visualUrl, { headers: { origin: APP_ORIGIN } });
  return { headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) };
}

test("a model's painting has a relative address and is labelled as AI", async () => {
  const { user } = await startImageApi();
  const { body } = await pollVisual(user, MENTAL_REQUEST);
  expect(visualSchema.strict().parse(body).isAiGenerated).toBe(true);
});

test('the server composes the same scene as the device for a result of every test', async () => {
  const { database } = await startAiApi({ content: getContent() });
  for (const pack of getContent().packs) {
    const result = buildResult(pack, simulateAttempt(pack, { startMs: 0 }));
    const serverScene = composeRequestedScene(resolveRequest(database, createPaintingRequest(result)));
    expect(serverScene).toEqual(getResultScene(result));
  }
});

test('two results of one type share a painting, whatever their bands', async () => {
  const { guest } = await startImageApi();
  const bandLabels = getPack('type').categories.map(({ bands }) => bands[1].label);
  const { body } = await pollVisual(guest, TYPE_REQUEST);
  expect(await pollVisual(guest, { ...TYPE_REQUEST, bandLabels })).toMatchObject({ status: 200, body });
});

test('an address cannot be derived from its scene', async () => {
  const first = await pollVisual((await startImageApi()).guest, TYPE_REQUEST);
  const second = await pollVisual((await startImageApi()).guest, TYPE_REQUEST);
  expect(first.body.visualUrl).not.toBe(second.body.visualUrl);
});

describe('a served painting', () => {
  test('is a WebP cropped to 4:3', async () => {
    const { bytes } = await fetchPainting();
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'webp', width: 512, height: 384 });
  });

  test("has none of the model's metadata", async () => {
    expect((await fetchPainting()).bytes.includes(IMAGE_METADATA_TEXT)).toBe(false);
  });

  test('is cached as immutable', async () => {
    expect((await fetchPainting()).headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  });

  test('can be shown and read by the app on another origin', async () => {
    expect(Object.fromEntries((await fetchPainting()).headers)).toMatchObject({
      'cross-origin-resource-policy': 'cross-origin',
      'access-control-allow-origin': APP_ORIGIN,
    });
  });
});

test.each(['/visuals/', '/visuals/0123456789abcdef.webp'])('GET %s is not found', async (path) => {
  expectError(await (await startImageApi()).guest.get(path), 'not_found');
});

describe('rate limits', () => {
  test("cover a guest's requests", async () => {
    const { guest } = await startImageApi(undefined, {
      rateLimits: { guestVisualRequestsPerAddress: ONE_PER_MINUTE },
    });
    await guest.post('/ai/visual', TYPE_REQUEST);
    expectError(await guest.post('/ai/visual', TYPE_REQUEST), 'rate_limited');
  });

  test('cover the jobs that a user starts', async () => {
    const { user } = await startImageApi(undefined, { rateLimits: { visualJobsPerCaller: ONE_PER_MINUTE } });
    await pollVisual(user, createMentalRequest(0));
    expectError(await user.post('/ai/visual', createMentalRequest(1)), 'rate_limited');
  });

  test('do not count a stored painting as a job', async () => {
    const { user } = await startImageApi(undefined, { rateLimits: { visualJobsPerCaller: ONE_PER_MINUTE } });
    await pollVisual(user, MENTAL_REQUEST);
    expect((await user.post('/ai/visual', MENTAL_REQUEST)).status).toBe(200);
  });
});
