import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmAndEraseDevice,
  confirmAndSignOut,
  confirmRemoval,
  deleteAccountOrShowFailure,
} from '@/components/settings/accountActions';
import { LinkRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { getSignInPath } from '@/lib/navigation';
import { selectIsSessionExpired, useSessionStore } from '@/store/useSessionStore';
import { reportSaveFailure } from '@/store/useSnackbarStore';
import { syncWithTimeout } from '@/store/useSyncStore';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const isSessionExpired = useSessionStore(selectIsSessionExpired);
  const lastSync = useMutation({ mutationFn: syncWithTimeout });
  const deletion = useMutation({ mutationFn: deleteAccountOrShowFailure });

  // A callback passed to `mutate` is skipped if the person has left Settings by then.
  const startSignOut = (): void =>
    lastSync.mutate(undefined, { onSuccess: () => confirmAndSignOut().catch(reportSaveFailure) });

  const startDeletion = async (): Promise<void> => {
    if (isSessionExpired) router.navigate(getSignInPath('/settings'));
    else if (await confirmRemoval('deletion')) deletion.mutate();
  };

  return (
    <SettingsSection title={t('accountTitle')}>
      <LinkRow
        icon="log-out"
        title={t('signOut.label')}
        isLoading={lastSync.isPending}
        onPress={startSignOut}
      />
      <LinkRow
        icon="trash"
        accent="danger"
        title={t('deletion.label')}
        detail={isSessionExpired ? t('deletion.signInFirst') : undefined}
        isLoading={deletion.isPending}
        onPress={startDeletion}
      />
    </SettingsSection>
  );
}

export function GuestSettings(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsSection>
      <LinkRow
        icon="trash"
        accent="danger"
        title={t('erasure.label')}
        onPress={() => confirmAndEraseDevice().catch(reportSaveFailure)}
      />
    </SettingsSection>
  );
}
