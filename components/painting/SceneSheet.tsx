import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { DetailRow } from '@/components/kit/DetailRow';
import { Notice } from '@/components/kit/Notice';
import { Sheet } from '@/components/kit/Sheet';
import { Tag } from '@/components/kit/Tag';
import { MotifVignette } from '@/components/painting/MotifVignette';
import { describeLandscape, describeTrait } from '@/components/painting/sceneText';
import { getResultScene } from '@/core/paintings';
import type { Result } from '@/core/schemas/records';

interface SceneSheetProps {
  result: Result;
  isAiPainting: boolean;
  onClose: () => void;
}

export function SceneSheet({ result, isAiPainting, onClose }: SceneSheetProps): ReactElement {
  const { t } = useTranslation('painting');
  const scene = getResultScene(result);
  return (
    <Sheet title={t('why.title')} onClose={onClose}>
      <AppText tone="quiet">{t('why.introduction')}</AppText>
      <Card className="gap-4">
        {scene.motifs.map(({ motif, trait }) => (
          <DetailRow
            key={motif}
            title={t(`motifs.${motif}.name`)}
            detail={t(`motifs.${motif}.meaning`)}
            leading={<MotifVignette motif={motif} scene={scene} />}
          >
            <View className="mt-1 flex-row">
              <Tag label={describeTrait(result, trait)} accent={result.areaId} />
            </View>
          </DetailRow>
        ))}
      </Card>
      <Card>
        <DetailRow title={t('why.landscape')} detail={describeLandscape(result)} />
      </Card>
      {isAiPainting && <Notice icon="sparkles" text={t('why.aiNote')} />}
    </Sheet>
  );
}
