import type { Database } from 'better-sqlite3';

import type { Content } from '@/core/contentExport';
import type { Article, TestPack } from '@/core/schemas/content';
import { getStatement } from '@/server/database/statements';

interface JsonRow {
  json: string;
}

export interface PublishedContent extends Content {
  /** Rises with each publish. */
  generation: number;
}

interface ContentCache {
  content: PublishedContent;
  packsByVersion: Map<string, TestPack>;
}

const caches = new WeakMap<Database, ContentCache>();

/** The latest revisions, uncached: packs in catalogue order and articles newest first. */
export function readContent(database: Database): Content {
  const packRows = getStatement<JsonRow>(
    database,
    `SELECT (SELECT pack_json FROM test_packs WHERE test_id = tests.id ORDER BY revision DESC LIMIT 1) AS json
     FROM tests ORDER BY catalogue_index`,
  ).all();
  const articleRows = getStatement<JsonRow>(
    database,
    'SELECT article_json AS json FROM articles ORDER BY published_at DESC, id',
  ).all();
  return {
    packs: packRows.map(({ json }): TestPack => JSON.parse(json)),
    articles: articleRows.map(({ json }): Article => JSON.parse(json)),
  };
}

/** Reads the generation on every call, so that a publish by another process shows at once. */
function getCache(database: Database): ContentCache {
  const [{ generation }] = getStatement<{ generation: number }>(
    database,
    'SELECT generation FROM content_state',
  ).all();
  let cache = caches.get(database);
  if (cache?.content.generation !== generation) {
    cache = { content: { ...readContent(database), generation }, packsByVersion: new Map() };
    caches.set(database, cache);
  }
  return cache;
}

/** Returns the same object until the next publish. */
export function getPublishedContent(database: Database): PublishedContent {
  return getCache(database).content;
}

/** The latest revision of one version of a test. */
export function findPackVersion(database: Database, testId: string, version: number): TestPack | undefined {
  const { packsByVersion } = getCache(database);
  const key = `${testId}@${version}`;
  if (!packsByVersion.has(key)) {
    const row = getStatement<JsonRow>(
      database,
      'SELECT pack_json AS json FROM test_packs WHERE test_id = ? AND version = ? ORDER BY revision DESC LIMIT 1',
    ).get(testId, version);
    if (row) packsByVersion.set(key, JSON.parse(row.json));
  }
  return packsByVersion.get(key);
}
