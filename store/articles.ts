import { useQuery } from '@tanstack/react-query';

import type { Article } from '@/core/schemas/content';
import { getApiErrorCode } from '@/lib/api/ApiError';
import { downloadArticles, readStoredArticles } from '@/lib/content/articles';
import { getApi } from '@/store/api';

const ARTICLES_STALE_MS = 15 * 60_000;
const NO_ARTICLES: Article[] = [];

export interface ArticleLibrary {
  articles: Article[];
  /** Explains an empty `articles`. */
  status: 'loading' | 'offline' | 'unavailable';
  retry: () => void;
}

/** The stored articles at once, replaced by the server's when they arrive. */
export function useArticles(): ArticleLibrary {
  const stored = useQuery({
    queryKey: ['articles', 'stored'],
    queryFn: readStoredArticles,
    staleTime: Infinity,
  });
  const downloaded = useQuery({
    queryKey: ['articles', 'downloaded'],
    queryFn: () => downloadArticles(getApi()),
    staleTime: ARTICLES_STALE_MS,
  });
  const failure = getApiErrorCode(downloaded.error) === 'offline' ? 'offline' : 'unavailable';

  return {
    articles: downloaded.data ?? stored.data ?? NO_ARTICLES,
    status: stored.isFetching || downloaded.isFetching ? 'loading' : failure,
    retry: () => void downloaded.refetch(),
  };
}
