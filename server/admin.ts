import { Command } from 'commander';

import { paintTypes } from '@/server/ai/visuals/paintTypes';
import { createBackup } from '@/server/database/createBackup';
import { getDatabasePath, openDatabase } from '@/server/database/openDatabase';
import { exitWithError } from '@/server/exitWithError';
import { readSettings } from '@/server/settings';

const program = new Command('admin').description('Operate the Tarn server whose data is in DATA_DIR.');

program
  .command('backup')
  .description('copy DATA_DIR, also while the server is running')
  .argument('<directory>', 'a new directory for the copy')
  .action((backupDirectory: string) => {
    const { DATA_DIR } = readSettings(process.env);
    createBackup(DATA_DIR, backupDirectory);
    console.log(`Backed up ${DATA_DIR} to ${backupDirectory}`);
  });

program
  .command('paint-types')
  .description('paint the scenes of the 16 types ahead of time, with the model at IMAGE_MODEL_URL')
  .action(async () => {
    const settings = readSettings(process.env);
    const database = openDatabase(getDatabasePath(settings.DATA_DIR));
    await paintTypes(database, settings, (typeCode, { visualUrl }) => console.log(typeCode, visualUrl));
    database.close();
  });

program.parseAsync().catch(exitWithError);
