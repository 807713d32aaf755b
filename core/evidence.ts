import type { Range } from '@/core/answerScales';
import type { Category, EvidenceLevel, Norms, TestPack } from '@/core/schemas/content';
import { findBand } from '@/core/scoring';
import { getSum } from '@/core/statistics';

/** Conventional descriptions of Cronbach's alpha. */
const RELIABILITY_GRADES = [
  { from: -Infinity, grade: 'modest' },
  { from: 0.7, grade: 'fair' },
  { from: 0.8, grade: 'good' },
  { from: 0.9, grade: 'excellent' },
] as const;

/** In standard deviations: wide enough to remove sampling noise, and narrow enough to keep skew. */
const SMOOTHING_RADIUS = 0.45;

export type ReliabilityGrade = (typeof RELIABILITY_GRADES)[number]['grade'];

export type PercentileRank = { kind: 'lowest' | 'highest' } | { kind: 'above'; percent: number };

export interface NormsSummary extends Pick<Norms, 'sampleName' | 'sampleSize'> {
  normedCount: number;
  unnormedCount: number;
  /** The alphas of the normed scales that are built from others. */
  broadAlphas?: Range;
  /** The alphas of the normed scales that have items of their own. */
  narrowAlphas?: Range;
}

/** Grades `alpha` as it is shown, to two decimals. */
export function getReliabilityGrade(alpha: number): ReliabilityGrade {
  return findBand([...RELIABILITY_GRADES], Number(alpha.toFixed(2))).grade;
}

/** A sample cannot show that someone is above or below everyone, so no rank is 0% or 100%. */
export function getPercentileRank(percentile: number): PercentileRank {
  const percent = Math.round(percentile);
  if (percent === 0) return { kind: 'lowest' };
  return percent === 100 ? { kind: 'highest' } : { kind: 'above', percent };
}

/** The sample's [score, count] pairs, each count averaged with its neighbours under a triangular kernel. */
export function smoothFrequencies({ frequencies, standardDeviation }: Norms): [number, number][] {
  const radius = SMOOTHING_RADIUS * standardDeviation;
  return frequencies.map(([centreScore]) => {
    const neighbours = frequencies.filter(([score]) => Math.abs(score - centreScore) < radius);
    const weights = neighbours.map(([score]) => radius - Math.abs(score - centreScore));
    const weightedCounts = neighbours.map(([, count], index) => count * weights[index]);
    return [centreScore, getSum(weightedCounts) / getSum(weights)];
  });
}

function getAlphaRange(categories: Category[]): Range | undefined {
  const alphas = categories.flatMap(({ norms }) => norms?.alpha ?? []);
  return alphas.length > 0 ? { min: Math.min(...alphas), max: Math.max(...alphas) } : undefined;
}

/** Undefined for a test without norms, which may claim no figure. */
export function summariseNorms({ categories }: TestPack): NormsSummary | undefined {
  const allNorms = categories.flatMap(({ norms }) => norms ?? []);
  if (allNorms.length === 0) return undefined;
  return {
    sampleName: allNorms[0].sampleName,
    sampleSize: allNorms[0].sampleSize,
    normedCount: allNorms.length,
    unnormedCount: categories.length - allNorms.length,
    broadAlphas: getAlphaRange(categories.filter(({ parts }) => parts.length > 0)),
    narrowAlphas: getAlphaRange(categories.filter(({ parts }) => parts.length === 0)),
  };
}

/** The test's level, or `mixed` when some of its scales have another. */
export function getEvidenceKind({ test, categories }: TestPack): EvidenceLevel | 'mixed' {
  const isUniform = categories.every(({ evidenceLevel }) => evidenceLevel === test.evidenceLevel);
  return isUniform ? test.evidenceLevel : 'mixed';
}
