import type { SignInProvider } from '@/lib/platformSignIn/platformSignIn';

/** Both sign-in libraries are native only. */
export function createSignInProviders(): SignInProvider[] {
  return [];
}
