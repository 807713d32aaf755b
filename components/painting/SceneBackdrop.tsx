import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/components/kit/theme';
import { getPalette, mixColors } from '@/core/scene/drawing/palettes';
import type { Scene } from '@/core/scene/scene';

/** Fills its parent with the scene's colours, muted so that the picture stands out, and fades into the page. */
export function SceneBackdrop({ scene }: { scene: Scene }): ReactElement {
  const { palette, scheme } = useTheme();
  const { zenith, sky, horizon, nearLand, shadow } = getPalette(scene);
  const [top, upper, lower] = (scheme === 'dark' ? [shadow, nearLand, nearLand] : [zenith, sky, horizon]).map(
    (color) => mixColors(color, palette.page, 0.4),
  );
  return <LinearGradient colors={[top, upper, lower, palette.page]} style={StyleSheet.absoluteFill} />;
}
