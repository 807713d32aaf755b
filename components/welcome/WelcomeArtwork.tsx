import { LinearGradient } from 'expo-linear-gradient';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/kit/theme';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import { WELCOME_SCENES } from '@/core/scene/welcomeScenes';

/** Takes the spare height of the page, and fades into it. */
export function WelcomeArtwork(): ReactElement {
  const { scheme, palette } = useTheme();
  // The buttons paint first.
  const isSceneShown = useDeferredValue(true, false);
  return (
    <View className="-mb-8 min-h-52 grow">
      {isSceneShown && <SceneDrawing scene={WELCOME_SCENES[scheme]} />}
      <LinearGradient
        colors={[`${palette.page}00`, palette.page]}
        locations={[0.7, 0.97]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
