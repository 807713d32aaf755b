import type { CrashReporter } from '@/lib/services';

/** Crashlytics has no web SDK, so errors stay in the browser's console and nothing is sent. */
export const crashReporter: CrashReporter = {
  setEnabled: () => {},
  recordError: (error) => console.warn(error),
};
