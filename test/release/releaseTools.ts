import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

import { EXPO_OFFLINE_ENVIRONMENT } from '@/dev/expoCli';

export type BuildSettings = Record<string, string>;

/** Returns the script's stdout. `settings` replaces the developer's own EXPO_PUBLIC_ variables and .env files. */
export function runNodeScript(args: string[], settings: BuildSettings = {}, cwd = process.cwd()) {
  const inheritedVariables = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'));
  const env = {
    ...Object.fromEntries(inheritedVariables),
    ...EXPO_OFFLINE_ENVIRONMENT,
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  return execFileSync(process.execPath, args, {
    cwd,
    env: env as unknown as NodeJS.ProcessEnv,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The directory is removed when the enclosing suite ends. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'tarn-release-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}
