import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { EXPO_CLI_PATH } from '@/dev/expoCli';
import { FIREBASE_FILES } from '@/firebaseFiles';
import { createTemporaryDirectory, runNodeScript, type BuildSettings } from '@/test/release/releaseTools';

const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');

const PREBUILD_INPUTS = [
  'androidPermissions.ts',
  'app.config.ts',
  'assets',
  'constants',
  'firebase.json',
  'firebaseFiles.js',
  'package.json',
  'react-native.config.js',
];

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

interface BuildVariant {
  name: string;
  settings: BuildSettings;
  /** Contents by file name. */
  extraFiles: Record<string, string>;
  expectedEntitlements: string[];
}

const BUILD_VARIANTS: BuildVariant[] = [
  { name: 'no settings', settings: {}, extraFiles: {}, expectedEntitlements: [] },
  {
    name: 'both sign-in providers and Crashlytics',
    settings: {
      EXPO_PUBLIC_APPLE_SIGN_IN: 'true',
      EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client.apps.googleusercontent.com',
    },
    extraFiles: { [FIREBASE_FILES.android]: '{}', [FIREBASE_FILES.ios]: '<plist><dict/></plist>' },
    expectedEntitlements: ['com.apple.developer.applesignin'],
  },
];

function prebuildCopy(projectDirectory: string, { settings, extraFiles }: BuildVariant) {
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
  for (const [file, content] of Object.entries(extraFiles)) {
    writeFileSync(path.join(projectDirectory, file), content);
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runNodeScript([EXPO_CLI_PATH, 'prebuild', '--no-install'], settings, projectDirectory);
}

/** The Android source directories of the Expo modules and React Native libraries that Gradle would link. */
function listLinkedDirectories(projectDirectory: string) {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runNodeScript([AUTOLINKING_CLI_PATH, command, '--platform', 'android', '--json'], {}, projectDirectory),
    );
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking('resolve').modules;
  const libraries: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    runAutolinking('react-native-config').dependencies,
  );
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...libraries.map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** Merges the permissions of the app and its linked libraries. Their Maven dependencies are not on disk. */
async function listMergedPermissions(projectDirectory: string) {
  const manifestPaths = [
    path.join(projectDirectory, 'android/app'),
    ...listLinkedDirectories(projectDirectory),
  ]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);
  const permissions = new Set(declarations.map((declaration) => declaration['android:name']));
  for (const declaration of declarations) {
    if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name']);
  }
  return [...permissions].sort();
}

async function listPlistKeys(plistPath: string) {
  const { plist } = (await XML.readXMLAsync({ path: plistPath })) as {
    plist: { dict: { key?: string[] }[] };
  };
  return plist.dict[0].key ?? [];
}

for (const variant of BUILD_VARIANTS) {
  describe(`a prebuild with ${variant.name}`, () => {
    const projectDirectory = createTemporaryDirectory();
    const iosDirectory = path.join(projectDirectory, 'ios');

    before(() => prebuildCopy(projectDirectory, variant));

    test('Android has exactly the permissions that the app uses', async () => {
      assert.deepEqual(await listMergedPermissions(projectDirectory), EXPECTED_PERMISSIONS);
    });

    test('iOS has exactly the entitlements that the app uses', async () => {
      const entitlements = await listPlistKeys(path.join(iosDirectory, 'Tarn/Tarn.entitlements'));
      assert.deepEqual(entitlements, variant.expectedEntitlements);
    });

    test("iOS has no usage description except the development launcher's", async () => {
      const keys = await listPlistKeys(path.join(iosDirectory, 'Tarn/Info.plist'));
      const usageKeys = keys.filter((key) => key.endsWith('UsageDescription'));
      assert.deepEqual(usageKeys, ['NSLocalNetworkUsageDescription']);
    });

    test("Xcode strips the development launcher's usage description from a release", () => {
      const xcodeProject = readFileSync(path.join(iosDirectory, 'Tarn.xcodeproj/project.pbxproj'), 'utf8');
      assert.ok(xcodeProject.includes('Strip Local Network Keys for Release'));
    });
  });
}
