import type { Range } from '@/core/answerScales';
import type { Norms } from '@/core/schemas/content';
import type { Score } from '@/core/schemas/records';
import { getSum } from '@/core/statistics';

const Z_90 = 1.645;
const Z_95 = 1.96;

/** Mid-rank percentile: everyone below `raw`, plus half of those equal to it. */
export function getPercentile(norms: Pick<Norms, 'frequencies' | 'sampleSize'>, raw: number): number {
  const weightedCounts = norms.frequencies.map(([score, count]) => {
    if (score < raw) return count;
    return score === raw ? count / 2 : 0;
  });
  return (getSum(weightedCounts) / norms.sampleSize) * 100;
}

/** The 90% confidence interval of a score, clipped to its scale. */
export function getErrorRange(norms: Norms, score: Score): Range {
  const margin = Z_90 * norms.standardError;
  return {
    min: Math.max(score.minScore, score.raw - margin),
    max: Math.min(score.maxScore, score.raw + margin),
  };
}

/** Reliable change index (Jacobson & Truax, 1991). Both scores carry error, hence √2. */
export function isReliableChange(norms: Norms, difference: number): boolean {
  return Math.abs(difference) > Z_95 * Math.SQRT2 * norms.standardError;
}
