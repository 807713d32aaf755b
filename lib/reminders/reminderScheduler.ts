import { openSettings } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationRequest,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderTrigger } from '@/core/reminders';
import { i18n } from '@/lib/i18n';
import type {
  PendingNotification,
  ReminderPermission,
  ReminderScheduler,
} from '@/lib/reminders/reminderTypes';

const CHANNEL_ID = 'reminders';

/** Android 13 and later shows no permission prompt until the app has a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('plan:reminders.channel'),
    importance: AndroidImportance.DEFAULT,
  });
}

// Ignores `status`, which Android reports as denied before the first prompt.
function toPermission({ granted, canAskAgain }: NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toTriggerInput({ weekday, time }: ReminderTrigger): NotificationTriggerInput {
  const [hour, minute] = time.split(':').map(Number);
  const options = { hour, minute, channelId: CHANNEL_ID };
  if (weekday === undefined) return { type: SchedulableTriggerInputTypes.DAILY, ...options };
  // expo-notifications numbers the days from Sunday (1) to Saturday (7).
  return { type: SchedulableTriggerInputTypes.WEEKLY, weekday: (weekday % 7) + 1, ...options };
}

function toPendingNotification({ identifier, content }: NotificationRequest): PendingNotification {
  const goalId = content.data?.goalId;
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    goalId: typeof goalId === 'string' ? goalId : undefined,
  };
}

/** Without a handler, a notification that fires in the foreground is discarded. */
function enableForegroundNotifications(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const reminderScheduler: ReminderScheduler = {
  requiresOpenApp: false,
  openSystemSettings: () => openSettings(),

  start(onTap) {
    enableForegroundNotifications();
    const handleResponse = ({ notification }: NotificationResponse): void => {
      clearLastNotificationResponse();
      onTap(toPendingNotification(notification.request).goalId);
    };
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  async getPermission() {
    return toPermission(await getPermissionsAsync());
  },

  async requestPermission() {
    await ensureChannel();
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async listPending() {
    return (await getAllScheduledNotificationsAsync()).map(toPendingNotification);
  },

  async schedule({ id, title, body, goalId, trigger }) {
    await ensureChannel();
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: goalId === undefined ? {} : { goalId } },
      trigger: toTriggerInput(trigger),
    });
  },

  cancel: (notificationId) => cancelScheduledNotificationAsync(notificationId),
};
