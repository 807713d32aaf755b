import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/kit/AppText';
import { Screen, ScreenFooter } from '@/components/kit/Screen';
import { StatusBarScrim } from '@/components/kit/StatusBarScrim';
import { Tag } from '@/components/kit/Tag';
import { useTheme } from '@/components/kit/theme';
import { TopBar } from '@/components/kit/TopBar';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import type { Scene } from '@/core/scene/scene';

const ARTWORK_HEIGHT_FRACTION = 0.22;
/** The scroll offset from which the top bar is opaque, so that Close never lies on text. */
const OPAQUE_BAR_OFFSET = 24;
const SCENE: Scene = {
  land: 'peaks',
  water: 'still',
  sky: 'streaks',
  light: 'sunset',
  palette: 'violet',
  motifs: [],
};

function CloseBar({ isOpaque }: { isOpaque: boolean }): ReactElement {
  const { t } = useTranslation('paywall');
  const { palette } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 top-0 z-10"
      style={{ paddingTop: top, backgroundColor: isOpaque ? palette.page : undefined }}
    >
      <StatusBarScrim />
      <TopBar exit="close" title={isOpaque ? t('name') : undefined} />
    </View>
  );
}

interface PaywallFrameProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** Artwork and a heading that scroll with `children`, between a fixed Close and a fixed `footer`. */
export function PaywallFrame({ title, message, footer, children }: PaywallFrameProps): ReactElement {
  const { t } = useTranslation('paywall');
  const { height } = useWindowDimensions();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen edges={['bottom']}>
      <CloseBar isOpaque={isScrolled} />
      <ScrollView
        tabIndex={0}
        bounces={false}
        contentContainerClassName="grow"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_BAR_OFFSET)}
      >
        <View className="grow" style={{ minHeight: Math.round(height * ARTWORK_HEIGHT_FRACTION) }}>
          <SceneDrawing scene={SCENE} />
        </View>
        <View className="-mt-6 gap-3.5 rounded-t-sheet bg-page p-4">
          <View className="items-center gap-1">
            <Tag label={t('name')} icon="diamond" accent="personality" />
            <AppText role="heading" variant="title" className="text-center">
              {title}
            </AppText>
            <AppText tone="quiet" className="text-center">
              {message}
            </AppText>
          </View>
          {children}
        </View>
      </ScrollView>
      {/* Scrolls under very large text. */}
      <View className="max-h-[60%] border-t border-line">
        <ScrollView bounces={false}>
          <ScreenFooter>{footer}</ScreenFooter>
        </ScrollView>
      </View>
    </Screen>
  );
}
