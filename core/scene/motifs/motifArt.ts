import type { Shape } from '@/core/scene/drawing/drawing';
import type { Material } from '@/core/scene/drawing/materials';
import { traceEllipse, traceStreak } from '@/core/scene/drawing/paths';

export type Habitat = 'sky' | 'hillside' | 'land' | 'shore' | 'water';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface MotifPart extends Omit<Shape, 'paint' | 'transform'> {
  material: Material;
}

/** A motif faces right and is lit from the right. Its origin is where it meets the ground or the water. */
export interface MotifArt {
  habitat: Habitat;
  /** The area that other motifs should leave clear. */
  bounds: Bounds;
  /** Back to front. Each part costs one SVG node. */
  parts: MotifPart[];
  /** Set on a motif that recedes across the water, and so has no single waterline to be mirrored about. */
  hasOwnReflection?: boolean;
}

export function createGlow(x: number, y: number, radius: number): MotifPart {
  return { material: 'glow', path: traceEllipse(x, y, radius), isDiffuse: true };
}

/** The ripples around something that floats or stands in the water. */
export function createWake(length: number): MotifPart {
  const path =
    traceStreak(0, 0.4, length, 1.3) +
    traceStreak(-length * 0.2, 3.4, length * 0.6, 0.9) +
    traceStreak(length * 0.25, 6, length * 0.4, 0.8);
  return { material: 'ripple', path, opacity: 0.8 };
}
