import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/kit/Notice';

/** Accompanies every Mental Wellbeing test, locked or not. */
export function SupportLinesNotice(): ReactElement {
  const { t } = useTranslation('support');
  const action = { label: t('notice.link'), onPress: (): void => router.navigate('/support') };
  return <Notice accent="mental" icon="heart-circle" text={t('notice.text')} action={action} />;
}
