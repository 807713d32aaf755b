import type { ColorScheme } from '@/constants/palette';

/** Themes the parts that the browser draws, such as scrollbars and autofilled fields. */
export function setNativeAppearance(appearance: ColorScheme | 'system'): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}
