import { randomUUID } from 'node:crypto';

import type { Session } from '@/core/schemas/account';
import type { Item } from '@/core/schemas/content';
import type { Result } from '@/core/schemas/records';
import { simulateAttempt } from '@/dev/server/simulateAttempt';
import { createApiClient, type ApiClient } from '@/lib/api/apiClient';
import { DAY_MS } from '@/server/durations';
import { getPack } from '@/test/support/packs';

export interface TestAccount extends Session {
  email: string;
  password: string;
  api: ApiClient;
}

/** Registers an account with no history, through the API. */
export async function createAccount(
  server: { url: string },
  tier: 'free' | 'premium' = 'free',
): Promise<TestAccount> {
  const credentials = { email: `${randomUUID().slice(0, 8)}@tarn.test`, password: 'correct-password' };
  const { data } = await createApiClient(server.url)({
    method: 'POST',
    url: '/auth/register',
    data: credentials,
  });
  const { token } = data as Session;
  const api = createApiClient(server.url, token);
  if (tier === 'premium') {
    const purchaseToken = `dev-receipt:${randomUUID()}:${Date.now() + 365 * DAY_MS}`;
    await api({ method: 'POST', url: '/purchases', data: { store: 'apple', purchaseToken } });
  }
  const { user } = (await api({ method: 'GET', url: '/account' })).data as Session;
  return { ...credentials, token, user, api };
}

interface SeedOptions {
  daysAgo?: number;
  answerCount?: number;
  /** Defaults to a believable respondent who raises no support flag. */
  getValue?: (item: Item) => number;
}

function createSeedAttempt(testId: string, { daysAgo = 0.05, answerCount, getValue }: SeedOptions) {
  const pack = getPack(testId);
  const { attempt, answers } = simulateAttempt(pack, {
    startMs: Math.round(Date.now() - daysAgo * DAY_MS),
    answerCount,
  });
  return {
    attempt,
    answers: answers.map((answer, index) => ({
      ...answer,
      value: getValue?.(pack.items[index]) ?? answer.value,
    })),
  };
}

export async function seedResult({ api }: TestAccount, testId: string, options: SeedOptions = {}) {
  const { data } = await api({ method: 'POST', url: '/results', data: createSeedAttempt(testId, options) });
  return (data as { result: Result }).result;
}

export async function seedOpenAttempt(
  { api }: TestAccount,
  testId: string,
  options: SeedOptions & { answerCount: number },
) {
  const { attempt, answers } = createSeedAttempt(testId, options);
  await api({ method: 'PUT', url: `/attempts/${attempt.id}`, data: attempt });
  await api({ method: 'PUT', url: '/answers', data: { answers } });
  return attempt;
}
