import { loadContent } from '@/content/build/loadContent';
import { createContentDirectory } from '@/test/content/contentDirectories';
import {
  createArticleText,
  createItems,
  createScale,
  createTest,
  type TestFixture,
} from '@/test/content/sourceFixtures';

function compilePack(overrides: Partial<TestFixture> = {}) {
  return loadContent(createContentDirectory([createTest(overrides)])).packs[0];
}

test('numbers the items and qualifies their scale with the test id', () => {
  expect(compilePack().items[1]).toEqual({
    id: 'sample.2',
    testId: 'sample',
    categoryId: 'sample.bold',
    text: 'Statement 1 on bold.',
    order: 2,
    reverse: false,
    scale: 'likert5',
  });
});

test('gives each answer label the value of its scale', () => {
  const { test: compiledTest } = compilePack({
    answers: { scale: 'binary', labels: ['No', 'Yes'] },
    scales: [createScale('calm', [0, 0.5])],
  });
  expect(compiledTest.answerOptions).toEqual([
    { value: 0, label: 'No' },
    { value: 1, label: 'Yes' },
  ]);
});

test('ends each band where the next starts, and the last at the maximum', () => {
  const { bands } = compilePack().categories[0];
  expect(bands.map(({ from, to }) => `${from}-${to}`)).toEqual(['1-2.5', '2.5-3.5', '3.5-5']);
});

test('gives a built scale the range of all its parts', () => {
  const total = { ...createScale('total', [6, 18]), parts: ['calm'], reversedParts: ['bold'] };
  const { categories } = compilePack({
    scoring: 'sum',
    scales: [total, createScale('calm', [3, 9]), createScale('bold', [3, 9])],
    items: createItems(['calm', 'bold']),
  });
  expect(categories[0]).toMatchObject({
    minScore: 6,
    maxScore: 30,
    parts: [
      { categoryId: 'sample.calm', reverse: false },
      { categoryId: 'sample.bold', reverse: true },
    ],
  });
});

test('compiles a band to an insight and an action with its goal', () => {
  expect(compilePack().shorts.slice(0, 2)).toMatchObject([
    { id: 'sample.calm.band-1.insight', kind: 'insight', band: 'calm band-1', bandId: 'band-1', order: 1 },
    {
      id: 'sample.calm.band-1.action',
      kind: 'action',
      goal: { title: 'Take a walk', category: 'body', targetPerWeek: 3 },
      order: 2,
    },
  ]);
});

test('orders packs by access, then area, then title', () => {
  const directory = createContentDirectory([
    createTest({ id: 'a', access: 'premium', area: 'career', title: 'Ambition' }),
    createTest({ id: 'b', access: 'premium', area: 'mental', title: 'Worry' }),
    createTest({ id: 'c', access: 'premium', area: 'mental', title: 'Sleep' }),
    createTest({ id: 'd', access: 'free', area: 'career' }),
    createTest({ id: 'e', access: 'starter', area: 'positive' }),
  ]);
  expect(loadContent(directory).packs.map((pack) => pack.test.id)).toEqual(['e', 'd', 'c', 'b', 'a']);
});

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
])('compiles an article with %s line endings', (_, lineEnding) => {
  const body = `${'word '.repeat(599)}\nend`;
  const text = createArticleText({ types: ['INFJ'] }, body).replaceAll('\n', lineEnding);
  const directory = createContentDirectory([createTest()], { 'articles/rest.md': text });
  expect(loadContent(directory).articles).toMatchObject([
    {
      id: 'rest',
      body,
      areaIds: ['social'],
      typeCodes: ['INFJ'],
      relatedTestId: 'sample',
      readingMinutes: 3,
      publishedAt: '2027-01-08T00:00:00.000Z',
    },
  ]);
});

test('throws on a structural problem, naming the file and field', () => {
  expect(() => compilePack({ lead: 'total' })).toThrow('sample.yaml: lead: No scale has the key total');
});

test('leaves editorial rules to the check command', () => {
  expect(compilePack({ icon: 'no-such-icon' }).test.icon).toBe('no-such-icon');
});
