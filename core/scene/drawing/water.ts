import type { DrawingContext } from '@/core/scene/drawing/context';
import {
  createVerticalGradient,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  HORIZON_Y,
  type Shape,
  SUN_X,
} from '@/core/scene/drawing/drawing';
import { mixColors } from '@/core/scene/drawing/palettes';
import { interpolate, repeatPath, traceRectangle, traceStreak } from '@/core/scene/drawing/paths';
import type { Random } from '@/core/scene/random';

/** Perspective: equal steps of `nearness`, from 0 to 1, crowd together towards the horizon. */
function getSurfaceY(nearness: number): number {
  return interpolate(HORIZON_Y + 3, FRAME_HEIGHT - 4, nearness ** 1.4);
}

function traceRipples(count: number, width: number, random: Random): string {
  return repeatPath(count, (nearness) =>
    traceStreak(
      random(0, FRAME_WIDTH),
      getSurfaceY(nearness),
      random(24, 70) * (0.6 + nearness),
      width * (0.5 + nearness),
    ),
  );
}

function traceGlitter(random: Random): string {
  return repeatPath(26, (nearness) =>
    traceStreak(
      SUN_X + random(-1, 1) * (5 + nearness * 22),
      getSurfaceY(nearness * 0.88),
      random(8, 28) * (0.7 + nearness),
      0.7 + nearness,
    ),
  );
}

/** The translucent surface that lies over the reflections. */
export function drawWater({ scene, palette, materials, random }: DrawingContext): Shape[] {
  const rippleCount = scene.water === 'rippled' ? 44 : 16;
  const shallowColor = mixColors(palette.horizon, palette.sky, 0.45);
  const deepColor = mixColors(palette.zenith, palette.nearLand, 0.35);
  return [
    {
      path: traceRectangle(0, HORIZON_Y, FRAME_WIDTH, FRAME_HEIGHT - HORIZON_Y),
      paint: createVerticalGradient('water', HORIZON_Y, FRAME_HEIGHT, [
        [shallowColor, 0.42],
        [mixColors(palette.sky, deepColor, 0.3), 0.48],
        [deepColor, 0.72],
      ]),
    },
    {
      path: traceRipples(rippleCount, 1.8, random),
      paint: mixColors(palette.sky, palette.horizon, 0.2),
      opacity: 0.45,
    },
    {
      path: traceRipples(rippleCount / 2, 0.7, random) + traceGlitter(random),
      paint: materials.ripple,
      opacity: 0.6,
    },
  ];
}
