import type { Database } from 'better-sqlite3';

import type { PlatformLogin } from '@/core/schemas/account';
import { findIdentityOwner, saveIdentity } from '@/server/accounts/identities';
import { createSession, type NewSession } from '@/server/accounts/sessions';
import { createUser, findCredentials } from '@/server/accounts/users';
import type { AppContext } from '@/server/context';
import type { Identity } from '@/server/identity/identityProvider';
import { callService, requireService } from '@/server/serviceCalls';

/**
 * Links by e-mail address only when both sides have verified it. Anyone can register a password account
 * under another person's address, and would otherwise share that person's account.
 */
function findOrCreateUser(database: Database, login: PlatformLogin, identity: Identity): string {
  const ownerId = findIdentityOwner(database, login.provider, identity.subject);
  if (ownerId) return ownerId;
  const email = identity.verifiedEmail;
  const credentials = email === undefined ? undefined : findCredentials(database, email);
  if (credentials?.isEmailVerified) return credentials.userId;
  const { displayName, locale } = login;
  return createUser(database, { email, isEmailVerified: email !== undefined, displayName, locale });
}

/** A failed exchange does not block the sign-in, and the next sign-in brings a new code. */
async function fetchRefreshToken(
  { services, logger }: AppContext,
  login: PlatformLogin,
): Promise<string | undefined> {
  if (!login.authorizationCode) return undefined;
  try {
    return await services.identityProviders[login.provider]?.exchangeCode?.(login.authorizationCode);
  } catch (error) {
    logger.warn({ err: error, provider: login.provider }, 'authorization code exchange failed');
    return undefined;
  }
}

export async function logInWithPlatform(context: AppContext, login: PlatformLogin): Promise<NewSession> {
  const { database, commitWrite, services, logger } = context;
  const serviceName = `${login.provider} sign-in`;
  const provider = requireService(services.identityProviders[login.provider], serviceName);
  const identity = await callService(serviceName, () => provider.verifyIdToken(login.idToken), logger);
  const refreshToken = await fetchRefreshToken(context, login);
  return commitWrite(() => {
    const userId = findOrCreateUser(database, login, identity);
    saveIdentity(database, { provider: login.provider, subject: identity.subject, userId, refreshToken });
    return createSession(database, userId);
  });
}
