import { Command } from 'commander';

import { createBackup } from '@/server/database/createBackup';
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

program.parseAsync().catch(exitWithError);
