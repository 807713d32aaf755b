import { getReadableShortCount, type Tier } from '@/core/access';
import type { Short, TestPack } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { selectShorts, type ResultShortProgress } from '@/core/shorts';
import type { SupportFlag } from '@/core/support';

export const MAX_SINGLE_CHAPTER_SHORT_COUNT = 16;
const MAX_SCALES_PER_CHAPTER = 5;

/** Consecutive Shorts of a deck. */
export interface Chapter {
  /** The deck index of the chapter's first Short. */
  startIndex: number;
  shorts: Short[];
  scaleNames: string[];
}

/** What decides which of a result's Shorts a person may read. */
export interface ShortAccess {
  tier: Tier;
  currentFlags: SupportFlag[];
}

/** A result's Shorts as one person sees them. It holds no text of a locked Short. */
export interface ShortDeck {
  shorts: Short[];
  chapters: Chapter[];
  lockedCount: number;
  lockedScaleNames: string[];
}

function listScaleNames(pack: TestPack, shorts: Short[]): string[] {
  const categoryIds = [...new Set(shorts.map(({ categoryId }) => categoryId))];
  return categoryIds.flatMap((categoryId) => pack.categories.find(({ id }) => id === categoryId)?.name ?? []);
}

/** Chapters are of near-equal length, and begin only where the scale changes. */
function getChapterStartIndexes(shorts: Short[]): number[] {
  if (shorts.length <= MAX_SINGLE_CHAPTER_SHORT_COUNT) return [0];
  const scaleStartIndexes = shorts.flatMap(({ categoryId }, index) =>
    categoryId === shorts[index - 1]?.categoryId ? [] : [index],
  );
  const scaleCount = scaleStartIndexes.length;
  const chapterCount = Math.ceil(scaleCount / MAX_SCALES_PER_CHAPTER);
  return Array.from(
    { length: chapterCount },
    (_, chapterIndex) => scaleStartIndexes[Math.ceil((chapterIndex * scaleCount) / chapterCount)],
  );
}

export function buildShortDeck(
  pack: TestPack,
  result: Result,
  { tier, currentFlags }: ShortAccess,
): ShortDeck {
  const allShorts = selectShorts(pack, result, currentFlags);
  const shorts = allShorts.slice(0, getReadableShortCount(allShorts.length, tier));
  const lockedShorts = allShorts.slice(shorts.length);
  const chapters = getChapterStartIndexes(shorts).map((startIndex, chapterIndex, startIndexes) => {
    const chapterShorts = shorts.slice(startIndex, startIndexes[chapterIndex + 1]);
    return { startIndex, shorts: chapterShorts, scaleNames: listScaleNames(pack, chapterShorts) };
  });
  return {
    shorts,
    chapters,
    lockedCount: lockedShorts.length,
    lockedScaleNames: listScaleNames(pack, lockedShorts),
  };
}

/** An index past the last Short belongs to the last chapter. */
export function getChapterIndex({ chapters }: ShortDeck, cardIndex: number): number {
  return chapters.filter(({ startIndex }) => startIndex <= cardIndex).length - 1;
}

export function getCompletedShortIds(progress: ResultShortProgress | undefined): Set<string> {
  return new Set(Object.keys(progress?.completed ?? {}));
}

export function listCompletedShorts(shorts: Short[], completedIds: Set<string>): Short[] {
  return shorts.filter(({ id }) => completedIds.has(id));
}

/** The requested Short if the deck holds it, or else the first unread one, or else the first. */
export function getOpeningIndex(
  { shorts }: ShortDeck,
  completedIds: Set<string>,
  requestedId?: string,
): number {
  const requestedIndex = shorts.findIndex(({ id }) => id === requestedId);
  const firstUnreadIndex = shorts.findIndex(({ id }) => !completedIds.has(id));
  return requestedIndex >= 0 ? requestedIndex : Math.max(0, firstUnreadIndex);
}
