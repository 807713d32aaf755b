import {
  getEvidenceKind,
  getPercentileRank,
  getReliabilityGrade,
  smoothFrequencies,
  summariseNorms,
} from '@/core/evidence';
import { getSum } from '@/core/statistics';
import { getPack } from '@/test/support/packs';

test.each([
  [0, { kind: 'lowest' }],
  [0.49, { kind: 'lowest' }],
  [0.5, { kind: 'above', percent: 1 }],
  [78.6, { kind: 'above', percent: 79 }],
  [99.49, { kind: 'above', percent: 99 }],
  [99.5, { kind: 'highest' }],
  [100, { kind: 'highest' }],
])('the percentile %d ranks as %j', (percentile, expectedRank) => {
  expect(getPercentileRank(percentile)).toEqual(expectedRank);
});

test.each([
  [0.65, 'modest'],
  [0.7, 'fair'],
  [0.89, 'good'],
  [0.896, 'excellent'],
])('an alpha of %d is %s', (alpha, expectedGrade) => {
  expect(getReliabilityGrade(alpha)).toBe(expectedGrade);
});

test('a test of our own questions has no figures', () => {
  expect(summariseNorms(getPack('anxiety'))).toBeUndefined();
});

test('the Big Five’s domains have alphas from .83 to .91', () => {
  const expectedRange = { min: expect.closeTo(0.83), max: expect.closeTo(0.91) };
  expect(summariseNorms(getPack('big-five'))?.broadAlphas).toEqual(expectedRange);
});

test.each([
  ['big-five', 'validated'],
  ['type', 'research-based'],
  ['drama-triangle', 'reflection'],
  ['inventory', 'mixed'],
])('the evidence of %s is %s', (testId, expectedKind) => {
  expect(getEvidenceKind(getPack(testId))).toBe(expectedKind);
});

test.each(['big-five', 'inventory'])('smoothing moves no mean of %s by a tenth of an SD', (testId) => {
  const shifts = getPack(testId)
    .categories.flatMap(({ norms }) => norms ?? [])
    .map((norms) => {
      const frequencies = smoothFrequencies(norms);
      const mean =
        getSum(frequencies.map(([score, count]) => score * count)) /
        getSum(frequencies.map(([, count]) => count));
      return Math.abs(mean - norms.mean) / norms.standardDeviation;
    });
  expect(shifts).toHaveLength(35);
  expect(Math.max(...shifts)).toBeLessThan(0.1);
});
