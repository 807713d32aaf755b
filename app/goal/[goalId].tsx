import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deferComponent } from '@/components/deferred/deferComponent';
import { LoadingScreen } from '@/components/kit/LoadingScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useGoals } from '@/store/goals';

const GoalEditor = deferComponent('GoalEditor', LoadingScreen);

export default function GoalScreen(): ReactElement {
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  const goal = useGoals().find(({ id }) => id === goalId);
  return goal ? <GoalEditor key={goal.id} goal={goal} /> : <NotFoundScreen />;
}
