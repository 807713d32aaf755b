import type { Database } from 'better-sqlite3';

import type { Content } from '@/core/contentExport';
import type { Article, TestPack } from '@/core/schemas/content';
import { savePublishedBands } from '@/server/ai/publishedBands';
import { readContent } from '@/server/content/publishedContent';
import { describeRevisionConflict, findVersionConflict, isJsonEqual } from '@/server/content/revisionRules';
import { getStatement } from '@/server/database/statements';

export interface PublishReport {
  testIds: string[];
  articleIds: string[];
  /** One message for each skipped test or article: it differs from the published one, but has no higher revision. */
  warnings: string[];
}

/** Nothing was published. The message has one line for each test at fault. */
export class PublishError extends Error {}

interface Revision {
  id: string;
  revision: number;
}

/** Pairs each entry with its published counterpart, if it has one. */
interface Comparison<Entry> extends Revision {
  entry: Entry;
  publishedEntry?: Entry;
  publishedRevision: number;
}

function compareEntries<Entry>(
  entries: Entry[],
  publishedEntries: Entry[],
  getRevision: (entry: Entry) => Revision,
): Comparison<Entry>[] {
  return entries.map((entry) => {
    const { id, revision } = getRevision(entry);
    const publishedEntry = publishedEntries.find((candidate) => getRevision(candidate).id === id);
    const publishedRevision = publishedEntry ? getRevision(publishedEntry).revision : 0;
    return { id, revision, entry, publishedEntry, publishedRevision };
  });
}

function selectNewerEntries<Entry>(comparisons: Comparison<Entry>[]): Entry[] {
  return comparisons
    .filter(({ revision, publishedRevision }) => revision > publishedRevision)
    .map(({ entry }) => entry);
}

function describeSkippedEdits(kind: 'test' | 'article', comparisons: Comparison<object>[]): string[] {
  return comparisons
    .filter(({ revision, publishedRevision }) => revision <= publishedRevision)
    .filter(({ entry, publishedEntry }) => publishedEntry && !isJsonEqual(entry, publishedEntry))
    .map(
      ({ id, revision, publishedRevision }) =>
        `${kind} ${id}: ${describeRevisionConflict(revision, publishedRevision)}`,
    );
}

function assertNoVersionConflicts(comparisons: Comparison<TestPack>[]): void {
  const conflicts = comparisons.flatMap(
    ({ entry, publishedEntry }) => (publishedEntry && findVersionConflict(entry, publishedEntry)) ?? [],
  );
  if (conflicts.length > 0) throw new PublishError(['Nothing was published.', ...conflicts].join('\n'));
}

/** Tests that `packs` omits keep their indexes, and the others fill the rest in the order of `packs`. */
function saveCatalogueOrder(database: Database, packs: TestPack[], publishedPacks: TestPack[]): void {
  const ids = packs.map(({ test }) => test.id);
  const allIds = [...new Set([...publishedPacks.map(({ test }) => test.id), ...ids])];
  const indexes = allIds.flatMap((id, index) => (ids.includes(id) ? [index] : []));
  const upsertTest = getStatement(
    database,
    `INSERT INTO tests (id, catalogue_index) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET catalogue_index = excluded.catalogue_index`,
  );
  ids.forEach((id, index) => upsertTest.run(id, indexes[index]));
}

function savePack(database: Database, pack: TestPack): void {
  const { id, revision, version } = pack.test;
  getStatement(
    database,
    'INSERT INTO test_packs (test_id, revision, version, pack_json) VALUES (?, ?, ?, ?)',
  ).run(id, revision, version, JSON.stringify(pack));
  savePublishedBands(database, pack);
}

function saveArticle(database: Database, article: Article): void {
  getStatement(
    database,
    'INSERT OR REPLACE INTO articles (id, published_at, article_json) VALUES (?, ?, ?)',
  ).run(article.id, article.publishedAt, JSON.stringify(article));
}

function publishNewerRevisions(database: Database, content: Content): PublishReport {
  const published = readContent(database);
  const packComparisons = compareEntries(content.packs, published.packs, (pack) => pack.test);
  const articleComparisons = compareEntries(content.articles, published.articles, (article) => article);
  assertNoVersionConflicts(packComparisons);

  const packs = selectNewerEntries(packComparisons);
  const articles = selectNewerEntries(articleComparisons);
  saveCatalogueOrder(database, content.packs, published.packs);
  for (const pack of packs) savePack(database, pack);
  for (const article of articles) saveArticle(database, article);
  getStatement(database, 'UPDATE content_state SET generation = generation + 1').run();

  return {
    testIds: packs.map(({ test }) => test.id),
    articleIds: articles.map(({ id }) => id),
    warnings: [
      ...describeSkippedEdits('test', packComparisons),
      ...describeSkippedEdits('article', articleComparisons),
    ],
  };
}

/**
 * Publishes the tests and articles whose revision is higher than the published one, in one transaction.
 * Throws PublishError if a test's items or scoring changed under a published version.
 */
export function publishContent(database: Database, content: Content): PublishReport {
  return database.transaction(publishNewerRevisions).immediate(database, content);
}
