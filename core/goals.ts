import type { Goal, GoalFields } from '@/core/schemas/records';
import { pickLatest } from '@/core/stamps';

export const GOAL_CATEGORIES = ['mind', 'body', 'social', 'career', 'love', 'growth'] as const;
export const GOAL_STATUSES = ['active', 'paused', 'done', 'archived'] as const;
export const MAX_GOAL_TITLE_LENGTH = 80;

export type GoalCategory = (typeof GOAL_CATEGORIES)[number];

export const DEFAULT_GOAL_FIELDS: GoalFields = {
  title: '',
  category: 'mind',
  targetPerWeek: 3,
  reminderDays: [],
  reminderTime: '09:00',
  status: 'active',
};

/** `goalSchema` requires a title, also on a tombstone. */
const TOMBSTONE_TITLE = '-';

/** Keeps nothing that the person wrote or chose. */
export function createGoalTombstone({ id, createdAt }: Goal, stamp: number): Goal {
  return { ...DEFAULT_GOAL_FIELDS, title: TOMBSTONE_TITLE, id, createdAt, stamp, deleted: true };
}

function isAddedAfterDeletion(goal: Goal, tombstone: Goal): boolean {
  return (
    !goal.deleted && goal.createdAt !== tombstone.createdAt && Date.parse(goal.createdAt) > tombstone.stamp
  );
}

/**
 * The higher stamp wins, except that a tombstone loses to a goal that was added after the deletion.
 * A newly added action has a minimal stamp, so only its `createdAt` shows that it came later.
 */
export function mergeGoals(local: Goal, remote: Goal): Goal {
  const latest = pickLatest(local, remote);
  const other = latest === local ? remote : local;
  return latest.deleted && isAddedAfterDeletion(other, latest)
    ? { ...other, stamp: latest.stamp + 1 }
    : latest;
}

/** Omits tombstones. Oldest first, so that a new goal moves no other. */
export function listGoals(goalTable: Record<string, Goal>): Goal[] {
  return Object.values(goalTable)
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export function isActive({ status }: Pick<Goal, 'status'>): boolean {
  return status === 'active';
}
