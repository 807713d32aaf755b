import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { LiveRegion } from '@/components/kit/LiveRegion';
import { RoundButton } from '@/components/kit/RoundButton';
import { FieldFrame } from '@/components/kit/TextField';
import { CalendarDay } from '@/components/plan/editor/CalendarDay';
import { toggleCheckIn } from '@/components/plan/toggleCheckIn';
import { WeekdayInitials } from '@/components/plan/WeekdayInitials';
import { isCheckedIn, type CheckInTable } from '@/core/checkIns';
import { hasReminders } from '@/core/reminders';
import type { Goal } from '@/core/schemas/records';
import { getWeekday, listMonthDates, toLocalDate } from '@/core/weeks';
import { useToday } from '@/store/goals';
import { useRecordTable } from '@/store/useRecordStore';

// Calendar reads its theme once, so every colour comes from the custom header and day instead.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function createMarkings(
  goal: Goal,
  checkIns: CheckInTable,
  dates: string[],
  today: string,
): CalendarProps['markedDates'] {
  return Object.fromEntries(
    dates.map((date) => {
      const selected = isCheckedIn(checkIns, goal.id, date);
      // After travel west a check-in can be dated tomorrow, and it must stay possible to undo it.
      const disabled = date > today && !selected;
      const marked = disabled && hasReminders(goal) && goal.reminderDays.includes(getWeekday(date));
      return [date, { selected, disabled, marked, today: date === today }];
    }),
  );
}

export function CheckInHistory({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation('plan');
  const today = useToday();
  const checkIns = useRecordTable('checkIns');
  const [monthOffset, setMonthOffset] = useState(0);
  const month = dayjs(today).add(monthOffset, 'month');
  const dates = listMonthDates(toLocalDate(month));
  const doneCount = dates.filter((date) => isCheckedIn(checkIns, goal.id, date)).length;
  const monthName = month.format('MMMM YYYY');
  const countText = t('history.count', { count: doneCount });

  return (
    <FieldFrame
      label={t('history.title')}
      hint={t(hasReminders(goal) ? 'history.hintWithReminders' : 'history.hint')}
    >
      <Card isPadded={false} className="pb-2">
        <View className="flex-row items-center gap-2 p-3">
          <RoundButton
            icon="chevron-back"
            label={t('history.previousMonth')}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <LiveRegion announcement={`${monthName}, ${countText}`} className="flex-1">
            <AppText weight="bold" className="text-center">
              {monthName}
            </AppText>
            <AppText variant="detail" tone="quiet" className="text-center">
              {countText}
            </AppText>
          </LiveRegion>
          <RoundButton
            icon="chevron-forward"
            label={t('history.nextMonth')}
            disabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
        <Calendar
          key={dates[0]}
          current={dates[0]}
          firstDay={1}
          hideExtraDays
          theme={CALENDAR_THEME}
          customHeader={WeekdayInitials}
          dayComponent={CalendarDay}
          markedDates={createMarkings(goal, checkIns, dates, today)}
          onDayPress={({ dateString }) => toggleCheckIn(goal, dateString)}
        />
      </Card>
    </FieldFrame>
  );
}
