import { Appearance } from 'react-native';

import type { ColorScheme } from '@/constants/palette';

/** Themes the parts that the system draws, such as the keyboard, pickers and the share sheet. */
export function setNativeAppearance(appearance: ColorScheme | 'system'): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
