import type { TestPack } from '@/core/schemas/content';
import type { Result, Score } from '@/core/schemas/records';
import { getTypeAxis } from '@/core/typeAxes';
import { formatAxisLead, formatScaleValue, formatScore } from '@/lib/scoreText';

export interface ScoreDisplay {
  /** From 0 to 1. */
  position: number;
  /** "98 of 120", or "Introverted by 12". */
  text: string;
  /** "98", or "I +12". */
  shortText: string;
  /** What positions 0 and 1 stand for. */
  endLabels: string[];
}

/** How history and comparison show a score. A type axis is shown as one pole's lead, not as a signed number. */
export function getScoreDisplay(result: Result, score: Score, pack: TestPack | undefined): ScoreDisplay {
  if (result.typeCode) {
    const axis = getTypeAxis(score, pack);
    return {
      position: axis.position,
      text: formatAxisLead(axis),
      shortText: score.raw === 0 ? '0' : `${axis.codePole.letter} +${Math.abs(score.raw)}`,
      endLabels: axis.poles.map(({ name }) => name),
    };
  }
  return {
    position: score.pct / 100,
    text: formatScore(score),
    shortText: formatScaleValue(score),
    endLabels: [score.minScore, score.maxScore].map((bound) => formatScaleValue(score, bound)),
  };
}
