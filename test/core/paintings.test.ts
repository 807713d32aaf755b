import {
  BACKGROUND_PAINTING_COUNT,
  createPaintingRequest,
  getShareCaption,
  listUnpaintedResults,
} from '@/core/paintings';
import { aiRequestSchema } from '@/core/schemas/ai';
import { getContent } from '@/test/support/packs';
import { simulateResult } from '@/test/support/simulateResult';

const tests = getContent().packs.map((pack) => pack.test);

describe('a painting request', () => {
  test('of a type result holds its four band labels and its code', () => {
    const result = simulateResult('type');
    expect(createPaintingRequest(result)).toStrictEqual({
      area: 'personality',
      bandLabels: [0, 1, 2, 3].map((index) => result.scores[index].band),
      typeCode: 'INFJ',
    });
  });

  test('of another result holds the labels of its scene cues, in order', () => {
    const result = simulateResult('burnout');
    expect(createPaintingRequest(result)).toStrictEqual({
      area: 'career',
      bandLabels: [0, 1, 2].map((index) => result.sceneCues[index].label),
    });
  });

  test('of every test passes the strict request schema', () => {
    const rejectedTests = tests.filter(
      ({ id }) => !aiRequestSchema.safeParse(createPaintingRequest(simulateResult(id))).success,
    );
    expect(rejectedTests).toEqual([]);
  });
});

describe('background painting', () => {
  const visualUrl = '/visuals/0123456789abcdef.webp';

  test('takes the unpainted results, newest first', () => {
    const [oldest, painted, newest] = [1, 2, 3].map((startMs) => simulateResult('anxiety', { startMs }));
    expect(listUnpaintedResults([oldest, { ...painted, visualUrl }, newest])).toEqual([newest, oldest]);
  });

  test('does not advance into a long history once the recent results are painted', () => {
    const paintedResults = Array.from({ length: BACKGROUND_PAINTING_COUNT }, () => ({
      ...simulateResult('anxiety', { startMs: 1 }),
      visualUrl,
    }));
    expect(listUnpaintedResults([simulateResult('anxiety'), ...paintedResults])).toEqual([]);
  });
});

describe('the share caption', () => {
  test('of a type result is its code, name and test', () => {
    expect(getShareCaption(simulateResult('type'))).toEqual({
      typeCode: 'INFJ',
      headline: 'The Lantern Keeper',
      testTitle: 'Four-letter type',
    });
  });

  test.each(tests.filter(({ areaId }) => areaId === 'mental'))(
    'is withheld for the mental test $id',
    ({ id }) => {
      expect(getShareCaption({ ...simulateResult(id), supportFlags: [] })).toBeUndefined();
    },
  );

  test('is withheld for a flagged result of another area', () => {
    const result = simulateResult('relationship-check-up');
    const flag = { topic: 'partner-fear', categoryId: result.scores[0].categoryId } as const;
    expect(getShareCaption({ ...result, supportFlags: [flag] })).toBeUndefined();
  });
});
