import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '@/components/kit/NavigationRow';

export function ScoreGuideRow(): ReactElement {
  const { t } = useTranslation('evidence');
  return (
    <NavigationRow
      icon="school"
      title={t('guide.title')}
      detail={t('guide.linkDetail')}
      onPress={() => router.navigate('/reading-scores')}
    />
  );
}
