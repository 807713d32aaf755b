import type { PlatformLogin } from '@/core/schemas/account';

export type ProviderName = PlatformLogin['provider'];
export type PlatformCredential = Pick<PlatformLogin, 'idToken' | 'authorizationCode' | 'displayName'>;

export interface SignInProvider {
  name: ProviderName;
  /** Shows the platform's own prompt. Resolves with undefined when the person cancels it. */
  requestCredential(): Promise<PlatformCredential | undefined>;
}

export interface SignInSettings {
  isAppleEnabled: boolean;
  /** The audience of Google's ID tokens. */
  googleWebClientId?: string;
  googleIosClientId?: string;
}
