import { randomInt, timingSafeEqual } from 'node:crypto';

import type { Database } from 'better-sqlite3';

import { RESET_CODE_LENGTH } from '@/core/limits';
import type { PasswordReset } from '@/core/schemas/account';
import { hashPassword } from '@/server/accounts/passwords';
import { createSession, type NewSession, revokeSessions } from '@/server/accounts/sessions';
import { findCredentials } from '@/server/accounts/users';
import type { AppContext } from '@/server/context';
import { getStatement } from '@/server/database/statements';
import { MINUTE_MS } from '@/server/durations';
import { computeSha256 } from '@/server/hashing';
import { ApiError } from '@/server/http/ApiError';
import type { Mail } from '@/server/mailer';
import { requireService } from '@/server/serviceCalls';

const CODE_LIFETIME_MINUTES = 15;

/** Replaces any earlier code of the user. */
function createResetCode(database: Database, userId: string): string {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  getStatement(
    database,
    'INSERT OR REPLACE INTO password_resets (user_id, code_hash, expires_at_ms) VALUES (?, ?, ?)',
  ).run(userId, computeSha256(code), Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  return code;
}

/** Deletes the code if it matches. The route's `limitFailedResets` bounds guessing. */
function redeemResetCode(database: Database, userId: string, code: string): boolean {
  const reset = getStatement<{ codeHash: Buffer }>(
    database,
    'SELECT code_hash AS codeHash FROM password_resets WHERE user_id = ? AND expires_at_ms > ?',
  ).get(userId, Date.now());
  if (!reset || !timingSafeEqual(reset.codeHash, computeSha256(code))) return false;
  getStatement(database, 'DELETE FROM password_resets WHERE user_id = ?').run(userId);
  return true;
}

function composeResetMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: 'Your Tarn password reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in Tarn within ${CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      "If you didn't ask for this, ignore it. Your password hasn't changed.",
    ].join('\n\n'),
  };
}

export async function requestPasswordReset(context: AppContext, email: string): Promise<void> {
  const { database, commitWrite, services, logger } = context;
  const mailer = requireService(services.mailer, 'mail');
  const code = await commitWrite(() => {
    const credentials = findCredentials(database, email);
    return credentials && createResetCode(database, credentials.userId);
  });
  if (!code) return;
  // Not awaited: a slow or failed delivery would reveal that the address has an account.
  mailer
    .sendMail(composeResetMail(email, code))
    .catch((error: unknown) => logger.error({ err: error }, 'password reset mail failed'));
}

/** Also revokes every other session of the account. */
export async function resetPassword(
  { database, commitWrite }: AppContext,
  { email, code, password }: PasswordReset,
): Promise<NewSession> {
  const passwordHash = await hashPassword(password);
  return commitWrite(() => {
    const userId = findCredentials(database, email)?.userId;
    if (!userId || !redeemResetCode(database, userId, code)) {
      throw new ApiError('invalid_reset_code', 'the code is wrong, expired or used', 'code');
    }
    getStatement(database, 'UPDATE users SET password_hash = ?, is_email_verified = 1 WHERE id = ?').run(
      passwordHash,
      userId,
    );
    revokeSessions(database, userId);
    return createSession(database, userId);
  });
}
