import type { PlatformLogin } from '@/core/schemas/account';

export type ProviderName = PlatformLogin['provider'];

export interface Identity {
  /** The provider's stable id for the person. */
  subject: string;
  /** Absent unless the provider has verified the address. */
  verifiedEmail?: string;
}

export interface IdentityProvider {
  /** Throws `invalid_credentials` for a token that is not valid for this app. */
  verifyIdToken(idToken: string): Promise<Identity>;
  /** Returns the refresh token that `revokeToken` receives when the account is deleted. */
  exchangeCode?(authorizationCode: string): Promise<string>;
  revokeToken?(refreshToken: string): Promise<void>;
}

export type IdentityProviders = Partial<Record<ProviderName, IdentityProvider>>;
