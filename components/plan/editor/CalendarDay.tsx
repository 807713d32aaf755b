import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { Touchable } from '@/components/kit/Touchable';
import { DayDisc, type DayVariant } from '@/components/plan/DayDisc';
import { formatWeekdayDate } from '@/lib/formatting';

type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

function getVariant({ selected, today, disabled }: CalendarDayProps['marking'] = {}): DayVariant {
  if (selected) return 'solid';
  if (today) return 'outlined';
  return disabled ? 'disabled' : 'plain';
}

/** In `marking`, `selected` is a check-in and `marked` is a reminder to come. */
export function CalendarDay({ date, marking = {}, onPress }: CalendarDayProps): ReactElement | null {
  const { t } = useTranslation('plan');
  if (!date) return null;

  const spokenDate = formatWeekdayDate(date.dateString);
  return (
    <Touchable
      role="checkbox"
      aria-checked={marking.selected}
      aria-label={marking.marked ? t('history.reminderDay', { date: spokenDate }) : spokenDate}
      disabled={marking.disabled}
      layoutStyle={{ alignSelf: 'stretch' }}
      className="h-touch items-center justify-center"
      onPress={() => onPress?.(date)}
    >
      <DayDisc
        text={String(date.day)}
        accent={marking.selected ? 'done' : 'action'}
        variant={getVariant(marking)}
      />
      {marking.marked && <View className="absolute bottom-1.5 h-1 w-1 rounded-full bg-action" />}
    </Touchable>
  );
}
