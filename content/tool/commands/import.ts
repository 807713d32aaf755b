import { existsSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { readTextFile } from '@/content/build/readTextFile';
import { assertValidId, getSourceFile } from '@/content/build/sourceFiles';
import { formatCount, formatFileName } from '@/content/tool/formatting';
import { createSkeleton } from '@/content/tool/import/createSkeleton';
import { incrementVersions, replaceItems } from '@/content/tool/import/editTestText';
import { mergeItems } from '@/content/tool/import/mergeItems';
import { type ItemSheet, readItemSheet } from '@/content/tool/import/readItemSheet';
import { parseTestDraft } from '@/content/tool/import/testDraft';
import { writeTextFile } from '@/content/tool/writeTextFile';

function createTest(file: string, testId: string, sheet: ItemSheet): string[] {
  const skeleton = createSkeleton(testId, sheet);
  writeTextFile(file, replaceItems(skeleton, mergeItems(sheet, parseTestDraft(file, skeleton))));
  return [
    `Created ${formatFileName(file)} with ${formatCount(sheet.rows.length, 'item')}.`,
    'Fill in every empty "" in it. To list them, run: npm run content -- check',
  ];
}

function updateTest(file: string, sheet: ItemSheet): string[] {
  const text = readTextFile(file);
  const draft = parseTestDraft(file, text);
  const mergedItems = mergeItems(sheet, draft);
  const items = mergedItems.map(({ item }) => item);
  if (isDeepStrictEqual(items, draft.value.items))
    return [`${formatFileName(file)} already has these items.`];

  const updatedText = incrementVersions(replaceItems(text, mergedItems));
  const { version, revision } = parseTestDraft(file, updatedText).value;
  writeTextFile(file, updatedText);
  return [
    `Updated ${formatFileName(file)}: ${formatCount(items.length, 'item')}, version ${version}, revision ${revision}.`,
    ...items.flatMap(({ support, text: itemText }, index) =>
      support ? [`Item ${index + 1} keeps the ${support.topic} support flag: "${itemText}"`] : [],
    ),
  ];
}

export function runImport(contentDirectory: string, testId: string, sheetFile: string): string[] {
  const file = getSourceFile(contentDirectory, 'tests', testId);
  assertValidId(file, testId);
  const sheet = readItemSheet(sheetFile);
  return [
    ...(existsSync(file) ? updateTest(file, sheet) : createTest(file, testId, sheet)),
    ...sheet.ignoredHeadings.map((heading) => `Ignored the "${heading}" column.`),
  ];
}
