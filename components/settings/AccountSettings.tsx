import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmAndDeleteAccount,
  confirmAndEraseDevice,
  confirmAndSignOut,
} from '@/components/settings/accountActions';
import { LinkRow } from '@/components/settings/SettingsRow';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { getSignInPath } from '@/lib/navigation';
import { selectIsSessionExpired, useSessionStore } from '@/store/useSessionStore';
import { reportSaveFailure } from '@/store/useSnackbarStore';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const isSessionExpired = useSessionStore(selectIsSessionExpired);
  const signOut = useMutation({ mutationFn: confirmAndSignOut, onError: reportSaveFailure });
  const deletion = useMutation({ mutationFn: confirmAndDeleteAccount });

  return (
    <SettingsSection title={t('accountTitle')}>
      <LinkRow
        icon="log-out"
        title={t('signOut.label')}
        isLoading={signOut.isPending}
        onPress={signOut.mutate}
      />
      <LinkRow
        icon="trash"
        accent="danger"
        title={t('deletion.label')}
        detail={isSessionExpired ? t('deletion.signInFirst') : undefined}
        isLoading={deletion.isPending}
        onPress={isSessionExpired ? () => router.navigate(getSignInPath('/settings')) : deletion.mutate}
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
