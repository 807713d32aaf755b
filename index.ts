import { crashReporter } from '@/lib/crashReports/crashReporter';
import { createSignInProviders } from '@/lib/platformSignIn/signInProviders';
import { startApp } from '@/startApp';

startApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  crashReporter,
  signInProviders: createSignInProviders({
    isAppleEnabled: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
});
