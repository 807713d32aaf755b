import { getApiErrorCode } from '@/lib/api/ApiError';
import { i18n } from '@/lib/i18n';
import { resetNavigation } from '@/lib/navigation';
import { deleteAccount, eraseDeviceRecords, signOut } from '@/store/account';
import { requestConfirmation, type ConfirmationOptions } from '@/store/useDialogStore';
import { useRecordStore } from '@/store/useRecordStore';
import { getCurrentTier } from '@/store/useSessionStore';
import { showSnackbar } from '@/store/useSnackbarStore';

const t = i18n.getFixedT(null, 'settings');

function getSignOutConfirmation(unsentCount: number): ConfirmationOptions {
  const cancelLabel = t('signOut.cancel');
  if (unsentCount === 0) {
    return {
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.label'),
      cancelLabel,
    };
  }
  return {
    title: t('signOut.unsentTitle', { count: unsentCount }),
    message: t('signOut.unsentMessage'),
    confirmLabel: t('signOut.unsentConfirm'),
    cancelLabel,
    isDestructive: true,
  };
}

export function confirmRemoval(removal: 'deletion' | 'erasure'): Promise<boolean> {
  return requestConfirmation({
    title: t(`${removal}.title`),
    message: t(`${removal}.message`),
    confirmLabel: t(`${removal}.confirm`),
    isDestructive: true,
  });
}

export async function confirmAndSignOut(): Promise<void> {
  const unsentCount = useRecordStore.getState().pendingEntries.length;
  if (await requestConfirmation(getSignOutConfirmation(unsentCount))) await signOut();
}

export async function deleteAccountOrShowFailure(): Promise<void> {
  try {
    await deleteAccount();
  } catch (error) {
    // A concurrent sync can learn of the deletion first, and getApi then discards this request's reply.
    if (getCurrentTier() === 'guest') return;
    const isOffline = getApiErrorCode(error) === 'offline';
    showSnackbar({ text: t(isOffline ? 'deletion.offline' : 'deletion.failed'), tone: 'danger' });
  }
}

export async function confirmAndEraseDevice(): Promise<void> {
  if (!(await confirmRemoval('erasure'))) return;
  await eraseDeviceRecords();
  resetNavigation();
  showSnackbar({ text: t('erasure.done') });
}
