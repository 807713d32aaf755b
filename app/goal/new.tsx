import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { GoalEditor } from '@/components/plan/editor/GoalEditor';
import { getAccountPath } from '@/lib/navigation';
import { NEW_GOAL_PATH } from '@/store/planNavigation';
import { useTier } from '@/store/useSessionStore';

export default function NewGoalScreen(): ReactElement {
  return useTier() === 'guest' ? <Redirect href={getAccountPath(NEW_GOAL_PATH)} /> : <GoalEditor />;
}
