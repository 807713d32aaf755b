import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/settings/SettingsRow';
import { useSyncSummary } from '@/components/sync/useSyncSummary';

export function SyncRow(): ReactElement {
  const { t } = useTranslation('sync');
  const { condition, icon, accent } = useSyncSummary();
  return (
    <LinkRow
      icon={icon}
      accent={accent}
      title={t(`states.${condition}.title`)}
      detail={t(`states.${condition}.detail`)}
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}
