import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { PillButton } from '@/components/kit/PillButton';
import { Screen, ScreenFooter } from '@/components/kit/Screen';
import { GroupLabel } from '@/components/kit/SectionTitle';
import { StateMessage } from '@/components/kit/StateMessage';
import { TopBar } from '@/components/kit/TopBar';
import { UnsentEntryCard } from '@/components/sync/UnsentEntryCard';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { getAccountPath, getSignInPath } from '@/lib/navigation';
import { useRecordStore } from '@/store/useRecordStore';
import { reportSaveFailure, showSnackbar } from '@/store/useSnackbarStore';
import { isFullySynced, retryRejectedWrites } from '@/store/useSyncStore';

const SYNC_PATH = '/settings/sync';

export default function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { condition, icon, accent } = useSyncSummary();
  const unsentEntries = useRecordStore((state) => state.pendingEntries);
  const retry = useMutation({
    mutationFn: retryRejectedWrites,
    onSuccess: () =>
      showSnackbar(isFullySynced() ? { text: t('upToDate') } : { text: t('incomplete'), tone: 'action' }),
    onError: reportSaveFailure,
  });

  const handleAction = (): void => {
    if (condition === 'guest') router.navigate(getAccountPath(SYNC_PATH));
    else if (condition === 'expired') router.navigate(getSignInPath(SYNC_PATH));
    else retry.mutate();
  };

  return (
    <Screen>
      <TopBar title={t('title')} />
      <FlatList
        tabIndex={0}
        data={unsentEntries}
        keyExtractor={({ kind, record }) => `${kind}/${record.id}`}
        renderItem={({ item }) => <UnsentEntryCard entry={item} />}
        contentContainerClassName="gap-2 px-4 pb-6"
        ListHeaderComponent={
          <>
            <StateMessage
              icon={icon}
              accent={accent}
              title={t(`states.${condition}.title`)}
              message={t(`states.${condition}.detail`)}
            />
            {unsentEntries.length > 0 && <GroupLabel text={t('unsent.title')} />}
          </>
        }
      />
      <ScreenFooter>
        <PillButton
          label={t(`states.${condition}.action`)}
          isLoading={retry.isPending}
          onPress={handleAction}
        />
      </ScreenFooter>
    </Screen>
  );
}
