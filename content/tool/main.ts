import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { Command } from 'commander';

import { ContentError } from '@/content/build/problems';
import { DEFAULT_CONTENT_DIRECTORY } from '@/content/build/sourceFiles';
import { runBundle } from '@/content/tool/commands/bundle';
import { runCheck } from '@/content/tool/commands/check';
import { runExport } from '@/content/tool/commands/export';
import { runNorms } from '@/content/tool/commands/norms';
import { runScore } from '@/content/tool/commands/score';
import { formatProblems } from '@/content/tool/formatProblems';
import { formatFileName } from '@/content/tool/formatting';

const STARTER_BUNDLE_FILE = path.resolve(__dirname, '../../assets/content/starter.json');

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

function* terminateLines(lines: Iterable<string>): Iterable<string> {
  for (const line of lines) yield `${line}\n`;
}

/** Waits for a slow reader, so that long output is neither held in memory nor cut short. */
function printLines(lines: Iterable<string>): Promise<void> {
  return pipeline(terminateLines(lines), process.stdout);
}

function reportError(error: unknown): void {
  // A reader such as `head` closes the pipe once it has enough.
  if (error instanceof Error && 'code' in error && error.code === 'EPIPE') return;
  console.error(error instanceof ContentError ? formatProblems(error.problems).join('\n') : String(error));
  process.exitCode = 1;
}

program
  .command('check')
  .description('list every problem, with its file, line and fix')
  .action(() => printLines(runCheck(getContentDirectory())));

program
  .command('score <test> <file.csv>')
  .description('score a file of answers, and print one line of JSON a person')
  .action((testId: string, file: string) => printLines(runScore(getContentDirectory(), testId, file)));

program
  .command('norms <test> <file.csv>')
  .description('compute reliability and percentiles from a file of answers')
  .option(
    '--sample-name <words>',
    'who answered, such as "online volunteers" (default: the name used before)',
  )
  .action((testId: string, file: string, { sampleName }: { sampleName?: string }) =>
    printLines(runNorms(getContentDirectory(), testId, file, sampleName)),
  );

program
  .command('export')
  .description('print all content as JSON')
  .action(() => printLines(runExport(getContentDirectory())));

program
  .command('bundle')
  .description('write the catalogue and the starter test that the app ships with')
  .option('--output <file>', 'the file to write', formatFileName(STARTER_BUNDLE_FILE))
  .action(({ output }: { output: string }) => printLines(runBundle(getContentDirectory(), output)));

program.parseAsync().catch(reportError);
