import { assert, property } from 'fast-check';

import { MOTIF_IDS } from '@/core/motifs';
import { getGradients, getShapes } from '@/core/scene/drawing/drawing';
import { getOverlapArea, getPlacedBounds, placeMotifs } from '@/core/scene/drawing/layout';
import { drawScene } from '@/core/scene/drawScene';
import { MOTIF_ARTS } from '@/core/scene/motifs/motifArts';
import { getMotifIds, type Scene } from '@/core/scene/scene';
import { WELCOME_SCENES } from '@/core/scene/welcomeScenes';
import { createScene, sceneArbitrary } from '@/test/core/sceneFixtures';

/** The rows of the frame that Home's 358 by 130 crop shows. */
const CENTRAL_BAND = { left: 0, right: 400, top: 77, bottom: 223 };

function checkScenes(checkScene: (scene: Scene) => void, numRuns = 60) {
  assert(property(sceneArbitrary, checkScene), { seed: 1, numRuns });
}

function getMotifBounds(scene: Scene) {
  return placeMotifs(getMotifIds(scene).map((motifId) => MOTIF_ARTS[motifId])).map(getPlacedBounds);
}

test('a drawing does not depend on the traits', () => {
  const scene = createScene('social', ['bridge', 'swans']);
  const motifs = scene.motifs.map(({ motif }) => ({ motif, trait: 'Renamed' }));
  expect(drawScene({ ...scene, motifs })).toEqual(drawScene(scene));
});

test('every path is valid path data', () => {
  checkScenes((scene) => {
    for (const { path } of getShapes(drawScene(scene))) expect(path).toMatch(/^M[MLHVQCAZmlhvqca\d .-]+$/);
  });
});

test('gradient ids are unique within a drawing', () => {
  checkScenes((scene) => {
    const ids = getGradients(getShapes(drawScene(scene))).map(({ id }) => id);
    expect(ids).toEqual([...new Set(ids)]);
  });
});

test('a drawing has at most 60 shapes', () => {
  checkScenes((scene) => {
    expect(getShapes(drawScene(scene)).length).toBeLessThanOrEqual(60);
  });
});

test('no motif has more than a quarter of its bounds covered by another', () => {
  checkScenes((scene) => {
    const allBounds = getMotifBounds(scene);
    const coveredFractions = allBounds.flatMap((bounds) =>
      allBounds
        .filter((other) => other !== bounds)
        .map((other) => getOverlapArea(bounds, other) / getOverlapArea(bounds, bounds)),
    );
    expect(Math.max(...coveredFractions)).toBeLessThan(0.25);
  }, 500);
});

test('the first of up to three motifs lies mostly in the central band', () => {
  checkScenes((scene) => {
    const [bounds] = getMotifBounds({ ...scene, motifs: scene.motifs.slice(0, 3) });
    expect(getOverlapArea(bounds, CENTRAL_BAND) / getOverlapArea(bounds, bounds)).toBeGreaterThan(0.5);
  }, 500);
});

test.each(MOTIF_IDS.filter((motifId) => !MOTIF_ARTS[motifId].hasOwnReflection))(
  'the %s is in a mirrored layer',
  (motifId) => {
    const { layers } = drawScene(createScene('positive', [motifId]));
    const mirroredPaths = layers
      .filter(({ waterline }) => waterline)
      .flatMap(({ shapes }) => shapes.map(({ path }) => path));
    expect(mirroredPaths).toEqual(expect.arrayContaining(MOTIF_ARTS[motifId].parts.map(({ path }) => path)));
  },
);

test('the light and dark Welcome scenes have the same shore', () => {
  const getShorePath = (scene: Scene) => drawScene(scene).layers[0].shapes.at(-1)?.path;
  expect(getShorePath(WELCOME_SCENES.dark)).toBe(getShorePath(WELCOME_SCENES.light));
});
