import type { AreaId } from '@/core/areas';
import { getCompletedTestIds } from '@/core/library';
import type { Article } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import type { TypeCode } from '@/core/typeCodes';

const MAX_RECOMMENDATION_COUNT = 3;

export interface ArticleFilter {
  areaId?: AreaId;
  typeCode?: TypeCode;
}

type ResultSubject = Pick<Result, 'testId' | 'areaId' | 'typeCode'>;

/** Articles for everyone come before those about one type; within each, the newest is first. */
export function filterArticles(articles: Article[], { areaId, typeCode }: ArticleFilter): Article[] {
  return articles
    .filter(({ areaIds }) => !areaId || areaIds.includes(areaId))
    .filter(({ typeCodes }) => !typeCode || typeCodes.includes(typeCode))
    .sort(
      (a, b) =>
        Math.sign(a.typeCodes.length) - Math.sign(b.typeCodes.length) ||
        Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
    );
}

/** The person's own type, then tests they have taken, then areas they have explored. `results` is newest first. */
export function recommendArticles(articles: Article[], results: ResultSubject[]): Article[] {
  const typeCode = results.find((result) => result.typeCode)?.typeCode;
  const generalArticles = articles.filter(({ typeCodes }) => typeCodes.length === 0);
  const exploredAreaIds = new Set(results.map(({ areaId }) => areaId));
  const recommendations = new Set([
    ...(typeCode ? filterArticles(articles, { typeCode }) : []),
    ...[...getCompletedTestIds(results)].flatMap((testId) =>
      generalArticles.filter(({ relatedTestId }) => relatedTestId === testId),
    ),
    ...[...exploredAreaIds].flatMap((areaId) => filterArticles(generalArticles, { areaId })),
  ]);
  return [...recommendations].slice(0, MAX_RECOMMENDATION_COUNT);
}
