import { getNextTriggerMs } from '@/core/reminders';
import type { ReminderNotification, ReminderScheduler, TapListener } from '@/lib/reminders/reminderTypes';

/** Polls the clock, because a long timeout pauses while the computer sleeps. */
const POLL_INTERVAL_MS = 15_000;

const pendingById = new Map<string, { notification: ReminderNotification; dueMs: number }>();

/** Android browsers define Notification, but its constructor throws outside a service worker. */
function isSupported(): boolean {
  return 'Notification' in window && !navigator.userAgent.includes('Android');
}

function scheduleNextOccurrence(notification: ReminderNotification): void {
  pendingById.set(notification.id, {
    notification,
    dueMs: getNextTriggerMs(notification.trigger, Date.now()),
  });
}

function showDueNotifications(onTap: TapListener): void {
  for (const { notification, dueMs } of pendingById.values()) {
    if (dueMs > Date.now()) continue;
    scheduleNextOccurrence(notification);
    const { id, title, body, goalId } = notification;
    // The tag collapses the copies that several open tabs show.
    new Notification(title, { body, tag: `${id}-${dueMs}` }).addEventListener('click', () => {
      window.focus();
      onTap(goalId);
    });
  }
}

export const reminderScheduler: ReminderScheduler = {
  requiresOpenApp: true,

  start(onTap) {
    const timer = setInterval(() => showDueNotifications(onTap), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },

  async getPermission() {
    if (!isSupported()) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  async requestPermission() {
    await Notification.requestPermission();
  },

  async listPending() {
    return [...pendingById.values()].map(({ notification }) => notification);
  },

  async schedule(notification) {
    scheduleNextOccurrence(notification);
  },

  async cancel(notificationId) {
    pendingById.delete(notificationId);
  },
};
