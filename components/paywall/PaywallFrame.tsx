import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/kit/AppText';
import { RoundButton } from '@/components/kit/RoundButton';
import { Screen, ScreenFooter } from '@/components/kit/Screen';
import { StatusBarScrim } from '@/components/kit/StatusBarScrim';
import { Tag } from '@/components/kit/Tag';
import { useTheme } from '@/components/kit/theme';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import type { Scene } from '@/core/scene/scene';
import { goBack } from '@/lib/navigation';

const ARTWORK_HEIGHT_FRACTION = 0.22;
const SCENE: Omit<Scene, 'light'> = {
  land: 'peaks',
  water: 'still',
  sky: 'streaks',
  palette: 'violet',
  motifs: [{ motif: 'boat', trait: '' }],
};

interface PaywallFrameProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** Artwork and a heading that scroll with `children`, between a fixed Close and a fixed `footer`. */
export function PaywallFrame({ title, message, footer, children }: PaywallFrameProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { scheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <Screen edges={['bottom']}>
      <View className="absolute left-4 z-10 mt-3" style={{ top }}>
        <RoundButton icon="close" label={t('common:close')} onPress={goBack} />
      </View>
      <ScrollView tabIndex={0} bounces={false} contentContainerClassName="grow">
        <View className="grow" style={{ minHeight: Math.round(height * ARTWORK_HEIGHT_FRACTION) }}>
          <SceneDrawing scene={{ ...SCENE, light: scheme === 'dark' ? 'dusk' : 'sunset' }} />
        </View>
        <View className="-mt-6 gap-3.5 rounded-t-sheet bg-page px-4 pb-2 pt-4">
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
      <StatusBarScrim />
      <View className="border-t border-line">
        <ScreenFooter>{footer}</ScreenFooter>
      </View>
    </Screen>
  );
}
