import sharp from 'sharp';

import { FRAME_HEIGHT, FRAME_WIDTH, type Shape } from '@/core/scene/drawing/drawing';
import { getPalette } from '@/core/scene/drawing/palettes';
import { repeatPath, traceEllipse } from '@/core/scene/drawing/paths';
import { drawScene } from '@/core/scene/drawScene';
import { createRandom, type Random } from '@/core/scene/random';
import { getSceneKey, type Scene } from '@/core/scene/scene';
import { Canvas } from '@/dev/painter/canvas';
import { applyPaper } from '@/dev/painter/paper';
import { paintReflection } from '@/dev/painter/reflection';
import { createTextures } from '@/dev/painter/textures';
import { type Brush, type PaintContext, paintWash } from '@/dev/painter/wash';

// prettier-ignore
const BRUSHES = {
  broad: { wobble: 3, blurSigma: 2.6, softness: 0, edgeDensity: 0.9, unevenness: 1, stretch: 1.5, dryness: 0.42 },
  wet: { wobble: 9, blurSigma: 6, softness: 0.8, edgeDensity: 0, unevenness: 0.8, stretch: 1, dryness: 0 },
  fine: { wobble: 1.3, blurSigma: 1.8, softness: 0, edgeDensity: 0.7, unevenness: 1, stretch: 2, dryness: 0.4 },
  dry: { wobble: 2.5, blurSigma: 1.6, softness: 0, edgeDensity: 0.2, unevenness: 1.3, stretch: 7, dryness: 0.7 },
} satisfies Record<string, Brush>;

function selectBrush({ isDiffuse, transform }: Shape): Brush {
  if (isDiffuse) return BRUSHES.wet;
  const isMotif = transform !== undefined;
  return isMotif ? BRUSHES.fine : BRUSHES.broad;
}

/** Drops flicked from the brush across the near water. */
function createSpatter(scene: Scene, random: Random): Shape[] {
  const { nearLand, sun } = getPalette(scene);
  return [nearLand, sun].map((paint) => {
    const [x, y] = [random(0, FRAME_WIDTH), FRAME_HEIGHT - 30];
    const path = repeatPath(26, (distance) =>
      traceEllipse(
        x + random(-90, 90) * distance,
        y + random(-34, 34) * distance,
        0.3 + random(0, 1.05) ** 4,
      ),
    );
    return { path, paint, opacity: 0.55 };
  });
}

/** Paints a scene's drawing as a watercolour and returns a PNG. It is CPU-bound, so call it in a worker thread. */
export async function paintScene(scene: Scene): Promise<Buffer> {
  const drawing = drawScene(scene);
  const random = createRandom(getSceneKey(scene));
  const context: PaintContext = { random, textures: createTextures(random) };
  const rippleSize = scene.water === 'rippled' ? 15 : 8;
  const [lake, land, layer] = [new Canvas(), new Canvas(), new Canvas()];
  lake.values.fill(1);

  for (const { shapes, waterline } of drawing.layers) {
    layer.values.fill(0);
    for (const shape of shapes) await paintWash(layer, shape, selectBrush(shape), context);
    if (waterline !== undefined) paintReflection(lake, layer, waterline, rippleSize, context.textures);
    land.blendCanvas(layer);
  }
  for (const shape of drawing.water) await paintWash(lake, shape, BRUSHES.dry, context);
  for (const shape of createSpatter(scene, random)) await paintWash(lake, shape, BRUSHES.fine, context);
  lake.blendCanvas(land);

  return sharp(applyPaper(lake, context.textures), {
    raw: { width: lake.width, height: lake.height, channels: 3 },
  })
    .flop(drawing.isFlipped)
    .png({ compressionLevel: 0 })
    .toBuffer();
}
