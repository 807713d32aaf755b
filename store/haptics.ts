import * as Haptics from 'expo-haptics';

import { usePreferenceStore } from '@/store/usePreferenceStore';

const HAPTIC_EFFECTS = {
  choice: () => Haptics.selectionAsync(),
  completion: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  caution: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (!usePreferenceStore.getState().areHapticsEnabled) return;
  // Rejects on hardware without a vibration motor, which needs no handling.
  HAPTIC_EFFECTS[effect]().catch(() => {});
}
