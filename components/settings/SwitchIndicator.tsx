import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/components/kit/theme';

/** The platform's switch, as a picture of the value: the enclosing row is the control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const { accents, line, onFill, quiet } = useTheme().palette;
  return (
    <View aria-hidden className="pointer-events-none">
      <Switch
        value={value}
        focusable={false}
        trackColor={{ false: line, true: accents.action.color }}
        ios_backgroundColor={line}
        thumbColor={value ? onFill : quiet}
      />
    </View>
  );
}
