import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Notice } from '@/components/kit/Notice';
import { FieldFrame } from '@/components/kit/TextField';
import { Touchable } from '@/components/kit/Touchable';
import { DayDisc } from '@/components/plan/DayDisc';
import { TimePicker } from '@/components/plan/editor/TimePicker';
import type { GoalFields } from '@/core/schemas/records';
import { WEEKDAYS } from '@/core/weeks';
import { reminderScheduler } from '@/lib/reminders/reminderScheduler';

interface WeekdayTogglesProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

function WeekdayToggles({ weekdays, onChange }: WeekdayTogglesProps): ReactElement {
  const { t } = useTranslation('plan');
  const names = t('weekdays', { returnObjects: true });
  return (
    <View role="group" aria-label={t('editor.reminderDays')} className="flex-row p-1">
      {WEEKDAYS.map((weekday, index) => {
        const isChecked = weekdays.includes(weekday);
        const toggledWeekdays = isChecked
          ? weekdays.filter((other) => other !== weekday)
          : [...weekdays, weekday].sort();
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={names[index]}
            layoutStyle={{ flex: 1 }}
            className="h-12 items-center justify-center"
            onPress={() => onChange(toggledWeekdays)}
          >
            <DayDisc text={names[index][0]} accent="action" variant={isChecked ? 'solid' : 'tinted'} />
          </Touchable>
        );
      })}
    </View>
  );
}

export function ReminderFields({ control }: { control: Control<GoalFields> }): ReactElement {
  const { t } = useTranslation('plan');
  const { field: daysField } = useController({ control, name: 'reminderDays' });
  const { field: timeField } = useController({ control, name: 'reminderTime' });
  const hasDays = daysField.value.length > 0;

  return (
    <FieldFrame label={t('editor.reminderDays')} hint={hasDays ? undefined : t('editor.reminderDaysHint')}>
      <View className="rounded-note border-[1.5px] border-line bg-card">
        <WeekdayToggles weekdays={daysField.value} onChange={daysField.onChange} />
        {hasDays && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line py-2 pl-3.5 pr-2">
            <AppText>{t('editor.reminderTime')}</AppText>
            <TimePicker
              label={t('editor.reminderTime')}
              time={timeField.value}
              onChange={timeField.onChange}
            />
          </View>
        )}
      </View>
      {hasDays && reminderScheduler.requiresOpenApp && <Notice text={t('reminders.browserLimit')} />}
    </FieldFrame>
  );
}
