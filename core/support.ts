import type { Item, TestPack } from '@/core/schemas/content';
import type { Score } from '@/core/schemas/records';

/** Most urgent first. */
export const SUPPORT_TOPICS = ['self-harm', 'partner-fear', 'child-harm', 'distress'] as const;

export type SupportTopic = (typeof SUPPORT_TOPICS)[number];

export interface SupportFlag {
  topic: SupportTopic;
  categoryId: string;
}

/** `values` is in item order and may have gaps, because a single answer flags an unfinished attempt. */
export function getAnswerFlags(items: Item[], values: (number | undefined)[]): SupportFlag[] {
  return items.flatMap(({ support, categoryId }, index) => {
    const value = values[index];
    const isFlagged = value !== undefined && support?.answers.includes(value);
    return support && isFlagged ? [{ topic: support.topic, categoryId }] : [];
  });
}

/** The topic that one answer in the category can raise, whatever its band. */
export function findAnswerTopic(items: Item[], categoryId: string): SupportTopic | undefined {
  return items.find((item) => item.support && item.categoryId === categoryId)?.support?.topic;
}

export function getBandFlags(pack: TestPack, scores: Score[]): SupportFlag[] {
  return scores.flatMap(({ categoryId, bandId }) => {
    const category = pack.categories.find(({ id }) => id === categoryId);
    const topic = category?.bands.find(({ id }) => id === bandId)?.support;
    return topic ? [{ topic, categoryId }] : [];
  });
}

/** The distinct topics of `flags`, most urgent first. */
export function getSupportTopics(flags: SupportFlag[]): SupportTopic[] {
  return SUPPORT_TOPICS.filter((topic) => flags.some((flag) => flag.topic === topic));
}

export function isCategoryFlagged(flags: SupportFlag[], categoryId: string): boolean {
  return flags.some((flag) => flag.categoryId === categoryId);
}
