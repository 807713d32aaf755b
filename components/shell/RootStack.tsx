import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { OwnerScope } from '@/components/account/OwnerScope';
import { useOwnerChangeReset } from '@/components/account/useOwnerChangeReset';
import { useTheme } from '@/components/kit/theme';

export function RootStack(): ReactElement {
  const { scheme, palette, isMotionReduced } = useTheme();
  useOwnerChangeReset();
  const navigationTheme = useMemo(() => {
    const { page, card, ink, line, accents } = palette;
    const colors = {
      ...DefaultTheme.colors,
      background: page,
      card,
      text: ink,
      border: line,
      primary: accents.action.color,
    };
    return { ...DefaultTheme, dark: scheme === 'dark', colors };
  }, [scheme, palette]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenLayout={({ children }) => <OwnerScope>{children}</OwnerScope>}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      />
    </ThemeProvider>
  );
}
