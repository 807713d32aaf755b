import type { Random } from '@/core/scene/random';
import { clamp } from '@/core/statistics';

/** A power of two, so that coordinates wrap with a bit mask. */
export const TEXTURE_SIZE = 512;
const COORDINATE_MASK = TEXTURE_SIZE - 1;

/** A square tile of values that lie mostly between -1 and 1. */
export class Texture {
  constructor(private readonly values: Float32Array) {}

  sample(x: number, y: number): number {
    return this.values[(y & COORDINATE_MASK) * TEXTURE_SIZE + (x & COORDINATE_MASK)];
  }
}

export interface Textures {
  /** The height of the paper's surface. */
  paper: Texture;
  /** The unsteadiness of a brush along an outline. */
  wobble: Texture;
  /** The broad unevenness of a wash. */
  flow: Texture;
  /** Backruns: pale patches with a dark, frilled rim. */
  blooms: Texture;
}

function addNoiseOctave(values: Float32Array, cellCount: number, amplitude: number, random: Random): void {
  const lattice = Float32Array.from({ length: cellCount * cellCount }, () => random(-amplitude, amplitude));
  const steps = Array.from({ length: TEXTURE_SIZE }, (_, pixel) => {
    const position = (pixel * cellCount) / TEXTURE_SIZE;
    const fraction = position % 1;
    const cell = Math.floor(position);
    return { cell, nextCell: (cell + 1) % cellCount, weight: fraction * fraction * (3 - 2 * fraction) };
  });
  let index = 0;
  for (const row of steps) {
    const [upperStart, lowerStart] = [row.cell * cellCount, row.nextCell * cellCount];
    for (const { cell, nextCell, weight } of steps) {
      const upper = lattice[upperStart + cell] * (1 - weight) + lattice[upperStart + nextCell] * weight;
      const lower = lattice[lowerStart + cell] * (1 - weight) + lattice[lowerStart + nextCell] * weight;
      values[index] += upper * (1 - row.weight) + lower * row.weight;
      index += 1;
    }
  }
}

/** Tileable fractal value noise. Each octave has `persistence` times the amplitude of the one before. */
function createNoise(cellCounts: number[], persistence: number, random: Random): Float32Array {
  const values = new Float32Array(TEXTURE_SIZE * TEXTURE_SIZE);
  cellCounts.forEach((cellCount, octave) =>
    addNoiseOctave(values, cellCount, 0.8 * persistence ** octave, random),
  );
  return values;
}

/** A rim forms along one contour of a noise field, and fades out wherever `flow` is low. */
function createBlooms(flow: Float32Array, random: Random): Float32Array {
  return createNoise([4, 9, 19, 41, 83, 170], 0.52, random).map((wetness, index) => {
    const depth = wetness - 0.2;
    const rim = Math.exp(depth > 0 ? -depth * 70 : depth * 13);
    const pallor = depth > 0 ? (1 - rim) * (0.35 + 0.5 * Math.exp(-depth * 5)) : 0;
    return (rim * 0.8 - pallor) * clamp(0.55 + flow[index] * 1.5, 0, 1);
  });
}

export function createTextures(random: Random): Textures {
  const flow = createNoise([3, 7, 15, 33, 70], 0.5, random);
  return {
    paper: new Texture(createNoise([97, 151, 256], 0.7, random)),
    wobble: new Texture(createNoise([11, 27, 61, 130], 0.55, random)),
    flow: new Texture(flow),
    blooms: new Texture(createBlooms(flow, random)),
  };
}
