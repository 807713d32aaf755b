import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from 'jose';

import { emailSchema } from '@/core/schemas/account';
import { ApiError } from '@/server/http/ApiError';
import type { Identity, IdentityProvider } from '@/server/identity/identityProvider';

/** The errors that the token causes. Any other error is a failure to fetch the key set. */
const TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

interface IdTokenRules {
  keySetUrl: string;
  issuer: string[];
  audience: string[];
}

function toIdentity(claims: JWTPayload): Identity {
  // Apple sends this claim as either a boolean or a string.
  const isEmailVerified = claims.email_verified === true || claims.email_verified === 'true';
  return {
    subject: String(claims.sub),
    verifiedEmail: isEmailVerified ? emailSchema.safeParse(claims.email).data : undefined,
  };
}

export function createIdTokenVerifier({
  keySetUrl,
  issuer,
  audience,
}: IdTokenRules): IdentityProvider['verifyIdToken'] {
  const keySet = createRemoteJWKSet(new URL(keySetUrl));
  const options = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['sub', 'exp'] };
  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, keySet, options);
      return toIdentity(payload);
    } catch (error) {
      if (!TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) throw error;
      throw new ApiError('invalid_credentials', 'the ID token failed verification', 'idToken');
    }
  };
}
