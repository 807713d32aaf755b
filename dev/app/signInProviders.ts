import { Platform } from 'react-native';

import type { ProviderName, SignInProvider } from '@/lib/platformSignIn/platformSignIn';

const PROVIDER_NAMES: ProviderName[] = Platform.OS === 'android' ? ['google'] : ['apple', 'google'];

/** Each signs in as `<name>@tarn.test` without a prompt, by an ID token that the dev server accepts. */
export const devSignInProviders: SignInProvider[] = PROVIDER_NAMES.map((name) => ({
  name,
  requestCredential: async () => ({ idToken: `dev:${name}@tarn.test` }),
}));
