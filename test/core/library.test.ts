import { filterTests, getAreaProgress, suggestNextTest } from '@/core/library';
import { getContent } from '@/test/support/packs';

const tests = getContent().packs.map(({ test }) => test);

test.each([
  ['ÁNXIETY', 'anxiety'],
  ['  five big ', 'big-five'],
  ['parent-child', 'parent-child'],
])('the query "%s" finds %s', (query, expectedId) => {
  expect(filterTests(tests, { query }).map(({ id }) => id)).toEqual([expectedId]);
});

test('a query and an area both apply', () => {
  expect(filterTests(tests, { query: 'style', areaId: 'social' }).map(({ id }) => id)).toEqual([
    'conflict-style',
    'humour-styles',
  ]);
});

test('a retake does not raise an area ratio', () => {
  const areas = getAreaProgress(tests, [{ testId: 'type' }, { testId: 'type' }]);
  expect(areas.find(({ areaId }) => areaId === 'personality')?.doneCount).toBe(1);
});

test('the first suggestion is the type test', () => {
  expect(suggestNextTest(tests, [])?.id).toBe('type');
});

test('the Big Five follows the type test', () => {
  expect(suggestNextTest(tests, [{ testId: 'type' }])?.id).toBe('big-five');
});

test('a free test is suggested before any premium one', () => {
  const results = tests
    .filter(({ id, isPremium }) => !isPremium && id !== 'burnout')
    .map(({ id }) => ({ testId: id }));
  expect(suggestNextTest(tests, results)?.id).toBe('burnout');
});
