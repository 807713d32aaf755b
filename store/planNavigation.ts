import { router } from 'expo-router';

import { getAccountPath } from '@/lib/navigation';
import { getCurrentTier } from '@/store/useSessionStore';

export const NEW_GOAL_PATH = '/goal/new';

/** Account, followed by the route that adds the Short's action to the plan. */
export function getGuestAddPath(resultId: string, shortId: string): string {
  return getAccountPath(`/goal/add?${new URLSearchParams({ resultId, shortId }).toString()}`);
}

export function openGoal(goalId: string): void {
  router.navigate(`/goal/${goalId}`);
}

export function openNewGoal(): void {
  router.navigate(getCurrentTier() === 'guest' ? getAccountPath(NEW_GOAL_PATH) : NEW_GOAL_PATH);
}

/** Closes any screens above the tabs, rather than stacking a second set of tabs on them. */
export function openPlan(): void {
  if (router.canDismiss()) router.dismissTo('/plan');
  else router.replace('/plan');
}

/** A goal screen opened by a deep link has no history, so it falls back to Plan. */
export function closeGoalScreen(): void {
  if (router.canGoBack()) router.back();
  else openPlan();
}
