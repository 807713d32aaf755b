import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextLink } from '@/components/kit/TextLink';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { useRecordStore } from '@/store/useRecordStore';

function SyncLink(): ReactElement {
  const { t } = useTranslation('sync');
  const { condition, icon, accent } = useSyncSummary();
  const unsentCount = useRecordStore(({ pendingEntries }) => pendingEntries.length);
  const failureLabel = t(condition === 'offline' ? 'indicator.offline' : 'indicator.delayed');
  return (
    // The margins keep the touch target from adding height to the line of text beside it.
    <View className="-my-3">
      <TextLink
        label={unsentCount > 0 ? t('indicator.unsent', { count: unsentCount }) : failureLabel}
        icon={icon}
        tone={accent}
        onPress={() => router.navigate('/settings/sync')}
      />
    </View>
  );
}

/** A quiet link that shows only while sync is failing. SessionExpiredNotice covers an expired session. */
export function SyncIndicator(): ReactElement | null {
  const { condition } = useSyncSummary();
  const isFailing = condition === 'offline' || condition === 'delayed' || condition === 'rejected';
  return isFailing ? <SyncLink /> : null;
}
