import type { Canvas } from '@/dev/painter/canvas';
import type { Textures } from '@/dev/painter/textures';

const PAPER_RGB = [255, 252, 245];

/** Settles an opaque canvas into the hollows of cold-pressed paper, and returns it as 8-bit RGB. */
export function applyPaper(canvas: Canvas, { paper, flow }: Textures): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(canvas.width * canvas.height * 3);
  for (let y = 0; y < canvas.height; y += 1) {
    for (let x = 0; x < canvas.width; x += 1) {
      const offset = canvas.getOffset(x, y);
      const paperHeight = paper.sample(x, y);
      const granulation = 1 - paperHeight * (0.16 + flow.sample(x >> 1, y >> 1) * 0.12);
      const relief = 1 + (paperHeight - paper.sample(x - 1, y - 1)) * 0.02;
      for (let channel = 0; channel < 3; channel += 1) {
        canvas.blendPigment(offset + channel, canvas.values[offset + channel], granulation, 1);
        pixels[(y * canvas.width + x) * 3 + channel] =
          canvas.values[offset + channel] * relief * PAPER_RGB[channel];
      }
    }
  }
  return pixels;
}
