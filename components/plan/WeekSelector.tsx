import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { Touchable } from '@/components/kit/Touchable';
import { DayDisc, type DayVariant } from '@/components/plan/DayDisc';
import { WeekdayInitials } from '@/components/plan/WeekdayInitials';
import { listWeekDates } from '@/core/weeks';
import { formatWeekdayDate } from '@/lib/formatting';
import { useToday } from '@/store/goals';

interface WeekSelectorProps {
  selectedDate: string;
  doneDates: string[];
  onSelect: (date: string) => void;
}

/** The week of `selectedDate`, in which any day up to today can be chosen. */
export function WeekSelector({ selectedDate, doneDates, onSelect }: WeekSelectorProps): ReactElement {
  const { t } = useTranslation('plan');
  const today = useToday();

  const getVariant = (date: string): DayVariant => {
    if (date === selectedDate) return 'solid';
    if (doneDates.includes(date)) return 'tinted';
    if (date === today) return 'outlined';
    return date > today ? 'disabled' : 'plain';
  };

  return (
    <Card isPadded={false} className="px-1.5 pb-2 pt-3">
      <WeekdayInitials />
      <View role="radiogroup" aria-label={t('days.label')} className="flex-row">
        {listWeekDates(selectedDate).map((date) => {
          const variant = getVariant(date);
          const spokenParts = [
            formatWeekdayDate(date),
            date === today && t('days.today'),
            doneDates.includes(date) && t('days.checkedIn'),
          ];
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={date === selectedDate}
              aria-label={spokenParts.filter(Boolean).join(', ')}
              disabled={date > today}
              layoutStyle={{ flex: 1 }}
              className="h-touch items-center justify-center"
              onPress={() => onSelect(date)}
            >
              <DayDisc
                text={dayjs(date).format('D')}
                icon={variant === 'tinted' ? 'checkmark' : undefined}
                accent={variant === 'tinted' ? 'done' : 'action'}
                variant={variant}
              />
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
