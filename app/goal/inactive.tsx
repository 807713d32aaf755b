import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/kit/Screen';
import { StateMessage } from '@/components/kit/StateMessage';
import { TopBar } from '@/components/kit/TopBar';
import { GoalSectionList } from '@/components/plan/GoalSectionList';
import { InactiveGoalCard } from '@/components/plan/InactiveGoalCard';
import { GOAL_STATUSES } from '@/core/goals';
import { useGoals } from '@/store/goals';
import { closeGoalScreen, openPlan } from '@/store/planNavigation';

export default function InactiveGoalsScreen(): ReactElement {
  const { t } = useTranslation('plan');
  const goals = useGoals();
  const sections = GOAL_STATUSES.filter((status) => status !== 'active').map((status) => ({
    title: t(`statuses.${status}`),
    goals: goals.filter((goal) => goal.status === status),
  }));

  return (
    <Screen>
      <TopBar title={t('inactive.title')} onExit={closeGoalScreen} />
      <GoalSectionList
        sections={sections}
        renderGoal={(goal) => <InactiveGoalCard goal={goal} />}
        ListEmptyComponent={
          <StateMessage
            icon="archive"
            title={t('inactive.emptyTitle')}
            message={t('inactive.emptyMessage')}
            action={{ label: t('actions.seePlan'), onPress: openPlan }}
          />
        }
      />
    </Screen>
  );
}
