import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

/** Returns whether loading has finished. After a failure the app continues in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: Nunito_400Regular,
    [FONT_FAMILIES.bold]: Nunito_700Bold,
    [FONT_FAMILIES.heavy]: Nunito_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
