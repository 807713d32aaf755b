import type { CompiledTest, ContentBuild } from '@/content/build/buildContent';
import { type Problem, reportUnless } from '@/content/build/problems';
import { ITEM_SCORE_RANGES } from '@/core/answerScales';
import type { Category, TestPack } from '@/core/schemas/content';
import { findBand, getKeyedItems } from '@/core/scoring';

function listIntegers(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

function listSums(pack: TestPack, itemCount: number): number[] {
  const { min, max } = ITEM_SCORE_RANGES[pack.test.answerScale];
  return listIntegers(itemCount * min, itemCount * max);
}

/**
 * A scale's own items also move the person's mean, so its nominal extremes are out of reach.
 * Items of reversed parts move the scale and that mean in opposite directions.
 */
function* listCentredScores(pack: TestPack, category: Category): Iterable<number> {
  const { min, max } = ITEM_SCORE_RANGES[pack.test.answerScale];
  const keyedItems = getKeyedItems(pack, category.id);
  const opposedCount = keyedItems.filter(({ item, isReversed }) => item.reverse !== isReversed).length;
  const otherSums = listSums(pack, pack.items.length - keyedItems.length);
  for (const alignedSum of listSums(pack, keyedItems.length - opposedCount)) {
    for (const opposedSum of listSums(pack, opposedCount)) {
      const scaleMean = (alignedSum + opposedCount * (min + max) - opposedSum) / keyedItems.length;
      yield* otherSums.map(
        (otherSum) => scaleMean - (alignedSum + opposedSum + otherSum) / pack.items.length,
      );
    }
  }
}

/** Every raw score that some set of answers gives. */
export function listReachableScores(pack: TestPack, category: Category): Iterable<number> {
  if (pack.test.scoringMethod !== 'mean') return listIntegers(category.minScore, category.maxScore);
  if (pack.test.isCentred) return listCentredScores(pack, category);
  const itemCount = getKeyedItems(pack, category.id).length;
  return listSums(pack, itemCount).map((sum) => sum / itemCount);
}

function checkTestBands({ pack, categories }: CompiledTest): Problem[] {
  return pack.categories.flatMap((category, categoryIndex) => {
    const reachedBandIds = new Set<string>();
    for (const raw of listReachableScores(pack, category))
      reachedBandIds.add(findBand(category.bands, raw).id);
    return category.bands.flatMap(({ id, label }, bandIndex) =>
      reportUnless(
        reachedBandIds.has(id),
        categories[categoryIndex].source,
        ['bands', bandIndex, 'from'],
        `No set of answers to ${pack.test.id} gives a score in the band "${label}". Move its start or the next band's, or remove it.`,
      ),
    );
  });
}

export function checkReachability({ compiledTests }: ContentBuild): Problem[] {
  return compiledTests.flatMap(checkTestBands);
}
