import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type Text } from 'react-native';

import { AppText } from '@/components/kit/AppText';
import { Card } from '@/components/kit/Card';
import { useTheme } from '@/components/kit/theme';
import { ResultPicture } from '@/components/painting/ResultPicture';
import { mixColors } from '@/core/scene/drawing/palettes';
import type { Result } from '@/core/schemas/records';
import { moveAccessibilityFocus } from '@/lib/accessibilityFocus';

const styles = StyleSheet.create({
  pictureFade: { position: 'absolute', bottom: -1, left: 0, right: 0, height: '22%' },
});

interface DeckCardProps {
  result: Result;
  title: string;
  isCurrent: boolean;
  /** Shown in the picture's corner. */
  badge?: ReactNode;
  /** Shown above the title. */
  tag?: ReactNode;
  children: ReactNode;
  actions?: ReactNode;
  /** Receives the distance from the top of the card to the end of `children`. */
  onTextEndLayout?: (textEndY: number) => void;
}

/** The layout of every card in the deck. The result's picture takes whatever height the text leaves. */
export function DeckCard(props: DeckCardProps): ReactElement {
  const { result, title, isCurrent, badge, tag, children, actions, onTextEndLayout } = props;
  const { palette } = useTheme();
  // Paler than the area's wash, so that a Tag stands out against it.
  const tint = mixColors(palette.card, palette.accents[result.areaId].wash, 0.4);
  const headingRef = useRef<Text>(null);
  const wasCurrentRef = useRef(isCurrent);

  // Only after a turn: on opening, moving the focus would take a screen reader past the support card.
  useEffect(() => {
    if (isCurrent && !wasCurrentRef.current) moveAccessibilityFocus(headingRef.current);
    wasCurrentRef.current = isCurrent;
  }, [isCurrent]);

  return (
    <Card role="article" isPadded={false} className="grow overflow-hidden">
      <View className="grow" onLayout={({ nativeEvent }) => onTextEndLayout?.(nativeEvent.layout.height)}>
        <View className="min-h-20 grow flex-row items-start justify-end p-3">
          <ResultPicture result={result} isThumbnail />
          <LinearGradient colors={[`${tint}00`, tint]} style={styles.pictureFade} />
          {badge}
        </View>
        <View className="gap-2.5 px-6 pb-5 pt-1">
          <LinearGradient
            colors={[tint, palette.card]}
            locations={[0, 0.6]}
            style={StyleSheet.absoluteFill}
          />
          <View className="flex-row">{tag}</View>
          <AppText ref={headingRef} role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          {children}
        </View>
      </View>
      {actions && <View className="gap-2 px-6 pb-6">{actions}</View>}
    </Card>
  );
}
