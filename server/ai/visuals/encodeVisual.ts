import sharp from 'sharp';

import { FRAME_HEIGHT, FRAME_WIDTH } from '@/core/scene/drawing/drawing';

const ACCEPTED_FORMATS = ['png', 'jpeg', 'webp'];
const MAX_INPUT_PIXELS = 4096 * 4096;
const MIN_INPUT_SIDE = 256;
const MAX_OUTPUT_WIDTH = 1280;
const ASPECT_RATIO = FRAME_WIDTH / FRAME_HEIGHT;
/** A diffusion model that fails numerically, or filters its output, returns one flat colour. */
const MIN_STANDARD_DEVIATION = 2;

/** Validates a painter's image, crops it to the scene's frame, and encodes it as WebP without metadata. */
export async function encodeVisual(bytes: Uint8Array): Promise<Buffer> {
  const image = sharp(bytes, { limitInputPixels: MAX_INPUT_PIXELS });
  const { format, width, height } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`image format ${format} is not accepted`);
  if (Math.min(width, height) < MIN_INPUT_SIDE) {
    throw new Error(`image size ${width}x${height} has a side under ${MIN_INPUT_SIDE} pixels`);
  }
  const { channels } = await image.stats();
  if (channels.every(({ stdev }) => stdev < MIN_STANDARD_DEVIATION)) throw new Error('the image is blank');

  const outputWidth = Math.floor(Math.min(width, height * ASPECT_RATIO, MAX_OUTPUT_WIDTH));
  return image
    .resize(outputWidth, Math.round(outputWidth / ASPECT_RATIO))
    .flatten({ background: 'white' })
    .webp({ quality: 86 })
    .toBuffer();
}
