import type { ResolvedCategory, ResolvedTest } from '@/content/build/resolveTest';
import type { NormsSource } from '@/content/build/sourceSchemas';
import { getKeyedItems, getRawScore, scoreItem } from '@/core/scoring';
import { getMean, getSum } from '@/core/statistics';

export type ScaleStatistics = NormsSource['scales'][string];

const DECIMAL_PLACES = 4;

function roundFigure(value: number): number {
  return Number(value.toFixed(DECIMAL_PLACES));
}

function getSampleVariance(values: number[]): number {
  const mean = getMean(values);
  return getSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1);
}

function countFrequencies(scores: number[]): [number, number][] {
  const countsByScore = new Map<number, number>();
  for (const score of scores) countsByScore.set(score, (countsByScore.get(score) ?? 0) + 1);
  return [...countsByScore].sort(([a], [b]) => a - b);
}

function getCronbachAlpha(itemVariances: number[], sumVariance: number): number {
  const itemCount = itemVariances.length;
  return (itemCount / (itemCount - 1)) * (1 - getSum(itemVariances) / sumVariance);
}

/** `alpha` is not finite when everyone has the same score. */
export function computeStatistics(
  test: ResolvedTest,
  category: ResolvedCategory,
  responses: number[][],
): ScaleStatistics {
  const keyedItems = getKeyedItems(test, category.id);
  const scores = responses.map((values) => getRawScore(test.rule, category, keyedItems, values));
  const variance = getSampleVariance(scores);
  const itemVariances = keyedItems.map((keyedItem) =>
    getSampleVariance(responses.map((values) => scoreItem(keyedItem, values))),
  );
  const sumVariance = test.rule.scoringMethod === 'mean' ? variance * keyedItems.length ** 2 : variance;
  // Floating-point error can put the alpha of identical items just above 1.
  const alpha = Math.min(1, getCronbachAlpha(itemVariances, sumVariance));
  return {
    alpha: roundFigure(alpha),
    mean: roundFigure(getMean(scores)),
    standardDeviation: roundFigure(Math.sqrt(variance)),
    standardError: roundFigure(Math.sqrt(variance * (1 - alpha))),
    frequencies: countFrequencies(scores),
  };
}
