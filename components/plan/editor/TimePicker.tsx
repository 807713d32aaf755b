import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PillButton } from '@/components/kit/PillButton';
import { useTheme } from '@/components/kit/theme';
import type { TimePickerProps } from '@/components/plan/editor/timePickerProps';
import { formatTime } from '@/components/plan/reminderText';
import { uses24HourClock } from '@/lib/hourCycle';

/** The pickers need a full date. Today's could be one on which a clock change skips `time`. */
const REFERENCE_DATE = '2025-01-15';

export function TimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, palette } = useTheme();
  const pickerProps = {
    mode: 'time',
    value: dayjs(`${REFERENCE_DATE}T${time}`).toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).format('HH:mm')),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <PillButton
        size="compact"
        variant="tinted"
        label={formatTime(pickerProps.value)}
        aria-label={t('pickerLabel', { label, value: formatTime(pickerProps.value) })}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock() })}
      />
    );
  }
  // The iOS control follows the system's hour cycle by itself.
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      themeVariant={scheme}
      accentColor={palette.accents.action.color}
    />
  );
}
