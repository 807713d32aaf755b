import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/components/kit/Touchable';
import { PictureTopBar } from '@/components/painting/PictureTopBar';
import { ResultPicture } from '@/components/painting/ResultPicture';
import { describeScene } from '@/components/painting/sceneText';
import { useAiLabel } from '@/components/painting/useAiLabel';
import { WhySceneButton } from '@/components/painting/WhySceneButton';
import { RADII } from '@/constants/metrics';
import type { Result } from '@/core/schemas/records';
import { clamp } from '@/core/statistics';

const HEIGHT = 300;
/** Leaves room for the support card on the first screen. */
const FLAGGED_HEIGHT = 220;
/** In a shorter window the hero shrinks in proportion, down to the height that its buttons need. */
const FULL_SIZE_WINDOW_HEIGHT = 844;
const MIN_HEIGHT = 164;

const styles = StyleSheet.create({
  // Larger than the hero, so that shrinking under a press exposes no edge.
  picture: { position: 'absolute', inset: -8 },
});

/** The top of a Result, under the status bar. The content below overlaps it by `RADII.sheet`. */
export function ResultHero({ result }: { result: Result }): ReactElement {
  const { t } = useTranslation('painting');
  const { isAiPainting, onPaintingLoad } = useAiLabel(result);
  const isFlagged = result.supportFlags.length > 0;
  const maxHeight = isFlagged ? FLAGGED_HEIGHT : HEIGHT;
  const windowScale = useWindowDimensions().height / FULL_SIZE_WINDOW_HEIGHT;

  return (
    <View
      className="items-end justify-end overflow-hidden px-4"
      style={{
        height: clamp(maxHeight * windowScale, MIN_HEIGHT, maxHeight),
        paddingBottom: RADII.sheet + 4,
      }}
    >
      <Touchable
        aria-label={t('openFullScreen', { description: describeScene(result) })}
        layoutStyle={styles.picture}
        className="flex-1"
        onPress={() => router.navigate(`/result/${result.id}/painting`)}
      >
        <ResultPicture result={result} onPaintingLoad={onPaintingLoad} />
      </Touchable>
      <PictureTopBar result={result} hasShareButton={!isFlagged} />
      <WhySceneButton result={result} isAiPainting={isAiPainting} />
    </View>
  );
}
