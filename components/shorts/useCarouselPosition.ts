import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '@/components/kit/theme';
import { DURATIONS_MS } from '@/constants/metrics';
import { cancelPressAfterGesture } from '@/lib/cancelPress';

/** A drag becomes a swipe or a vertical scroll by the axis on which it first passes this distance. */
const ACTIVATION_DISTANCE = 14;
/** The fraction of a card that a swipe must cover, including its momentum. */
const SWIPE_THRESHOLD = 0.25;
const MOMENTUM_SECONDS = 0.15;
const MAX_OVERSCROLL = 0.12;

interface CarouselOptions {
  currentIndex: number;
  cardCount: number;
  /** The distance between the centres of adjacent cards. */
  stride: number;
  onIndexChange: (index: number) => void;
}

interface CarouselPosition {
  /** The fractional index at the centre of the carousel. */
  position: SharedValue<number>;
  gesture: PanGesture;
}

export function useCarouselPosition(options: CarouselOptions): CarouselPosition {
  const { currentIndex, cardCount, stride, onIndexChange } = options;
  const { isMotionReduced } = useTheme();
  const position = useSharedValue(currentIndex);
  const timing = useMemo(
    () => ({ duration: isMotionReduced ? 0 : DURATIONS_MS.fill, easing: Easing.out(Easing.cubic) }),
    [isMotionReduced],
  );

  useEffect(() => {
    // Only adjacent cards are mounted, so a longer jump slides in from the adjacent position.
    position.set(clamp(position.get(), currentIndex - 1, currentIndex + 1));
    position.set(withTiming(currentIndex, timing));
  }, [position, currentIndex, timing]);

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const draggedPosition = currentIndex - clamp(translationX / stride, -1, 1);
      position.set(clamp(draggedPosition, -MAX_OVERSCROLL, cardCount - 1 + MAX_OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const offset = -(translationX + velocityX * MOMENTUM_SECONDS) / stride;
      const step = isCompleted && Math.abs(offset) > SWIPE_THRESHOLD ? Math.sign(offset) : 0;
      const targetIndex = clamp(currentIndex + step, 0, cardCount - 1);
      position.set(withTiming(targetIndex, timing));
      scheduleOnRN(cancelPressAfterGesture);
      scheduleOnRN(onIndexChange, targetIndex);
    });

  return { position, gesture };
}
