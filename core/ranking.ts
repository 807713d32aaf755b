import { getCategoryKey } from '@/core/ids';
import type { Band, Category, TestPack } from '@/core/schemas/content';
import type { Score } from '@/core/schemas/records';
import { getPosition } from '@/core/statistics';

export const LEADING_SCALE_COUNT = 3;

/** A score joined with its definition in a pack. */
export interface ScoredScale {
  score: Score;
  category: Category;
  band: Band;
  /** How high the score is, from 0 to 1, comparable across scales. */
  level: number;
}

/**
 * Uses the percentile where there is one. Otherwise each band takes an equal share of the range,
 * because band edges follow how people answer a scale and `pct` does not.
 */
function getLevel(score: Score, category: Category, band: Band): number {
  if (score.percentile !== undefined) return score.percentile / 100;
  if (category.poles) return score.pct / 100;
  const fraction = getPosition(score.raw, { min: band.from, max: band.to });
  return (category.bands.indexOf(band) + fraction) / category.bands.length;
}

/** Omits scores whose category or band the pack no longer has. */
export function joinScores(pack: TestPack, scores: Score[]): ScoredScale[] {
  const categoriesById = new Map(pack.categories.map((category) => [category.id, category]));
  return scores.flatMap((score) => {
    const category = categoriesById.get(score.categoryId);
    const band = category?.bands.find(({ id }) => id === score.bandId);
    return category && band ? [{ score, category, band, level: getLevel(score, category, band) }] : [];
  });
}

/** Distance from the middle, from 0 to 1. */
export function getProminence(scale: ScoredScale): number {
  return Math.abs(scale.level - 0.5) * 2;
}

export function isTotal(category: Pick<Category, 'id'>): boolean {
  return getCategoryKey(category.id) === 'total';
}

function sortDescending(scales: ScoredScale[], getValue: (scale: ScoredScale) => number): ScoredScale[] {
  return [...scales].sort((a, b) => getValue(b) - getValue(a));
}

/** The scales that a Result opens with. Broad scales are preferred to their parts, being more reliable. */
export function getLeadingScales(pack: TestPack, scores: Score[]): ScoredScale[] {
  const scales = joinScores(pack, scores);
  const { lead } = pack.test;
  const totals = scales.filter(({ category }) => isTotal(category));
  const others = sortDescending(
    scales.filter(({ category }) => !isTotal(category)),
    lead === 'top' ? ({ level }) => level : getProminence,
  );
  const broadFirst = [
    ...others.filter(({ category }) => category.parts.length > 0),
    ...others.filter(({ category }) => category.parts.length === 0),
  ].slice(0, LEADING_SCALE_COUNT);
  return lead === 'total' || others.length === 0 ? [...totals, ...broadFirst] : broadFirst;
}

/** Every scale: the leading ones, then the rest by prominence. */
export function rankScales(pack: TestPack, scores: Score[]): ScoredScale[] {
  const leadingScales = getLeadingScales(pack, scores);
  const leadingIds = new Set(leadingScales.map(({ category }) => category.id));
  const remainingScales = joinScores(pack, scores).filter(({ category }) => !leadingIds.has(category.id));
  return [...leadingScales, ...sortDescending(remainingScales, getProminence)];
}
