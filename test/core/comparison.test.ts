import { compareResults, countVerdicts, getEarlierResults, getTrend } from '@/core/comparison';
import type { Result } from '@/core/schemas/records';
import { getPack } from '@/test/support/packs';
import { simulateResult } from '@/test/support/simulateResult';

const pack = getPack('big-five');
const baseline = simulateResult('big-five');

function shiftScore(result: Result, categoryId: string, difference: number): Result {
  const scores = result.scores.map((score) =>
    score.categoryId === categoryId ? { ...score, raw: score.raw + difference } : score,
  );
  return { ...result, scores };
}

describe('a comparison', () => {
  test('pairs scales by id, whatever their order', () => {
    const reordered = { ...baseline, scores: [...baseline.scores].reverse() };
    const differences = compareResults(baseline, reordered, pack).map(({ difference }) => difference);
    expect(differences).toEqual(Array(35).fill(0));
  });

  test('leaves out a scale that only one result has', () => {
    const earlier = { ...baseline, scores: baseline.scores.slice(1) };
    expect(compareResults(earlier, baseline, pack)).toHaveLength(34);
  });

  // The standard error of N is 5.11, so its threshold is 1.96 × √2 × 5.11 = 14.2.
  test.each([
    [14, 'withinError'],
    [15, 'reliable'],
    [-15, 'reliable'],
  ])('judges a change of %i in N as %s', (difference, expectedVerdict) => {
    const [change] = compareResults(baseline, shiftScore(baseline, 'big-five.N', difference), pack);
    expect(change).toMatchObject({ difference, verdict: expectedVerdict });
  });

  test('lists reliable changes first', () => {
    const [change] = compareResults(baseline, shiftScore(baseline, 'big-five.C6', 8), pack);
    expect(change.later.categoryId).toBe('big-five.C6');
  });

  test('claims nothing for the inventory’s own scales', () => {
    const result = simulateResult('inventory');
    const counts = countVerdicts(compareResults(result, result, getPack('inventory')));
    expect(counts).toMatchObject({ withinError: 35, unknown: 39 });
  });

  test('treats results of different versions as incomparable', () => {
    const earlier = { ...baseline, testVersion: baseline.testVersion + 1 };
    expect(countVerdicts(compareResults(earlier, baseline, pack)).incomparable).toBe(35);
  });

  test('uses no norms of a newer version', () => {
    const newerPack = { ...pack, test: { ...pack.test, version: pack.test.version + 1 } };
    expect(countVerdicts(compareResults(baseline, baseline, newerPack)).unknown).toBe(35);
  });
});

describe('a history', () => {
  const history = [
    { ...baseline, id: 'newest' },
    { ...baseline, id: 'other-version', testVersion: baseline.testVersion + 1 },
    { ...baseline, id: 'oldest' },
  ];

  test('gives the results before one, nearest first', () => {
    expect(getEarlierResults(history, history[0]).map(({ id }) => id)).toEqual(['other-version', 'oldest']);
  });

  test('gives a trend of one version, oldest first', () => {
    const trend = getTrend(history, 'big-five.N', baseline.testVersion);
    expect(trend.map(({ result }) => result.id)).toEqual(['oldest', 'newest']);
  });
});
