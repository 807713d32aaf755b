import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import type { AreaId } from '@/core/areas';
import { composeScene } from '@/core/scene/composeScene';

/** A card under a band of the area's landscape. */
export function GuideCard({ areaId, children }: { areaId: AreaId; children: ReactNode }): ReactElement {
  return (
    <Card isPadded={false} className="overflow-hidden">
      <View className="h-28">
        <SceneDrawing scene={composeScene({ area: areaId, cues: [] })} />
      </View>
      <View className="gap-3 p-card">{children}</View>
    </Card>
  );
}
