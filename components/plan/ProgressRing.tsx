import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/kit/AppText';
import { useEasedValue } from '@/components/kit/motion';
import { useAccent, useTheme } from '@/components/kit/theme';
import { DURATIONS_MS } from '@/constants/metrics';
import type { AccentName } from '@/constants/palette';

const SIZE = 54;
const CENTRE = SIZE / 2;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const MAX_FONT_SCALE = 1.3;

/** Mirrors the animation into state, because the native driver cannot animate SVG attributes. */
function useEasedNumber(targetValue: number): number {
  const easedValue = useEasedValue(targetValue, DURATIONS_MS.fill);
  const [currentValue, setCurrentValue] = useState(targetValue);
  useEffect(() => {
    const listenerId = easedValue.addListener(({ value }) => setCurrentValue(value));
    return () => easedValue.removeListener(listenerId);
  }, [easedValue]);
  return currentValue;
}

interface ProgressRingProps {
  percent: number;
  accent: AccentName;
}

/** Decorative: the enclosing control carries the spoken label. */
export function ProgressRing({ percent, accent }: ProgressRingProps): ReactElement {
  const { color, wash } = useAccent(accent);
  const { fontScale } = useWindowDimensions();
  const size = SIZE * useTheme().textScale * Math.min(fontScale, MAX_FONT_SCALE);
  const arcLength = (useEasedNumber(percent) / 100) * CIRCUMFERENCE;

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={wash} />
        {arcLength > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        )}
      </Svg>
      <AppText variant="detail" weight="heavy" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`${percent}%`}
      </AppText>
    </View>
  );
}
