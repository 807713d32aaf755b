import { vars } from 'nativewind';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, useColorScheme, View } from 'react-native';

import {
  getClassColors,
  PALETTES,
  type Accent,
  type AccentName,
  type ColorScheme,
  type Palette,
} from '@/constants/palette';
import { TEXT_SCALES } from '@/constants/typography';
import { usePreferenceStore } from '@/store/usePreferenceStore';

export interface Theme {
  scheme: ColorScheme;
  palette: Palette;
  textScale: number;
  /** True when either the app's setting or the system's asks for less motion. */
  isMotionReduced: boolean;
}

/** A foreground colour, named by role. */
export type Tone = 'ink' | 'quiet' | 'onFill' | AccentName;

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  palette: PALETTES.light,
  textScale: 1,
  isMotionReduced: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useAccent(name: AccentName): Accent {
  return useTheme().palette.accents[name];
}

export function getToneColor(palette: Palette, tone: Tone): string {
  return tone === 'ink' || tone === 'quiet' || tone === 'onFill'
    ? palette[tone]
    : palette.accents[tone].color;
}

function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = usePreferenceStore((state) => state.appearance);
  const textScale = usePreferenceStore((state) => TEXT_SCALES[state.textSize]);
  const prefersLessMotion = usePreferenceStore((state) => state.isMotionReduced);
  const isMotionReduced = useSystemReducedMotion() || prefersLessMotion;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  const theme = useMemo<Theme>(
    () => ({ scheme, palette: PALETTES[scheme], textScale, isMotionReduced }),
    [scheme, textScale, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Defines the Tailwind colour variables. A Modal needs its own, because it renders outside the root view. */
export function ThemeScope({ children }: { children: ReactNode }): ReactElement {
  const { palette } = useTheme();
  const variables = useMemo(() => vars(getClassColors(palette)), [palette]);
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
