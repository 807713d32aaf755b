import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { RoundButton } from '@/components/kit/RoundButton';
import { useTheme } from '@/components/kit/theme';
import { PICTURE_ASPECT_RATIO } from '@/components/painting/ResultPicture';
import { DURATIONS_MS, PAGE_GUTTER } from '@/constants/metrics';
import { PALETTES } from '@/constants/palette';

/** At this scale the picture covers the viewport. */
const COVER_SCALE = 1;
const MAX_SCALE = 2;
const MAX_TAP_DISTANCE = 20;
/** At COVER_SCALE, like the frame's other lengths. */
const FRAME_BORDER_WIDTH = 20;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: -FRAME_BORDER_WIDTH,
    borderRadius: FRAME_BORDER_WIDTH,
    backgroundColor: PALETTES.light.card,
    boxShadow: '0 36px 80px rgba(10, 17, 34, 0.35)',
  },
});

/** Limits `offset` so that no edge of the picture moves inside the viewport. */
function clampOffset(offset: number, pictureLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (pictureLength - viewportLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** The scale at which the framed picture fills one axis of the viewport, inside the page gutter. */
function getFitScale(pictureLength: number, viewportLength: number): number {
  return (viewportLength - 2 * PAGE_GUTTER) / (pictureLength + 2 * FRAME_BORDER_WIDTH);
}

interface ZoomablePictureProps {
  viewport: LayoutRectangle;
  label: string;
  children: ReactNode;
}

/** Opens on the whole picture in a frame. Pans and pinches, and a double tap or the button toggles covering the viewport. */
export function ZoomablePicture({ viewport, label, children }: ZoomablePictureProps): ReactElement {
  const { t } = useTranslation('painting');
  const duration = useTheme().isMotionReduced ? 0 : DURATIONS_MS.fill;
  const width = Math.max(viewport.width, viewport.height * PICTURE_ASPECT_RATIO);
  const height = width / PICTURE_ASPECT_RATIO;
  const fitScale = Math.min(getFitScale(width, viewport.width), getFitScale(height, viewport.height));
  const scale = useSharedValue(fitScale);
  const offset = useSharedValue({ x: 0, y: 0 });
  const clampedOffset = useDerivedValue(() => ({
    x: clampOffset(offset.get().x, width * scale.get(), viewport.width),
    y: clampOffset(offset.get().y, height * scale.get(), viewport.height),
  }));

  const toggleZoom = (): void => {
    'worklet';
    scale.set(withTiming(scale.get() < COVER_SCALE ? COVER_SCALE : fitScale, { duration }));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = clampedOffset.get();
      offset.set({ x: x + changeX, y: y + changeY });
    }),
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, fitScale, MAX_SCALE));
    }),
    Gesture.Tap().numberOfTaps(2).maxDistance(MAX_TAP_DISTANCE).onStart(toggleZoom),
  );
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = clampedOffset.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          className="flex-1 items-center justify-center overflow-hidden"
        >
          <Animated.View style={[{ position: 'absolute', width, height }, animatedStyle]}>
            <View style={styles.frame} />
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 left-4">
        <RoundButton icon="scan" label={t('toggleZoom')} onPress={toggleZoom} />
      </View>
    </GestureHandlerRootView>
  );
}
