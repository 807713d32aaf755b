import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GoalEditor } from '@/components/plan/editor/GoalEditor';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useGoals } from '@/store/goals';

export default function GoalScreen(): ReactElement {
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  const goal = useGoals().find(({ id }) => id === goalId);
  return goal ? <GoalEditor key={goal.id} goal={goal} /> : <NotFoundScreen />;
}
