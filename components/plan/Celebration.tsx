import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { useEasedValue } from '@/components/kit/motion';
import { useAccent } from '@/components/kit/theme';

const DURATION_MS = 1100;
const RIPPLE_SCALES = [1.3, 1.65];
const STARS = [
  { x: -32, y: -22, size: 10, tone: 'personality' },
  { x: -14, y: -42, size: 16, tone: 'social' },
  { x: 10, y: -50, size: 10, tone: 'action' },
  { x: 26, y: -32, size: 13, tone: 'family_love' },
] as const;

/** Ripples and stars around its round parent, played once on mount. Invisible under reduced motion. */
export function Celebration(): ReactElement {
  const { color } = useAccent('done');
  const progress = useEasedValue(1, DURATION_MS, 0);
  const opacity = progress.interpolate({ inputRange: [0, 0.85, 1], outputRange: [1, 1, 0] });
  const interpolateRange = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {RIPPLE_SCALES.map((scale) => (
        <Animated.View
          key={scale}
          style={[StyleSheet.absoluteFill, { opacity, transform: [{ scale: interpolateRange(1, scale) }] }]}
        >
          <View className="flex-1 rounded-full opacity-20" style={{ backgroundColor: color }} />
        </Animated.View>
      ))}
      {STARS.map(({ x, y, size, tone }) => {
        const transform = [{ translateX: interpolateRange(0, x) }, { translateY: interpolateRange(0, y) }];
        return (
          <Animated.View key={tone} style={{ position: 'absolute', opacity, transform }}>
            <Icon name="star" size={size} tone={tone} />
          </Animated.View>
        );
      })}
    </View>
  );
}
