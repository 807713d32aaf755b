import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { deferComponent } from '@/components/deferred/deferComponent';
import { LoadingScreen } from '@/components/kit/LoadingScreen';
import { getAccountPath } from '@/lib/navigation';
import { NEW_GOAL_PATH } from '@/store/planNavigation';
import { useTier } from '@/store/useSessionStore';

const GoalEditor = deferComponent('GoalEditor', LoadingScreen);

export default function NewGoalScreen(): ReactElement {
  return useTier() === 'guest' ? <Redirect href={getAccountPath(NEW_GOAL_PATH)} /> : <GoalEditor />;
}
