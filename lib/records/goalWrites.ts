import type { Action } from '@/core/actions';
import { clearCheckIns, getCheckInYearId, type CheckInYear } from '@/core/checkIns';
import { createGoalTombstone, DEFAULT_GOAL_FIELDS, isActive } from '@/core/goals';
import type { CheckIn, Goal, GoalFields } from '@/core/schemas/records';
import { toDateTime } from '@/core/stamps';
import type { RecordTransaction } from '@/lib/records/RecordTransaction';

export type CheckInWrite = Omit<CheckIn, 'stamp'>;

interface ActionGoalWrite {
  goalId: string;
  action: Action;
  resultId: string;
}

/** The stamp is the lowest possible, so that the goal cannot overwrite edits to `goalId` on another device. */
export async function writeNewGoal(
  transaction: RecordTransaction,
  goalId: string,
  fields: GoalFields & Pick<Goal, 'sourceShortId'>,
): Promise<void> {
  await transaction.updateRecord('goals', goalId, (current) => ({
    ...fields,
    id: goalId,
    createdAt: toDateTime(transaction.deviceTime + transaction.syncState.clockOffsetMs),
    stamp: (current?.stamp ?? 0) + 1,
    deleted: false,
  }));
}

/** Leaves a deleted goal deleted. */
export async function writeGoalChanges(
  transaction: RecordTransaction,
  goalId: string,
  changes: Partial<GoalFields>,
): Promise<void> {
  await transaction.updateRecord('goals', goalId, (current, stamp) =>
    current && !current.deleted ? { ...current, ...changes, stamp } : current,
  );
}

export async function writeActionGoal(
  transaction: RecordTransaction,
  { goalId, action, resultId }: ActionGoalWrite,
): Promise<void> {
  const goal = (await transaction.getEntry('goals', goalId))?.record;
  if (!goal || goal.deleted) {
    await writeNewGoal(transaction, goalId, {
      ...DEFAULT_GOAL_FIELDS,
      ...action.template,
      sourceResultId: resultId,
      sourceShortId: action.shortId,
    });
  } else if (!isActive(goal)) {
    await writeGoalChanges(transaction, goalId, { status: 'active' });
  }
}

/** Clears the check-ins too, because adding the same action again reuses `goalId`. */
export async function writeGoalDeletion(
  transaction: RecordTransaction,
  goalId: string,
  checkInYearIds: string[],
): Promise<void> {
  await transaction.updateRecord('goals', goalId, (goal, stamp) => goal && createGoalTombstone(goal, stamp));
  for (const yearId of checkInYearIds) {
    await transaction.updateRecord('checkIns', yearId, (year, stamp) => year && clearCheckIns(year, stamp));
  }
}

export async function writeCheckIn(
  transaction: RecordTransaction,
  { goalId, date, done }: CheckInWrite,
): Promise<void> {
  const id = getCheckInYearId(goalId, date);
  await transaction.updateRecord('checkIns', id, (year, stamp): CheckInYear => ({
    id,
    goalId,
    days: { ...year?.days, [date]: [done, stamp] },
  }));
}
