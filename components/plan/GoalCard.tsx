import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Touchable } from '@/components/kit/Touchable';
import { CheckInButton } from '@/components/plan/CheckInButton';
import { CATEGORY_APPEARANCES } from '@/components/plan/goalCategories';
import { ProgressRing } from '@/components/plan/ProgressRing';
import { formatNextReminder } from '@/components/plan/reminderText';
import { getWeekProgress, isCheckedIn } from '@/core/checkIns';
import { hasReminders } from '@/core/reminders';
import type { Goal } from '@/core/schemas/records';
import { listWeekDates, toLocalDate } from '@/core/weeks';
import { openGoal } from '@/store/planNavigation';
import { useClockStore } from '@/store/useClockStore';
import { useRecordTable } from '@/store/useRecordStore';

interface GoalCardProps {
  goal: Goal;
  /** The day that the button checks in for. The ring shows the week that contains it. */
  date: string;
  /** Plan states the goal's status, and the others its count. In the editor, the card is not a link. */
  screen: 'plan' | 'home' | 'editor';
}

export const GoalCard = memo(function GoalCard({ goal, date, screen }: GoalCardProps): ReactElement {
  const { t } = useTranslation('plan');
  const nowMs = useClockStore((state) => state.nowMs);
  const checkIns = useRecordTable('checkIns');
  const weekDates = listWeekDates(date);
  const { doneCount, percent, isTargetMet } = getWeekProgress(checkIns, goal, weekDates);
  const accent = isTargetMet ? 'done' : CATEGORY_APPEARANCES[goal.category].accent;

  const week = t(weekDates.includes(toLocalDate(nowMs)) ? 'weeks.current' : 'weeks.previous');
  const state =
    screen === 'plan'
      ? t(`statuses.${goal.status}`)
      : t('goal.progress', { done: doneCount, target: goal.targetPerWeek, week });
  const reminders = screen === 'plan' || hasReminders(goal) ? [formatNextReminder(goal, nowMs)] : [];
  const detail = isTargetMet ? t('goal.targetMet', { week }) : [state, ...reminders].join(' · ');
  const label = t('goal.label', { title: goal.title, percent, detail });
  const row = (
    <DetailRow
      title={goal.title}
      detail={detail}
      leading={<ProgressRing percent={percent} accent={accent} />}
    />
  );

  return (
    <Card
      edge={accent}
      wash={isTargetMet ? 'done' : undefined}
      isPadded={false}
      className="flex-row items-center pr-3.5"
    >
      {screen === 'editor' ? (
        <View accessible role="group" aria-label={label} className="flex-1 py-4 pl-3.5 pr-2">
          {row}
        </View>
      ) : (
        <Touchable
          aria-label={label}
          layoutStyle={{ flex: 1 }}
          className="py-4 pl-3.5 pr-2"
          onPress={() => openGoal(goal.id)}
        >
          {row}
        </Touchable>
      )}
      <CheckInButton goal={goal} date={date} isChecked={isCheckedIn(checkIns, goal.id, date)} />
    </Card>
  );
});
