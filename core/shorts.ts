import { rankScales, type ScoredScale } from '@/core/ranking';
import type { Short, TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import type { StampedMap } from '@/core/stamps';
import { isCategoryFlagged, type SupportFlag } from '@/core/support';

/** The completed Shorts of one result, keyed by Short id. `id` is the result's id. */
export interface ResultShortProgress {
  id: string;
  completed: StampedMap<true>;
}

export type ResultOutcome = Pick<Result, 'scores' | 'supportFlags'>;

export function getBandShorts(
  pack: TestPack,
  { category, band }: Pick<ScoredScale, 'category' | 'band'>,
): Short[] {
  return pack.shorts.filter(({ categoryId, bandId }) => categoryId === category.id && bandId === band.id);
}

/**
 * The Shorts that a result unlocks: safety advice first, then by what stands out.
 * `currentFlags` covers every test, because fear of a partner applies beyond the result that reported it.
 */
export function selectShorts(
  pack: TestPack,
  { scores, supportFlags }: ResultOutcome,
  currentFlags: SupportFlag[],
): Short[] {
  const fearsPartner = [...supportFlags, ...currentFlags].some(({ topic }) => topic === 'partner-fear');
  const shorts = rankScales(pack, scores)
    .flatMap((scale) => getBandShorts(pack, scale))
    .filter((short) => !(fearsPartner && short.confronts));

  const flaggedShorts = shorts.filter(({ categoryId }) => isCategoryFlagged(supportFlags, categoryId));
  return [
    ...flaggedShorts.filter(({ kind }) => kind === 'action'),
    ...flaggedShorts.filter(({ kind }) => kind === 'insight'),
    ...shorts.filter(({ categoryId }) => !isCategoryFlagged(supportFlags, categoryId)),
  ];
}
