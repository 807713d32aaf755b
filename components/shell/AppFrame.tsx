import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';

import { ThemeProvider, ThemeScope, useTheme } from '@/components/kit/theme';
import { useIsWideWindow } from '@/components/kit/useIsWideWindow';
import { i18n } from '@/lib/i18n';

function CentredColumn({ children }: { children: ReactNode }): ReactElement {
  const { scheme, palette } = useTheme();
  const isWideWindow = useIsWideWindow();

  useEffect(() => {
    void setBackgroundColorAsync(palette.page);
  }, [palette]);

  return (
    <View className="flex-1 items-center bg-page">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className={clsx('w-full max-w-column flex-1 border-line', isWideWindow && 'border-x')}>
        {children}
      </View>
    </View>
  );
}

/** Translations, the theme and the phone-width column. It needs no stored data, so error screens use it too. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <ThemeScope>
          <CentredColumn>{children}</CentredColumn>
        </ThemeScope>
      </ThemeProvider>
    </I18nextProvider>
  );
}
