import type { Database } from 'better-sqlite3';

import { getStatement } from '@/server/database/statements';
import type { ProviderName } from '@/server/identity/identityProvider';

interface LinkedIdentity {
  provider: ProviderName;
  subject: string;
  userId: string;
  refreshToken: string | undefined;
}

export interface RefreshToken {
  provider: ProviderName;
  token: string;
}

/** Returns the id of the user that the identity is linked to. */
export function findIdentityOwner(
  database: Database,
  provider: ProviderName,
  subject: string,
): string | undefined {
  return getStatement<{ userId: string }>(
    database,
    'SELECT user_id AS userId FROM identities WHERE provider = ? AND subject = ?',
  ).get(provider, subject)?.userId;
}

export function saveIdentity(database: Database, identity: LinkedIdentity): void {
  getStatement(
    database,
    `INSERT INTO identities (provider, subject, user_id, refresh_token)
     VALUES (:provider, :subject, :userId, :refreshToken)
     ON CONFLICT DO UPDATE SET refresh_token = coalesce(excluded.refresh_token, refresh_token)`,
  ).run(identity);
}

export function listRefreshTokens(database: Database, userId: string): RefreshToken[] {
  return getStatement<RefreshToken>(
    database,
    'SELECT provider, refresh_token AS token FROM identities WHERE user_id = ? AND refresh_token IS NOT NULL',
  ).all(userId);
}
