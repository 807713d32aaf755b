import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import { DEFAULT_GOAL_FIELDS } from '@/core/goals';
import { goalFieldsSchema, type Goal, type GoalFields } from '@/core/schemas/records';

/** react-hook-form treats undefined as "use the default", so the form holds this value instead. */
export const NO_SOURCE = '';

const goalFormSchema = goalFieldsSchema.extend({
  sourceResultId: goalFieldsSchema.shape.sourceResultId.or(z.literal(NO_SOURCE).transform(() => undefined)),
});

/** When `goal` changes by sync, the form follows it in the fields that the person has not edited. */
export function useGoalForm(goal: Goal | undefined): UseFormReturn<GoalFields> {
  const fields = goal ? goalFieldsSchema.parse(goal) : DEFAULT_GOAL_FIELDS;
  return useForm<GoalFields>({
    resolver: zodResolver(goalFormSchema),
    values: { ...fields, sourceResultId: fields.sourceResultId ?? NO_SOURCE },
    resetOptions: { keepDirtyValues: true },
  });
}
