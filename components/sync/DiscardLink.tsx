import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/kit/TextLink';
import type { PendingEntry } from '@/lib/records/recordTypes';
import { requestConfirmation } from '@/store/useDialogStore';
import { reportSaveFailure } from '@/store/useSnackbarStore';
import { discardRejectedWrite } from '@/store/useSyncStore';

export function DiscardLink({ entry, name }: { entry: PendingEntry; name: string }): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'discard' });

  const confirmAndDiscard = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: t('message', { name, loss: t(`losses.${entry.kind}`) }),
      confirmLabel: t('action'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await discardRejectedWrite(entry).catch(reportSaveFailure);
  };

  return (
    <TextLink
      label={t('action')}
      aria-label={t('actionLabel', { name })}
      icon="trash"
      tone="danger"
      onPress={confirmAndDiscard}
    />
  );
}
