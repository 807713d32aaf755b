import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Rect } from 'react-native-svg';

import { renderGradient, renderShapes } from '@/components/scene/SceneDrawing';
import type { MotifId } from '@/core/motifs';
import { createVerticalGradient, formatPaint, getGradients } from '@/core/scene/drawing/drawing';
import { getMaterials } from '@/core/scene/drawing/materials';
import { getPalette } from '@/core/scene/drawing/palettes';
import { MOTIF_ARTS } from '@/core/scene/motifs/motifArts';
import type { Scene } from '@/core/scene/scene';

/** The side of the view box, relative to the longer side of the motif. */
const FRAME_SCALE = 1.25;

/** One motif alone, in the colours of `scene`. */
export function MotifVignette({ motif, scene }: { motif: MotifId; scene: Scene }): ReactElement {
  const idPrefix = useId();
  const { bounds, habitat, parts } = MOTIF_ARTS[motif];
  const palette = getPalette(scene);
  const materials = getMaterials(palette, scene.light);
  const shapes = parts.map(({ material, ...part }) => ({ ...part, paint: materials[material] }));

  const side = Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) * FRAME_SCALE;
  const left = (bounds.left + bounds.right - side) / 2;
  const top = (bounds.top + bounds.bottom - side) / 2;
  const sky = createVerticalGradient('backdrop', top, top + side, [[palette.sky], [palette.horizon]]);
  const groundColor = habitat === 'land' ? palette.meadow : palette.farLand;

  return (
    <View aria-hidden className="h-16 w-16 overflow-hidden rounded-card">
      <Svg width="100%" height="100%" viewBox={`${left} ${top} ${side} ${side}`}>
        <Defs>{[sky, ...getGradients(shapes)].map((gradient) => renderGradient(gradient, idPrefix))}</Defs>
        <Rect x={left} y={top} width={side} height={side} fill={formatPaint(sky, idPrefix)} />
        {habitat !== 'sky' && <Rect x={left} y={-4} width={side} height={side} fill={groundColor} />}
        {renderShapes(shapes, idPrefix)}
      </Svg>
    </View>
  );
}
