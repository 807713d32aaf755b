import type { Database } from 'better-sqlite3';
import type { Logger } from 'pino';

import { buildContent, type ContentBuild } from '@/content/build/buildContent';
import { assertNoProblems, ContentError } from '@/content/build/problems';
import { DEFAULT_CONTENT_DIRECTORY } from '@/content/build/sourceFiles';
import type * as ContentChecks from '@/content/tool/loadCheckedContent';
import { publishContent, PublishError, type PublishReport } from '@/server/content/publishContent';
import { getPublishedContent } from '@/server/content/publishedContent';

function assertEditorialRules(build: ContentBuild, contentDirectory: string): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load the rules at every start, and tsx/cjs cannot resolve import()
  const { checkEditorialRules }: typeof ContentChecks = require('@/content/tool/loadCheckedContent');
  assertNoProblems(checkEditorialRules(build, contentDirectory));
}

/** The editorial rules run only if something is newer. Their ContentError rolls the publish back. */
function publishCheckedContent(database: Database, contentDirectory: string): PublishReport {
  const build = buildContent(contentDirectory);
  assertNoProblems(build.problems);
  const publishAndCheck = database.transaction(() => {
    const report = publishContent(database, build.content);
    if (report.testIds.length + report.articleIds.length > 0) assertEditorialRules(build, contentDirectory);
    return report;
  });
  return publishAndCheck.immediate();
}

/** A refused publish is logged, and is fatal only if the database has no earlier content to serve. */
export function publishAtStart(
  database: Database,
  logger: Logger,
  contentDirectory = DEFAULT_CONTENT_DIRECTORY,
): void {
  try {
    const { testIds, articleIds, warnings } = publishCheckedContent(database, contentDirectory);
    logger.info({ testCount: testIds.length, articleCount: articleIds.length }, 'published content');
    for (const warning of warnings) logger.warn(warning);
  } catch (error) {
    const isRefusal = error instanceof ContentError || error instanceof PublishError;
    if (!isRefusal || getPublishedContent(database).packs.length === 0) throw error;
    logger.error({ reason: error.message }, 'publish refused, serving the stored content');
  }
}
