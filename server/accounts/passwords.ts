import { availableParallelism } from 'node:os';

import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

import { ApiError } from '@/server/http/ApiError';

/** Argon2id with 19 MiB and two passes. */
const HASH_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const MAX_QUEUED_HASH_COUNT = 300;

// Leaves a core for the event loop, and libuv threads for file reads and compression.
const limitConcurrency = pLimit(availableParallelism() > 2 ? 2 : 1);

async function enqueueHash<T>(computeHash: () => Promise<T>): Promise<T> {
  if (limitConcurrency.pendingCount >= MAX_QUEUED_HASH_COUNT) {
    throw new ApiError('unavailable', 'the password hashing queue is full');
  }
  return limitConcurrency(computeHash);
}

/** Keyboards differ in how they encode accented letters. */
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return enqueueHash(() => hash(normalizePassword(password), HASH_OPTIONS));
}

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal an account. */
export async function verifyPassword(password: string, passwordHash?: string | null): Promise<boolean> {
  if (passwordHash) return enqueueHash(() => verify(passwordHash, normalizePassword(password)));
  await hashPassword(password);
  return false;
}
