import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface DeckScrollViewProps {
  header: ReactNode;
  /** A change scrolls back to the top of the deck. */
  cardIndex: number;
  /** `visibleHeight` is the distance from the top of the deck to the bottom of the viewport. */
  children: (visibleHeight: number) => ReactNode;
}

/** Scrolls the header and the deck as one, so that neither is squeezed on a small screen. */
export function DeckScrollView({ header, cardIndex, children }: DeckScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);

  const scrollToDeckTop = useEffectEvent(() => {
    if (scrollOffset > headerHeight) scrollRef.current?.scrollTo({ y: headerHeight, animated: false });
  });
  useEffect(() => scrollToDeckTop(), [cardIndex]);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerClassName="grow"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
    >
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
      {children(scrollOffset + viewportHeight - headerHeight)}
    </ScrollView>
  );
}
