import type { Item, Test } from '@/core/schemas/content';

export const ANSWER_SCALES = ['likert5', 'likert7', 'binary', 'pair', 'frequency4'] as const;

export type AnswerScale = (typeof ANSWER_SCALES)[number];

export interface Range {
  min: number;
  max: number;
}

/** Stored answer values. For `pair`, the value is the 1-based index of the chosen statement. */
export const ANSWER_VALUES: Record<AnswerScale, number[]> = {
  likert5: [1, 2, 3, 4, 5],
  likert7: [1, 2, 3, 4, 5, 6, 7],
  binary: [0, 1],
  pair: [1, 2],
  frequency4: [0, 1, 2, 3],
};

/** The points that one item can contribute to its category. */
export const ITEM_SCORE_RANGES: Record<AnswerScale, Range> = {
  likert5: { min: 1, max: 5 },
  likert7: { min: 1, max: 7 },
  binary: { min: 0, max: 1 },
  pair: { min: 0, max: 1 },
  frequency4: { min: 0, max: 3 },
};

export function getAnswerOptions(test: Test, item: Pick<Item, 'pair'>): Test['answerOptions'] {
  return item.pair?.map(({ text }, index) => ({ value: index + 1, label: text })) ?? test.answerOptions;
}
