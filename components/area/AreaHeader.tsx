import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { IconDisc } from '@/components/kit/Icon';
import { Meter } from '@/components/kit/Meter';
import { AREA_ICONS } from '@/constants/icons';
import type { AreaProgress } from '@/core/library';

export function AreaHeader({ areaId, doneCount, testCount }: AreaProgress): ReactElement {
  const { t } = useTranslation(['area', 'common']);
  return (
    <View className="mb-1 flex-row items-center gap-4">
      <IconDisc name={AREA_ICONS[areaId]} accent={areaId} size={72} />
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {t(`common:areas.${areaId}`)}
        </AppText>
        <AppText variant="detail" tone="quiet" className="mb-2">
          {t('testsDone', { done: doneCount, total: testCount })}
        </AppText>
        <Meter fraction={doneCount / Math.max(1, testCount)} accent={areaId} />
      </View>
    </View>
  );
}
