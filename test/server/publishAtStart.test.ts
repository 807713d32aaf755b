import type { Database } from 'better-sqlite3';

import { runImport } from '@/content/tool/commands/import';
import { publishAtStart } from '@/server/content/publishAtStart';
import { getPublishedContent } from '@/server/content/publishedContent';
import { openDatabase } from '@/server/database/openDatabase';
import { createLogger } from '@/server/logger';
import { createContentDirectory, writeCsv } from '@/test/content/contentDirectories';
import { createArticleText, createItems, createTest } from '@/test/content/sourceFixtures';

const UNKNOWN_ICON = 'kompass';

let database: Database;
beforeEach(() => {
  database = openDatabase(':memory:');
});
afterEach(() => database.close());

/** Returns the lines logged at the error level. */
function publishDirectory(contentDirectory: string) {
  const errorLines: string[] = [];
  publishAtStart(
    database,
    createLogger('error', { write: (line) => errorLines.push(line) }),
    contentDirectory,
  );
  return errorLines;
}

function createDirectoryWithSkeleton() {
  const contentDirectory = createContentDirectory([createTest({ revision: 2 })]);
  runImport(contentDirectory, 'unfinished', writeCsv('text\nI rest.'));
  return contentDirectory;
}

describe('with stored content', () => {
  beforeEach(() => void publishDirectory(createContentDirectory([createTest()])));

  test('a valid newer revision is published', () => {
    publishDirectory(createContentDirectory([createTest({ revision: 2 })]));
    expect(getPublishedContent(database).packs).toMatchObject([{ test: { revision: 2 } }]);
  });

  test.each([
    ['an unfinished import', createDirectoryWithSkeleton, 'unfinished.yaml'],
    [
      'a test that breaks an editorial rule',
      () => createContentDirectory([createTest({ icon: UNKNOWN_ICON, revision: 2 })]),
      'no icon called',
    ],
    [
      'an article that breaks an editorial rule',
      () =>
        createContentDirectory([createTest()], { 'articles/rest.md': createArticleText({}, 'Too short.') }),
      'has 2 words',
    ],
    [
      'a version conflict',
      () => createContentDirectory([createTest({ items: createItems(['calm', 'bold'], 4), revision: 2 })]),
      'items or scoring changed',
    ],
  ])('%s is logged, and the stored content is kept', (_name, createDirectory, expectedText) => {
    expect(publishDirectory(createDirectory())).toEqual([expect.stringContaining(expectedText)]);
    expect(getPublishedContent(database)).toMatchObject({ packs: [{ test: { revision: 1 } }], articles: [] });
  });

  test('the editorial rules do not run when nothing is newer', () => {
    expect(publishDirectory(createContentDirectory([createTest({ icon: UNKNOWN_ICON })]))).toEqual([]);
  });
});

test('a content error is thrown when there is no stored content to serve', () => {
  expect(() => publishDirectory(createDirectoryWithSkeleton())).toThrow('unfinished.yaml');
});
