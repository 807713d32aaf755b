import { getLocales } from 'expo-localization';

import { toSupportCountryCode, type SupportCountryCode } from '@/core/supportLines';
import { usePreferenceStore } from '@/store/usePreferenceStore';

export function useSupportCountry(): SupportCountryCode {
  const chosenCode = usePreferenceStore((state) => state.supportCountryCode);
  return toSupportCountryCode(chosenCode ?? getLocales()[0].regionCode);
}
