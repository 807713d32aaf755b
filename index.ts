import { createBillingService } from '@/lib/billing/billingService';
import { crashReporter } from '@/lib/crashReports/crashReporter';
import { createSignInProviders } from '@/lib/platformSignIn/signInProviders';
import { startApp } from '@/startApp';
import { billingBackend } from '@/store/billing';

startApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  billing: createBillingService({
    backend: billingBackend,
    productIds: process.env.EXPO_PUBLIC_PREMIUM_PRODUCT_IDS?.match(/[^,\s]+/g) ?? [],
  }),
  crashReporter,
  legalUrls: { terms: process.env.EXPO_PUBLIC_TERMS_URL, privacy: process.env.EXPO_PUBLIC_PRIVACY_URL },
  signInProviders: createSignInProviders({
    isAppleEnabled: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
});
