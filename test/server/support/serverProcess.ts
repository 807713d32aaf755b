import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import manifest from '@/package.json';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
const SEARCH_PATH = [path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin'), process.env.PATH].join(
  path.delimiter,
);

/**
 * Runs the command of an npm script without npm, so that signals reach it, and with no settings
 * but `environment`. `commandPrefix` is a command that wraps it.
 */
export function spawnScript(
  [scriptName, ...args]: ['start' | 'admin', ...string[]],
  environment: Record<string, string>,
  commandPrefix: string[] = [],
) {
  const [command, ...commandArgs] = [...commandPrefix, ...manifest.scripts[scriptName].split(' '), ...args];
  const child = spawn(command, commandArgs, {
    cwd: REPOSITORY_DIRECTORY,
    env: { PATH: SEARCH_PATH, NODE_ENV: 'production', ...environment },
  });
  const exited = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[exitCode], stderr]) => ({
    exitCode,
    stderr,
  }));
  return { child, exited };
}

/** Starts the release server in its own process, on a free loopback port. */
export async function startServerProcess(
  dataDirectory: string,
  commandPrefix?: string[],
  extraEnvironment?: Record<string, string>,
) {
  const environment = { DATA_DIR: dataDirectory, PORT: '0', ...extraEnvironment };
  const { child, exited } = spawnScript(['start'], environment, commandPrefix);

  function close(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }

  for await (const line of createInterface(child.stdout)) {
    const { url } = JSON.parse(line);
    if (!url) continue;
    // The server would block once the pipe is full of request logs.
    setImmediate(() => child.stdout.resume());
    return { url: url as string, pid: child.pid!, close };
  }
  throw new Error(`the server exited before listening: ${(await exited).stderr}`);
}
