import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, TouchableCard } from '@/components/kit/Card';
import { Chevron, DetailRow } from '@/components/kit/DetailRow';
import { Icon, IconDisc } from '@/components/kit/Icon';
import { SectionTitle } from '@/components/kit/SectionTitle';
import { GoalCard } from '@/components/plan/GoalCard';
import { ReminderBanner } from '@/components/plan/ReminderBanner';
import { isActive } from '@/core/goals';
import { listTodayGoals } from '@/core/today';
import { useGoals, useToday } from '@/store/goals';
import { useReminderStore } from '@/store/reminders';
import { useResults } from '@/store/results';
import { useRecordTable } from '@/store/useRecordStore';

const MAX_GOAL_COUNT = 3;

function openPlanTab(): void {
  router.navigate('/plan');
}

function FirstGoalCard(): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <TouchableCard isPadded={false} className="p-4" onPress={openPlanTab}>
      <DetailRow
        title={t('today.emptyTitle')}
        detail={t('today.emptyDetail')}
        leading={<IconDisc name="flag" accent="action" size={52} />}
        trailing={<Chevron />}
      />
    </TouchableCard>
  );
}

function TargetsMetCard(): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <Card edge="done" wash="done">
      <DetailRow
        title={t('today.allMetTitle')}
        detail={t('today.allMetDetail')}
        leading={<Icon name="sunny" tone="done" size={32} />}
      />
    </Card>
  );
}

/** Home's goals for today. Renders nothing until there is a goal, or a result to make one from. */
export function TodaySection(): ReactElement | null {
  const { t } = useTranslation('plan');
  const today = useToday();
  const goals = useGoals();
  const todayGoals = listTodayGoals(goals, useRecordTable('checkIns'), today);
  const hasResult = useResults().length > 0;
  const isPermissionDenied = useReminderStore(({ permission }) => permission === 'denied');
  const hasActiveGoal = goals.some(isActive);
  if (!hasActiveGoal && !hasResult) return null;

  const linkLabel =
    todayGoals.length > MAX_GOAL_COUNT ? t('today.seeAll', { total: todayGoals.length }) : t('today.seePlan');
  return (
    <>
      <SectionTitle title={t('today.title')} link={{ label: linkLabel, onPress: openPlanTab }} />
      {!hasActiveGoal && <FirstGoalCard />}
      {hasActiveGoal && todayGoals.length === 0 && <TargetsMetCard />}
      {todayGoals.slice(0, MAX_GOAL_COUNT).map((goal) => (
        <GoalCard key={goal.id} goal={goal} date={today} screen="home" />
      ))}
      {isPermissionDenied && <ReminderBanner goals={goals} />}
    </>
  );
}
