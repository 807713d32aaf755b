import { useState, type ReactElement } from 'react';

import { getTextStyle } from '@/components/kit/AppText';
import { useTheme } from '@/components/kit/theme';
import type { TimePickerProps } from '@/components/plan/editor/timePickerProps';
import { TOUCH_TARGET } from '@/constants/metrics';

export function TimePicker({ label, time, onChange }: TimePickerProps): ReactElement {
  const theme = useTheme();
  const { color, wash } = theme.palette.accents.action;
  const { fontFamily, fontSize } = getTextStyle(theme, { weight: 'bold' });
  // The input's value is empty while a part of it is being retyped. The form keeps the last complete time.
  const [isIncomplete, setIsIncomplete] = useState(false);

  const handleChange = (value: string): void => {
    setIsIncomplete(value === '');
    if (value !== '') onChange(value);
  };

  return (
    <input
      type="time"
      aria-label={label}
      value={isIncomplete ? '' : time}
      onChange={({ target }) => handleChange(target.value)}
      onBlur={() => setIsIncomplete(false)}
      style={{
        fontFamily,
        fontSize,
        color,
        backgroundColor: wash,
        colorScheme: theme.scheme,
        minHeight: TOUCH_TARGET,
        borderRadius: TOUCH_TARGET / 2,
        paddingInline: 14,
      }}
    />
  );
}
