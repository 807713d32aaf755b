import { useMemo } from 'react';

import { findActionGoal, suggestActions, type RankedAction } from '@/core/actions';
import type { Result } from '@/core/schemas/records';
import { useTestPack } from '@/store/content';
import { useGoals } from '@/store/goals';
import { useCurrentFlags } from '@/store/results';

/** The best actions of `result` that have no goal yet. Empty until the pack has loaded. */
export function useSuggestions(result: Result): RankedAction[] {
  const { data: pack } = useTestPack(result.testId);
  const goals = useGoals();
  const currentFlags = useCurrentFlags();
  const actions = useMemo(
    () => (pack ? suggestActions(pack, result, currentFlags) : []),
    [pack, result, currentFlags],
  );
  return actions.filter((action) => !findActionGoal(goals, action));
}
