import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { EXPO_CLI_PATH } from '@/dev/expoCli';
import { createTemporaryDirectory, runNodeScript, type BuildSettings } from '@/test/release/releaseTools';

const API_URL = 'https://api.tarn.invalid';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench)\//;

/** Each has a phone implementation and a `.web.ts` sibling. */
const ADAPTERS = [
  '/lib/billing/billingService',
  '/lib/crashReports/crashReporter',
  '/lib/platformSignIn/signInProviders',
  '/lib/reminders/reminderScheduler',
  '/lib/sharing/shareFile',
  '/lib/storage/tokenStorage',
];

const DEFERRED_LIBRARIES = [
  'react-native-calendars',
  'react-native-element-dropdown',
  'react-native-gesture-handler',
  'react-native-markdown-display',
  'react-native-reanimated',
  'react-native-view-shot',
];

function exportBundles(platform: string, outputDirectory: string, settings: BuildSettings) {
  const options = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', outputDirectory];
  runNodeScript([EXPO_CLI_PATH, 'export', '--platform', platform, ...options], settings);
}

function readBundleFiles(outputDirectory: string, platform: string, extension: string, prefix = '') {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((file) => file.startsWith(prefix) && file.endsWith(extension))
    .map((file) => readFileSync(path.join(bundleDirectory, file), 'utf8'));
}

describe('the release bundles', () => {
  const outputDirectory = createTemporaryDirectory();
  const readCode = (platform: string) => readBundleFiles(outputDirectory, platform, '.js').join();
  const listSources = (platform: string): string[] =>
    readBundleFiles(outputDirectory, platform, '.map').flatMap((sourceMap) => JSON.parse(sourceMap).sources);

  before(() => exportBundles('all', outputDirectory, { EXPO_PUBLIC_API_URL: API_URL }));

  for (const platform of ['web', 'ios', 'android']) {
    test(`${platform} has no source from dev/, test/ or bench/`, () => {
      const toolingSources = listSources(platform).filter((source) => TOOLING_SOURCE_PATTERN.test(source));
      assert.deepEqual(toolingSources, []);
    });

    test(`${platform} has its real adapters`, () => {
      const sources = listSources(platform);
      const expectedSources = ADAPTERS.map((adapter) => adapter + (platform === 'web' ? '.web.ts' : '.ts'));
      const missingSources = expectedSources.filter((source) => !sources.includes(source));
      assert.deepEqual(missingSources, []);
    });

    test(`${platform} has the configured API URL`, () => {
      assert.ok(readCode(platform).includes(API_URL));
    });
  }

  describe('the web launch scripts', () => {
    const readLaunchFiles = (extension: string) =>
      readBundleFiles(outputDirectory, 'web', extension, 'index-');

    test('include two that start with the compile hint', () => {
      const hintedScripts = readLaunchFiles('.js').filter((code) =>
        code.startsWith('//# allFunctionsCalledOnLoad'),
      );
      assert.equal(hintedScripts.length, 2);
    });

    test('have source maps of their own modules only', () => {
      assert.equal(listSources('web').filter((source) => source === '/startApp.tsx').length, 1);
    });

    test('have none of the deferred libraries', () => {
      const sources = readLaunchFiles('.map')
        .flatMap((sourceMap) => JSON.parse(sourceMap).sources)
        .join();
      const includedLibraries = DEFERRED_LIBRARIES.filter((name) =>
        sources.includes(`/node_modules/${name}/`),
      );
      assert.deepEqual(includedLibraries, []);
    });
  });

  for (const platform of ['ios', 'android']) {
    test(`${platform} has nativewind's compiled styles`, () => {
      assert.ok(readCode(platform).includes('"max-w-column":'));
    });
  }
});

describe('the build settings', () => {
  const outputDirectory = createTemporaryDirectory();
  const expectedError = /EXPO_PUBLIC_API_URL must be the server's https:\/\/ origin/;

  test('a phone release without EXPO_PUBLIC_API_URL fails', () => {
    assert.throws(() => exportBundles('ios', outputDirectory, {}), expectedError);
  });

  test('a phone release with a plain HTTP EXPO_PUBLIC_API_URL fails', () => {
    const settings = { EXPO_PUBLIC_API_URL: 'http://api.tarn.invalid' };
    assert.throws(() => exportBundles('android', outputDirectory, settings), expectedError);
  });

  test("a changed setting invalidates Metro's cache", () => {
    const getCacheVersion = (apiUrl: string) =>
      runNodeScript(['--print', 'require("./metro.config").cacheVersion'], { EXPO_PUBLIC_API_URL: apiUrl });
    assert.notEqual(getCacheVersion(API_URL), getCacheVersion('https://staging.tarn.invalid'));
  });
});
