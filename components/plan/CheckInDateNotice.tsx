import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';
import { addDays } from '@/core/weeks';
import { formatWeekdayDate } from '@/lib/formatting';
import { useToday } from '@/store/goals';
import { useClockStore } from '@/store/useClockStore';

const NIGHT_END_HOUR = 4;

interface CheckInDateNoticeProps {
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** Says when check-ins are for another day. After midnight it offers yesterday, which on Monday is in another week. */
export function CheckInDateNotice({ selectedDate, onSelect }: CheckInDateNoticeProps): ReactElement | null {
  const { t } = useTranslation('plan');
  const today = useToday();
  const isAfterMidnight = useClockStore(({ nowMs }) => new Date(nowMs).getHours() < NIGHT_END_HOUR);

  if (selectedDate !== today) {
    return (
      <Notice
        icon="calendar"
        text={t('days.otherDay', { date: formatWeekdayDate(selectedDate) })}
        action={{ label: t('days.backToToday'), onPress: () => onSelect(today) }}
      />
    );
  }
  if (!isAfterMidnight) return null;
  return (
    <Notice
      icon="moon"
      text={t('days.afterMidnight')}
      action={{ label: t('days.selectYesterday'), onPress: () => onSelect(addDays(today, -1)) }}
    />
  );
}
