import type { NotificationRequestInput } from 'expo-notifications';

type TapResponse = { notification: { request: NotificationRequestInput } };

/** The system's state behind the mocked module. It accepts duplicate ids, so that tests can detect them. */
export const notificationCentre = {
  pending: [] as NotificationRequestInput[],
  permission: { granted: true, canAskAgain: true },
  lastResponse: null as TapResponse | null,
  listeners: new Set<(response: TapResponse) => void>(),

  reset() {
    this.pending = [];
    this.permission = { granted: true, canAskAgain: true };
    this.lastResponse = null;
  },

  tapNotification(request: NotificationRequestInput) {
    const response = { notification: { request } };
    this.lastResponse = response;
    this.listeners.forEach((listener) => listener(response));
  },
};

export const mockNotifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => notificationCentre.permission,
  requestPermissionsAsync: jest.fn(async () => {
    notificationCentre.permission.granted = true;
  }),
  getAllScheduledNotificationsAsync: async () => [...notificationCentre.pending],
  scheduleNotificationAsync: jest.fn(async (request: NotificationRequestInput) => {
    notificationCentre.pending.push(request);
  }),
  cancelScheduledNotificationAsync: async (id: string) => {
    notificationCentre.pending = notificationCentre.pending.filter(({ identifier }) => identifier !== id);
  },
  getLastNotificationResponse: () => notificationCentre.lastResponse,
  clearLastNotificationResponse: () => {
    notificationCentre.lastResponse = null;
  },
  addNotificationResponseReceivedListener: (listener: (response: TapResponse) => void) => {
    notificationCentre.listeners.add(listener);
    return { remove: () => notificationCentre.listeners.delete(listener) };
  },
};
