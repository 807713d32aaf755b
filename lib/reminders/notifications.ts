import { getCalendars } from 'expo-localization';

import type { Reminder, ReminderTrigger } from '@/core/reminders';
import { i18n } from '@/lib/i18n';
import type {
  PendingNotification,
  ReminderNotification,
  ReminderScheduler,
} from '@/lib/reminders/reminderTypes';

/**
 * Android sets each alarm as an instant, so a new time zone must give a new id, which reschedules it.
 * The zone comes from the system, because Hermes caches Date's UTC offset while the app runs.
 */
function getNotificationId({ weekday, time }: ReminderTrigger): string {
  return ['reminder', weekday ?? 'daily', time, getCalendars()[0].timeZone].join('-');
}

export function createNotification(
  { goals, ...trigger }: Reminder,
  areTitlesShown: boolean,
): ReminderNotification {
  return {
    id: getNotificationId(trigger),
    title: i18n.t('plan:reminders.title'),
    body: areTitlesShown
      ? goals.map(({ title }) => title).join('\n')
      : i18n.t('plan:reminders.privateBody', { count: goals.length }),
    goalId: goals.length === 1 ? goals[0].id : undefined,
    trigger,
  };
}

function includesNotification(notifications: PendingNotification[], expected: PendingNotification): boolean {
  const fields = ['id', 'title', 'body', 'goalId'] as const;
  return notifications.some((notification) =>
    fields.every((field) => notification[field] === expected[field]),
  );
}

/** Makes the pending set equal to `expected`, leaving the notifications that already match. Calls must not overlap. */
export async function reconcileNotifications(
  scheduler: ReminderScheduler,
  expected: ReminderNotification[],
): Promise<void> {
  const pending = await scheduler.listPending();
  // Cancels first, so that the pending count never passes the system's limit.
  for (const notification of pending) {
    if (!includesNotification(expected, notification)) await scheduler.cancel(notification.id);
  }
  for (const notification of expected) {
    if (!includesNotification(pending, notification)) await scheduler.schedule(notification);
  }
}
