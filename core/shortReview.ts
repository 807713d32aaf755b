import type { Short, TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import {
  buildShortDeck,
  getCompletedShortIds,
  listCompletedShorts,
  type ShortAccess,
} from '@/core/shortDeck';
import type { ResultShortProgress } from '@/core/shorts';

export interface CompletedShort {
  short: Short;
  result: Result;
}

/** The counts describe the test's latest result. */
export interface ShortReview {
  completedCount: number;
  readableCount: number;
  lockedCount: number;
  /** Of every result, so that a retake hides nothing. A Short appears once, under its newest result. */
  completedShorts: CompletedShort[];
}

/** `results` holds at least one result of the pack's test, newest first. */
export function buildShortReview(
  pack: TestPack,
  results: Result[],
  progressByResultId: Record<string, ResultShortProgress>,
  access: ShortAccess,
): ShortReview {
  const [latestResult] = results;
  const latestDeck = buildShortDeck(pack, latestResult, access);
  const completedById = new Map<string, CompletedShort>();
  for (const result of results.filter(({ id }) => id in progressByResultId)) {
    const completedIds = getCompletedShortIds(progressByResultId[result.id]);
    for (const short of listCompletedShorts(buildShortDeck(pack, result, access).shorts, completedIds)) {
      if (!completedById.has(short.id)) completedById.set(short.id, { short, result });
    }
  }

  const completedShorts = [...completedById.values()];
  return {
    completedCount: completedShorts.filter(({ result }) => result === latestResult).length,
    readableCount: latestDeck.shorts.length,
    lockedCount: latestDeck.lockedCount,
    completedShorts,
  };
}
