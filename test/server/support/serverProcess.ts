import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

/** Runs a TypeScript entry point with no settings but `environment`. `commandPrefix` wraps the Node command. */
export function spawnEntry(
  args: string[],
  environment: Record<string, string>,
  commandPrefix: string[] = [],
) {
  const [command, ...commandArgs] = [...commandPrefix, process.execPath, '--require', 'tsx/cjs', ...args];
  const child = spawn(command, commandArgs, {
    cwd: REPOSITORY_DIRECTORY,
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...environment },
  });
  const exited = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[exitCode], stderr]) => ({
    exitCode,
    stderr,
  }));
  return { child, exited };
}

/** Starts the release server in its own process, on a free loopback port. */
export async function startServerProcess(dataDirectory: string, commandPrefix?: string[]) {
  const environment = { DATA_DIR: dataDirectory, PORT: '0' };
  const { child, exited } = spawnEntry(['server/main.ts'], environment, commandPrefix);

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
