import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';
import type { PurchaseStatus } from '@/store/billing';

/** Explains a request that did not grant premium. A cancellation needs no explanation. */
export function PurchaseNotice({ status }: { status: PurchaseStatus | undefined }): ReactElement | null {
  const { t } = useTranslation('paywall');
  if (status === undefined || status === 'active' || status === 'cancelled') return null;
  return status === 'pending' ? (
    <Notice isAlert icon="time" text={t('statuses.pending')} />
  ) : (
    <Notice isAlert icon="alert-circle" accent="caution" text={t(`statuses.${status}`)} />
  );
}
