import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { ColorScheme } from '@/constants/palette';
import type { TextSize } from '@/constants/typography';
import { readJson, writeDurably } from '@/lib/storage/deviceStorage';
import { PREFERENCES_KEY } from '@/lib/storage/storageKeys';
import { reportSaveFailure } from '@/store/useSnackbarStore';

/** Choices that belong to the device rather than the account. */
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

export const usePreferenceStore = create<Preferences>(() => ({
  appearance: 'system',
  textSize: 'standard',
  isMotionReduced: false,
  areHapticsEnabled: true,
  areCrashReportsEnabled: true,
  areReminderTitlesShown: false,
}));

export async function loadPreferences(): Promise<void> {
  usePreferenceStore.setState((await readJson<Preferences>(AsyncStorage, PREFERENCES_KEY)) ?? {});
}

export async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferenceStore.setState(changes);
  const value = JSON.stringify(usePreferenceStore.getState());
  await writeDurably(AsyncStorage, [[PREFERENCES_KEY, value]]).catch(reportSaveFailure);
}
