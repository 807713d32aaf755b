import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { createContentDirectory, writeResponses } from '@/test/content/contentDirectories';
import { createTest, type TestFixture } from '@/test/content/sourceFixtures';

// Their scores fill a pipe's buffer many times over.
const RESPONDENT_COUNT = 10_000;
const responsesFile = writeResponses(Array(RESPONDENT_COUNT).fill([1, 2, 3, 4, 5, 1]));

function startTool(source: TestFixture, ...toolArguments: string[]) {
  const contentOption = ['--content-dir', createContentDirectory([source])];
  return spawn(process.execPath, [
    '--import',
    'tsx',
    'content/tool/main.ts',
    ...toolArguments,
    ...contentOption,
  ]);
}

async function waitForExit(tool: ReturnType<typeof startTool>) {
  const [stderr, [exitCode]] = await Promise.all([readText(tool.stderr), once(tool, 'close')]);
  return { stderr, exitCode };
}

test('check prints its problems and exits with 1', async () => {
  expect(await waitForExit(startTool(createTest({ icon: 'kompass' }), 'check'))).toEqual({
    stderr: expect.stringMatching(/sample\.yaml:7: There is no icon.*\n\n1 problem to mend/),
    exitCode: 1,
  });
});

test('score writes every line to a pipe', async () => {
  const stdout = await readText(startTool(createTest(), 'score', 'sample', responsesFile).stdout);
  expect(stdout.match(/"support":false}\n/g)).toHaveLength(RESPONDENT_COUNT);
});

test('score exits quietly when its reader closes the pipe', async () => {
  const tool = startTool(createTest(), 'score', 'sample', responsesFile);
  tool.stdout.once('data', () => tool.stdout.destroy());
  expect(await waitForExit(tool)).toEqual({ stderr: '', exitCode: 0 });
});
