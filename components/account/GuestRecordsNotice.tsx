import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';
import { useResults } from '@/store/results';
import { useRecordTable } from '@/store/useRecordStore';
import { useTier } from '@/store/useSessionStore';

/** Tells a guest that their records join the account. */
export function GuestRecordsNotice(): ReactElement | null {
  const { t } = useTranslation('account');
  const resultCount = useResults().length;
  const attemptCount = Object.keys(useRecordTable('attempts')).length;
  if (useTier() !== 'guest' || attemptCount === 0) return null;

  const text =
    resultCount > 0 ? t('guestRecords.results', { count: resultCount }) : t('guestRecords.answers');
  return <Notice accent="done" icon="checkmark-circle" text={text} />;
}
