import { getCheckInYearId, type CheckInYear } from '@/core/checkIns';
import { DEFAULT_GOAL_FIELDS } from '@/core/goals';
import type { Goal } from '@/core/schemas/records';
import type { ApiClient } from '@/lib/api/apiClient';

/** An active goal with a target of 3 and no reminder. */
export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  const createdAt = '2025-01-01T12:00:00.000Z';
  return {
    ...DEFAULT_GOAL_FIELDS,
    id: 'walk',
    title: 'Walk',
    createdAt,
    stamp: 1,
    deleted: false,
    ...overrides,
  };
}

export function buildCheckInTable(datesByGoalId: Record<string, string[]>) {
  const table: Record<string, CheckInYear> = {};
  for (const [goalId, dates] of Object.entries(datesByGoalId)) {
    for (const date of dates) {
      const id = getCheckInYearId(goalId, date);
      table[id] = { id, goalId, days: { ...table[id]?.days, [date]: [true, 1] } };
    }
  }
  return table;
}

export async function seedGoal(
  { api }: { api: ApiClient },
  overrides: Partial<Goal> = {},
  doneDates: string[] = [],
) {
  const goal = buildGoal(overrides);
  await api({ method: 'PUT', url: '/goals', data: { goals: [goal] } });
  const checkIns = doneDates.map((date) => ({ goalId: goal.id, date, done: true, stamp: 1 }));
  if (checkIns.length > 0) await api({ method: 'PUT', url: '/checkins', data: { checkIns } });
}
