import { advanceTimers, launchApp, mockRoute, pressControl } from '@/test/native/support/launchApp';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';

import { ERROR_STATUSES } from '@/core/protocol';
import { beginSession } from '@/store/session';
import { useRecordStore } from '@/store/useRecordStore';
import { goal, storeAccount, unsentAttempt, user } from '@/test/native/support/storedAccount';

const NEW_USER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

async function signInToNewAccount(email: string) {
  await act(() => beginSession({ user: { ...user, id: NEW_USER_ID, email }, token: 'new-token' }));
  await advanceTimers();
}

describe('with an expired session and a restored server', () => {
  beforeEach(async () => {
    await storeAccount();
    jest.mocked(getItemAsync).mockResolvedValueOnce(null);
    await launchApp('/settings');
    await advanceTimers(2000);
    mockRoute(`PUT /attempts/${unsentAttempt.id}`, {
      status: ERROR_STATUSES.server_restored,
      data: { error: { code: 'server_restored' } },
    });
  });

  test('sign-out keeps the records that had been synced', async () => {
    await pressControl('button', 'Sign out');
    await pressControl('button', 'Sign out anyway');
    expect(await AsyncStorage.getAllKeys()).toContain(`tarn/owners/${user.id}/records/goals/${goal.id}`);
  });

  test('a new account with the same address adopts the records', async () => {
    await signInToNewAccount(user.email);
    expect(useRecordStore.getState().pendingEntries.map(({ record }) => record)).toContainEqual(goal);
  });

  test('a new account with another address gets no record', async () => {
    await signInToNewAccount('other@tarn.test');
    expect(useRecordStore.getState().repository?.listEntries()).toEqual([]);
  });
});
