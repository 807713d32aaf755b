import { DEFAULT_CONTENT_DIRECTORY } from '@/content/build/sourceFiles';
import { runScore } from '@/content/tool/commands/score';
import {
  captureProblems,
  createContentDirectory,
  expectOneProblem,
  writeCsv,
  writeResponses,
} from '@/test/content/contentDirectories';
import { createScale, createTest } from '@/test/content/sourceFixtures';

const sampleDirectory = createContentDirectory([
  createTest({
    scales: [createScale('calm')],
    items: [
      { scale: 'calm', text: 'One.' },
      { scale: 'calm', text: 'Two.' },
      { scale: 'calm', text: 'Three.', reverse: true },
    ],
  }),
]);

// The answers 5, 4, 3 score (5 + 4 + (6 − 3)) / 3.
const EXPECTED_LINE =
  '{"scores":[{"categoryId":"sample.calm","raw":4,"pct":75,"band":"calm band-3"}],"support":false}';

function scoreSample(csv: string | Buffer) {
  return [...runScore(sampleDirectory, 'sample', writeCsv(csv))];
}

function scoreCatalogueTest(testId: string, values: number[]) {
  const [line] = runScore(DEFAULT_CONTENT_DIRECTORY, testId, writeResponses([values]));
  return JSON.parse(line);
}

test.each([
  ['commas', 'i1,i2,i3\n5,4,3\n'],
  ['semicolons and decimal commas', 'i1;i2;i3\n5,00;4,00;3,00'],
  ['tabs', 'i1\ti2\ti3\n5\t4\t3'],
  ['a byte-order mark', '\uFEFF"i1","i2","i3"\n5,4,3'],
  ['mixed line endings', 'i1,i2,i3\r\n\n5,4,3\r\n'],
  ['capitals and padding', ' I1 , I2 , I3 ,\n 5 , 4 , 3 ,'],
  ['empty rows', '\ni1,i2,i3\n,,\n\n5,4,3\n,,\n'],
  ['title rows', 'sep=;\nSurvey, spring 2027;;\n\ni1;i2;i3\n5;4;3'],
  ['numbered columns out of order', 'Q3,Q1,Q2\n3,5,4'],
  ['an id column', 'id,i1,i2,i3\n1,5,4,3'],
  ['an index column without a heading', ',i1,i2,i3\n1,5,4,3'],
  ['item numbers as headings', '1,2,3\n5,4,3'],
  ['item wording as headings', 'One,Two,Three\n5,4,3'],
])('scores a file with %s', (_, csv) => {
  expect(scoreSample(csv)).toEqual([EXPECTED_LINE]);
});

test.each([
  [
    'an answer off the scale',
    'Title\n\ni1,i2,i3\n5,6,3',
    'Row 4: the "i2" column holds "6". Enter one of 1, 2, 3, 4, 5',
  ],
  ['a fractional answer', 'i1,i2,i3\n5,4.5,3', 'Row 2: the "i2" column holds "4.5"'],
  ['a missing answer', 'i1,i2,i3\n5,4,3\n5,4', 'Row 3: the "i3" column is empty'],
  ['a missing column', 'id,i1,i2\n1,5,4', 'Row 1: the header has 2 answer columns, and sample has 3 items'],
  ['a surplus cell', `i1,i2,i3\n${'5,4,3\n'.repeat(30)}5,4,4,3`, 'Row 32: it has more cells'],
  ['no header', '5,4,3\n5,4,3', 'Row 1: it holds answers'],
  ['an unclosed quote', 'i1,i2,i3\n5,"4,3', 'Row 2: a quotation mark is not closed'],
  ['only a header', 'i1,i2,i3\n', 'nothing under the header'],
  ['no text', '', 'The file is empty'],
  ['another encoding', Buffer.from('é1,é2,é3\n5,4,3', 'latin1'), 'not UTF-8'],
])('refuses a file with %s', (_, csv, expectedText) => {
  expectOneProblem(
    captureProblems(() => scoreSample(csv)),
    expectedText,
  );
});

test('lists the tests when the id is unknown', () => {
  expectOneProblem(
    captureProblems(() => [...runScore(sampleDirectory, 'simple', 'any.csv')]),
    'Choose one of: sample',
  );
});

test('does not read an empty cell as the answer 0', () => {
  const file = writeCsv('i1,i2,i3,i4,i5,i6,i7\n1,1,1,,1,1,1');
  expectOneProblem(
    captureProblems(() => [...runScore(DEFAULT_CONTENT_DIRECTORY, 'anxiety', file)]),
    '"i4" column is empty',
  );
});

test('gives tied axes to the first pole and lists them as balanced', () => {
  expect(scoreCatalogueTest('type', Array(56).fill(3))).toMatchObject({
    typeCode: 'ESTJ',
    balanced: ['EI', 'SN', 'TF', 'JP'],
  });
});

test.each([
  ['anxiety', [3, 3, 3, 0, 0, 0, 0], false],
  ['anxiety', [3, 3, 3, 1, 0, 0, 0], true],
  ['depression', [3, 3, 3, 0, 0, 0, 0, 0, 0], false],
  ['depression', [3, 3, 3, 1, 0, 0, 0, 0, 0], true],
  ['depression', [0, 0, 0, 0, 0, 0, 0, 0, 1], true],
])('%s with the answers %j has support %s', (testId, values, expectedSupport) => {
  expect(scoreCatalogueTest(testId, values).support).toBe(expectedSupport);
});

test('gives the 35 published scales for the first 300 items of the inventory', () => {
  const { scores } = scoreCatalogueTest('inventory', Array(300).fill(3));
  const expectedScores = [...Array(5).fill(180), ...Array(30).fill(30)].map((raw) => ({
    raw,
    percentile: expect.any(Number),
  }));
  expect(scores).toMatchObject(expectedScores);
});
