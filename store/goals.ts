import { useMemo } from 'react';

import { findActionGoal, getActionGoalId, type Action } from '@/core/actions';
import { listGoals } from '@/core/goals';
import type { Goal, GoalFields } from '@/core/schemas/records';
import { toLocalDate } from '@/core/weeks';
import {
  writeActionGoal,
  writeCheckIn,
  writeGoalChanges,
  writeGoalDeletion,
  writeNewGoal,
  type CheckInWrite,
} from '@/lib/records/goalWrites';
import { useClockStore } from '@/store/useClockStore';
import { useRecordStore, useRecordTable, writeRecords } from '@/store/useRecordStore';

/** Goals of every status, oldest first. */
export function useGoals(): Goal[] {
  const goalTable = useRecordTable('goals');
  return useMemo(() => listGoals(goalTable), [goalTable]);
}

export function getGoals(): Goal[] {
  return listGoals(useRecordStore.getState().goals);
}

/** The local date. It changes at midnight on an open screen. */
export function useToday(): string {
  return useClockStore(({ nowMs }) => toLocalDate(nowMs));
}

export function createGoal(goalId: string, fields: GoalFields): Promise<void> {
  return writeRecords((transaction) => writeNewGoal(transaction, goalId, fields));
}

export function updateGoal(goalId: string, changes: Partial<GoalFields>): Promise<void> {
  return writeRecords((transaction) => writeGoalChanges(transaction, goalId, changes));
}

/** Idempotent. If the action already has a goal that is paused, done or archived, reactivates it. */
export function addActionGoal(action: Action, resultId: string): Promise<void> {
  const goalId = findActionGoal(getGoals(), action)?.id ?? getActionGoalId(action);
  return writeRecords((transaction) => writeActionGoal(transaction, { goalId, action, resultId }));
}

export function deleteGoal(goalId: string): Promise<void> {
  return writeRecords((transaction) => {
    const yearIds = Object.values(useRecordStore.getState().checkIns)
      .filter((year) => year.goalId === goalId)
      .map(({ id }) => id);
    return writeGoalDeletion(transaction, goalId, yearIds);
  });
}

export function saveCheckIn(checkIn: CheckInWrite): Promise<void> {
  return writeRecords((transaction) => writeCheckIn(transaction, checkIn));
}
