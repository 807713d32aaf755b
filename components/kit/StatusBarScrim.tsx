import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/components/kit/theme';

/** Keeps the status bar legible over artwork. */
export function StatusBarScrim(): ReactElement {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[`${palette.page}CC`, `${palette.page}80`, `${palette.page}00`]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height: insets.top * 1.5 }}
    />
  );
}
