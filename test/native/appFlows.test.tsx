import { advanceTimers, launchApp, pressControl } from '@/test/native/support/launchApp';

import { getNetworkStateAsync } from 'expo-network';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { painting } from '@/lib/i18n/en/painting';
import { useRecordStore } from '@/store/useRecordStore';
import { storeAccount, typeResult, unsentAttempt } from '@/test/native/support/storedAccount';
import { getPack } from '@/test/support/packs';

const { test: typeTest, items } = getPack('type');
const disagreeLabel = typeTest.answerOptions[0].label;
const agreeLabel = typeTest.answerOptions[4].label;

async function startTypeTest() {
  await launchApp('/');
  await pressControl('button', 'Start the type test');
}

test('a guest finishes the type test by taps', async () => {
  await startTypeTest();
  for (const { pole } of items)
    await pressControl('radio', 'ESTP'.includes(pole!) ? agreeLabel : disagreeLabel);
  expect(await screen.findByText('ESTP')).toBeOnTheScreen();
});

test('the full-screen painting renders once its viewport is measured', async () => {
  await storeAccount();
  await launchApp(`/result/${typeResult.id}/painting`);
  fireEvent(screen.getByText('Why this scene?'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  expect(screen.getByRole('img', { name: /^Everything by this lake/ })).toBeOnTheScreen();
});

describe('a token whose read throws', () => {
  beforeEach(async () => {
    await storeAccount();
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('could not decrypt the value'));
    await launchApp('/');
  });

  test('asks for sign-in', async () => {
    await pressControl('button', 'Sign in again');
    expect(screen.getByDisplayValue('premium@tarn.test')).toBeOnTheScreen();
  });

  test('keeps unsent work', () => {
    expect(useRecordStore.getState().pendingEntries.map(({ record }) => record)).toEqual([unsentAttempt]);
  });
});

describe('a sheet', () => {
  async function openFilterSheet() {
    await launchApp('/tests');
    await pressControl('button', 'Filter by area');
  }

  test('has its scrim inside its gesture root, which on Android passes no tap through', async () => {
    await openFilterSheet();
    const gestureRoot = screen.UNSAFE_getByType(GestureHandlerRootView);
    expect(within(gestureRoot).getByTestId('scrim', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('closes on VoiceOver’s escape gesture', async () => {
    await openFilterSheet();
    fireEvent(screen.getByText('All areas'), 'accessibilityEscape');
    expect(screen.queryByText('All areas')).toBeNull();
  });

  test('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openFilterSheet();
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('a screen reader', () => {
  test.each(['accessibilityTap', 'accessibilityAction'])(
    'selects a dropdown’s option after %s',
    async (eventName) => {
      await storeAccount();
      await launchApp('/goal/new');
      fireEvent(screen.getByRole('button', { name: 'Status: Active' }), eventName);
      await pressControl('radio', 'Paused');
      expect(screen.getByRole('button', { name: 'Status: Paused' })).toBeOnTheScreen();
    },
  );

  test('announces a field’s error', async () => {
    await storeAccount();
    await launchApp('/goal/new');
    await pressControl('button', 'Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Give your goal a title of up to 80 characters.',
    );
  });

  test('gets a role for each tab that the platform speaks', async () => {
    await launchApp('/tests');
    expect(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name: 'Tests' })).toBeSelected();
  });
});

if (Platform.OS === 'android') {
  describe('the back button in the runner', () => {
    async function pressHardwareBack() {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTimers();
    }

    test('shows the previous item with its answer', async () => {
      await startTypeTest();
      await pressControl('radio', agreeLabel);
      await pressHardwareBack();
      expect(screen.getByText(items[0].text)).toBeOnTheScreen();
      expect(screen.getByRole('radio', { name: agreeLabel })).toBeChecked();
    });

    test('leaves the runner from the first item', async () => {
      await startTypeTest();
      await pressHardwareBack();
      expect(screen).toHavePathname('/welcome');
    });
  });

  test('a launch without a network shows a missing painting as offline', async () => {
    await storeAccount();
    jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });
    await launchApp(`/result/${typeResult.id}/painting`);
    expect(screen.getByText(painting.status.offline)).toBeOnTheScreen();
  });
}
