import { publishContent } from '@/server/content/publishContent';
import { readSettings } from '@/server/settings';
import {
  MENTAL_REQUEST,
  pollVisual,
  startAiApi,
  startImageApi,
  startTextApi,
} from '@/test/server/ai/support/aiApi';
import { createPack } from '@/test/server/support/contentFixtures';
import { expectError } from '@/test/server/support/expectError';

describe.each([
  ['/ai/visual', startImageApi],
  ['/ai/note', startTextApi],
])('POST %s', (route, startModelApi) => {
  test.each([
    ['an extra field', { answers: [1, 2, 3] }],
    ['free text as a label', { bandLabels: ['I argued with my sister'] }],
    [
      'free text after three valid labels',
      { bandLabels: [...Array(3).fill(MENTAL_REQUEST.bandLabels[0]), 'Free text'] },
    ],
    ['a label of another area', { area: 'career' }],
    ['no labels', { bandLabels: [] }],
    ['13 labels', { bandLabels: Array(13).fill(MENTAL_REQUEST.bandLabels[0]) }],
    ['an unknown type code', { typeCode: 'ABCD' }],
  ])('refuses %s without calling the model', async (_name, fields) => {
    const { user, model } = await startModelApi();
    expectError(await user.post(route, { ...MENTAL_REQUEST, ...fields }), 'invalid_request');
    expect(model.requests).toHaveLength(0);
  });

  test('refuses a guest with a result that is not a type', async () => {
    const { guest } = await startModelApi();
    expectError(await guest.post(route, MENTAL_REQUEST), 'session_expired');
  });

  test('is unavailable without its model setting', async () => {
    const { user } = await startAiApi({ services: { painter: undefined, noteWriter: undefined } });
    expectError(await user.post(route, MENTAL_REQUEST), 'unavailable');
  });
});

test.each(['Low on mood', 'Renamed band'])(
  'the label "%s" is valid after a revision renames the band',
  async (label) => {
    const { user, database } = await startImageApi(undefined, {
      content: { packs: [createPack('mood')], articles: [] },
    });
    const revisedPack = createPack('mood', { revision: 2 });
    revisedPack.categories[0].bands[0].label = 'Renamed band';
    publishContent(database, { packs: [revisedPack], articles: [] });
    expect((await pollVisual(user, { area: 'mental', bandLabels: [label] })).status).toBe(200);
  },
);

describe('the model settings', () => {
  test.each([
    ['http://models.test:1234', 'http://models.test:1234/v1'],
    ['https://models.test/openai/v1', 'https://models.test/openai/v1'],
  ])('read %s as the base URL %s', (url, expectedUrl) => {
    expect(readSettings({ TEXT_MODEL_URL: url }).textModel?.TEXT_MODEL_URL).toBe(expectedUrl);
  });

  test('refuse a key without a URL, since there is no default vendor', () => {
    expect(() => readSettings({ IMAGE_MODEL_KEY: 'key' })).toThrow('Invalid setting IMAGE_MODEL_URL');
  });
});
