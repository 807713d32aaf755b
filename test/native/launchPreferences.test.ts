import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';

import { provideServices, type AppServices } from '@/lib/services';
import { PREFERENCES_KEY } from '@/lib/storage/storageKeys';
import { loadDeviceState } from '@/store/lifecycle';
import type { Preferences } from '@/store/usePreferenceStore';

jest.mock('@/store/reminders', () => ({}));

async function launchWithPreferences(preferences: Partial<Preferences>) {
  const setEnabled = jest.fn();
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  provideServices({ crashReporter: { setEnabled } } as unknown as AppServices);
  await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  await loadDeviceState();
  return { setEnabled, setColorScheme };
}

test('crash reports that were turned off are never enabled during launch', async () => {
  const { setEnabled } = await launchWithPreferences({ areCrashReportsEnabled: false });
  expect(setEnabled.mock.calls).toEqual([[false]]);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the appearance %s sets the native color scheme to %s', async (appearance, expected) => {
  const { setColorScheme } = await launchWithPreferences({ appearance });
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
