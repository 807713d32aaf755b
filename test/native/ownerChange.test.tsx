import { launchApp, mockRoute, pressControl } from '@/test/native/support/launchApp';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { readJson } from '@/lib/storage/deviceStorage';
import { PREFERENCES_KEY } from '@/lib/storage/storageKeys';
import { usePreferenceStore } from '@/store/usePreferenceStore';
import { notificationCentre } from '@/test/native/mockNotifications';
import { storeAccount } from '@/test/native/support/storedAccount';

const STORED_PREFERENCES = {
  textSize: 'large',
  areReminderTitlesShown: true,
  retakeSnoozedUntil: '2025-01-20',
};

async function signOut() {
  await pressControl('button', 'Sign out');
  await pressControl('button', 'Sign out anyway');
}

async function deleteAccount() {
  await pressControl('button', 'Delete account');
  mockRoute('DELETE /account', { status: 204 });
  await pressControl('button', 'Delete for good');
}

describe.each([
  ['sign-out', signOut],
  ['account deletion', deleteAccount],
])('%s', (_, removeOwner) => {
  beforeEach(async () => {
    await storeAccount();
    await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(STORED_PREFERENCES));
    await launchApp('/settings');
  });

  test('cancels every reminder', async () => {
    expect(notificationCentre.pending).toHaveLength(2);
    await removeOwner();
    expect(notificationCentre.pending).toEqual([]);
  });

  test('resets the owner’s preferences and keeps the device’s', async () => {
    await removeOwner();
    expect(await readJson(AsyncStorage, PREFERENCES_KEY)).toEqual({
      ...usePreferenceStore.getInitialState(),
      textSize: 'large',
    });
  });
});
