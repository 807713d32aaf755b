import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccent } from '@/components/kit/theme';
import type { AccentName } from '@/constants/palette';

interface MeterProps {
  /** From 0 to 1. */
  fraction: number;
  accent: AccentName;
  /** Omit when adjacent text already states the value. */
  label?: string;
}

/** A progress bar. Scores use the charts in components/charts instead. */
export function Meter({ fraction, accent, label }: MeterProps): ReactElement {
  const { color } = useAccent(accent);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-2 rounded-full" style={{ width: `${fraction * 100}%`, backgroundColor: color }} />
    </View>
  );
}
