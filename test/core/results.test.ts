import { getErrorRange, getPercentile, isReliableChange } from '@/core/norms';
import { buildResult } from '@/core/results';
import type { Norms, TestPack } from '@/core/schemas/content';
import type { Score } from '@/core/schemas/records';
import { toDateTime } from '@/core/stamps';
import { createPack } from '@/test/core/createPack';
import { getAnswerForPoints } from '@/test/core/scoreScales';
import { getPack } from '@/test/support/packs';

function completePack(pack: TestPack, getValue: (index: number) => number, intervalMs = 5000) {
  return buildResult(pack, {
    attempt: {
      id: 'a',
      testId: pack.test.id,
      testVersion: 1,
      status: 'completed',
      startedAt: toDateTime(0),
      completedAt: toDateTime(1),
      stamp: 1,
    },
    answers: pack.items.map(({ id }, index) => ({
      attemptId: 'a',
      itemId: id,
      value: getValue(index),
      answeredAt: toDateTime(index * intervalMs),
    })),
  });
}

describe('the headline', () => {
  const createTwoScalePack = (lead: 'top' | 'standout') =>
    createPack({
      test: { lead },
      categories: [
        { id: 't.a', bandEdges: [2.5, 3.5] },
        { id: 't.b', bandEdges: [2.5, 3.5] },
      ],
      items: [{}, { categoryId: 't.b' }],
    });

  test('of a `top` test is the highest scale', () => {
    expect(completePack(createTwoScalePack('top'), (index) => [1, 4][index]).headline).toBe('t.b band 2');
  });

  test('of a `standout` test is the scale furthest from the middle', () => {
    expect(completePack(createTwoScalePack('standout'), (index) => [4, 1][index]).headline).toBe(
      't.b band 0',
    );
  });
});

describe('the scene cues', () => {
  test('hold only the safety scale after one fear answer among warm ones', () => {
    const pack = getPack('relationship-check-up');
    const fearIndex = pack.items.findIndex(({ support }) => support);
    const { sceneCues } = completePack(pack, (index) =>
      getAnswerForPoints(pack.items[index], index === fearIndex ? 4 : 5),
    );
    expect(sceneCues).toMatchObject([{ label: 'Not always feeling safe', isDifficult: true }]);
  });

  test('put a scale flagged for distress before a more prominent one', () => {
    const pack = createPack({
      categories: [{ id: 't.a' }, { id: 't.b' }],
      items: [{}, { categoryId: 't.b' }],
    });
    pack.categories[1].bands[0].support = 'distress';
    const { sceneCues } = completePack(pack, (index) => [5, 3][index]);
    expect(sceneCues.map(({ label }) => label)).toEqual(['t.b band 0', 't.a band 0']);
  });
});

describe('the response pattern', () => {
  const varyValue = (index: number) => (index % 5) + 1;

  test('is uniform for one answer throughout', () => {
    expect(completePack(getPack('type'), () => 3).responsePattern).toBe('uniform');
  });

  test('is not uniform for a symptom-free screener', () => {
    expect(completePack(getPack('depression'), () => 0).responsePattern).toBeUndefined();
  });

  test('is rushed at under a second an item', () => {
    expect(completePack(getPack('type'), varyValue, 600).responsePattern).toBe('rushed');
  });

  test('is absent for varied answers at reading speed', () => {
    expect(completePack(getPack('type'), varyValue).responsePattern).toBeUndefined();
  });
});

describe('norms', () => {
  const norms = {
    sampleSize: 10,
    standardError: 2,
    frequencies: [
      [1, 2],
      [2, 6],
      [4, 2],
    ],
  } as Norms;

  test.each([
    [1, 10],
    [2, 50],
    [3, 80],
    [4, 90],
  ])('a score of %d is at mid-rank percentile %d', (raw, expectedPercentile) => {
    expect(getPercentile(norms, raw)).toBe(expectedPercentile);
  });

  test('the error range is clipped to the scale', () => {
    expect(getErrorRange(norms, { raw: 19, minScore: 4, maxScore: 20 } as Score)).toEqual({
      min: 15.71,
      max: 20,
    });
  });

  test('a change is reliable beyond 1.96 × √2 standard errors', () => {
    expect([5.5, -5.6].map((difference) => isReliableChange(norms, difference))).toEqual([false, true]);
  });
});
