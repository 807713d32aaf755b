import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Article } from '@/core/schemas/content';
import { getApiErrorCode } from '@/lib/api/ApiError';
import { downloadArticles, readStoredArticles } from '@/lib/content/articles';
import { queryClient } from '@/lib/queryClient';
import { getApi } from '@/store/api';

const ARTICLES_STALE_MS = 15 * 60_000;
const NO_ARTICLES: Article[] = [];

const storedArticlesQuery = queryOptions({
  queryKey: ['articles', 'stored'],
  queryFn: readStoredArticles,
  staleTime: Infinity,
});

export interface ArticleLibrary {
  articles: Article[];
  /** Explains an empty `articles`. */
  status: 'loading' | 'offline' | 'unavailable';
  retry: () => void;
}

/** The stored articles at once, replaced by the server's when they arrive. */
export function useArticles(): ArticleLibrary {
  const stored = useQuery(storedArticlesQuery);
  const downloaded = useQuery({
    queryKey: ['articles', 'downloaded'],
    queryFn: async () => downloadArticles(getApi(), await queryClient.fetchQuery(storedArticlesQuery)),
    staleTime: ARTICLES_STALE_MS,
  });
  const failure = getApiErrorCode(downloaded.error) === 'offline' ? 'offline' : 'unavailable';

  return {
    articles: downloaded.data ?? stored.data ?? NO_ARTICLES,
    status: stored.isFetching || downloaded.isFetching ? 'loading' : failure,
    retry: () => void downloaded.refetch(),
  };
}
