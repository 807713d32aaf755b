import type { IdentityProvider } from '@/server/identity/identityProvider';
import { createIdTokenVerifier } from '@/server/identity/idTokens';
import type { GoogleSignInSettings } from '@/server/settings';

const KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export function createGoogleSignIn(
  settings: GoogleSignInSettings,
  keySetUrl = KEY_SET_URL,
): IdentityProvider {
  const audience = settings.GOOGLE_SIGN_IN_CLIENT_IDS;
  return { verifyIdToken: createIdTokenVerifier({ keySetUrl, issuer: ISSUERS, audience }) };
}
