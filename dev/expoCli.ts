import { execFileSync } from 'node:child_process';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps the Expo CLI from opening a browser or reaching the network. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Lazy bundles cannot resolve files outside the dev project's root.
  EXPO_NO_METRO_LAZY: '1',
};

export function runExpoCli(args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT },
  });
}
