import { AREA_IDS } from '@/core/areas';
import { MOTIF_IDS } from '@/core/motifs';
import { composeScene } from '@/core/scene/composeScene';
import { getMotifIds, getSceneKey, isMoonlit, type Scene } from '@/core/scene/scene';
import { TYPE_CODES } from '@/core/typeCodes';
import { createCue, createScene } from '@/test/core/sceneFixtures';

const CALM_CUE = createCue('Calm', ['jetty', 'birds']);
const WARM_CUE = createCue('Warm', ['campfire', 'swans']);
const CURIOUS_CUE = createCue('Curious', ['boat', 'balloon']);
const TYPE_SCENES = TYPE_CODES.map((typeCode) =>
  composeScene({ area: 'personality', typeCode, cues: [CALM_CUE] }),
);

function getLandscapeKey(scene: Scene) {
  return getSceneKey({ ...scene, motifs: [] });
}

describe('motifs', () => {
  test('one cue gives both its motifs, each with its label as the trait', () => {
    expect(composeScene({ area: 'mental', cues: [CALM_CUE] }).motifs).toEqual([
      { motif: 'jetty', trait: 'Calm' },
      { motif: 'birds', trait: 'Calm' },
    ]);
  });

  test.each([
    ['two cues give three motifs', [CALM_CUE, WARM_CUE], ['jetty', 'campfire', 'birds']],
    ['three cues give one each', [CALM_CUE, WARM_CUE, CURIOUS_CUE], ['jetty', 'campfire', 'boat']],
    [
      'a cue whose first motif is taken gives its second',
      [CALM_CUE, createCue('Still', ['jetty', 'heron'])],
      ['jetty', 'heron', 'birds'],
    ],
    ['equal cues repeat no motif', [CALM_CUE, CALM_CUE, CALM_CUE], ['jetty', 'birds']],
    [
      'there are at most four',
      MOTIF_IDS.map((motifId) => createCue(motifId, [motifId])),
      MOTIF_IDS.slice(0, 4),
    ],
  ])('%s', (_name, cues, expectedMotifIds) => {
    expect(getMotifIds(composeScene({ area: 'social', cues }))).toEqual(expectedMotifIds);
  });
});

test('label text does not change the scene key', () => {
  const renamedScene = composeScene({ area: 'career', cues: [{ ...CALM_CUE, label: 'Renamed' }] });
  expect(getSceneKey(renamedScene)).toBe(getSceneKey(composeScene({ area: 'career', cues: [CALM_CUE] })));
});

test('no two types share a palette and a light', () => {
  expect(new Set(TYPE_SCENES.map(({ palette, light }) => `${palette} ${light}`)).size).toBe(16);
});

test('introverted types have the moon and extraverted types the sun', () => {
  expect(TYPE_SCENES.map(({ light }) => isMoonlit(light))).toEqual(
    TYPE_CODES.map((typeCode) => typeCode.startsWith('I')),
  );
});

test('each area has its own palette', () => {
  expect(new Set(AREA_IDS.map((area) => createScene(area, ['boat', 'tree']).palette)).size).toBe(6);
});

test.each(AREA_IDS)('the landscape of the %s area varies with the motifs', (area) => {
  const landscapeKeys = MOTIF_IDS.map((motifId) => getLandscapeKey(createScene(area, [motifId, 'tree'])));
  expect(new Set(landscapeKeys).size).toBeGreaterThan(12);
});

test.each(AREA_IDS)('one difficult cue gives a sheltered cove at sunrise in the %s area', (area) => {
  const cues = [CALM_CUE, { ...WARM_CUE, isDifficult: true }];
  expect(composeScene({ area, cues })).toMatchObject({ water: 'cove', sky: 'rays', light: 'dawn' });
});
