import { setTimeout as sleep } from 'node:timers/promises';

import {
  type ModelHandler,
  respondWithImage,
  respondWithMessage,
  startModelServer,
} from '@/test/server/ai/support/modelServer';
import type { Client } from '@/test/server/support/apiClient';
import { startApi } from '@/test/server/support/lifecycle';
import { getPack } from '@/test/support/packs';
import type { TestServerOptions } from '@/test/support/testServer';

export const ANXIETY_BANDS = getPack('anxiety').categories[0].bands;
export const MENTAL_REQUEST = createMentalRequest(0);
export const TYPE_REQUEST = {
  area: 'personality',
  bandLabels: getPack('type').categories.map(({ bands }) => bands[0].label),
  typeCode: 'INFP',
};

export function createMentalRequest(...bandIndexes: number[]) {
  return { area: 'mental', bandLabels: bandIndexes.map((index) => ANXIETY_BANDS[index].label) };
}

/** A test server with the type and anxiety tests, and a signed-in free user. */
export async function startAiApi(options?: TestServerOptions) {
  const api = await startApi({
    content: { packs: [getPack('type'), getPack('anxiety')], articles: [] },
    ...options,
  });
  return { ...api, user: await api.registerUser() };
}

async function startApiWithModel(urlSetting: string, handler: ModelHandler, options: TestServerOptions = {}) {
  const model = await startModelServer(handler);
  const environment = { [urlSetting]: model.url, ...options.environment };
  return { ...(await startAiApi({ ...options, environment })), model };
}

export function startImageApi(handler = respondWithImage(), options?: TestServerOptions) {
  return startApiWithModel('IMAGE_MODEL_URL', handler, options);
}

export function startTextApi(handler = respondWithMessage(), options?: TestServerOptions) {
  return startApiWithModel('TEXT_MODEL_URL', handler, options);
}

export async function waitUntil(isSatisfied: () => boolean) {
  while (!isSatisfied()) await sleep(10);
}

/** Repeats the request while it gets 202, as the app does. */
export async function pollVisual(client: Client, body: object): ReturnType<Client['post']> {
  const response = await client.post('/ai/visual', body);
  return response.status === 202 ? pollVisual(client, body) : response;
}
