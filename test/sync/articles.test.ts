import { PACK_FORMAT_VERSION, type Article } from '@/core/schemas/content';
import type { ApiClient } from '@/lib/api/apiClient';
import { downloadArticles, readStoredArticles } from '@/lib/content/articles';
import { getContent } from '@/test/support/packs';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => new (jest.requireActual('@/test/sync/MemoryStorage').MemoryStorage)(),
);

const [article] = getContent().articles;

function createArticleApi(articles: Article[]): ApiClient {
  return async () => ({ status: 200, data: { format: PACK_FORMAT_VERSION, articles }, serverTime: 1 });
}

beforeEach(() => downloadArticles(createArticleApi([article]), []));

test('unchanged articles keep their identity', async () => {
  const storedArticles = await readStoredArticles();
  expect(await downloadArticles(createArticleApi([article]), storedArticles)).toBe(storedArticles);
});

test('a changed article replaces the stored one', async () => {
  const changedArticle = { ...article, title: 'A new title' };
  await downloadArticles(createArticleApi([changedArticle]), await readStoredArticles());
  expect(await readStoredArticles()).toEqual([changedArticle]);
});
