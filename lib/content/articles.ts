import { articlePackSchema, type Article } from '@/core/schemas/content';
import type { ApiClient } from '@/lib/api/apiClient';
import { readCache, updateCache } from '@/lib/content/contentCache';

const ARTICLES_CACHE_NAME = 'articles';

export async function readStoredArticles(): Promise<Article[]> {
  return (await readCache<Article[]>(ARTICLES_CACHE_NAME)) ?? [];
}

export async function downloadArticles(api: ApiClient, storedArticles: Article[]): Promise<Article[]> {
  const { data } = await api({ method: 'GET', url: '/content/articles' });
  const { articles } = articlePackSchema.parse(data);
  return updateCache(ARTICLES_CACHE_NAME, articles, storedArticles);
}
