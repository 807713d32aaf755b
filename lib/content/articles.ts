import { articlePackSchema, type Article } from '@/core/schemas/content';
import type { ApiClient } from '@/lib/api/apiClient';
import { readCache, writeCache } from '@/lib/content/contentCache';

const ARTICLES_CACHE_NAME = 'articles';

export async function readStoredArticles(): Promise<Article[]> {
  return (await readCache<Article[]>(ARTICLES_CACHE_NAME)) ?? [];
}

/** Returns `storedArticles` itself if the server's are the same, which spares a write and a render. */
export async function downloadArticles(api: ApiClient, storedArticles: Article[]): Promise<Article[]> {
  const { data } = await api({ method: 'GET', url: '/content/articles' });
  const { articles } = articlePackSchema.parse(data);
  if (JSON.stringify(articles) === JSON.stringify(storedArticles)) return storedArticles;
  await writeCache(ARTICLES_CACHE_NAME, articles);
  return articles;
}
