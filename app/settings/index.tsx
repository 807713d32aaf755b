import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenBody } from '@/components/kit/Screen';
import { TopBar } from '@/components/kit/TopBar';
import { PremiumSettings } from '@/components/paywall/PremiumSettings';
import { ReminderSettings } from '@/components/plan/ReminderSettings';
import { AccountSettings, GuestSettings } from '@/components/settings/AccountSettings';
import { AccountSummary } from '@/components/settings/AccountSummary';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { LinkRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SyncRow } from '@/components/sync/SyncRow';
import { useSessionStore } from '@/store/useSessionStore';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const user = useSessionStore((state) => state.user);

  return (
    <Screen>
      <TopBar title={t('title')} />
      <ScreenBody>
        <AccountSummary user={user} />
        <SettingsSection>
          {user && <SyncRow />}
          <LinkRow
            icon="heart"
            accent="mental"
            title={t('support.title')}
            detail={t('support.detail')}
            onPress={() => router.navigate('/support')}
          />
        </SettingsSection>
        <PremiumSettings />
        <ReminderSettings />
        <AppearanceSettings />
        <DataSettings />
        {user ? <AccountSettings /> : <GuestSettings />}
      </ScreenBody>
    </Screen>
  );
}
