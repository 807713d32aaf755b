import { listRefreshTokens, type RefreshToken } from '@/server/accounts/identities';
import { deleteUser } from '@/server/accounts/users';
import type { AppContext } from '@/server/context';
import { requireService } from '@/server/serviceCalls';

/** A provider's failure does not fail the deletion. */
async function revokeRefreshToken(
  { services, logger }: AppContext,
  { provider, token }: RefreshToken,
): Promise<void> {
  try {
    await requireService(services.identityProviders[provider], `${provider} sign-in`).revokeToken?.(token);
  } catch (error) {
    logger.warn({ err: error, provider }, 'refresh token revocation failed');
  }
}

export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  const { database, commitWrite } = context;
  const refreshTokens = listRefreshTokens(database, userId);
  await commitWrite(() => deleteUser(database, userId));
  await Promise.all(refreshTokens.map((refreshToken) => revokeRefreshToken(context, refreshToken)));
}
