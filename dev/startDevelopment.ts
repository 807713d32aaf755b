import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { EXPO_CLI_PATH, EXPO_OFFLINE_ENVIRONMENT } from '@/dev/expoCli';
import { TEST_LOGINS } from '@/dev/testLogins';

const POLL_INTERVAL_MS = 300;
const SERVER_PORT = process.env.PORT ?? '3000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const APP_URL = `http://localhost:${APP_PORT}`;

const childProcesses: ChildProcess[] = [];

function stopAll(exitCode: number): never {
  childProcesses.forEach((childProcess) => childProcess.kill());
  process.exit(exitCode);
}

function startNodeProcess(args: string[], environment: Record<string, string>): void {
  const childProcess = spawn(process.execPath, args, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  childProcess.on('exit', (exitCode) => stopAll(exitCode ?? 1));
  childProcesses.push(childProcess);
}

async function fetchWhenListening(url: string): Promise<Response> {
  for (;;) {
    const response = await fetch(url).catch(() => undefined);
    if (response) return response;
    await delay(POLL_INTERVAL_MS);
  }
}

/** Metro builds on the first request, so requesting the bundle here spares the browser that wait. */
async function waitForWebBundle(): Promise<void> {
  const html = await (await fetchWhenListening(APP_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`${APP_URL} served no script tag; is another program using APP_PORT?`);
  await (await fetchWhenListening(APP_URL + bundlePath)).arrayBuffer();
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('no IPv4 network interface was found for a phone to connect to');
  return lanAddress.address;
}

async function main(): Promise<void> {
  const isForPhone = parseArgs({ options: { phone: { type: 'boolean' } } }).values.phone;
  const host = isForPhone ? findLanAddress() : 'localhost';
  const apiUrl = `http://${host}:${SERVER_PORT}`;
  const expoArgs = [EXPO_CLI_PATH, 'start', 'dev', '--port', APP_PORT];

  startNodeProcess(['--import', 'tsx', 'dev/server/main.ts'], {
    HOST: host,
    PORT: SERVER_PORT,
    ALLOWED_ORIGINS: APP_URL,
  });
  if (isForPhone) {
    startNodeProcess([...expoArgs, '--dev-client', '--lan', '--scheme', 'tarn'], {
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_NO_METRO_LAZY: '1',
    });
  } else {
    startNodeProcess([...expoArgs, '--web', '--localhost'], {
      EXPO_PUBLIC_API_URL: apiUrl,
      ...EXPO_OFFLINE_ENVIRONMENT,
    });
    await waitForWebBundle();
  }
  await fetchWhenListening(`${apiUrl}/health`);

  console.log(
    isForPhone
      ? `\nTarn is ready. Open http://${host}:${APP_PORT} in the development build.`
      : `\nTarn is ready at ${APP_URL}`,
  );
  for (const [tier, { email, password }] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${tier} login: ${email} / ${password}`);
  }
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));
main().catch((error: unknown) => {
  console.error(error);
  stopAll(1);
});
