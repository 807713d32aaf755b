import type { CrashReporter } from '@/lib/services';

/** For builds without Crashlytics: errors stay in the device's log and nothing is sent. */
export const consoleReporter: CrashReporter = {
  canSendReports: false,
  setEnabled: () => {},
  recordError: (error) => console.warn(error),
};
