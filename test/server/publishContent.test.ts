import type { Database } from 'better-sqlite3';

import type { TestPack } from '@/core/schemas/content';
import { publishContent } from '@/server/content/publishContent';
import { findPackVersion, getPublishedContent } from '@/server/content/publishedContent';
import { openDatabase } from '@/server/database/openDatabase';
import { CONTENT, createArticle, createPack } from '@/test/server/support/contentFixtures';

const EMPTY_REPORT = { testIds: [], articleIds: [], warnings: [] };

let database: Database;
beforeEach(() => {
  database = openDatabase(':memory:');
  publishContent(database, CONTENT);
});
afterEach(() => database.close());

const publishPacks = (...packs: TestPack[]) => publishContent(database, { packs, articles: [] });
const listTestIds = () => getPublishedContent(database).packs.map(({ test }) => test.id);

test('unchanged content publishes nothing', () => {
  expect(publishContent(database, CONTENT)).toEqual(EMPTY_REPORT);
});

test('higher revisions and new entries are published and reported', () => {
  const report = publishContent(database, {
    packs: [CONTENT.packs[0], createPack('free', { revision: 2 }), createPack('new')],
    articles: [createArticle('first-article', { revision: 2 })],
  });
  expect(report).toEqual({ testIds: ['free', 'new'], articleIds: ['first-article'], warnings: [] });
});

test('a lower revision is skipped with a warning', () => {
  publishContent(database, {
    packs: [createPack('free', { revision: 2, version: 2, itemCount: 4 })],
    articles: [createArticle('first-article', { revision: 4 })],
  });
  expect(publishContent(database, CONTENT)).toEqual({
    ...EMPTY_REPORT,
    warnings: [
      'test free: revision 1 is below the published revision 2. Use the newer file, or set revision to 3 to replace it.',
      'article first-article: revision 1 is below the published revision 4. Use the newer file, or set revision to 5 to replace it.',
    ],
  });
});

test('an edit under the published revision is skipped with a warning', () => {
  const report = publishContent(database, {
    packs: [createPack('free', { title: 'Edited' })],
    articles: [createArticle('first-article', { body: 'Edited' })],
  });
  expect(report).toEqual({
    ...EMPTY_REPORT,
    warnings: [
      'test free: content changed, but revision 1 is already published. Set revision to 2.',
      'article first-article: content changed, but revision 1 is already published. Set revision to 2.',
    ],
  });
});

describe('versions', () => {
  test.each<[string, (pack: TestPack) => void]>([
    ["an item's text", (pack) => (pack.items[0].text = 'Edited')],
    ["an item's direction", (pack) => (pack.items[0].reverse = true)],
    ['the item count', (pack) => pack.items.pop()],
    ['an answer label', (pack) => (pack.test.answerOptions[0].label = 'Edited')],
    ['the scoring method', (pack) => (pack.test.scoringMethod = 'mean')],
    ["a band's edge", (pack) => (pack.categories[0].bands[1].from = 10)],
  ])('a change to %s is refused under the published version', (_name, editPack) => {
    const pack = createPack('free', { revision: 2 });
    editPack(pack);
    expect(() => publishPacks(pack)).toThrow(
      'test free: items or scoring changed, but version 1 is already published',
    );
  });

  test('a new band label or Short needs no new version', () => {
    const pack = createPack('free', { revision: 2 });
    pack.categories[0].bands[0].label = 'Edited';
    pack.shorts[0].body = 'Edited';
    expect(publishPacks(pack).testIds).toEqual(['free']);
  });

  test.each([
    ['the same', 3, 2],
    ['changed', 4, 3],
  ])(
    'a lower version with %s items is refused with the version to set',
    (_name, itemCount, expectedVersion) => {
      publishPacks(createPack('free', { revision: 2, version: 2, itemCount: 3 }));
      expect(() => publishPacks(createPack('free', { revision: 3, itemCount }))).toThrow(
        `below the published version 2. Set version to ${expectedVersion}.`,
      );
    },
  );

  test('a refusal publishes none of the other packs', () => {
    expect(() => publishPacks(createPack('new'), createPack('free', { itemCount: 4 }))).toThrow();
    expect(listTestIds()).not.toContain('new');
  });

  test('an earlier version is kept', () => {
    publishPacks(createPack('free', { revision: 2, version: 2, itemCount: 4 }));
    expect(findPackVersion(database, 'free', 1)).toEqual(createPack('free'));
  });
});

describe('catalogue order', () => {
  test('a new test takes its index from the content', () => {
    publishPacks(CONTENT.packs[0], createPack('new'), ...CONTENT.packs.slice(1));
    expect(listTestIds()).toEqual(['starter', 'new', 'premium', 'free']);
  });

  test('publishing one test leaves the order unchanged', () => {
    publishPacks(createPack('free', { revision: 2 }));
    expect(listTestIds()).toEqual(['starter', 'premium', 'free']);
  });
});
