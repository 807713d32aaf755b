import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { PALETTES } from './constants/palette';

const APP_ID = process.env.APP_ID ?? 'app.tarn.mobile';
const { light, dark } = PALETTES;

const config: ExpoConfig = {
  name: 'Tarn',
  slug: 'tarn',
  scheme: 'tarn',
  version: '1.0.0',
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
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-localization',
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

export default config;
