import { createNoteInput } from '@/core/notes';
import { createPaintingRequest, getResultScene } from '@/core/paintings';
import { getBandFlags } from '@/core/support';
import { buildNoteMessages } from '@/server/ai/notes/notePrompt';
import { buildNoteSource } from '@/server/ai/notes/noteSource';
import { resolveRequest } from '@/server/ai/publishedBands';
import { composeRequestedScene } from '@/server/ai/visuals/requestedScene';
import { startApi } from '@/test/server/support/lifecycle';
import { getPack } from '@/test/support/packs';
import { simulateFlaggedResult } from '@/test/support/simulateResult';

describe.each([
  ['depression', 'thoughts of death or self-harm'],
  ['couple-coping', 'fear of a partner'],
])('one flagged answer in an unflagged band of %s', (testId, concern) => {
  const pack = getPack(testId);
  const result = simulateFlaggedResult(testId);
  const startPackApi = () => startApi({ content: { packs: [pack], articles: [] } });

  async function buildPrompt() {
    const { database } = await startPackApi();
    const { request } = createNoteInput(result.areaId, [result])!;
    return buildNoteMessages(buildNoteSource(resolveRequest(database, request)))[1].content;
  }

  beforeAll(() => expect(getBandFlags(pack, result.scores)).toEqual([]));

  test('is drawn as a sheltered cove at sunrise', () => {
    expect(getResultScene(result)).toMatchObject({ water: 'cove', light: 'dawn' });
  });

  test('is painted as a sheltered cove at sunrise', async () => {
    const { database } = await startPackApi();
    const scene = composeRequestedScene(resolveRequest(database, createPaintingRequest(result)));
    expect(scene).toMatchObject({ water: 'cove', light: 'dawn' });
  });

  test('gets a note prompt that names what the band cannot rule out', async () => {
    expect(await buildPrompt()).toContain(`cannot rule out ${concern}`);
  });

  test('gets a note prompt whose step is towards support', async () => {
    expect(await buildPrompt()).toContain('a talk with a professional');
  });
});
