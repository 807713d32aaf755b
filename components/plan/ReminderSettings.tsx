import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow, SettingsRow, SwitchRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { reminderScheduler } from '@/lib/reminders/reminderScheduler';
import type { ReminderPermission } from '@/lib/reminders/reminderTypes';
import { reportReminderFailure, requestReminderPermission, useReminderStore } from '@/store/reminders';
import { updatePreferences, usePreferenceStore } from '@/store/usePreferenceStore';

function PermissionRow({ permission }: { permission: ReminderPermission }): ReactElement {
  const { t } = useTranslation('plan');
  const { openSystemSettings } = reminderScheduler;
  const icon = permission === 'granted' ? 'notifications' : 'notifications-off';
  const title = t(permission === 'granted' ? 'settings.on' : 'settings.off');

  if (permission === 'undetermined') {
    return (
      <LinkRow icon={icon} title={title} detail={t('settings.allow')} onPress={requestReminderPermission} />
    );
  }
  if (openSystemSettings) {
    return (
      <LinkRow
        icon={icon}
        title={title}
        detail={t('settings.changeOnPhone')}
        trailingIcon="open-outline"
        onPress={() => openSystemSettings().catch(reportReminderFailure)}
      />
    );
  }
  const browserDetails = {
    granted: t('reminders.browserLimit'),
    denied: t('settings.changeInBrowser'),
    unsupported: t('settings.unsupported'),
  };
  return <SettingsRow icon={icon} title={title} detail={browserDetails[permission]} />;
}

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation('plan');
  const permission = useReminderStore((state) => state.permission);
  const areTitlesShown = usePreferenceStore((state) => state.areReminderTitlesShown);
  return (
    <SettingsSection title={t('settings.title')}>
      {permission && <PermissionRow permission={permission} />}
      <SwitchRow
        icon="eye"
        title={t('settings.showTitles')}
        detail={t('settings.showTitlesDetail')}
        value={areTitlesShown}
        onValueChange={(areReminderTitlesShown) => updatePreferences({ areReminderTitlesShown })}
      />
    </SettingsSection>
  );
}
