import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Screen } from '@/components/kit/Screen';
import { PictureChips } from '@/components/painting/PictureChips';
import { PictureTopBar } from '@/components/painting/PictureTopBar';
import { ResultPicture } from '@/components/painting/ResultPicture';
import { describeScene } from '@/components/painting/sceneText';
import { ShareButton } from '@/components/painting/ShareButton';
import { useAiLabel } from '@/components/painting/useAiLabel';
import { ZoomablePicture } from '@/components/painting/ZoomablePicture';
import { ResultGate } from '@/components/result/ResultGate';
import type { Result } from '@/core/schemas/records';
import { formatDate, formatResultTitle } from '@/lib/formatting';

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

function PaintingView({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('painting');
  const { isAiPainting, onPaintingLoad } = useAiLabel(result);
  const [viewport, setViewport] = useState<LayoutRectangle>();

  return (
    <Screen edges={['bottom']}>
      {/* From iOS 26, a drag to the right anywhere on the screen would go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <View className="flex-1 bg-well" onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        {viewport && (
          <ZoomablePicture viewport={viewport} label={describeScene(result)}>
            <ResultPicture result={result} onPaintingLoad={onPaintingLoad} />
          </ZoomablePicture>
        )}
        <PictureTopBar trailing={<ShareButton result={result} />} />
        <View className="absolute bottom-3 left-[68px] right-4 items-end" style={styles.passThrough}>
          <PictureChips result={result} isAiPainting={isAiPainting} />
        </View>
      </View>
      <View className="p-4">
        <AppText role="heading" variant="section" className="text-center">
          {formatResultTitle(result)}
        </AppText>
        <AppText variant="detail" tone="quiet" className="text-center">
          {t('testAndDate', { test: result.testTitle, date: formatDate(result.createdAt) })}
        </AppText>
      </View>
    </Screen>
  );
}

export default function PaintingScreen(): ReactElement {
  return <ResultGate>{(result) => <PaintingView result={result} />}</ResultGate>;
}
