import { createLocalBilling } from '@/dev/app/localBilling';
import { devSignInProviders } from '@/dev/app/signInProviders';
import { consoleReporter } from '@/lib/crashReports/consoleReporter';
import { startApp } from '@/startApp';
import { billingBackend } from '@/store/billing';

startApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  billing: createLocalBilling(billingBackend),
  crashReporter: { ...consoleReporter, canSendReports: true },
  legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
  signInProviders: devSignInProviders,
});
