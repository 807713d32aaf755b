import type { Database } from 'better-sqlite3';

import { ATTEMPT_LIFETIME_DAYS } from '@/core/attempts';
import type { Test, TestPack } from '@/core/schemas/content';
import type { Attempt, Owned } from '@/core/schemas/records';
import { claimLateUnlock, getPremiumEndMs } from '@/server/billing/purchases';
import { findPackVersion } from '@/server/content/publishedContent';
import { getStatement } from '@/server/database/statements';
import { DAY_MS } from '@/server/durations';
import { ApiError } from '@/server/http/ApiError';
import { allocateSequence, type ChangeRange, IN_CHANGE_RANGE, markChanged } from '@/server/records/changes';
import { assertStampNotAhead } from '@/server/records/lastWriteWins';

/** `key` is the row's integer key, which its answers refer to. */
export interface StoredAttempt {
  key: number;
  attempt: Owned<Attempt>;
}

type AttemptRow = Omit<Owned<Attempt>, 'completedAt'> & { key: number; completedAt: string | null };

const COLUMNS = `attempt_key AS key, user_id AS userId, id, test_id AS testId, test_version AS testVersion,
  status, started_at AS startedAt, completed_at AS completedAt, stamp`;

function toStoredAttempt({ key, completedAt, ...fields }: AttemptRow): StoredAttempt {
  return { key, attempt: { ...fields, completedAt: completedAt ?? undefined } };
}

export function findAttempt(database: Database, userId: string, id: string): StoredAttempt | undefined {
  const row = getStatement<AttemptRow>(
    database,
    `SELECT ${COLUMNS} FROM attempts WHERE user_id = ? AND id = ?`,
  ).get(userId, id);
  return row && toStoredAttempt(row);
}

export function listAttempts(database: Database, range: ChangeRange): StoredAttempt[] {
  return getStatement<AttemptRow>(database, `SELECT ${COLUMNS} FROM attempts WHERE ${IN_CHANGE_RANGE}`)
    .all(range)
    .map(toStoredAttempt);
}

export function listBegunTestIds(database: Database, userId: string): string[] {
  return getStatement<{ testId: string }>(
    database,
    'SELECT DISTINCT test_id AS testId FROM attempts WHERE user_id = ? AND is_begun_under_premium',
  )
    .all(userId)
    .map(({ testId }) => testId);
}

export function getAttemptPack(database: Database, { testId, testVersion }: Attempt): TestPack {
  const pack = findPackVersion(database, testId, testVersion);
  if (!pack)
    throw new ApiError('invalid_request', `${testId} has no published version ${testVersion}`, 'testVersion');
  return pack;
}

/**
 * Whether a new attempt keeps its pack downloadable after premium ends. One that was started offline can
 * arrive after that. The client chooses `startedAt`, so such an attempt also uses up a late unlock.
 */
function claimPackAccess(database: Database, userId: string, test: Test, startedAt: string): boolean {
  const premiumEndMs = getPremiumEndMs(database, userId);
  if (premiumEndMs === undefined) return false;
  if (Date.now() < premiumEndMs) return true;
  const startMs = Math.max(Date.parse(startedAt), Date.now() - ATTEMPT_LIFETIME_DAYS * DAY_MS);
  const isLocked = test.isPremium && !listBegunTestIds(database, userId).includes(test.id);
  return isLocked && startMs < premiumEndMs && claimLateUnlock(database, userId, premiumEndMs);
}

function insertOpenAttempt(database: Database, userId: string, attempt: Attempt): StoredAttempt {
  const { test } = getAttemptPack(database, attempt);
  const [row] = getStatement<AttemptRow>(
    database,
    `INSERT INTO attempts (user_id, id, test_id, test_version, status, started_at, is_begun_under_premium, stamp, sequence)
     VALUES (:userId, :id, :testId, :testVersion, :status, :startedAt, :isBegunUnderPremium, :stamp, :sequence)
     RETURNING ${COLUMNS}`,
  ).all({
    userId,
    id: attempt.id,
    testId: test.id,
    testVersion: test.version,
    status: attempt.status === 'abandoned' ? 'abandoned' : 'in_progress',
    startedAt: attempt.startedAt,
    isBegunUnderPremium: Number(claimPackAccess(database, userId, test, attempt.startedAt)),
    stamp: attempt.stamp,
    sequence: allocateSequence(database, userId),
  });
  return toStoredAttempt(row);
}

/** Validates `attempt` against the stored one and returns that. A new attempt is stored as not completed. */
export function findOrCreateAttempt(database: Database, userId: string, attempt: Attempt): StoredAttempt {
  assertStampNotAhead(attempt.stamp, 'stamp');
  const stored = findAttempt(database, userId, attempt.id) ?? insertOpenAttempt(database, userId, attempt);
  for (const field of ['testId', 'testVersion'] as const) {
    if (attempt[field] !== stored.attempt[field]) {
      throw new ApiError('invalid_request', 'differs from the stored attempt', field);
    }
  }
  return stored;
}

export function updateAttempt(database: Database, key: number, attempt: Attempt): void {
  const { status, startedAt, stamp } = attempt;
  getStatement(
    database,
    `UPDATE attempts SET status = :status, started_at = :startedAt, completed_at = :completedAt,
       stamp = max(stamp, :stamp)
     WHERE attempt_key = :key`,
  ).run({ key, status, startedAt, completedAt: status === 'completed' ? attempt.completedAt : null, stamp });
}

/** Saves an unfinished attempt. A write to a completed attempt changes nothing. */
export function saveAttempt(database: Database, userId: string, attempt: Attempt): void {
  const stored = findOrCreateAttempt(database, userId, attempt);
  markChanged(database, userId, 'attempts', attempt.id);
  if (stored.attempt.status === 'completed') return;
  if (attempt.status === 'completed') {
    throw new ApiError('invalid_request', 'only POST /results completes an attempt', 'status');
  }
  if (attempt.stamp > stored.attempt.stamp) updateAttempt(database, stored.key, attempt);
}
