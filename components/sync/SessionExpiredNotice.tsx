import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { getSignInPath } from '@/lib/navigation';

export function SessionExpiredNotice({ returnPath }: { returnPath: string }): ReactElement | null {
  const { t } = useTranslation('sync');
  const { condition, icon, accent } = useSyncSummary();
  if (condition !== 'expired') return null;
  const action = {
    label: t('states.expired.action'),
    onPress: (): void => router.navigate(getSignInPath(returnPath)),
  };
  return <Notice icon={icon} accent={accent} text={t('states.expired.detail')} action={action} />;
}
