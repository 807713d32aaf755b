import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/components/kit/theme';
import { TopBar } from '@/components/kit/TopBar';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import { WELCOME_SCENES } from '@/core/scene/welcomeScenes';

const WINDOW_HEIGHT_FRACTION = 0.15;

/** A band of Welcome's landscape, which the page overlaps. */
export function AccountHeader({ onBack }: { onBack: (() => void) | undefined }): ReactElement {
  const { scheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <View
      className="justify-between"
      style={{ paddingTop: top, minHeight: top + Math.round(height * WINDOW_HEIGHT_FRACTION) }}
    >
      <SceneDrawing scene={WELCOME_SCENES[scheme]} />
      <TopBar onExit={onBack} />
      <View className="-mb-px h-6 rounded-t-sheet bg-page" />
    </View>
  );
}
