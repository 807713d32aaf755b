import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useTheme } from '@/components/kit/theme';

// The kit animates with React Native's own Animated, so that start-up does not have to load Reanimated.
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

/** A value that eases from `initialValue` to each new `targetValue`, or jumps there under reduced motion. */
export function useEasedValue(
  targetValue: number,
  durationMs: number,
  initialValue = targetValue,
): Animated.Value {
  const { isMotionReduced } = useTheme();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, durationMs, isMotionReduced]);

  return value;
}
