import sharp from 'sharp';

import { FRAME_WIDTH, type Shape } from '@/core/scene/drawing/drawing';
import { CANVAS_HEIGHT, CANVAS_SCALE, CANVAS_WIDTH } from '@/dev/painter/canvas';
import { formatShapeSvg, type Region } from '@/dev/painter/svgMarkup';

const PREVIEW_SCALE = 0.5;
/** Room in pixels for paint to spread beyond a shape's outline. */
const PADDING = 16;

/** A shape rasterised within its own region of the canvas. */
export interface Stencil extends Region {
  /** RGBA, not premultiplied. */
  pixels: Buffer;
  blurredAlpha: Buffer;
}

/** Measures a small rendering, since path data has no bounding box of its own. */
async function findRegion(shape: Shape): Promise<Region | undefined> {
  const alpha = await sharp(Buffer.from(formatShapeSvg(shape, PREVIEW_SCALE)))
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  const previewWidth = FRAME_WIDTH * PREVIEW_SCALE;
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < alpha.length; index += 1) {
    if (alpha[index] === 0) continue;
    minX = Math.min(minX, index % previewWidth);
    maxX = Math.max(maxX, index % previewWidth);
    maxY = Math.floor(index / previewWidth);
    minY = Math.min(minY, maxY);
  }
  if (minX > maxX) return undefined;

  const toCanvasPixels = (previewPixels: number): number =>
    Math.round((previewPixels * CANVAS_SCALE) / PREVIEW_SCALE);
  const [left, top] = [minX, minY].map((edge) => Math.max(0, toCanvasPixels(edge) - PADDING));
  const [right, bottom] = [maxX, maxY].map((edge) => toCanvasPixels(edge + 1) + PADDING);
  return {
    left,
    top,
    width: Math.min(right, CANVAS_WIDTH) - left,
    height: Math.min(bottom, CANVAS_HEIGHT) - top,
  };
}

/** Resolves to undefined for a shape that covers no pixel. */
export async function createStencil(shape: Shape, blurSigma: number): Promise<Stencil | undefined> {
  const region = await findRegion(shape);
  if (!region) return undefined;
  const pixels = await sharp(Buffer.from(formatShapeSvg(shape, CANVAS_SCALE, region)))
    .raw()
    .toBuffer();
  const { width, height } = region;
  // sharp extracts a channel last, so a single pipeline would blur all four.
  const alpha = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .extractChannel('alpha')
    .toBuffer();
  const blurredAlpha = await sharp(alpha, { raw: { width, height, channels: 1 } })
    .blur(blurSigma)
    .toColourspace('b-w')
    .toBuffer();
  return { ...region, pixels, blurredAlpha };
}
