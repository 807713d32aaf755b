import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import type { AreaId } from '@/core/areas';
import { composeScene } from '@/core/scene/composeScene';

/** The area's landscape before any result has put a motif in it. */
export function EmptyAreaCard({ areaId }: { areaId: AreaId }): ReactElement {
  const { t } = useTranslation('area');
  return (
    <Card isPadded={false} className="overflow-hidden">
      <View className="h-44">
        <SceneDrawing scene={composeScene({ area: areaId, cues: [] })} />
      </View>
      <View className="p-4">
        <DetailRow title={t('empty.title')} detail={t('empty.message')} />
      </View>
    </Card>
  );
}
