import { create } from 'zustand';

import { i18n } from '@/lib/i18n';
import { getServices } from '@/lib/services';

export interface SnackbarMessage {
  text: string;
  tone?: 'done' | 'danger' | 'action';
  action?: { label: string; onPress: () => void };
}

export const useSnackbarStore = create<{ message?: SnackbarMessage }>(() => ({}));

export function showSnackbar(message: SnackbarMessage): void {
  useSnackbarStore.setState({ message });
}

export function dismissSnackbar(): void {
  useSnackbarStore.setState({ message: undefined });
}

/** Tells the person that a write to device storage failed. */
export function reportSaveFailure(error: unknown): void {
  getServices().crashReporter.recordError(error);
  showSnackbar({ text: i18n.t('storage.writeFailed'), tone: 'danger' });
}
