import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { listReminders } from '@/core/reminders';
import { i18n } from '@/lib/i18n';
import { createNotification, reconcileNotifications } from '@/lib/reminders/notifications';
import { reminderScheduler } from '@/lib/reminders/reminderScheduler';
import type { ReminderPermission } from '@/lib/reminders/reminderTypes';
import { getServices } from '@/lib/services';
import { getGoals } from '@/store/goals';
import { openGoal, openPlan } from '@/store/planNavigation';
import { usePreferenceStore } from '@/store/usePreferenceStore';
import { useRecordStore } from '@/store/useRecordStore';
import { showSnackbar } from '@/store/useSnackbarStore';

/** Lets the first screen paint before the notifications library loads. */
const START_DELAY_MS = 300;

/** `permission` is undefined until it has been read from the system. */
export const useReminderStore = create<{ permission?: ReminderPermission }>(() => ({}));

const runExclusively = pLimit(1);

export function reportReminderFailure(error: unknown): void {
  getServices().crashReporter.recordError(error);
  showSnackbar({ text: i18n.t('plan:reminders.failed'), tone: 'danger' });
}

async function applyCurrentReminders(): Promise<void> {
  const permission = await reminderScheduler.getPermission();
  useReminderStore.setState({ permission });
  const reminders = permission === 'granted' ? listReminders(getGoals(), Date.now()) : [];
  const { areReminderTitlesShown } = usePreferenceStore.getState();
  const notifications = reminders.map((reminder) => createNotification(reminder, areReminderTitlesShown));
  await reconcileNotifications(reminderScheduler, notifications);
}

function reconcileReminders(): Promise<void> {
  return runExclusively(applyCurrentReminders).catch(reportReminderFailure);
}

/** Shows the system's prompt, unless the permission is already settled. Never rejects. */
export async function requestReminderPermission(): Promise<void> {
  if (useReminderStore.getState().permission !== 'undetermined') return;
  await reminderScheduler.requestPermission().catch(reportReminderFailure);
  await reconcileReminders();
}

/** A delivered notification can outlive its goal. */
function handleReminderTap(goalId: string | undefined): void {
  const goal = getGoals().find(({ id }) => id === goalId);
  if (goal) openGoal(goal.id);
  else openPlan();
}

/** Keeps the pending notifications in step with the current owner's goals. Returns the stop function. */
export function startReminders(): () => void {
  let stopScheduler: (() => void) | undefined;
  const startTimer = setTimeout(() => {
    stopScheduler = reminderScheduler.start(handleReminderTap);
    void reconcileReminders();
  }, START_DELAY_MS);
  const unsubscribeRecords = useRecordStore.subscribe((state, previous) => {
    if (state.goals !== previous.goals) void reconcileReminders();
  });
  const unsubscribePreferences = usePreferenceStore.subscribe((state, previous) => {
    if (state.areReminderTitlesShown !== previous.areReminderTitlesShown) void reconcileReminders();
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void reconcileReminders();
  });

  return () => {
    clearTimeout(startTimer);
    stopScheduler?.();
    unsubscribeRecords();
    unsubscribePreferences();
    appStateSubscription.remove();
  };
}
