import { randomBytes } from 'node:crypto';

import type { Database } from 'better-sqlite3';

import { getStatement } from '@/server/database/statements';
import { DAY_MS } from '@/server/durations';
import { computeSha256 } from '@/server/hashing';

const TOKEN_BYTE_COUNT = 32;
/** A session expires this long after its last renewal. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

export interface StoredSession {
  tokenHash: Buffer;
  /** Null once the account is deleted. */
  userId: string | null;
  expiresAtMs: number;
}

export interface NewSession {
  userId: string;
  token: string;
}

export function createSession(database: Database, userId: string): NewSession {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  getStatement(database, 'INSERT INTO sessions (token_hash, user_id, expires_at_ms) VALUES (?, ?, ?)').run(
    computeSha256(token),
    userId,
    Date.now() + SESSION_LIFETIME_MS,
  );
  return { userId, token };
}

export function findSession(database: Database, token: string): StoredSession | undefined {
  return getStatement<StoredSession>(
    database,
    `SELECT token_hash AS tokenHash, user_id AS userId, expires_at_ms AS expiresAtMs
     FROM sessions WHERE token_hash = ?`,
  ).get(computeSha256(token));
}

export function isRenewalDue(session: StoredSession): boolean {
  return session.expiresAtMs < Date.now() + SESSION_LIFETIME_MS - RENEWAL_INTERVAL_MS;
}

/** Has no effect on a session that was revoked after it was read. */
export function renewSession(database: Database, session: StoredSession): void {
  getStatement(
    database,
    'UPDATE sessions SET expires_at_ms = ? WHERE token_hash = ? AND expires_at_ms = ?',
  ).run(Date.now() + SESSION_LIFETIME_MS, session.tokenHash, session.expiresAtMs);
}

export function deleteSession(database: Database, session: StoredSession): void {
  getStatement(database, 'DELETE FROM sessions WHERE token_hash = ?').run(session.tokenHash);
}

/** Keeps the rows, so that their devices still learn of a later account deletion. */
export function revokeSessions(database: Database, userId: string): void {
  getStatement(database, 'UPDATE sessions SET expires_at_ms = 0 WHERE user_id = ?').run(userId);
}
