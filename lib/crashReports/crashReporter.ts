import Constants from 'expo-constants';

import { consoleReporter } from '@/lib/crashReports/consoleReporter';
import { redactError } from '@/lib/crashReports/redactError';
import type { CrashReporter } from '@/lib/services';

type CrashlyticsSdk = typeof import('@react-native-firebase/crashlytics');

function createCrashlyticsReporter(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would also run where the module is unlinked
  const sdk: CrashlyticsSdk = require('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();
  // Stays false until the stored preference has been read.
  let isEnabled = false;

  return {
    canSendReports: true,
    setEnabled(shouldEnable) {
      isEnabled = shouldEnable;
      void sdk.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
      // A disabled SDK still stores native crashes, and would send them once it is enabled again.
      if (!isEnabled) void sdk.deleteUnsentReports(crashlytics);
    },
    recordError(error) {
      if (isEnabled) sdk.recordError(crashlytics, redactError(error));
    },
  };
}

export const crashReporter = Constants.expoConfig?.extra?.hasFirebaseFiles
  ? createCrashlyticsReporter()
  : consoleReporter;
