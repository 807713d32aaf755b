import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Carousel } from '@/components/shorts/Carousel';

/** Lets the screen's transition and its bars finish first. */
const WARM_UP_DELAY_MS = 500;

/**
 * Mounts an empty, invisible carousel, only to load Reanimated and gesture-handler.
 * That moves their cost out of the first frame of Shorts, to the time spent reading the Result.
 */
export function CarouselWarmUp(): ReactElement | null {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isMounted) return null;

  return (
    <View className="h-0 overflow-hidden">
      <GestureHandlerRootView>
        <Carousel currentIndex={0} cardCount={1} onIndexChange={() => {}} renderCard={() => null} />
      </GestureHandlerRootView>
    </View>
  );
}
