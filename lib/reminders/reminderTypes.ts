import type { ReminderTrigger } from '@/core/reminders';

/** `undetermined` means that the system will show its prompt if asked. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface PendingNotification {
  /** Derived from the trigger and the time zone, so equal ids fire at the same moments. */
  id: string;
  title: string;
  body: string;
  /** The goal that a tap opens. Undefined when several goals share the notification. */
  goalId?: string;
}

export interface ReminderNotification extends PendingNotification {
  trigger: ReminderTrigger;
}

export type TapListener = (goalId: string | undefined) => void;

export interface ReminderScheduler {
  /** True when notifications fire only while the app is running. */
  requiresOpenApp: boolean;
  /** Undefined where the app cannot open them. */
  openSystemSettings?: () => Promise<void>;
  /** Handles notifications while the app runs, and the tap that launched it. Returns the stop function. */
  start(onTap: TapListener): () => void;
  getPermission(): Promise<ReminderPermission>;
  /** Resolves when the system's prompt closes. */
  requestPermission(): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  schedule(notification: ReminderNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
}
