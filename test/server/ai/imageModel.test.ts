import { readdirSync } from 'node:fs';
import path from 'node:path';

import { assert, property } from 'fast-check';
import sharp from 'sharp';

import { MAX_IMAGE_RESPONSE_BYTES } from '@/server/ai/visuals/imageModel';
import { buildImagePrompt } from '@/server/ai/visuals/imagePrompt';
import { sceneArbitrary } from '@/test/core/sceneFixtures';
import { MENTAL_REQUEST, pollVisual, startImageApi } from '@/test/server/ai/support/aiApi';
import {
  createImage,
  MODEL_FAILURES,
  type ModelHandler,
  respondWithImage,
  respondWithJson,
  startModelServer,
} from '@/test/server/ai/support/modelServer';
import { expectError } from '@/test/server/support/expectError';

const respondWithUrl: ModelHandler = async (request, response) => {
  if (request.method === 'GET') return response.send(await createImage().toBuffer());
  return response.json({ data: [{ url: `http://${request.headers.host}/generated-images/1.png` }] });
};

const respondAsLocalAi: ModelHandler = (request, response) =>
  (request.body.response_format === 'b64_json' ? respondWithImage() : respondWithUrl)(request, response);

const respondAsGptImage: ModelHandler = (request, response) => {
  if (!('response_format' in request.body)) return respondWithImage()(request, response);
  return response.status(400).json({ error: { code: 'unknown_parameter', param: 'response_format' } });
};

const SVG_IMAGE = '<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512"><circle r="300"/></svg>';

test.each([
  ['sd-server', respondWithImage()],
  ['LocalAI', respondAsLocalAi],
  ['gpt-image, which refuses response_format', respondAsGptImage],
  ['a server that returns a URL on its own origin', respondWithUrl],
  ['a server that returns JPEG', respondWithImage(() => createImage().jpeg().toBuffer())],
  ['a server that returns WebP', respondWithImage(() => createImage().webp().toBuffer())],
])('the adapter gets a painting from %s', async (_name, handler) => {
  const { user } = await startImageApi(handler);
  expect(await pollVisual(user, MENTAL_REQUEST)).toMatchObject({
    status: 200,
    body: { isAiGenerated: true },
  });
});

test('the request carries the configured model, size and key', async () => {
  const environment = {
    IMAGE_MODEL_NAME: 'painter',
    IMAGE_MODEL_KEY: 'test-key',
    IMAGE_MODEL_SIZE: '1024x768',
  };
  const { user, model } = await startImageApi(undefined, { environment });
  await pollVisual(user, MENTAL_REQUEST);
  const [{ url, headers, body }] = model.requests;
  expect([url, headers.authorization]).toEqual(['/v1/images/generations', 'Bearer test-key']);
  expect(body).toEqual({
    model: 'painter',
    prompt: expect.stringContaining('watercolour'),
    size: '1024x768',
    response_format: 'b64_json',
  });
});

test.each([
  ...MODEL_FAILURES,
  ['a content refusal', respondWithJson(400, { error: { code: 'moderation_blocked' } })],
  ['a 200 with no image', respondWithJson(200, { data: [] })],
  ['bytes that are not an image', respondWithImage(async () => Buffer.from('not an image'))],
  ['an SVG', respondWithImage(async () => Buffer.from(SVG_IMAGE))],
  ['a truncated image', respondWithImage(async () => (await createImage().toBuffer()).subarray(0, -500))],
  [
    'a blank image',
    respondWithImage(() =>
      sharp({ create: { width: 512, height: 512, channels: 3, background: 'black' } })
        .png()
        .toBuffer(),
    ),
  ],
  ['a tiny image', respondWithImage(() => createImage(64).toBuffer())],
  ['an image with too many pixels', respondWithImage(() => createImage(4200).toBuffer())],
  [
    'an oversized response',
    respondWithImage(async () => Buffer.concat([await createImage().toBuffer()], MAX_IMAGE_RESPONSE_BYTES)),
  ],
])('%s becomes generation_failed after one call, and nothing is stored', async (_name, handler) => {
  const { user, model, dataDirectory } = await startImageApi(handler);
  expectError(await pollVisual(user, MENTAL_REQUEST), 'generation_failed');
  expect(model.requests).toHaveLength(1);
  expect(readdirSync(path.join(dataDirectory, 'visuals'))).toEqual([]);
});

test('a model that never answers times out', async () => {
  const { user } = await startImageApi(() => {}, { environment: { IMAGE_MODEL_TIMEOUT_SECONDS: '1' } });
  expectError(await pollVisual(user, MENTAL_REQUEST), 'generation_failed');
});

test('an image URL on another origin is not followed', async () => {
  const otherServer = await startModelServer(respondWithUrl);
  const { user } = await startImageApi(respondWithJson(200, { data: [{ url: `${otherServer.url}/1.png` }] }));
  expectError(await pollVisual(user, MENTAL_REQUEST), 'generation_failed');
  expect(otherServer.requests).toHaveLength(0);
});

test("a failure's log line gives the status and omits the key", async () => {
  const handler = respondWithJson(401, { error: { message: 'Incorrect API key: test-key' } });
  const { user, logLines } = await startImageApi(handler, { environment: { IMAGE_MODEL_KEY: 'test-key' } });
  await pollVisual(user, MENTAL_REQUEST);
  expect(logLines.join()).toContain('status code 401');
  expect(logLines.join()).not.toContain('test-key');
});

describe('the prompt of any scene', () => {
  test('is under 1,000 characters, with no vertical bar or angle bracket', () => {
    assert(
      property(sceneArbitrary, (scene) => {
        expect(buildImagePrompt(scene)).toMatch(/^[^|<>]{1,999}$/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('holds no band label', () => {
    assert(
      property(sceneArbitrary, (scene) => {
        for (const { trait } of scene.motifs) expect(buildImagePrompt(scene)).not.toContain(trait);
      }),
      { seed: 1 },
    );
  });
});
