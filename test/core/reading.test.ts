import { filterArticles, recommendArticles } from '@/core/reading';
import { getContent } from '@/test/support/packs';

const { articles } = getContent();

test('articles about one type come last', () => {
  const isAboutType = filterArticles(articles, {}).map(({ typeCodes }) => typeCodes.length > 0);
  expect(isAboutType.indexOf(true)).toBe(isAboutType.lastIndexOf(false) + 1);
});

test('someone without results gets no recommendation', () => {
  expect(recommendArticles(articles, [])).toEqual([]);
});

test('only the latest type is recommended', () => {
  const results = (['INFJ', 'ESTP'] as const).map((typeCode) => ({
    testId: 'type',
    areaId: 'personality' as const,
    typeCode,
  }));
  expect(recommendArticles(articles, results).flatMap(({ typeCodes }) => typeCodes)).toEqual(['INFJ']);
});

test('an article on a test that was taken leads the others of its area', () => {
  const [first] = recommendArticles(articles, [{ testId: 'anxiety', areaId: 'mental' }]);
  expect(first.relatedTestId).toBe('anxiety');
});
