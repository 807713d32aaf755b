import express, { type Request, type Response } from 'express';
import sharp from 'sharp';

import { closeAfterTest } from '@/test/server/support/lifecycle';
import { startLocalServer } from '@/test/support/localServer';

export type ModelHandler = (request: Request, response: Response) => unknown;

export const NOTE_TEXT = 'You have been carrying a lot of worry. Try a short walk after lunch this week.';
export const IMAGE_METADATA_TEXT = 'prompt-in-metadata';

export function createImage(width = 512, height = width) {
  return sharp({ create: { width, height: height / 2, channels: 3, background: 'skyblue' } })
    .extend({ bottom: height / 2, background: 'navy' })
    .withExif({ IFD0: { ImageDescription: IMAGE_METADATA_TEXT } })
    .png();
}

export function respondWithJson(status: number, body: unknown): ModelHandler {
  return (_request, response) => response.status(status).json(body);
}

export function respondWithImage(
  getBytes: () => Promise<Buffer> = () => createImage().toBuffer(),
): ModelHandler {
  return async (_request, response) =>
    response.json({ data: [{ b64_json: (await getBytes()).toString('base64') }] });
}

export function respondWithMessage(
  message: object = { content: NOTE_TEXT },
  finishReason: string | null = 'stop',
) {
  return respondWithJson(200, {
    choices: [{ index: 0, message: { role: 'assistant', ...message }, finish_reason: finishReason }],
  });
}

/** A loopback model server that records each request. `handler` can be reprogrammed as a Jest mock. */
export async function startModelServer(initialHandler: ModelHandler) {
  const requests: Request[] = [];
  const handler = jest.fn(initialHandler);
  let resumed: Promise<void> = Promise.resolve();
  const app = express().use(express.json(), async (request, response) => {
    requests.push(request);
    await resumed;
    await handler(request, response);
  });
  const { url } = closeAfterTest(await startLocalServer(app));

  /** Holds every response until the returned function is called. */
  function pauseResponses() {
    let resumeResponses = () => {};
    resumed = new Promise((resolve) => (resumeResponses = resolve));
    return resumeResponses;
  }

  return { url, requests, handler, pauseResponses };
}

/** The failures that image and chat routes have in common. */
export const MODEL_FAILURES: [string, ModelHandler][] = [
  [
    'a 401 for a wrong key',
    respondWithJson(401, { error: { code: 401, message: 'Invalid API Key', type: 'authentication_error' } }),
  ],
  [
    'a 404 for an unknown model or route',
    respondWithJson(404, { error: { message: 'not found', type: 'api_error', param: null, code: null } }),
  ],
  [
    'a 429 for an exhausted quota',
    respondWithJson(429, { error: { message: 'quota', code: 'insufficient_quota' } }),
  ],
  ['a 500 whose error is a string', respondWithJson(500, { error: 'generation failed' })],
  [
    'a 503 while loading',
    respondWithJson(503, { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } }),
  ],
  [
    'a 503 with Retry-After',
    (_request, response) =>
      response
        .status(503)
        .set('Retry-After', '600')
        .json({ error: { code: 503 } }),
  ],
  ['an HTML page', (_request, response) => response.send('<html>Sign in</html>')],
  ['a redirect', (_request, response) => response.redirect(307, '/moved')],
  ['a dropped connection', (request) => request.socket.destroy()],
];
