import { loadContent } from '@/content/build/loadContent';
import { DEFAULT_CONTENT_DIRECTORY } from '@/content/build/sourceFiles';
import { runExport } from '@/content/tool/commands/export';
import { FREE_SHORT_COUNT } from '@/core/access';
import { ANSWER_VALUES } from '@/core/answerScales';
import { AREA_IDS } from '@/core/areas';
import type { ContentTables } from '@/core/contentExport';
import { buildResult } from '@/core/results';
import { composeScene } from '@/core/scene/composeScene';
import { createRandom, pickOption } from '@/core/scene/random';
import { type TestPack, testPackSchema } from '@/core/schemas/content';
import { selectShorts } from '@/core/shorts';

const RANDOM_RESPONDENT_COUNT = 20;
const ANSWERED_AT = '2027-01-08T12:00:00.000Z';
/** They reuse facets of the inventory, so their scales do not count towards the total. */
const SHORT_VALIDATED_TEST_IDS = [
  'stress-sensitivity',
  'social-confidence',
  'drive',
  'trust-and-care',
  'joy-and-wonder',
];

function simulateRespondent(pack: TestPack, chooseValue: (values: number[]) => number) {
  return buildResult(pack, {
    attempt: {
      id: 'attempt',
      testId: pack.test.id,
      testVersion: pack.test.version,
      status: 'completed',
      startedAt: ANSWERED_AT,
      completedAt: ANSWERED_AT,
      stamp: 0,
    },
    answers: pack.items.map(({ id, scale }) => ({
      attemptId: 'attempt',
      itemId: id,
      value: chooseValue(ANSWER_VALUES[scale]),
      answeredAt: ANSWERED_AT,
    })),
  });
}

function simulateResults(pack: TestPack) {
  const random = createRandom(pack.test.id);
  return [
    simulateRespondent(pack, (values) => Math.min(...values)),
    simulateRespondent(pack, (values) => Math.max(...values)),
    ...Array.from({ length: RANDOM_RESPONDENT_COUNT }, () =>
      simulateRespondent(pack, (values) => pickOption(values, random)),
    ),
  ];
}

describe.each(loadContent().packs)('$test.id, with all-low, all-high and random answers', (pack) => {
  const results = simulateResults(pack);

  test('is a valid pack with no extra fields', () => {
    expect(testPackSchema.parse(pack)).toEqual(pack);
  });

  test('gives a band for every scale', () => {
    for (const { scores } of results) {
      const bandedCategories = pack.categories.filter(({ bands }, index) =>
        bands.some(({ label }) => label === scores[index].band),
      );
      expect(bandedCategories).toHaveLength(pack.test.categoryCount);
    }
  });

  test('gives a scene with motifs', () => {
    for (const { areaId, typeCode, sceneCues } of results) {
      expect(composeScene({ area: areaId, typeCode, cues: sceneCues }).motifs.length).toBeGreaterThanOrEqual(
        2,
      );
    }
  });

  test('gives an action with a goal among the free Shorts', () => {
    for (const result of results) {
      expect(selectShorts(pack, result, []).slice(0, FREE_SHORT_COUNT)).toContainEqual(
        expect.objectContaining({ kind: 'action', goal: expect.anything() }),
      );
    }
  });
});

describe('the export', () => {
  const { tests, categories, items }: ContentTables = JSON.parse(runExport(DEFAULT_CONTENT_DIRECTORY)[0]);

  test('holds at least 45 tests', () => {
    expect(tests.length).toBeGreaterThanOrEqual(45);
  });

  test('holds over 450 scales with three items of their own', () => {
    const countedCategories = categories
      .filter(({ testId }) => !SHORT_VALIDATED_TEST_IDS.includes(testId))
      .filter(({ id }) => items.filter(({ categoryId }) => categoryId === id).length >= 3);
    expect(countedCategories.length).toBeGreaterThan(450);
  });

  test.each([
    ['type', 56],
    ['big-five', 120],
    ['inventory', 456],
  ])('gives %s %i items', (id, expectedCount) => {
    expect(items.filter(({ testId }) => testId === id)).toHaveLength(expectedCount);
  });

  test('has a validated test in every area', () => {
    const validatedTests = tests.filter(({ evidenceLevel }) => evidenceLevel === 'validated');
    expect(new Set(validatedTests.map(({ areaId }) => areaId))).toEqual(new Set(AREA_IDS));
  });

  test('uses every answer scale', () => {
    expect(new Set(items.map(({ scale }) => scale))).toEqual(new Set(Object.keys(ANSWER_VALUES)));
  });
});
