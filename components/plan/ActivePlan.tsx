import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { TabHeader } from '@/components/kit/TopBar';
import { Touchable } from '@/components/kit/Touchable';
import { CheckInDateNotice } from '@/components/plan/CheckInDateNotice';
import { GoalCard } from '@/components/plan/GoalCard';
import { GoalSectionList } from '@/components/plan/GoalSectionList';
import { InactiveGoalsLink } from '@/components/plan/InactiveGoalsLink';
import { ReminderBanner } from '@/components/plan/ReminderBanner';
import { SuggestionHint } from '@/components/plan/SuggestionHint';
import { WeekSelector } from '@/components/plan/WeekSelector';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { PAGE_GUTTER } from '@/constants/metrics';
import { summariseWeek } from '@/core/checkIns';
import { GOAL_CATEGORIES } from '@/core/goals';
import type { Goal } from '@/core/schemas/records';
import { listWeekDates } from '@/core/weeks';
import { useToday } from '@/store/goals';
import { openNewGoal } from '@/store/planNavigation';
import { useResults } from '@/store/results';
import { useRecordTable } from '@/store/useRecordStore';

/** The day that check-ins are for. It returns to `today` when the date changes or the screen loses focus. */
function useSelectedDate(today: string): [date: string, selectDate: (date: string) => void] {
  const [selection, setSelection] = useState<{ date: string; selectedOn: string }>();
  useFocusEffect(useCallback(() => () => setSelection(undefined), []));
  return [
    selection?.selectedOn === today ? selection.date : today,
    (date) => setSelection({ date, selectedOn: today }),
  ];
}

function NewGoalButton(): ReactElement {
  const { t } = useTranslation('plan');
  return (
    <Touchable
      aria-label={t('newGoal')}
      layoutStyle={{ position: 'absolute', right: PAGE_GUTTER, bottom: PAGE_GUTTER }}
      className="h-14 w-14 items-center justify-center rounded-full bg-action"
      onPress={openNewGoal}
    >
      <Icon name="add" size={28} tone="onFill" />
    </Touchable>
  );
}

export function ActivePlan({ goals }: { goals: Goal[] }): ReactElement {
  const { t } = useTranslation('plan');
  const today = useToday();
  const [date, selectDate] = useSelectedDate(today);
  const latestResult = useResults().at(0);
  const weekDates = listWeekDates(date);
  const { doneCount, targetCount, doneDates } = summariseWeek(useRecordTable('checkIns'), goals, weekDates);
  const week = t(weekDates.includes(today) ? 'weeks.current' : 'weeks.previous');
  const sections = GOAL_CATEGORIES.map((category) => ({
    title: t(`categories.${category}`),
    goals: goals.filter((goal) => goal.category === category),
  }));

  return (
    <>
      <TabHeader
        title={t('title')}
        subtitle={t('summary', { done: doneCount, count: targetCount, week })}
        status={<SyncIndicator />}
      />
      <GoalSectionList
        sections={sections}
        renderGoal={(goal) => <GoalCard goal={goal} date={date} screen="plan" />}
        ListHeaderComponent={
          <View className="gap-3">
            <WeekSelector selectedDate={date} doneDates={doneDates} onSelect={selectDate} />
            <CheckInDateNotice selectedDate={date} onSelect={selectDate} />
            <ReminderBanner goals={goals} />
          </View>
        }
        ListFooterComponent={
          <View className="gap-3">
            {latestResult && <SuggestionHint result={latestResult} />}
            <InactiveGoalsLink />
          </View>
        }
      />
      <NewGoalButton />
    </>
  );
}
