import { getPublishedItems } from '@/content/build/publishedForms';
import { checkFixtures, expectOneProblem, readCatalogueTest } from '@/test/content/contentDirectories';
import {
  createArticleText,
  createItems,
  createScale,
  createTest,
  generateText,
  type TestFixture,
} from '@/test/content/sourceFixtures';

function createTestWithBand(fields: object, overrides: Partial<TestFixture> = {}) {
  const source = createTest(overrides);
  Object.assign(source.scales[0].bands[0], fields);
  return source;
}

function createTestWithInsight(body: string) {
  return createTestWithBand({ insight: { title: 'A title', body } });
}

function createTestWithEvidence(fields: object) {
  return createTest({ evidence: { ...createTest().evidence, ...fields } });
}

function createTestWithItemText(text: string) {
  return createTest({ items: [...createItems(['calm', 'bold']), { scale: 'calm', text }] });
}

function createTestWithSharedWords(words: string, shortCount: number) {
  const source = createTest();
  for (const { insight } of source.scales.flatMap(({ bands }) => bands).slice(0, shortCount))
    insight.body += ` ${words}`;
  return source;
}

function checkArticle(text: string) {
  return checkFixtures([createTest()], { 'articles/rest.md': text });
}

test.each<[string, TestFixture, string]>([
  ['a long purpose', createTest({ purpose: 'x'.repeat(141) }), 'Shorten it to 140'],
  ['a long model line', createTestWithEvidence({ model: 'x'.repeat(71) }), 'Shorten it to 70'],
  ['a long label', createTestWithBand({ label: 'x'.repeat(33) }), 'Shorten it to 32'],
  ['a two-sentence meaning', createTestWithBand({ meaning: 'You rest. You recover.' }), 'one sentence'],
  ['a 20-word item', createTestWithItemText(generateText('item', 20)), 'has 20 words'],
  ['a 24-word Short', createTestWithInsight(generateText('short', 24)), 'Lengthen it to at least 25'],
  ['a 71-word Short', createTestWithInsight(generateText('short', 71)), 'Shorten it to 70'],
  [
    'an item repeated in other case and punctuation',
    createTestWithItemText('statement 1, on CALM'),
    'already in',
  ],
  [
    'a copy of a published item',
    createTestWithItemText(getPublishedItems({ form: 'ipip-neo-300' })[0].text),
    'wording of a published item',
  ],
  ['a repeated Short', createTestWithInsight(createScale('bold').bands[0].insight.body), 'repeats "A title"'],
  ['a repeated motif', createTestWithBand({ motifs: ['tree', 'tree'] }), 'named twice'],
  ['an icon of an earlier Ionicons release', createTest({ icon: 'md-compass' }), 'no icon called'],
  ['a dishonest time', createTest({ minutes: 10 }), 'Write "minutes: 1"'],
  ['a version above the revision', createTest({ version: 2 }), 'Raise it to at least 2'],
  [
    'a two-item scale',
    createTest({ scales: [createScale('calm')], items: createItems(['calm'], 2) }),
    'has only 2 items',
  ],
  [
    'three items of a scale in a row',
    createTest({ items: [...createItems(['bold', 'calm']), ...createItems(['calm'], 5).slice(3)] }),
    'third "calm" item in a row',
  ],
  [
    'a section after the last item',
    createTest({ sections: [{ firstItem: 7, title: 'Pause', message: 'Rest.' }] }),
    'from 2 to 6',
  ],
  [
    'a band between two reachable means',
    createTest({ scales: [createScale('calm', [1, 2.1, 2.3])] }),
    'in the band "calm band-2"',
  ],
  [
    'a band above the maximum',
    createTest({ scales: [createScale('calm', [1, 5.5])] }),
    'in the band "calm band-2"',
  ],
  [
    'the validated level for our own items',
    createTestWithEvidence({ level: 'validated' }),
    'Only published scales with norms',
  ],
  [
    'the word "validated" for our own items',
    createTest({ purpose: 'A validated test of calm.' }),
    'claims more than is known',
  ],
  [
    'a typed-in reliability',
    createTestWithEvidence({ reliability: 'It reaches .91.' }),
    '".91" is a typed-in statistic',
  ],
  [
    'a typed-in accuracy',
    createTestWithEvidence({ limits: ['It detects 88% of cases.'] }),
    '"88%" is a typed-in statistic',
  ],
  [
    'figures in a test for reflection',
    createTestWithEvidence({ level: 'reflection', original: 'Alpha .80.' }),
    'shows no figures',
  ],
  [
    'a comparison without a sample',
    createTestWithBand({ meaning: 'You are calmer than most people.' }),
    'no comparison sample',
  ],
  [
    'a severity word in a mental test',
    createTestWithBand({ label: 'Severe worry' }, { area: 'mental' }),
    'clinical grade',
  ],
  ['a questionnaire’s name in the title', createTest({ title: 'PHQ-9 check' }), 'Use a plain title'],
  ['a catalogue without a starter', createTest({ access: 'free' }), 'has 0 starter tests'],
])('refuses %s', (_, source, expectedText) => {
  expectOneProblem(checkFixtures([source]), expectedText);
});

test.each<[string, TestFixture]>([
  ['a 19-word item', createTestWithItemText(generateText('item', 19))],
  ['a 25-word Short', createTestWithInsight(generateText('short', 25))],
  ['a 70-word Short', createTestWithInsight(generateText('short', 70))],
  ['seven words shared by three Shorts', createTestWithSharedWords('one small step is enough for today', 3)],
  ['six words shared by four Shorts', createTestWithSharedWords('one small step is enough today', 4)],
  [
    'a figure given as the original’s',
    createTestWithEvidence({ original: 'The original has an alpha of .91.' }),
  ],
  [
    'a denial of validation',
    createTestWithEvidence({ limits: ['These questions have not been validated.'] }),
  ],
])('accepts %s', (_, source) => {
  expect(checkFixtures([source])).toEqual([]);
});

test('reports each of four Shorts that share seven words', () => {
  const problems = checkFixtures([createTestWithSharedWords('One small step is enough for today.', 4)]);
  expect(problems).toEqual(
    Array(4).fill(expect.stringContaining('"one small step is enough for today" appear in 4 Shorts')),
  );
});

test('refuses published items with other answer labels', () => {
  const source = { ...readCatalogueTest('big-five'), answers: createTest().answers };
  expect(checkFixtures([source])).toContainEqual(
    expect.stringContaining('only with their published options'),
  );
});

describe('across tests', () => {
  const otherTest: Partial<TestFixture> = { id: 'other', access: 'free', scales: [createScale('warm')] };

  test('refuses a label that another scale of the area uses', () => {
    const source = createTestWithBand({ label: 'Warm band-1' });
    expectOneProblem(checkFixtures([source, createTest(otherTest)]), 'already means something else');
  });

  test('accepts the same label in another area', () => {
    const source = createTestWithBand({ label: 'warm band-1' }, { area: 'career' });
    expect(checkFixtures([source, createTest(otherTest)])).toEqual([]);
  });

  test('refuses an area without a free test', () => {
    const problems = checkFixtures([createTest(), createTest({ ...otherTest, access: 'premium' })]);
    expectOneProblem(problems, 'The social area has 0 free tests');
  });

  test('reports both of two starters', () => {
    const problems = checkFixtures([createTest(), createTest({ ...otherTest, access: 'starter' })]);
    expect(problems).toEqual(Array(2).fill(expect.stringContaining('has 2 starter tests')));
  });
});

describe('an article', () => {
  const body = generateText('article', 600);

  test.each([499, 901])('cannot have %i words', (wordCount) => {
    expectOneProblem(
      checkArticle(createArticleText({}, generateText('article', wordCount))),
      `has ${wordCount} words`,
    );
  });

  test('needs a related test that exists', () => {
    expectOneProblem(checkArticle(createArticleText({ test: 'missing' })), 'no test called "missing"');
  });

  test.each([
    '[a study](http://example.org)',
    '[a page](/settings)',
    '[1]: ftp://example.org',
    '<mailto:someone@example.org>',
    'See http://example.org',
  ])('cannot hold the link %s', (link) => {
    const text = createArticleText({}, `${body}\n\n${link}`);
    expectOneProblem(checkArticle(text), `rest.md:${text.trim().split('\n').length}: The app will not open`);
  });

  test('can hold an https link', () => {
    expect(checkArticle(createArticleText({}, `${body} [a study](https://example.org)`))).toEqual([]);
  });
});
