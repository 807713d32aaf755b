import { randomUUID } from 'node:crypto';

import type { Database } from 'better-sqlite3';
import dayjs from 'dayjs';

import type { Short, TestPack } from '@/core/schemas/content';
import type { Goal, Result } from '@/core/schemas/records';
import { selectShorts } from '@/core/shorts';
import { simulateAttempt } from '@/dev/server/simulateAttempt';
import { getPublishedContent } from '@/server/content/publishedContent';
import { DAY_MS } from '@/server/durations';
import { saveAnswers } from '@/server/records/answers';
import { saveAttempt } from '@/server/records/attempts';
import { saveCheckIn } from '@/server/records/checkIns';
import { completeAttempt } from '@/server/records/completeAttempt';
import { saveGoal } from '@/server/records/goals';
import { saveShortProgress } from '@/server/records/shortProgress';

interface HistoryEntry {
  testId: string;
  daysAgo: number;
  wellbeing?: number;
  answerCount?: number;
  readShortCount?: number;
  /** When set, the result's first action becomes a goal with this reminder time. */
  reminderTime?: string;
}

const HISTORY: HistoryEntry[] = [
  { testId: 'type', daysAgo: 38, readShortCount: 8 },
  { testId: 'anxiety', daysAgo: 36, wellbeing: 0.45, readShortCount: 2 },
  { testId: 'burnout', daysAgo: 33, wellbeing: 0.55, readShortCount: 5, reminderTime: '17:30' },
  { testId: 'big-five', daysAgo: 26, readShortCount: 12 },
  { testId: 'conflict-style', daysAgo: 18, readShortCount: 4, reminderTime: '09:00' },
  { testId: 'anxiety', daysAgo: 9, wellbeing: 0.65, readShortCount: 2 },
  { testId: 'five-pillars', daysAgo: 6, readShortCount: 3, reminderTime: '20:00' },
  { testId: 'inventory', daysAgo: 2, answerCount: 120 },
];

/** ISO weekdays in the order that a goal takes them, which spreads any weekly target over the week. */
const WEEKDAY_ORDER = [1, 4, 6, 2, 5, 3, 7];
/** One planned check-in in this many is missed. */
const MISSED_CHECK_IN_INTERVAL = 5;

function seedCheckIns(database: Database, userId: string, goal: Goal): void {
  const createdAt = dayjs(goal.createdAt);
  const days = Array.from({ length: dayjs().diff(createdAt, 'day') + 1 }, (_, index) =>
    createdAt.add(index, 'day'),
  )
    .filter((day) => day.isBefore(dayjs(), 'day') && goal.reminderDays.includes(day.day() || 7))
    .filter((_, index) => (index + 1) % MISSED_CHECK_IN_INTERVAL !== 0);
  for (const day of days) {
    saveCheckIn(database, userId, {
      goalId: goal.id,
      date: day.format('YYYY-MM-DD'),
      done: true,
      stamp: day.valueOf(),
    });
  }
}

function seedGoal(
  database: Database,
  userId: string,
  result: Result,
  shorts: Short[],
  reminderTime: string,
): void {
  const action = shorts.find(({ goal }) => goal);
  if (!action?.goal) return;
  const goal: Goal = {
    ...action.goal,
    id: randomUUID(),
    sourceResultId: result.id,
    sourceShortId: action.id,
    reminderDays: WEEKDAY_ORDER.slice(0, action.goal.targetPerWeek).sort(),
    reminderTime,
    status: 'active',
    createdAt: result.createdAt,
    stamp: Date.parse(result.createdAt),
    deleted: false,
  };
  saveGoal(database, userId, goal);
  seedCheckIns(database, userId, goal);
}

function seedEntry(database: Database, userId: string, pack: TestPack, entry: HistoryEntry): void {
  const { attempt, answers } = simulateAttempt(pack, {
    ...entry,
    startMs: Date.now() - entry.daysAgo * DAY_MS,
  });
  if (attempt.status !== 'completed') {
    saveAttempt(database, userId, attempt);
    saveAnswers(database, userId, answers);
    return;
  }
  const result = completeAttempt(database, userId, { attempt, answers });
  const shorts = selectShorts(pack, result, []);
  for (const short of shorts.slice(0, entry.readShortCount)) {
    saveShortProgress(database, userId, {
      shortId: short.id,
      resultId: result.id,
      completedAt: result.createdAt,
    });
  }
  if (entry.reminderTime) seedGoal(database, userId, result, shorts, entry.reminderTime);
}

/** Skips the tests that are not published, since a test server may have other content. */
export function seedHistory(database: Database, userId: string): void {
  const { packs } = getPublishedContent(database);
  for (const entry of HISTORY) {
    const pack = packs.find(({ test }) => test.id === entry.testId);
    if (pack) seedEntry(database, userId, pack, entry);
  }
}
