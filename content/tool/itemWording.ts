import type { ItemSource } from '@/content/build/sourceSchemas';
import { normalizeText } from '@/content/build/words';

/** Equal for items that differ only in case, punctuation or the order of a pair's statements. */
export function getItemWording({ text, pair = [] }: Pick<ItemSource, 'text' | 'pair'>): string {
  return normalizeText([text, ...pair.map((statement) => statement.text).sort()].join(' '));
}
