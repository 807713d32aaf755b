import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Command } from 'commander';

import { ContentError } from '@/content/build/problems';
import { DEFAULT_CONTENT_DIRECTORY } from '@/content/build/sourceFiles';
import { formatFileName } from '@/content/tool/formatting';

const STARTER_BUNDLE_FILE = path.resolve(__dirname, '../../assets/content/starter.json');
const OUTPUT_CHUNK_LENGTH = 65_536;

const program = new Command('content')
  .description('Check, measure and publish Tarn’s tests and articles. See docs/content-editing.md.')
  .option(
    '--content-dir <directory>',
    'where tests/ and articles/ are',
    formatFileName(DEFAULT_CONTENT_DIRECTORY),
  )
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError();

function getContentDirectory(): string {
  return program.opts<{ contentDir: string }>().contentDir;
}

function* joinIntoChunks(lines: Iterable<string>): Iterable<string> {
  let chunk = '';
  for (const line of lines) {
    chunk += `${line}\n`;
    if (chunk.length < OUTPUT_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** Waits for a slow reader, so that long output is neither held in memory nor cut short. */
function printLines(lines: Iterable<string>): Promise<void> {
  return pipeline(joinIntoChunks(lines), process.stdout);
}

async function reportError(error: NodeJS.ErrnoException): Promise<void> {
  // A reader such as `head` closes the pipe once it has enough.
  if (error.code === 'EPIPE') return;
  const { formatProblems } = await import('@/content/tool/formatProblems');
  console.error(error instanceof ContentError ? formatProblems(error.problems).join('\n') : error.message);
  process.exitCode = 1;
}

// Commands load on demand, so that none pays for the libraries of the others.
program
  .command('check')
  .description('list every problem, with its file, line and fix')
  .action(async () => {
    const { runCheck } = await import('@/content/tool/commands/check');
    await printLines(runCheck(getContentDirectory()));
  });

program
  .command('import <test> <file.csv>')
  .description('start a test, or replace its items, from a spreadsheet')
  .action(async (testId: string, file: string) => {
    const { runImport } = await import('@/content/tool/commands/import');
    await printLines(runImport(getContentDirectory(), testId, file));
  });

program
  .command('score <test> <file.csv>')
  .description('score a file of answers, and print one line of JSON a person')
  .action(async (testId: string, file: string) => {
    const { runScore } = await import('@/content/tool/commands/score');
    await printLines(runScore(getContentDirectory(), testId, file));
  });

program
  .command('norms <test> <file.csv>')
  .description('compute reliability and percentiles from a file of answers')
  .option('--sample-name <words>', 'who answered, such as "online volunteers" (default: as before)')
  .action(async (testId: string, file: string, { sampleName }: { sampleName?: string }) => {
    const { runNorms } = await import('@/content/tool/commands/norms');
    await printLines(runNorms(getContentDirectory(), testId, file, sampleName));
  });

program
  .command('publish')
  .description('check, then publish to the database in DATA_DIR')
  .action(async () => {
    const { runPublish } = await import('@/content/tool/commands/publish');
    await printLines(runPublish(getContentDirectory(), process.env));
  });

program
  .command('export')
  .description('print all content as JSON')
  .action(async () => {
    const { runExport } = await import('@/content/tool/commands/export');
    await printLines(runExport(getContentDirectory()));
  });

program
  .command('bundle')
  .description('write the catalogue and the starter test that the app ships with')
  .option('--output <file>', 'the file to write', formatFileName(STARTER_BUNDLE_FILE))
  .action(async ({ output }: { output: string }) => {
    const { runBundle } = await import('@/content/tool/commands/bundle');
    await printLines(runBundle(getContentDirectory(), output));
  });

program.parseAsync().catch(reportError);
