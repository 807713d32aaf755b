import type { Database } from 'better-sqlite3';

import { formatCount, formatFileName } from '@/content/tool/formatting';
import { loadCheckedContent } from '@/content/tool/loadCheckedContent';
import type { Content } from '@/core/contentExport';
import { publishContent, PublishError, type PublishReport } from '@/server/content/publishContent';
import { getDatabasePath, openDatabase } from '@/server/database/openDatabase';
import { readSettings } from '@/server/settings';

/** The server skips an edit whose revision was not raised. An editor must not take that for success. */
function publishEveryEdit(database: Database, content: Content): PublishReport {
  const report = publishContent(database, content);
  if (report.warnings.length > 0)
    throw new PublishError(['Nothing was published.', ...report.warnings].join('\n'));
  return report;
}

export function runPublish(
  contentDirectory: string,
  environment: Record<string, string | undefined>,
): string[] {
  const content = loadCheckedContent(contentDirectory);
  const databasePath = getDatabasePath(readSettings(environment).DATA_DIR);
  const database = openDatabase(databasePath);
  try {
    const { testIds, articleIds } = database.transaction(publishEveryEdit).immediate(database, content);
    return [
      `Published ${formatCount(testIds.length, 'test')} and ${formatCount(articleIds.length, 'article')} to ${formatFileName(databasePath)}.`,
      ...[...testIds, ...articleIds].map((id) => `  ${id}`),
    ];
  } finally {
    database.close();
  }
}
