import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, Platform, type AppStateStatus } from 'react-native';

import type { User } from '@/core/schemas/records';
import { setNativeAppearance } from '@/lib/nativeAppearance';
import { getServices } from '@/lib/services';
import { readJson } from '@/lib/storage/deviceStorage';
import { observeExternalChanges } from '@/lib/storage/externalChanges';
import { ensureFormatVersion } from '@/lib/storage/formatVersion';
import { PREFERENCES_KEY, USER_KEY } from '@/lib/storage/storageKeys';
import { reportUnexpectedError } from '@/store/api';
import { abandonStaleAttempts, restoreMissingResults } from '@/store/attempts';
import { refreshExpiringEntitlement } from '@/store/billing';
import { loadCatalogue, refreshContent } from '@/store/content';
import { requestMissingPaintings } from '@/store/paintings';
import { startReminders } from '@/store/reminders';
import { endSession, refreshUser, restoreSession } from '@/store/session';
import { startClock, stopClock, useClockStore } from '@/store/useClockStore';
import { loadPreferences, usePreferenceStore } from '@/store/usePreferenceStore';
import { getRepository } from '@/store/useRecordStore';
import { selectIsSessionExpired, useSessionStore, type SessionState } from '@/store/useSessionStore';
import { stopSync, syncNow, useSyncStore } from '@/store/useSyncStore';

/** Lets the first screen paint before the network code loads. */
const LAUNCH_REFRESH_DELAY_MS = 600;

function applyPreferences(): void {
  const { appearance, areCrashReportsEnabled } = usePreferenceStore.getState();
  setNativeAppearance(appearance);
  getServices().crashReporter.setEnabled(areCrashReportsEnabled);
}

/** Fills the stores from device storage, without the network. Rejects if storage cannot be read. */
export async function loadDeviceState(): Promise<void> {
  await ensureFormatVersion(AsyncStorage);
  await Promise.all([loadPreferences().then(applyPreferences), loadCatalogue(), restoreSession()]);
}

async function refreshFromServer(): Promise<void> {
  getServices().billing.syncPurchases?.().catch(reportUnexpectedError);
  const hasLiveSession = useSessionStore.getState().token !== undefined;
  if (hasLiveSession) await Promise.all([syncNow(), refreshUser().catch(reportUnexpectedError)]);
  await restoreMissingResults().catch(reportUnexpectedError);
  await refreshContent().catch(reportUnexpectedError);
  await abandonStaleAttempts().catch(reportUnexpectedError);
  // Not awaited, because a painting can take minutes.
  requestMissingPaintings().catch(reportUnexpectedError);
}

async function wipeDeletedAccount(): Promise<void> {
  await endSession('discard');
  useSessionStore.setState({ isAfterDeletion: true });
}

function handleSessionChange(session: SessionState, previous: SessionState): void {
  if (session.isAccountDeleted && !previous.isAccountDeleted) {
    wipeDeletedAccount().catch(reportUnexpectedError);
  } else if (selectIsSessionExpired(session)) {
    stopSync();
  } else if (session.token !== previous.token || session.user?.isPremium !== previous.user?.isPremium) {
    // Deferred until activateSession has also switched the repository and started sync.
    queueMicrotask(refreshFromServer);
  }
}

function handleAppStateChange(status: AppStateStatus): void {
  focusManager.setFocused(status === 'active');
  if (status === 'background') void syncNow();
  if (status !== 'active') return;
  startClock();
  void refreshFromServer();
}

function applyNetworkState({ isConnected }: NetworkState): void {
  const isDeviceOnline = isConnected !== false;
  onlineManager.setOnline(isDeviceOnline);
  useSyncStore.setState({ isDeviceOnline });
}

function handleConnectivityChange(networkState: NetworkState): void {
  applyNetworkState(networkState);
  if (useSyncStore.getState().isDeviceOnline) void refreshFromServer();
}

async function handleExternalChange(key: string): Promise<void> {
  if (key === PREFERENCES_KEY) return loadPreferences();
  if (key !== USER_KEY) return getRepository().reloadKey(key);
  const storedUser = await readJson<User>(AsyncStorage, USER_KEY);
  if (storedUser?.id !== useSessionStore.getState().user?.id) await restoreSession();
}

/** Keeps the stores current while the app runs. Call after loadDeviceState. Returns the stop function. */
export function startBackgroundWork(): () => void {
  startClock();
  const launchTimer = setTimeout(refreshFromServer, LAUNCH_REFRESH_DELAY_MS);
  const stopReminders = startReminders();
  const unsubscribeClock = useClockStore.subscribe(({ nowMs }) => refreshExpiringEntitlement(nowMs));
  const unsubscribeSession = useSessionStore.subscribe(handleSessionChange);
  const unsubscribePreferences = usePreferenceStore.subscribe(applyPreferences);
  const unsubscribeStorage = observeExternalChanges((key) =>
    handleExternalChange(key).catch(reportUnexpectedError),
  );
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const networkSubscription = addNetworkStateListener(handleConnectivityChange);
  // Android emits no event when the app launches without a network.
  if (Platform.OS === 'android') getNetworkStateAsync().then(applyNetworkState, reportUnexpectedError);

  return () => {
    stopClock();
    clearTimeout(launchTimer);
    stopReminders();
    unsubscribeClock();
    unsubscribeSession();
    unsubscribePreferences();
    unsubscribeStorage();
    appStateSubscription.remove();
    networkSubscription.remove();
  };
}
