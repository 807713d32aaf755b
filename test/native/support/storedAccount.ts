import AsyncStorage from '@react-native-async-storage/async-storage';

import { toStoredAttempt } from '@/core/attempts';
import { PACK_FORMAT_VERSION } from '@/core/schemas/content';
import { buildResult } from '@/core/results';
import type { AiNote, User } from '@/core/schemas/records';
import { selectShorts } from '@/core/shorts';
import { toDateTime } from '@/core/stamps';
import { simulateAttempt } from '@/dev/server/simulateAttempt';
import type { ApiClient } from '@/lib/api/apiClient';
import { downloadArticles } from '@/lib/content/articles';
import { downloadPack } from '@/lib/content/packs';
import { RecordRepository } from '@/lib/records/RecordRepository';
import type { RecordEntry } from '@/lib/records/recordTypes';
import { USER_KEY } from '@/lib/storage/storageKeys';
import { DAY_MS } from '@/server/durations';
import { NOW_MS } from '@/test/native/support/launchApp';
import { buildCheckInTable, buildGoal } from '@/test/support/goals';
import { getContent, getPack } from '@/test/support/packs';

export const user: User = {
  id: '0b0f7a52-6c1e-4f0b-9d53-3f1c2a7e8b41',
  email: 'premium@tarn.test',
  createdAt: toDateTime(NOW_MS - 90 * DAY_MS),
  isPremium: true,
  premiumExpiresAt: toDateTime(NOW_MS + 30 * DAY_MS),
  locale: 'en-GB',
};

const completedAttempts = [
  { testId: 'type', daysAgo: 1 },
  { testId: 'big-five', daysAgo: 2 },
  { testId: 'big-five', daysAgo: 60 },
].map(({ testId, daysAgo }) => simulateAttempt(getPack(testId), { startMs: NOW_MS - daysAgo * DAY_MS }));
const results = completedAttempts.map((attempt) => buildResult(getPack(attempt.attempt.testId), attempt));

export const [typeResult, bigFiveResult] = results;
export const shorts = selectShorts(getPack('big-five'), bigFiveResult, []);
export const [article] = getContent().articles;
export const goal = buildGoal({ reminderDays: [1, 3], sourceResultId: bigFiveResult.id });
export const pausedGoal = buildGoal({ id: 'stretch', title: 'Stretch', status: 'paused' });

/** Three of the anxiety test's seven answers, which the server has not received. */
export const unsentAttempt = toStoredAttempt(
  simulateAttempt(getPack('anxiety'), { startMs: NOW_MS - DAY_MS, answerCount: 3 }),
);

export const note: AiNote = {
  id: 'saved-note',
  areaId: 'personality',
  resultIds: [bigFiveResult.id],
  text: 'Keep one quiet hour this week.',
  isAiGenerated: true,
  createdAt: toDateTime(NOW_MS - DAY_MS),
  saved: true,
  stamp: 1,
  deleted: false,
};

function listEntries(): RecordEntry[] {
  const [checkInYear] = Object.values(buildCheckInTable({ [goal.id]: ['2025-01-06', '2025-01-07'] }));
  return [
    ...completedAttempts.map((attempt): RecordEntry => ({
      kind: 'attempts',
      record: toStoredAttempt(attempt),
    })),
    ...results.map((record): RecordEntry => ({ kind: 'results', record })),
    { kind: 'attempts', record: unsentAttempt, pending: { baseStamp: 0 } },
    { kind: 'shortProgress', record: { id: bigFiveResult.id, completed: { [shorts[0].id]: [true, 1] } } },
    { kind: 'goals', record: goal },
    { kind: 'goals', record: pausedGoal },
    { kind: 'checkIns', record: checkInYear },
    { kind: 'notes', record: note },
  ];
}

function createFixedApi(data: unknown): ApiClient {
  return async () => ({ status: 200, data, serverTime: NOW_MS });
}

/** Fills device storage with a signed-in premium account, every kind of record, and their content. */
export async function storeAccount(extraEntries: RecordEntry[] = []) {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  const repository = new RecordRepository({
    storage: AsyncStorage,
    ownerId: user.id,
    getDeviceTime: () => NOW_MS,
  });
  await repository.transact(async (transaction) =>
    [...listEntries(), ...extraEntries].forEach((entry) => transaction.putEntry(entry)),
  );
  await downloadArticles(createFixedApi({ format: PACK_FORMAT_VERSION, articles: [article] }), []);
  for (const testId of ['big-five', 'anxiety']) await downloadPack(createFixedApi(getPack(testId)), testId);
}
