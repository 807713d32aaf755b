import type { BillingService } from '@/lib/billing/billingTypes';
import type { SignInProvider } from '@/lib/platformSignIn/platformSignIn';

/** What an entry point hands to the app. */
export interface AppServices {
  /** The server's origin, without a trailing slash. Empty on the web when it also serves the app. */
  apiUrl: string;
  billing: BillingService;
  crashReporter: CrashReporter;
  legalUrls: { terms?: string; privacy?: string };
  signInProviders: SignInProvider[];
}

export interface CrashReporter {
  canSendReports: boolean;
  setEnabled(isEnabled: boolean): void;
  recordError(error: unknown): void;
}

let appServices: AppServices | undefined;

export function provideServices(services: AppServices): void {
  appServices = services;
}

export function getServices(): AppServices {
  if (!appServices) throw new Error('getServices was called before provideServices');
  return appServices;
}
