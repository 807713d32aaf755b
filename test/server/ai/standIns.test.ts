import sharp from 'sharp';

import { drawScene } from '@/core/scene/drawScene';
import { createRandom } from '@/core/scene/random';
import { getMean } from '@/core/statistics';
import { composeNote } from '@/dev/noteWriter';
import { formatDrawingSvg } from '@/dev/painter/svgMarkup';
import { watercolorPainter } from '@/dev/painter/watercolorPainter';
import { finishNote } from '@/server/ai/notes/finishNote';
import { buildNoteSource } from '@/server/ai/notes/noteSource';
import { resolveRequest } from '@/server/ai/publishedBands';
import { createVisualStore } from '@/server/ai/visuals/visualStore';
import { createScene } from '@/test/core/sceneFixtures';
import { MENTAL_REQUEST, pollVisual, startAiApi } from '@/test/server/ai/support/aiApi';
import { createImage } from '@/test/server/ai/support/modelServer';
import { getContent } from '@/test/support/packs';

const SCENE = createScene('social', ['lighthouse', 'waterfall']);

function createThumbnail(image: Uint8Array) {
  return sharp(image).resize(32, 24).removeAlpha().raw().toBuffer();
}

describe('the watercolour painter', () => {
  test('is not labelled as AI', async () => {
    const { user } = await startAiApi();
    expect(await pollVisual(user, MENTAL_REQUEST)).toMatchObject({
      status: 200,
      body: { isAiGenerated: false },
    });
  });

  test("keeps the drawing's composition and colours", async () => {
    const painting = await createThumbnail(await watercolorPainter.paintScene(SCENE));
    const drawing = await createThumbnail(Buffer.from(formatDrawingSvg(drawScene(SCENE), 1)));
    expect(getMean([...painting].map((value, index) => Math.abs(value - drawing[index])))).toBeLessThan(14);
  });

  test("does not supply a scene's painting once a model is configured", async () => {
    const { database, dataDirectory } = await startAiApi();
    const store = createVisualStore(database, dataDirectory);
    await store.ensureVisual(SCENE, { isAiGenerated: false, paintScene: () => createImage().toBuffer() });
    expect(store.findVisual(SCENE, true)).toBeUndefined();
  });
});

describe('the template note writer', () => {
  test('is not labelled as AI', async () => {
    const { user } = await startAiApi();
    expect(await user.post('/ai/note', MENTAL_REQUEST)).toMatchObject({
      status: 200,
      body: { isAiGenerated: false },
    });
  });

  test('writes a note that passes the rules uncut for every published band', async () => {
    const { database } = await startAiApi({ content: getContent() });
    const requests = getContent().packs.flatMap(({ test: { areaId }, categories }) =>
      categories.flatMap(({ bands }) =>
        bands.map(({ label }) => ({ area: areaId, bandLabels: [label], typeCode: 'INFJ' as const })),
      ),
    );
    const random = createRandom('notes');
    const notes = requests.map((request) =>
      composeNote(buildNoteSource(resolveRequest(database, request)), random),
    );
    expect(notes.map(finishNote)).toEqual(notes);
  });

  test('varies its note for the same request', async () => {
    const { database } = await startAiApi();
    const source = buildNoteSource(resolveRequest(database, { ...MENTAL_REQUEST, area: 'mental' }));
    const random = createRandom('notes');
    expect(new Set(Array.from({ length: 10 }, () => composeNote(source, random))).size).toBeGreaterThan(7);
  });
});
