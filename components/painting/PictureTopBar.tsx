import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/components/kit/theme';
import { TopBar } from '@/components/kit/TopBar';

/** A TopBar over a picture. Its scrim keeps the status bar legible against any sky. */
export function PictureTopBar({ trailing }: { trailing?: ReactNode }): ReactElement {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute inset-x-0 top-0" style={{ paddingTop: insets.top }}>
      <LinearGradient
        colors={[`${palette.page}CC`, `${palette.page}80`, `${palette.page}00`]}
        style={{ position: 'absolute', top: 0, width: '100%', height: insets.top * 1.5 }}
      />
      <TopBar exit="close" trailing={trailing} />
    </View>
  );
}
