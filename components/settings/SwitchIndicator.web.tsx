import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useEasedValue } from '@/components/kit/motion';
import { useTheme } from '@/components/kit/theme';
import { DURATIONS_MS } from '@/constants/metrics';

const THUMB_TRAVEL = 20;

/** Drawn here, because react-native-web's Switch would nest a focusable input inside the row's control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const { accents, line, onFill, quiet } = useTheme().palette;
  const translateX = useEasedValue(value ? THUMB_TRAVEL : 0, DURATIONS_MS.fade);
  return (
    <View className="w-12 rounded-full p-1" style={{ backgroundColor: value ? accents.action.color : line }}>
      <Animated.View style={{ alignSelf: 'flex-start', transform: [{ translateX }] }}>
        <View className="h-5 w-5 rounded-full" style={{ backgroundColor: value ? onFill : quiet }} />
      </Animated.View>
    </View>
  );
}
