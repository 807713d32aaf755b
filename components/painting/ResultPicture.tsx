import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/kit/theme';
import { SceneDrawing } from '@/components/scene/SceneDrawing';
import { DURATIONS_MS } from '@/constants/metrics';
import { getResultScene } from '@/core/paintings';
import { FRAME_HEIGHT, FRAME_WIDTH } from '@/core/scene/drawing/drawing';
import type { Result } from '@/core/schemas/records';
import { getPaintingUri } from '@/lib/paintings';

export const PICTURE_ASPECT_RATIO = FRAME_WIDTH / FRAME_HEIGHT;

interface ResultPictureProps {
  result: Result;
  /** For lists: skips the cost of the drawing under an existing painting, unless that fails to load. */
  isThumbnail?: boolean;
  onPaintingLoad?: () => void;
}

/** Fills its parent with the result's drawn scene, and its painting over that once there is one. */
export function ResultPicture({ result, isThumbnail, onPaintingLoad }: ResultPictureProps): ReactElement {
  const { isMotionReduced, palette } = useTheme();
  const { areaId, visualUrl } = result;
  const [hasDrawing, setHasDrawing] = useState(!isThumbnail || visualUrl === undefined);

  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      style={{ backgroundColor: palette.accents[areaId].wash }}
    >
      {hasDrawing && <SceneDrawing scene={getResultScene(result)} />}
      {visualUrl !== undefined && (
        <Image
          accessibilityLabel=""
          source={getPaintingUri(visualUrl)}
          cachePolicy="memory-disk"
          transition={isMotionReduced ? 0 : DURATIONS_MS.fill}
          style={StyleSheet.absoluteFill}
          onLoad={onPaintingLoad}
          onError={() => setHasDrawing(true)}
        />
      )}
    </View>
  );
}
