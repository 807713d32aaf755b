import { devSignInProviders } from '@/dev/app/signInProviders';
import { consoleReporter } from '@/lib/crashReports/consoleReporter';
import { startApp } from '@/startApp';

startApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  crashReporter: { ...consoleReporter, canSendReports: true },
  signInProviders: devSignInProviders,
});
