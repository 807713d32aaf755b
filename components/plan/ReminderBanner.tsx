import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';
import { hasReminders } from '@/core/reminders';
import type { Goal } from '@/core/schemas/records';
import { reminderScheduler } from '@/lib/reminders/reminderScheduler';
import { reportReminderFailure, requestReminderPermission, useReminderStore } from '@/store/reminders';

/** A page cannot open the browser's settings, so there the app's own Settings explains the steps. */
function openNotificationSettings(): void {
  if (reminderScheduler.openSystemSettings)
    reminderScheduler.openSystemSettings().catch(reportReminderFailure);
  else router.navigate('/settings');
}

/** Shows while any of `goals` has a reminder that this device cannot deliver. */
export function ReminderBanner({ goals }: { goals: Goal[] }): ReactElement | null {
  const { t } = useTranslation('plan');
  const permission = useReminderStore((state) => state.permission);
  if (!permission || permission === 'granted' || !goals.some(hasReminders)) return null;

  const actions = {
    undetermined: { label: t('reminders.allow'), onPress: requestReminderPermission },
    denied: { label: t('reminders.openSettings'), onPress: openNotificationSettings },
    unsupported: undefined,
  };
  return (
    <Notice
      accent="caution"
      icon="notifications-off"
      text={t(`reminders.banners.${permission}`)}
      action={actions[permission]}
    />
  );
}
