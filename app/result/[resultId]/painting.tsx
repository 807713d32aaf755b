import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';

import { deferComponent } from '@/components/deferred/deferComponent';
import { AppText } from '@/components/kit/AppText';
import { Screen } from '@/components/kit/Screen';
import { PictureTopBar } from '@/components/painting/PictureTopBar';
import { ResultPicture } from '@/components/painting/ResultPicture';
import { SceneBackdrop } from '@/components/painting/SceneBackdrop';
import { describeScene } from '@/components/painting/sceneText';
import { useAiLabel } from '@/components/painting/useAiLabel';
import { WhySceneButton } from '@/components/painting/WhySceneButton';
import { ResultGate } from '@/components/result/ResultGate';
import { isHeadlineWithheld } from '@/core/headline';
import { getResultScene } from '@/core/paintings';
import type { Result } from '@/core/schemas/records';
import { formatDate, formatResultTitle } from '@/lib/formatting';

const ZoomablePicture = deferComponent('ZoomablePicture');

function PaintingView({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('painting');
  const { isAiPainting, onPaintingLoad } = useAiLabel(result);
  const [viewport, setViewport] = useState<LayoutRectangle>();
  const date = formatDate(result.createdAt);

  return (
    <Screen edges={['bottom']}>
      {/* From iOS 26, a drag to the right anywhere on the screen would go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View className="flex-1" onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        <SceneBackdrop scene={getResultScene(result)} />
        {/* The key fits the picture again after a resize. */}
        {viewport && (
          <ZoomablePicture
            key={`${viewport.width}x${viewport.height}`}
            viewport={viewport}
            label={describeScene(result)}
          >
            <ResultPicture result={result} onPaintingLoad={onPaintingLoad} />
          </ZoomablePicture>
        )}
        <PictureTopBar result={result} hasShareButton />
        <View className="absolute bottom-3 right-4 max-w-[72%]">
          <WhySceneButton result={result} isAiPainting={isAiPainting} />
        </View>
      </View>
      <View className="p-4">
        <AppText role="heading" variant="section" className="text-center">
          {formatResultTitle(result)}
        </AppText>
        <AppText variant="detail" tone="quiet" className="text-center">
          {isHeadlineWithheld(result) ? date : t('testAndDate', { test: result.testTitle, date })}
        </AppText>
      </View>
    </Screen>
  );
}

export default function PaintingScreen(): ReactElement {
  return <ResultGate>{(result) => <PaintingView result={result} />}</ResultGate>;
}
