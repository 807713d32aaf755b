import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useEasedValue } from '@/components/kit/motion';
import { useTheme } from '@/components/kit/theme';
import { AREA_IDS } from '@/core/areas';

const DURATION_MS = 900;
const DOT_ACCENTS = [...AREA_IDS, ...AREA_IDS];

const styles = StyleSheet.create({ dot: { position: 'absolute', width: 6, height: 10, borderRadius: 3 } });

/** A burst of dots from the centre of its parent, played once on mount. Invisible under reduced motion. */
export function Celebration(): ReactElement {
  const { accents } = useTheme().palette;
  const progress = useEasedValue(1, DURATION_MS, 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [16, 42] });
  const opacity = progress.interpolate({ inputRange: [0, 0.85, 1], outputRange: [1, 1, 0] });

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {DOT_ACCENTS.map((accent, index) => {
        const rotate = `${(index * 360) / DOT_ACCENTS.length}deg`;
        const style = {
          backgroundColor: accents[accent].color,
          opacity,
          transform: [{ rotate }, { translateY }],
        };
        return <Animated.View key={rotate} style={[styles.dot, style]} />;
      })}
    </View>
  );
}
