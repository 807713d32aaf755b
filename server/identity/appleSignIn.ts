import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';

import type { IdentityProvider } from '@/server/identity/identityProvider';
import { createIdTokenVerifier } from '@/server/identity/idTokens';
import { createTimeoutSignal } from '@/server/serviceCalls';
import type { AppleSignInSettings } from '@/server/settings';

const ISSUER = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({ refresh_token: z.string() });

async function createClientSecret(settings: AppleSignInSettings): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: settings.APPLE_SIGN_IN_KEY_ID })
    .setIssuer(settings.APPLE_SIGN_IN_TEAM_ID)
    .setSubject(settings.APPLE_SIGN_IN_CLIENT_ID)
    .setAudience(ISSUER)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(await importPKCS8(settings.APPLE_SIGN_IN_KEY_FILE, 'ES256'));
}

export function createAppleSignIn(settings: AppleSignInSettings, apiOrigin = ISSUER): IdentityProvider {
  const clientId = settings.APPLE_SIGN_IN_CLIENT_ID;

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await createClientSecret(settings);
    const response = await fetch(`${apiOrigin}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: clientId, client_secret: clientSecret }),
      signal: createTimeoutSignal(),
    });
    if (!response.ok) throw new Error(`Apple ${path} answered status ${response.status}`);
    return response;
  }

  return {
    verifyIdToken: createIdTokenVerifier({
      keySetUrl: `${apiOrigin}/auth/keys`,
      issuer: [ISSUER],
      audience: [clientId],
    }),
    async exchangeCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
