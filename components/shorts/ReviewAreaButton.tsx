import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/kit/PillButton';
import type { AreaId } from '@/core/areas';

export function ReviewAreaButton({ areaId }: { areaId: AreaId }): ReactElement {
  const { t } = useTranslation('shorts');
  return (
    <PillButton
      label={t('end.reviewArea')}
      variant="tinted"
      onPress={() => router.dismissTo(`/area/${areaId}`)}
    />
  );
}
