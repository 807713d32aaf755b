import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync, useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Nunito_400Regular,
  [FONT_FAMILIES.bold]: Nunito_700Bold,
  [FONT_FAMILIES.heavy]: Nunito_800ExtraBold,
  ...Ionicons.font,
};

/** Starts loading before the first render. useAppFonts handles a failure. */
export function preloadAppFonts(): void {
  loadAsync(FONT_SOURCES).catch(() => {});
}

/** Returns whether loading has finished. After a failure the app continues in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
