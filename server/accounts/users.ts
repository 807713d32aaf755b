import { randomUUID } from 'node:crypto';

import type { Database } from 'better-sqlite3';

import type { User } from '@/core/schemas/records';
import { getStoredEntitlement } from '@/server/billing/purchases';
import { getStatement } from '@/server/database/statements';
import { ApiError } from '@/server/http/ApiError';

const DEFAULT_LOCALE = 'en';

interface NewUser {
  email?: string;
  isEmailVerified?: boolean;
  passwordHash?: string;
  displayName?: string;
  locale?: string;
}

interface UserRow {
  email: string | null;
  displayName: string | null;
  locale: string;
  createdAt: string;
}

interface Credentials {
  userId: string;
  passwordHash: string | null;
  isEmailVerified: number;
}

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'the account has been deleted');
}

/** Returns the new user's id. */
export function createUser(database: Database, user: NewUser): string {
  const id = randomUUID();
  const { changes } = getStatement(
    database,
    `INSERT INTO users (id, email, is_email_verified, password_hash, display_name, locale, created_at)
     VALUES (:id, :email, :isEmailVerified, :passwordHash, nullif(:displayName, ''), :locale, :createdAt)
     ON CONFLICT (email) DO NOTHING`,
  ).run({
    id,
    email: user.email,
    isEmailVerified: user.isEmailVerified ? 1 : 0,
    passwordHash: user.passwordHash,
    displayName: user.displayName,
    locale: user.locale ?? DEFAULT_LOCALE,
    createdAt: new Date().toISOString(),
  });
  if (changes === 0) throw new ApiError('email_in_use', 'an account with this address exists', 'email');
  return id;
}

/** Throws `account_deleted` if the user was deleted while the request was in progress. */
export function assertUserExists(database: Database, userId: string): void {
  if (!getStatement(database, 'SELECT 1 FROM users WHERE id = ?').get(userId))
    throw createAccountDeletedError();
}

export function getUser(database: Database, userId: string): User {
  const row = getStatement<UserRow>(
    database,
    'SELECT email, display_name AS displayName, locale, created_at AS createdAt FROM users WHERE id = ?',
  ).get(userId);
  if (!row) throw createAccountDeletedError();
  const { isPremium, expiresAt } = getStoredEntitlement(database, userId);
  return {
    id: userId,
    email: row.email ?? '',
    displayName: row.displayName ?? undefined,
    createdAt: row.createdAt,
    isPremium,
    premiumExpiresAt: expiresAt,
    locale: row.locale,
  };
}

export function findCredentials(database: Database, email: string): Credentials | undefined {
  return getStatement<Credentials>(
    database,
    `SELECT id AS userId, password_hash AS passwordHash, is_email_verified AS isEmailVerified
     FROM users WHERE email = ?`,
  ).get(email);
}

export function setDisplayName(database: Database, userId: string, displayName: string): void {
  getStatement(database, "UPDATE users SET display_name = nullif(?, '') WHERE id = ?").run(
    displayName,
    userId,
  );
}

/** Foreign keys cascade the deletion to every row of the account. */
export function deleteUser(database: Database, userId: string): void {
  getStatement(database, 'DELETE FROM users WHERE id = ?').run(userId);
}
