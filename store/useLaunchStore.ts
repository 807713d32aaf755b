import { create } from 'zustand';

import { getServices } from '@/lib/services';
import { loadDeviceState } from '@/store/lifecycle';

interface LaunchState {
  status: 'loading' | 'ready' | 'failed';
}

export const useLaunchStore = create<LaunchState>(() => ({ status: 'loading' }));

/** Loads the stores from device storage and records the outcome. Call it again to retry. */
export async function loadStores(): Promise<void> {
  useLaunchStore.setState({ status: 'loading' });
  try {
    await loadDeviceState();
    useLaunchStore.setState({ status: 'ready' });
  } catch (error) {
    getServices().crashReporter.recordError(error);
    useLaunchStore.setState({ status: 'failed' });
  }
}
