import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { ColorScheme } from '@/constants/palette';
import type { TextSize } from '@/constants/typography';
import { readJson, writeDurably } from '@/lib/storage/deviceStorage';
import { PREFERENCES_KEY } from '@/lib/storage/storageKeys';
import { reportSaveFailure } from '@/store/useSnackbarStore';

/** Choices that are stored on the device and never synced. */
export interface Preferences {
  appearance: ColorScheme | 'system';
  textSize: TextSize;
  isMotionReduced: boolean;
  areHapticsEnabled: boolean;
  areCrashReportsEnabled: boolean;
  areReminderTitlesShown: boolean;
  /** The local date, as YYYY-MM-DD, before which Home invites no retake. */
  retakeSnoozedUntil?: string;
  /** Overrides the device's region for support lines. */
  supportCountryCode?: string;
}

/** The defaults of the choices that must not pass from one account to the next. */
const OWNER_DEFAULTS = { areReminderTitlesShown: false, retakeSnoozedUntil: undefined };

export const usePreferenceStore = create<Preferences>(() => ({
  appearance: 'system',
  textSize: 'standard',
  isMotionReduced: false,
  areHapticsEnabled: true,
  areCrashReportsEnabled: true,
  ...OWNER_DEFAULTS,
}));

export async function loadPreferences(): Promise<void> {
  const storedPreferences = await readJson<Preferences>(AsyncStorage, PREFERENCES_KEY);
  usePreferenceStore.setState({ ...usePreferenceStore.getInitialState(), ...storedPreferences }, true);
}

export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferenceStore.setState(changes);
  const value = JSON.stringify(usePreferenceStore.getState());
  await writeDurably(AsyncStorage, [[PREFERENCES_KEY, value]]).catch(reportSaveFailure);
}

export function resetOwnerPreferences(): Promise<void> {
  return updatePreferences(OWNER_DEFAULTS);
}
