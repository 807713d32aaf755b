import { DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { memo, useMemo, type ReactElement } from 'react';

import { OwnerScope } from '@/components/account/OwnerScope';
import { useOwnerChangeReset } from '@/components/account/useOwnerChangeReset';
import { useTheme } from '@/components/kit/theme';
import { useIsNewcomer } from '@/components/welcome/useIsNewcomer';

const ThemedStack = memo(function ThemedStack({ hasTabs }: { hasTabs: boolean }): ReactElement {
  const { scheme, palette, isMotionReduced } = useTheme();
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
      >
        <Stack.Protected guard={hasTabs}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Screen name="welcome" />
      </Stack>
    </ThemeProvider>
  );
});

export function RootStack(): ReactElement {
  useOwnerChangeReset();
  const pathname = usePathname();
  // Without the tabs the stack opens on its next screen, Welcome. A link to another tab still opens that tab.
  const isWelcomeDue = useIsNewcomer() && (pathname === '/' || pathname === '/welcome');
  return <ThemedStack hasTabs={!isWelcomeDue} />;
}
