import { loadContent } from '@/content/build/loadContent';
import { runCheck } from '@/content/tool/commands/check';
import { runImport } from '@/content/tool/commands/import';
import {
  captureProblems,
  checkFixtures,
  createContentDirectory,
  expectOneProblem,
  readCatalogueTest,
  writeCsv,
} from '@/test/content/contentDirectories';
import { createItems, createScale, createTest, generateText } from '@/test/content/sourceFixtures';

const OFFICIAL_FIELDS = {
  officialWording: true,
  evidence: {
    ...createTest().evidence,
    origin: 'The published questions, word for word.',
    licence: 'The questions are free to use. The Shorts are Tarn’s own.',
  },
};

/** Imports nine items of `wordCount` words over the catalogue's depression test, and checks the result. */
function checkImportedItems(wordCount: number) {
  const depressionTest = { ...readCatalogueTest('depression'), ...OFFICIAL_FIELDS };
  const contentDirectory = createContentDirectory([{ ...depressionTest, access: 'starter' }]);
  const itemTexts = depressionTest.items.map((_, index) => generateText(`item${index}`, wordCount));
  runImport(contentDirectory, 'depression', writeCsv(['text', ...itemTexts].join('\n')));
  return captureProblems(() => runCheck(contentDirectory));
}

test('an imported official item may have 40 words', () => {
  expect(checkImportedItems(40)).toEqual([]);
});

test('an official item may not have 41 words', () => {
  const items = [...createItems(['calm', 'bold']), { scale: 'calm', text: generateText('item', 41) }];
  expectOneProblem(checkFixtures([createTest({ ...OFFICIAL_FIELDS, items })]), 'has 41 words');
});

test('official items may be grouped by scale', () => {
  const items = [...createItems(['calm']), ...createItems(['bold'])];
  expect(checkFixtures([createTest({ ...OFFICIAL_FIELDS, items })])).toEqual([]);
});

test('official items may repeat those of another test', () => {
  const shortForm = createTest({
    id: 'short-form',
    access: 'free',
    ...OFFICIAL_FIELDS,
    scales: [createScale('warm')],
    items: createItems(['calm']).map((item) => ({ ...item, scale: 'warm' })),
  });
  expect(checkFixtures([createTest(), shortForm])).toEqual([]);
});

test('the pack of an official test says so', () => {
  const { packs } = loadContent(createContentDirectory([createTest(OFFICIAL_FIELDS)]));
  expect(packs[0].test.hasOfficialWording).toBe(true);
});

test('the pack of any other test omits the field, so its published revision stays valid', () => {
  const { packs } = loadContent(createContentDirectory([createTest()]));
  expect(JSON.stringify(packs[0])).not.toContain('hasOfficialWording');
});

test('the evidence of an official test may not call the questions ours', () => {
  const depressionTest = { ...readCatalogueTest('depression'), officialWording: true };
  expect(checkFixtures([{ ...depressionTest, access: 'starter' }])).toEqual([
    expect.stringContaining('"We wrote these questions"'),
    expect.stringContaining('"questions are Tarn’s own"'),
    expect.stringContaining('"our wording"'),
  ]);
});
