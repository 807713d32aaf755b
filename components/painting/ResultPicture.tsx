import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/kit/theme';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import { DURATIONS_MS } from '@/constants/metrics';
import { composeScene } from '@/core/scene/composeScene';
import type { Result } from '@/core/schemas/records';
import { getServices } from '@/lib/services';

/** Fills its parent with the result's drawn scene, and its painting over that once there is one. */
export function ResultPicture({ result }: { result: Result }): ReactElement {
  const { isMotionReduced } = useTheme();
  const { areaId, typeCode, sceneCues, visualUrl } = result;
  const scene = useMemo(
    () => composeScene({ area: areaId, typeCode, cues: sceneCues }),
    [areaId, typeCode, sceneCues],
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SceneDrawing scene={scene} />
      {visualUrl !== undefined && (
        <Image
          accessibilityLabel=""
          source={getServices().apiUrl + visualUrl}
          transition={isMotionReduced ? 0 : DURATIONS_MS.fill}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
