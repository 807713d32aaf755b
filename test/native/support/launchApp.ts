import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { SERVER_TIME_HEADER } from '@/core/protocol';
import { devSignInProviders } from '@/dev/app/signInProviders';
import type { ApiRequest } from '@/lib/api/apiClient';
import type { BillingService } from '@/lib/billing/billingTypes';
import { consoleReporter } from '@/lib/crashReports/consoleReporter';
import { queryClient } from '@/lib/queryClient';
import { provideServices } from '@/lib/services';
import { loadStores } from '@/store/useLaunchStore';
import { dismissSnackbar } from '@/store/useSnackbarStore';

// Import this module before any app code, so that these mocks apply to it.
jest.mock('axios', () => ({ create: () => ({ request: mockHttpRequest }) }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));
jest.mock(
  'expo-notifications',
  () => jest.requireActual('@/test/native/mockNotifications').mockNotifications,
);
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => 'session-token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSigninButton: Object.assign(() => null, { Size: { Wide: 1 } }),
}));

/** Fails as if offline, unless a test gives it a response. */
export const mockHttpRequest = jest.fn();

/** Wednesday 8 January 2025, 10:00 local time. */
export const NOW_MS = new Date(2025, 0, 8, 10).getTime();

/** Longer than the double-tap interval and the delay of the background work at launch. */
const SETTLE_MS = 400;

const billing: BillingService = {
  storeName: 'apple',
  getPlans: async () => [
    { id: 'monthly', price: 4.99, displayPrice: '£4.99', period: { unit: 'month', count: 1 } },
  ],
  buy: jest.fn(),
  restore: jest.fn(),
  getEntitlement: jest.fn(),
};

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
  mockHttpRequest.mockRejectedValue(new Error('Network Error'));
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  queryClient.clear();
  dismissSnackbar();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Answers one `route`, such as `GET /sync`. The others stay offline, because sync retries at random times. */
export function mockRoute(route: string, response: { status: number; data?: unknown }) {
  mockHttpRequest.mockImplementation(async ({ method, url }: ApiRequest) => {
    const [path] = url.split('?');
    if (`${method} ${path}` !== route) throw new Error('Network Error');
    return { ...response, headers: { [SERVER_TIME_HEADER]: NOW_MS } };
  });
}

export async function advanceTimers(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app from device storage, with the server unreachable. A console error or warning fails the test. */
export async function launchApp(initialUrl: string) {
  provideServices({
    apiUrl: '',
    billing,
    crashReporter: consoleReporter,
    legalUrls: {},
    signInProviders: devSignInProviders,
  });
  void loadStores();
  renderRouter('app', { initialUrl });
  // The first pass reads storage and mounts the screen. The second resolves that screen's queries.
  await advanceTimers(0);
  await advanceTimers();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }), { timeStamp: Date.now() });
  await advanceTimers();
}
