import { router } from 'expo-router';

import { findActionGoal, type Action } from '@/core/actions';
import { isActive } from '@/core/goals';
import type { Goal } from '@/core/schemas/records';
import { i18n } from '@/lib/i18n';
import { addActionGoal, useGoals } from '@/store/goals';
import { playHaptic } from '@/store/haptics';
import { getGuestAddPath } from '@/store/planNavigation';
import { getCurrentTier } from '@/store/useSessionStore';
import { reportSaveFailure, showSnackbar } from '@/store/useSnackbarStore';

/**
 * Resolves with whether the goal was added. A guest is sent to Account instead,
 * and /goal/add repeats the call once they have signed in.
 */
export async function addToPlan(
  action: Action,
  resultId: string,
  announceSuccess = (text: string): void => showSnackbar({ text }),
): Promise<boolean> {
  if (getCurrentTier() === 'guest') {
    router.navigate(getGuestAddPath(resultId, action.shortId));
    return false;
  }
  try {
    await addActionGoal(action, resultId);
  } catch (error) {
    reportSaveFailure(error);
    return false;
  }
  playHaptic('completion');
  announceSuccess(i18n.t('plan:actions.added'));
  return true;
}

export function useActiveGoal(action: Action | undefined): Goal | undefined {
  const goals = useGoals();
  return action && findActionGoal(goals.filter(isActive), action);
}
