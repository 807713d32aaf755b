import type { ArticleSource } from '@/content/build/sourceSchemas';
import { countWords } from '@/content/build/words';
import type { Article } from '@/core/schemas/content';

const WORDS_PER_MINUTE = 200;

export function compileArticle(source: ArticleSource): Article {
  return {
    id: source.id,
    title: source.title,
    summary: source.summary,
    body: source.body,
    areaIds: source.areas,
    typeCodes: source.types,
    relatedTestId: source.test,
    motifs: source.motifs,
    readingMinutes: Math.max(1, Math.round(countWords(source.body) / WORDS_PER_MINUTE)),
    publishedAt: new Date(source.published).toISOString(),
    revision: source.revision,
  };
}
