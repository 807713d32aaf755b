import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';
import { useSessionStore } from '@/store/useSessionStore';

/** Explains why the device is empty after its account was deleted, here or on another device. */
export function DeletionNotice(): ReactElement | null {
  const { t } = useTranslation('account');
  const isAfterDeletion = useSessionStore((state) => state.isAfterDeletion);
  return isAfterDeletion ? <Notice isAlert text={t('deleted')} /> : null;
}
