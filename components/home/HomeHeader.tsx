import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/kit/RoundButton';
import { TabHeader } from '@/components/kit/TopBar';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { formatWeekdayDate } from '@/lib/formatting';
import { useClockStore } from '@/store/useClockStore';
import { useSessionStore } from '@/store/useSessionStore';

function getDayPeriod(nowMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation('home');
  const nowMs = useClockStore((state) => state.nowMs);
  const name = useSessionStore(({ user }) => user?.displayName?.split(' ')[0]);
  const greeting = t(`greeting.${getDayPeriod(nowMs)}`);

  return (
    <TabHeader
      title={name ? t('namedGreeting', { greeting, name }) : greeting}
      subtitle={formatWeekdayDate(nowMs)}
      status={<SyncIndicator />}
      trailing={
        <RoundButton
          icon="settings-outline"
          label={t('settings')}
          onPress={() => router.navigate('/settings')}
        />
      }
    />
  );
}
