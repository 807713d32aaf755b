import { runCheck } from '@/content/tool/commands/check';
import {
  checkFixtures,
  createContentDirectory,
  expectOneProblem,
  readCatalogueTest,
} from '@/test/content/contentDirectories';
import {
  createArticleText,
  createItems,
  createScale,
  createTest,
  formatYaml,
  type TestFixture,
} from '@/test/content/sourceFixtures';

function findLineNumber(text: string, fragment: string) {
  return text.split('\n').findIndex((line) => line.includes(fragment)) + 1;
}

function createTestWithItem(item: object) {
  return createTest({
    items: [...createItems(['calm', 'bold']), { scale: 'calm', text: 'One more.', ...item }],
  });
}

function createTestWithTotal(parts: string[]) {
  return createTest({
    scales: [{ ...createScale('total'), parts }, createScale('calm')],
    items: createItems(['calm']),
  });
}

describe('reporting', () => {
  test('counts valid content', () => {
    const directory = createContentDirectory([createTest()], { 'articles/rest.md': createArticleText() });
    expect(runCheck(directory)).toEqual(['No problems in 1 test, 2 scales, 6 items, 12 Shorts, 1 article.']);
  });

  test('names the line of a misspelt field', () => {
    const source = createTestWithItem({ revers: true });
    expectOneProblem(
      checkFixtures([source]),
      `sample.yaml:${findLineNumber(formatYaml(source), 'revers')}: "revers" is not a field`,
    );
  });

  test('names the line of the entry that lacks a field', () => {
    const text = formatYaml(createTest()).replace('    name: Name of bold\n', '');
    expectOneProblem(
      checkFixtures([], { 'tests/sample.yaml': text }),
      `sample.yaml:${findLineNumber(text, 'key: bold')}: "name" is missing`,
    );
  });

  test('names the line of an article field', () => {
    const text = createArticleText({ published: '8/1/2027' });
    expectOneProblem(
      checkFixtures([createTest()], { 'articles/rest.md': text }),
      `rest.md:${findLineNumber(text, 'published')}: "published" must be a date`,
    );
  });

  test('lists the choices for an invalid value', () => {
    const text = formatYaml({ ...createTest(), access: 'paid' });
    expectOneProblem(
      checkFixtures([], { 'tests/sample.yaml': text }),
      '"access" cannot be "paid". Choose one of: starter, free, premium.',
    );
  });

  test('reports other files despite a syntax error in one', () => {
    const problems = checkFixtures([createTest({ icon: 'kompass' })], {
      'tests/broken.yaml': 'id: broken\n\ttitle: x\n',
    });
    expect(problems).toEqual([
      expect.stringContaining('broken.yaml:2: The file cannot be read'),
      expect.stringContaining('no icon called "kompass"'),
    ]);
  });

  test('reports no consequences of an unreadable test', () => {
    const problems = checkFixtures([createTest({ id: 'other', access: 'free' })], {
      'tests/sample.yaml': '',
      'articles/rest.md': createArticleText(),
    });
    expectOneProblem(problems, 'sample.yaml:1:');
  });

  test('reports a file that would be skipped for its extension', () => {
    expectOneProblem(checkFixtures([createTest()], { 'tests/new.yml': '' }), 'new.yml: Only .yaml files');
  });
});

test.each<[string, TestFixture, string]>([
  ['too few labels', createTest({ answers: { scale: 'likert5', labels: ['No', 'Yes'] } }), 'takes 5 labels'],
  ['an item of an unknown scale', createTestWithItem({ scale: 'clam' }), 'use one of: calm, bold'],
  [
    'a support flag on an impossible answer',
    createTestWithItem({ support: { topic: 'distress', answers: [0] } }),
    'Choose from: 1, 2, 3, 4, 5',
  ],
  ['a pole outside a type test', createTestWithItem({ pole: 'E' }), 'only in a test with "scoring: type4"'],
  ['a scale without items', createTest({ items: createItems(['calm']) }), 'No item counts towards "bold"'],
  [
    'a repeated scale key',
    createTest({
      scales: [createScale('calm'), { ...createScale('bold'), key: 'calm' }],
      items: createItems(['calm']),
    }),
    'Another scale has the key',
  ],
  ['an unknown part', createTestWithTotal(['calm', 'bold']), 'no scale called bold'],
  ['a scale built from itself', createTestWithTotal(['calm', 'total']), 'more than once'],
  ['a gap below the first band', createTest({ scales: [createScale('calm', [2, 3])] }), 'Write "from: 1"'],
  [
    'overlapping bands',
    createTest({ scales: [createScale('calm', [1, 3, 3])] }),
    'start higher than the last',
  ],
  [
    'more items than one request can hold',
    createTest({ items: createItems(['calm', 'bold'], 251) }),
    'has 502 items',
  ],
])('refuses %s', (_, source, expectedText) => {
  expectOneProblem(checkFixtures([source]), expectedText);
});

test('refuses an id that differs from the file name', () => {
  expectOneProblem(checkFixtures([], { 'tests/copy.yaml': formatYaml(createTest()) }), 'Change it to copy');
});

describe('a type test', () => {
  let source: ReturnType<typeof readCatalogueTest>;

  beforeEach(() => {
    source = readCatalogueTest('type');
  });

  test('needs its axes in code order', () => {
    source.scales.reverse();
    expectOneProblem(checkFixtures([source]), 'EI, SN, TF, JP, in that order');
  });

  test('needs all 16 portraits', () => {
    source.types = source.types.filter(({ code }) => code !== 'INFJ');
    expectOneProblem(checkFixtures([source]), 'INFJ has 0 portraits');
  });

  test('has no reversed items', () => {
    source.items[0].reverse = true;
    expectOneProblem(checkFixtures([source]), 'never reversed');
  });

  test('has no item with the pole of another axis', () => {
    source.items.push({ scale: 'EI', pole: 'T', text: 'One more.', reverse: false });
    expectOneProblem(checkFixtures([source]), '"pole" to E or I');
  });

  test('has the same number of items for both poles', () => {
    source.items.push({ scale: 'EI', pole: 'E', text: 'One more.', reverse: false });
    source.scales[0].bands[0].from += 1;
    expectOneProblem(checkFixtures([source]), 'E has 8 items and I has 7');
  });

  test('calls only a tie balanced', () => {
    source.scales[0].bands[3].from = -1;
    expectOneProblem(checkFixtures([source]), 'Only an exact tie is balanced');
  });
});
