import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ContentError } from '@/content/build/problems';
import { DEFAULT_CONTENT_DIRECTORY, getSourceFile, readTestSource } from '@/content/build/sourceFiles';
import { runCheck } from '@/content/tool/commands/check';
import { formatProblems } from '@/content/tool/formatProblems';
import { type TestFixture, writeContentDirectory } from '@/test/content/sourceFixtures';

const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'tarn-content-test-'));

afterAll(() => rmSync(scratchDirectory, { recursive: true }));

export function createContentDirectory(tests: TestFixture[], otherFiles: Record<string, string> = {}) {
  return writeContentDirectory(scratchDirectory, tests, otherFiles);
}

export function readCatalogueTest(testId: string) {
  return readTestSource(getSourceFile(DEFAULT_CONTENT_DIRECTORY, 'tests', testId)).value;
}

export function readTestText(contentDirectory: string, testId = 'sample') {
  return readFileSync(getSourceFile(contentDirectory, 'tests', testId), 'utf8');
}

export function writeCsv(contents: string | Buffer) {
  const file = path.join(mkdtempSync(path.join(scratchDirectory, 'csv-')), 'sheet.csv');
  writeFileSync(file, contents);
  return file;
}

export function writeResponses(rows: number[][]) {
  const header = rows[0].map((_, index) => `i${index + 1}`);
  return writeCsv([header, ...rows].map((cells) => cells.join(',')).join('\n'));
}

/** The problems that the tool would print for `action`, each starting with its file's base name. */
export function captureProblems(action: () => unknown) {
  try {
    action();
    return [];
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    const lines = formatProblems(error.problems);
    return lines.slice(0, lines.indexOf('')).map((line) => line.replace(/^[^:]*\//, ''));
  }
}

export function checkFixtures(tests: TestFixture[], otherFiles: Record<string, string> = {}) {
  return captureProblems(() => runCheck(createContentDirectory(tests, otherFiles)));
}

export function expectOneProblem(problems: string[], expectedText: string) {
  expect(problems).toEqual([expect.stringContaining(expectedText)]);
}
