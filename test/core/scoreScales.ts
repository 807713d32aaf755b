import { ANSWER_VALUES } from '@/core/answerScales';
import { getCategoryKey } from '@/core/ids';
import type { Item } from '@/core/schemas/content';
import { scoreAnswers } from '@/core/scoring';
import { getPack } from '@/test/support/packs';

/** The answer that earns `points` on a rating item, whether or not the item is reversed. */
export function getAnswerForPoints({ scale, reverse }: Item, points: number) {
  const values = ANSWER_VALUES[scale];
  return reverse ? values[0] + values[values.length - 1] - points : points;
}

/** Scores a real test. Each item earns `defaultPoints`, or the entry for its scale's key or its pole's letter. */
export function scoreScales(testId: string, defaultPoints: number, pointsByKey: Record<string, number> = {}) {
  const pack = getPack(testId);
  const values = pack.items.map((item) =>
    getAnswerForPoints(item, pointsByKey[item.pole ?? getCategoryKey(item.categoryId)] ?? defaultPoints),
  );
  return scoreAnswers(pack, values);
}
