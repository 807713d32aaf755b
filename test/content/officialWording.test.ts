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

/** Imports nine items of `wordCount` words over the catalogue's depression test, and checks the result. */
function checkImportedItems(wordCount: number) {
  const depressionTest = { ...readCatalogueTest('depression'), officialWording: true };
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
  expectOneProblem(checkFixtures([createTest({ officialWording: true, items })]), 'has 41 words');
});

test('official items may be grouped by scale', () => {
  const items = [...createItems(['calm']), ...createItems(['bold'])];
  expect(checkFixtures([createTest({ officialWording: true, items })])).toEqual([]);
});

test('official items may repeat those of another test', () => {
  const shortForm = createTest({
    id: 'short-form',
    access: 'free',
    officialWording: true,
    scales: [createScale('warm')],
    items: createItems(['calm']).map((item) => ({ ...item, scale: 'warm' })),
  });
  expect(checkFixtures([createTest(), shortForm])).toEqual([]);
});
