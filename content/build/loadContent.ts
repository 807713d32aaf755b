import { buildContent } from '@/content/build/buildContent';
import { assertNoProblems } from '@/content/build/problems';
import { DEFAULT_CONTENT_DIRECTORY } from '@/content/build/sourceFiles';
import type { Content } from '@/core/contentExport';

/**
 * Compiles every test, in display order, and every article, newest first.
 * Throws a ContentError on structural problems. The editorial rules run in `content check`.
 */
export function loadContent(contentDirectory = DEFAULT_CONTENT_DIRECTORY): Content {
  const { content, problems } = buildContent(contentDirectory);
  assertNoProblems(problems);
  return content;
}
