import type { ReactElement } from 'react';

import { Screen } from '@/components/kit/Screen';
import { ActivePlan } from '@/components/plan/ActivePlan';
import { EmptyPlan } from '@/components/plan/EmptyPlan';
import { isActive } from '@/core/goals';
import { useGoals } from '@/store/goals';

export default function PlanScreen(): ReactElement {
  const activeGoals = useGoals().filter(isActive);
  return (
    <Screen edges={['top']}>
      {activeGoals.length > 0 ? <ActivePlan goals={activeGoals} /> : <EmptyPlan />}
    </Screen>
  );
}
