import { isReliableChange } from '@/core/norms';
import { getMatchingPack } from '@/core/resultOutline';
import type { Norms, TestPack } from '@/core/schemas/content';
import type { Result, Score } from '@/core/schemas/records';

/**
 * `unknown`: the scale's reliability is not known, so nothing is claimed.
 * `incomparable`: the scores come from different versions, so even their difference means nothing.
 */
export type ChangeVerdict = 'reliable' | 'withinError' | 'unknown' | 'incomparable';

export interface ScaleChange {
  earlier: Score;
  later: Score;
  difference: number;
  verdict: ChangeVerdict;
}

export interface TrendPoint {
  result: Result;
  score: Score;
}

/** `history` is newest first and contains `result`. */
export function getEarlierResults(history: Result[], result: Result): Result[] {
  return history.slice(history.findIndex(({ id }) => id === result.id) + 1);
}

export function findScore({ scores }: Result, categoryId: string): Score | undefined {
  return scores.find((score) => score.categoryId === categoryId);
}

export function findNorms(pack: TestPack | undefined, result: Result, categoryId: string): Norms | undefined {
  return getMatchingPack(pack, result)?.categories.find(({ id }) => id === categoryId)?.norms;
}

function getVerdict(norms: Norms | undefined, difference: number): ChangeVerdict {
  if (!norms) return 'unknown';
  return isReliableChange(norms, difference) ? 'reliable' : 'withinError';
}

/** Pairs the scales that both results have, by id. Reliable changes come first. */
export function compareResults(
  earlierResult: Result,
  laterResult: Result,
  pack: TestPack | undefined,
): ScaleChange[] {
  const isSameVersion = earlierResult.testVersion === laterResult.testVersion;
  const changes = laterResult.scores.flatMap((later): ScaleChange[] => {
    const earlier = findScore(earlierResult, later.categoryId);
    if (!earlier) return [];
    const difference = later.raw - earlier.raw;
    const norms = findNorms(pack, laterResult, later.categoryId);
    const verdict = isSameVersion ? getVerdict(norms, difference) : 'incomparable';
    return [{ earlier, later, difference, verdict }];
  });
  return changes.sort((a, b) => Number(b.verdict === 'reliable') - Number(a.verdict === 'reliable'));
}

export function countVerdicts(changes: ScaleChange[]): Record<ChangeVerdict, number> {
  const counts = { reliable: 0, withinError: 0, unknown: 0, incomparable: 0 };
  for (const { verdict } of changes) counts[verdict] += 1;
  return counts;
}

/** One scale's scores in the results of `testVersion`, oldest first. `history` is newest first. */
export function getTrend(history: Result[], categoryId: string, testVersion: number): TrendPoint[] {
  return history
    .flatMap((result) => {
      const score = findScore(result, categoryId);
      return score && result.testVersion === testVersion ? [{ result, score }] : [];
    })
    .reverse();
}
