import { existsSync } from 'node:fs';
import path from 'node:path';

import { publishAtStart } from '@/server/content/publishAtStart';
import { getDatabasePath, openDatabase } from '@/server/database/openDatabase';
import { exitWithError } from '@/server/exitWithError';
import { createLogger } from '@/server/logger';
import { createServices } from '@/server/services';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';

const WEB_DIRECTORY = path.join(__dirname, '..', 'dist');

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const database = openDatabase(getDatabasePath(settings.DATA_DIR));
  publishAtStart(database, logger);
  const webDirectory = existsSync(WEB_DIRECTORY) ? WEB_DIRECTORY : undefined;
  await startServer({ database, settings, services: createServices(settings), logger, webDirectory });
}

main().catch(exitWithError);
