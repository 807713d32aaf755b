import express from 'express';

import { seedLogins } from '@/dev/server/seedLogins';
import { createStandIns } from '@/dev/server/standIns';
import { createStoreAccountRouter } from '@/dev/server/storeAccount';
import { publishAtStart } from '@/server/content/publishAtStart';
import { createApp } from '@/server/createApp';
import { getDatabasePath, openDatabase } from '@/server/database/openDatabase';
import { exitWithError } from '@/server/exitWithError';
import { createLogger } from '@/server/logger';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';

async function main(): Promise<void> {
  const settings = readSettings({
    HOST: 'localhost',
    DATA_DIR: '.data/dev',
    LOG_LEVEL: 'warn',
    ...process.env,
  });
  const logger = createLogger(settings.LOG_LEVEL);
  const database = openDatabase(getDatabasePath(settings.DATA_DIR));
  publishAtStart(database, logger);
  await seedLogins(database);
  const dependencies = { database, settings, services: createStandIns(settings), logger };
  await startServer(dependencies, express().use(createStoreAccountRouter(settings), createApp(dependencies)));
}

main().catch(exitWithError);
