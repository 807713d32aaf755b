import {
  ANXIETY_BANDS,
  createMentalRequest,
  MENTAL_REQUEST,
  startTextApi,
  TYPE_REQUEST,
} from '@/test/server/ai/support/aiApi';
import {
  MODEL_FAILURES,
  type ModelHandler,
  NOTE_TEXT,
  respondWithJson,
  respondWithMessage,
} from '@/test/server/ai/support/modelServer';
import { createPack } from '@/test/server/support/contentFixtures';
import { expectError } from '@/test/server/support/expectError';
import { getPack } from '@/test/support/packs';
import type { TestServerOptions } from '@/test/support/testServer';

const respondAsReasoningModel: ModelHandler = (request, response) => {
  if (!('max_tokens' in request.body))
    return respondWithMessage({ content: NOTE_TEXT, refusal: null })(request, response);
  return response.status(400).json({ error: { code: 'unsupported_parameter', param: 'max_tokens' } });
};

async function capturePrompt(body: object, options?: TestServerOptions): Promise<string> {
  const { user, model } = await startTextApi(undefined, options);
  await user.post('/ai/note', body);
  return model.requests[0].body.messages[1].content;
}

test.each([
  ['llama-server', respondWithMessage({ content: ` ${NOTE_TEXT}`, reasoning_content: 'Plan the note.' })],
  [
    'llama-server with a think block in the content',
    respondWithMessage({ content: `<think>Avoid medication.</think>\n${NOTE_TEXT}` }),
  ],
  ['Ollama', respondWithMessage({ content: NOTE_TEXT, reasoning: 'Plan the note.' }, null)],
  ['LocalAI at its token limit', respondWithMessage({ content: `${NOTE_TEXT} After that you co` }, 'length')],
  ['an OpenAI reasoning model, which refuses max_tokens', respondAsReasoningModel],
])('the adapter gets a note from %s', async (_name, handler) => {
  const { user } = await startTextApi(handler);
  expect((await user.post('/ai/note', MENTAL_REQUEST)).body).toEqual({
    text: NOTE_TEXT,
    isAiGenerated: true,
  });
});

test('the request carries the configured model and key', async () => {
  const { user, model } = await startTextApi(undefined, {
    environment: { TEXT_MODEL_NAME: 'writer', TEXT_MODEL_KEY: 'test-key' },
  });
  await user.post('/ai/note', MENTAL_REQUEST);
  const [{ url, headers, body }] = model.requests;
  expect([url, headers.authorization]).toEqual(['/v1/chat/completions', 'Bearer test-key']);
  expect(body).toEqual({ model: 'writer', messages: expect.any(Array), max_tokens: 600 });
});

test.each([
  ...MODEL_FAILURES,
  ['a 200 with no choices', respondWithJson(200, { choices: [] })],
  ['null content', respondWithMessage({ content: null })],
  ['a token budget spent on reasoning', respondWithMessage({ content: '', reasoning: 'First.' }, 'length')],
  ['a refusal field', respondWithMessage({ content: NOTE_TEXT, refusal: 'Refused.' })],
  ['a content filter', respondWithMessage({ content: NOTE_TEXT }, 'content_filter')],
  ['a refusal in prose', respondWithMessage({ content: 'I cannot provide mental health advice.' })],
  ['a diagnosis', respondWithMessage({ content: 'You have an anxiety disorder.' })],
  ['medication advice', respondWithMessage({ content: `${NOTE_TEXT} Try sertraline.` })],
  ['an oversized response', respondWithMessage({ content: NOTE_TEXT.repeat(5000) })],
])('%s becomes generation_failed after one call', async (_name, handler) => {
  const { user, model } = await startTextApi(handler);
  expectError(await user.post('/ai/note', MENTAL_REQUEST), 'generation_failed');
  expect(model.requests).toHaveLength(1);
});

test.each<[string, ModelHandler]>([
  ['never answers', () => {}],
  ['stalls within its response', (_request, response) => response.type('json').write('{"choices":')],
  [
    'sends whitespace forever',
    (_request, response) => {
      const timer = setInterval(() => response.write(' '), 100);
      response.on('close', () => clearInterval(timer));
    },
  ],
])('a model that %s times out', async (_name, handler) => {
  const { user } = await startTextApi(handler, { environment: { TEXT_MODEL_TIMEOUT_SECONDS: '1' } });
  expectError(await user.post('/ai/note', MENTAL_REQUEST), 'generation_failed');
});

describe('the prompt', () => {
  test("holds the band's meaning and Shorts", async () => {
    const [{ id, meaning }] = ANXIETY_BANDS;
    const [insight, action] = getPack('anxiety').shorts.filter(({ bandId }) => bandId === id);
    const prompt = await capturePrompt(MENTAL_REQUEST);
    for (const expectedText of [meaning, insight.body, action.body]) expect(prompt).toContain(expectedText);
  });

  test("holds the type's name", async () => {
    const [portrait] = getPack('type').test.types.filter(({ code }) => code === TYPE_REQUEST.typeCode);
    expect(await capturePrompt(TYPE_REQUEST)).toContain(portrait.name);
  });

  test('puts a band with a support flag first', async () => {
    const prompt = await capturePrompt(createMentalRequest(0, 3));
    expect(prompt.split('\n\n')[1]).toContain(ANXIETY_BANDS[3].label);
  });

  test('asks for a step towards support when a band is flagged', async () => {
    expect(await capturePrompt(createMentalRequest(3))).toContain('a talk with a professional');
  });

  test('omits advice to confront a partner', async () => {
    const pack = createPack('couple');
    Object.assign(pack.shorts[0], { kind: 'action', body: 'Raise it with them tonight.', confronts: true });
    const prompt = await capturePrompt(
      { area: 'mental', bandLabels: ['Low on couple'] },
      { content: { packs: [pack], articles: [] } },
    );
    expect(prompt).not.toContain('Raise it');
  });
});
