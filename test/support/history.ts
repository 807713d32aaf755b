import dayjs from 'dayjs';

import { GOAL_CATEGORIES } from '@/core/goals';
import { MAX_BATCH_SIZE } from '@/core/limits';
import type { Goal } from '@/core/schemas/records';
import { selectShorts } from '@/core/shorts';
import { splitIntoBatches } from '@/lib/sync/uploadRequests';
import { seedResult, type TestAccount } from '@/test/support/accounts';
import { getContent } from '@/test/support/packs';

const HISTORY_DAYS = 5 * 365;
const CHECK_INS_PER_WEEK = 3;

/** Cycles through the catalogue over five years, reading every Short of every result. */
export async function seedResultHistory(account: TestAccount, resultCount: number) {
  const { packs } = getContent();
  for (let index = 0; index < resultCount; index++) {
    const pack = packs[index % packs.length];
    const result = await seedResult(account, pack.test.id, {
      daysAgo: 1 + (index * HISTORY_DAYS) / resultCount,
    });
    const shortProgress = selectShorts(pack, result, []).map(({ id }) => ({
      shortId: id,
      resultId: result.id,
      completedAt: result.createdAt,
    }));
    await account.api({ method: 'PUT', url: '/short-progress', data: { shortProgress } });
  }
}

/** Creates active goals, each with three check-ins a week for `dayCount` days. */
export async function seedGoalHistory({ api }: TestAccount, goalCount: number, dayCount = HISTORY_DAYS) {
  const dates = Array.from({ length: dayCount }, (_, index) => dayjs().subtract(index + 1, 'day')).filter(
    (_, index) => index % 7 < CHECK_INS_PER_WEEK,
  );
  for (let index = 0; index < goalCount; index++) {
    const goal: Goal = {
      id: `goal-${index}`,
      title: `Habit number ${index + 1}`,
      category: GOAL_CATEGORIES[index % GOAL_CATEGORIES.length],
      targetPerWeek: CHECK_INS_PER_WEEK,
      reminderDays: [1, 3, 5],
      reminderTime: '08:30',
      status: 'active',
      createdAt: dayjs().subtract(dayCount, 'day').toISOString(),
      stamp: Date.now(),
      deleted: false,
    };
    await api({ method: 'PUT', url: '/goals', data: { goals: [goal] } });
    const allCheckIns = dates.map((date) => ({
      goalId: goal.id,
      date: date.format('YYYY-MM-DD'),
      done: true,
      stamp: date.valueOf(),
    }));
    for (const checkIns of splitIntoBatches(allCheckIns, MAX_BATCH_SIZE)) {
      await api({ method: 'PUT', url: '/checkins', data: { checkIns } });
    }
  }
}
