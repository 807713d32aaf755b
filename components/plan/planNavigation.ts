import { router } from 'expo-router';

import { getAccountPath } from '@/lib/navigation';
import { getCurrentTier } from '@/store/useSessionStore';

export const NEW_GOAL_PATH = '/goal/new';

export function openGoal(goalId: string): void {
  router.navigate(`/goal/${goalId}`);
}

export function openNewGoal(): void {
  router.navigate(getCurrentTier() === 'guest' ? getAccountPath(NEW_GOAL_PATH) : NEW_GOAL_PATH);
}

/** Closes every screen above the tabs. */
export function dismissToPlan(): void {
  router.dismissTo('/plan');
}

/** A goal screen opened by a deep link has no history, so it falls back to Plan. */
export function closeGoalScreen(): void {
  if (router.canGoBack()) router.back();
  else dismissToPlan();
}
