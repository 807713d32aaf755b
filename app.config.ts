import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { BLOCKED_ANDROID_PERMISSIONS } from './androidPermissions';
import { PALETTES } from './constants/palette';
import { FIREBASE_FILES, hasFirebaseFiles } from './firebaseFiles';

const { env } = process;
const APP_ID = process.env.APP_ID ?? 'app.tarn.mobile';
const { light, dark } = PALETTES;

// Both stores reject an app that sells subscriptions without these links.
for (const name of ['EXPO_PUBLIC_TERMS_URL', 'EXPO_PUBLIC_PRIVACY_URL']) {
  if (env.EXPO_PUBLIC_PREMIUM_PRODUCT_IDS && !env[name]?.startsWith('https://')) {
    throw new Error(`${name} must be an https:// URL when EXPO_PUBLIC_PREMIUM_PRODUCT_IDS is set`);
  }
}

const config: ExpoConfig = {
  name: 'Tarn',
  slug: 'tarn',
  scheme: 'tarn',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // Answers must not be copied into a Google account's backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: light.page,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    'expo-font',
    'expo-iap',
    'expo-image',
    'expo-localization',
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: light.accents.action.color },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
  ],
};

/** iOS returns from Google's prompt by a URL scheme, which is the reversed client id. */
function addGoogleSignIn(baseConfig: ExpoConfig): ExpoConfig {
  const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  if (!iosUrlScheme) return baseConfig;
  return {
    ...baseConfig,
    plugins: [...(baseConfig.plugins ?? []), ['@react-native-google-signin/google-signin', { iosUrlScheme }]],
  };
}

/** The Firebase plugins fail without their files. react-native.config.js unlinks the modules in that case. */
function addCrashlytics(baseConfig: ExpoConfig): ExpoConfig {
  if (!hasFirebaseFiles) return baseConfig;
  return {
    ...baseConfig,
    ios: { ...baseConfig.ios, googleServicesFile: FIREBASE_FILES.ios },
    android: { ...baseConfig.android, googleServicesFile: FIREBASE_FILES.android },
    extra: { ...baseConfig.extra, hasFirebaseFiles },
    plugins: [
      ...(baseConfig.plugins ?? []),
      // By CocoaPods, like Google Sign-In, so that the libraries that the two share are linked once.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
    ],
  };
}

/** The plugins add both entitlements unconditionally. Reminders are local, so the app never uses push. */
function removeUnusedEntitlements(baseConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(baseConfig, (modConfig) => {
    const entitlements = modConfig.modResults;
    delete entitlements['aps-environment'];
    if (env.EXPO_PUBLIC_APPLE_SIGN_IN !== 'true') delete entitlements['com.apple.developer.applesignin'];
    return modConfig;
  });
}

export default removeUnusedEntitlements(addCrashlytics(addGoogleSignIn(config)));
