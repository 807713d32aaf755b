import { getLeadingScales, isTotal, joinScores, type ScoredScale } from '@/core/ranking';
import type { TestPack } from '@/core/schemas/content';
import type { Result, Score } from '@/core/schemas/records';
import type { ResultOutcome } from '@/core/shorts';
import { getSupportTopics, type SupportFlag, type SupportTopic } from '@/core/support';

export const HEADLINE_SEPARATOR = ' · ';
const MAX_HEADLINE_LABEL_COUNT = 2;
const TIE_TOLERANCE = 1e-9;

export type SafetyTopic = Exclude<SupportTopic, 'distress'>;

/** The most urgent topic of fear or harm. One answer can raise it while every score stays mild. */
export function getSafetyTopic(flags: SupportFlag[]): SafetyTopic | undefined {
  return getSupportTopics(flags).find((topic) => topic !== 'distress');
}

/** Equal scores in the same band count as a tie, although differing band edges give them different levels. */
function isTied(first: ScoredScale, second: ScoredScale): boolean {
  const hasSameScore = Math.abs(first.score.pct - second.score.pct) < TIE_TOLERANCE;
  const hasSameLevel = Math.abs(first.level - second.level) < TIE_TOLERANCE;
  return hasSameLevel || (hasSameScore && first.band.id === second.band.id);
}

function hasParts({ category }: ScoredScale): boolean {
  return category.parts.length > 0;
}

/** The leading scale and, in a test that ranks its scales, every peer that ties with it. */
export function getFirstRankedScales(pack: TestPack, scores: Score[]): ScoredScale[] {
  const [leader] = getLeadingScales(pack, scores);
  if (pack.test.lead !== 'top' || isTotal(leader.category)) return [leader];
  return joinScores(pack, scores).filter(
    (scale) => !isTotal(scale.category) && hasParts(scale) === hasParts(leader) && isTied(scale, leader),
  );
}

/**
 * The band label that stands for a result. It is the test's title where any label would mislead:
 * after an answer of fear or harm, or when many scales tie for first and there is no total.
 */
export function getHeadline(pack: TestPack, { scores, supportFlags }: ResultOutcome): string {
  if (getSafetyTopic(supportFlags)) return pack.test.title;
  const labels = getFirstRankedScales(pack, scores).map(({ band }) => band.label);
  if (labels.length <= MAX_HEADLINE_LABEL_COUNT) return labels.join(HEADLINE_SEPARATOR);
  return scores.find(({ categoryId }) => isTotal({ id: categoryId }))?.band ?? pack.test.title;
}

export function isHeadlineWithheld({ headline, testTitle }: Result): boolean {
  return headline === testTitle;
}
