import type { Shape } from '@/core/scene/drawing/drawing';
import type { Random } from '@/core/scene/random';
import { type Canvas, CANVAS_WIDTH } from '@/dev/painter/canvas';
import { createStencil, type Stencil } from '@/dev/painter/stencil';
import { TEXTURE_SIZE, type Textures } from '@/dev/painter/textures';

export interface Brush {
  /** How far the outline strays, in pixels. */
  wobble: number;
  /** The blur, in pixels, that sets the width of a dried edge or of a soft one. */
  blurSigma: number;
  /** How much of the outline dissolves into wet paper, from 0 to 1. */
  softness: number;
  /** The extra pigment that collects at a drying edge. */
  edgeDensity: number;
  /** The strength of pooling and blooms within the wash. */
  unevenness: number;
  /** How many times wider than tall the marks within the wash are. */
  stretch: number;
  /** How much the brush skips the hollows of the paper near an edge, from 0 to 1. */
  dryness: number;
}

export interface PaintContext {
  textures: Textures;
  random: Random;
}

/** One tile spans the canvas, so that no bloom appears twice in a row. */
const FLOW_SCALE = TEXTURE_SIZE / CANVAS_WIDTH;

/** Local, because tsx reads an import through a getter, which doubles the cost of the per-pixel loop. */
function clampPositive(value: number, max = 1): number {
  if (value < 0) return 0;
  return value > max ? max : value;
}

function applyStencil(
  canvas: Canvas,
  stencil: Stencil,
  brush: Brush,
  { textures, random }: PaintContext,
): void {
  const { left, top, width, height, pixels, blurredAlpha } = stencil;
  const { paper, wobble, flow, blooms } = textures;
  // Each wash reads the textures from its own origin, so that no two washes dry alike.
  const [originX, originY] = [random(0, TEXTURE_SIZE), random(0, TEXTURE_SIZE)].map(Math.floor);

  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const paperHeight = paper.sample(left + x, top + y);
      const wobbleX = wobble.sample(x + originX, y + originY);
      const wobbleY = wobble.sample(x + originY, y + originX);
      const sourceX = x + wobbleX * brush.wobble + paperHeight * 0.5;
      const sourceY = y + wobbleY * brush.wobble + paperHeight * 0.5;
      const index =
        Math.floor(clampPositive(sourceY + 0.5, height - 1)) * width +
        Math.floor(clampPositive(sourceX + 0.5, width - 1));
      const coverage = pixels[index * 4 + 3];
      if (coverage === 0) continue;

      // The shear and the wobble hide the square lattice of the noise.
      const flowX = Math.floor((x + y * 0.7) * FLOW_SCALE + wobbleX * 4 + paperHeight) + originX;
      const flowY = Math.floor((y * brush.stretch + x * 0.25) * FLOW_SCALE + wobbleY * 4) + originY;
      const wetness = flow.sample(flowX + 200, flowY + 300);
      const edgeNearness = clampPositive((1 - blurredAlpha[index] / coverage) * 2);
      const dissolved = edgeNearness * clampPositive(brush.softness * (1 + wetness * 1.5));
      const skipped = clampPositive(
        (brush.dryness * edgeNearness * (1 - wetness) - paperHeight * 0.4 - 0.6) * 4,
      );
      const alpha = (coverage / 255) * (1 - dissolved) * (1 - skipped);

      const pooling = flow.sample(flowX, flowY) * 0.5 + blooms.sample(flowX, flowY + 150) * 0.55;
      const density =
        (0.86 + edgeNearness * brush.edgeDensity * (1 + wetness)) * (1 + pooling * brush.unevenness);
      const offset = canvas.getOffset(left + x, top + y);
      for (let channel = 0; channel < 3; channel += 1) {
        // A mixed pigment separates as it dries: warmer in some areas and cooler in others.
        const separation = 1 + wetness * (1 - channel) * 0.36 * brush.unevenness;
        canvas.blendPigment(offset + channel, pixels[index * 4 + channel] / 255, density * separation, alpha);
      }
      canvas.values[offset + 3] += (1 - canvas.values[offset + 3]) * alpha;
    }
  }
}

export async function paintWash(
  canvas: Canvas,
  shape: Shape,
  brush: Brush,
  context: PaintContext,
): Promise<void> {
  const stencil = await createStencil(shape, brush.blurSigma);
  if (stencil) applyStencil(canvas, stencil, brush, context);
}
