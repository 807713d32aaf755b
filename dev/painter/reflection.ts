import { type Canvas, CANVAS_SCALE } from '@/dev/painter/canvas';
import type { Textures } from '@/dev/painter/textures';

/** The share of each row's paint that runs down into the next. */
const BLEED = 0.72;

/** Mirrors `layer` about `waterline`, broken by ripples of up to `rippleSize` pixels and bled downwards. */
export function paintReflection(
  canvas: Canvas,
  layer: Canvas,
  waterline: number,
  rippleSize: number,
  { wobble }: Textures,
): void {
  const { width, height } = canvas;
  const mirrorY = Math.round(waterline * CANVAS_SCALE);
  const row = new Float32Array(width * 4);
  // The reflection starts under the layer, whose painted edge strays a few pixels from the waterline.
  for (let y = mirrorY - 6; y < height; y += 1) {
    const depth = Math.abs(y - mirrorY);
    const sourceY = mirrorY - depth - 3;
    const amplitude = rippleSize * (0.35 + depth / 260);
    for (let x = 0; x < width; x += 1) {
      const sourceX = Math.floor(x + wobble.sample(x >> 2, y * 3) * amplitude);
      const sourceOffset = layer.getOffset(sourceX >= 0 && sourceX < width ? sourceX : x, sourceY);
      if (layer.values[sourceOffset + 3] + row[x * 4 + 3] < 0.01) continue;
      for (let channel = 0; channel < 4; channel += 1) {
        row[x * 4 + channel] =
          row[x * 4 + channel] * BLEED + layer.values[sourceOffset + channel] * (1 - BLEED);
      }
      canvas.blendPixel(canvas.getOffset(x, y), row, x * 4);
    }
  }
}
