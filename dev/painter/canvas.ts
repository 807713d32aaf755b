import { getFrameRegion } from '@/dev/painter/svgMarkup';

/** Pixels per frame unit. */
export const CANVAS_SCALE = 3.2;
export const { width: CANVAS_WIDTH, height: CANVAS_HEIGHT } = getFrameRegion(CANVAS_SCALE);

const MIN_DENSITY = 0.12;

/** A pixel is addressed by the offset of its red value. */
export class Canvas {
  readonly width = CANVAS_WIDTH;
  readonly height = CANVAS_HEIGHT;
  /** Premultiplied RGBA, from 0 to 1. */
  readonly values = new Float32Array(CANVAS_WIDTH * CANVAS_HEIGHT * 4);

  getOffset(x: number, y: number): number {
    return (y * this.width + x) * 4;
  }

  /** Blends `value` into one colour channel, as it looks when its pigment lies `density` times as thick. */
  blendPigment(channelOffset: number, value: number, density: number, alpha: number): void {
    const denseValue = value / (value + (1 - value) * Math.max(density, MIN_DENSITY));
    this.values[channelOffset] += (denseValue - this.values[channelOffset]) * alpha;
  }

  /** Composites one premultiplied pixel of `source` over the pixel at `offset`. */
  blendPixel(offset: number, source: Float32Array, sourceOffset: number): void {
    const alpha = source[sourceOffset + 3];
    if (alpha === 0) return;
    for (let channel = 0; channel < 4; channel += 1) {
      this.values[offset + channel] =
        source[sourceOffset + channel] + this.values[offset + channel] * (1 - alpha);
    }
  }

  blendCanvas({ values }: Canvas): void {
    for (let offset = 0; offset < values.length; offset += 4) this.blendPixel(offset, values, offset);
  }
}
