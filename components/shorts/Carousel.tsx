import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useCarouselPosition } from '@/components/shorts/useCarouselPosition';
import { MAX_COLUMN_WIDTH } from '@/constants/metrics';
import { INERT_PROPS } from '@/lib/inertProps';

const CARD_MARGIN = 26;
const PEEK_WIDTH = 13;
const ADJACENT_SCALE = 0.92;

const styles = StyleSheet.create({
  current: { flexGrow: 1 },
  adjacent: { position: 'absolute', top: 0, width: '100%', minHeight: '100%', pointerEvents: 'none' },
});

interface CarouselSlotProps {
  index: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  stride: number;
  children: ReactNode;
}

function CarouselSlot({ index, isCurrent, position, stride, children }: CarouselSlotProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = index - position.get();
    const scale = 1 - Math.min(Math.abs(offset), 1) * (1 - ADJACENT_SCALE);
    return { transform: [{ translateX: offset * stride }, { scale }] };
  });
  return (
    <Animated.View style={[isCurrent ? styles.current : styles.adjacent, animatedStyle]}>
      <View className="grow" {...(!isCurrent && INERT_PROPS)}>
        {children}
      </View>
    </Animated.View>
  );
}

interface CarouselProps {
  currentIndex: number;
  cardCount: number;
  onIndexChange: (index: number) => void;
  renderCard: (index: number) => ReactNode;
}

/** Spans the app's column and takes the current card's height. Mounts that card and its two neighbours only. */
export function Carousel({
  currentIndex,
  cardCount,
  onIndexChange,
  renderCard,
}: CarouselProps): ReactElement {
  const cardWidth = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - 2 * CARD_MARGIN;
  const stride = (cardWidth * (1 + ADJACENT_SCALE)) / 2 + CARD_MARGIN - PEEK_WIDTH;
  const { position, gesture } = useCarouselPosition({ currentIndex, cardCount, stride, onIndexChange });
  // The neighbours follow the first frame in a background render.
  const areNeighboursMounted = useDeferredValue(true, false);
  const mountedIndexes = areNeighboursMounted
    ? [currentIndex - 1, currentIndex, currentIndex + 1].filter((index) => index >= 0 && index < cardCount)
    : [currentIndex];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="grow items-center overflow-hidden py-3">
        <View className="grow" style={{ width: cardWidth }}>
          {mountedIndexes.map((index) => (
            <CarouselSlot
              key={index}
              index={index}
              isCurrent={index === currentIndex}
              position={position}
              stride={stride}
            >
              {renderCard(index)}
            </CarouselSlot>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}
