import {
  interpolate,
  type Point,
  repeatPath,
  sampleRange,
  traceBlade,
  traceEllipse,
  tracePolygon,
} from '@/core/scene/drawing/paths';
import type { Random } from '@/core/scene/random';

export type TreeTracer = (base: Point, height: number, random: Random) => string;

/** Below this height a tree is a single primitive, which keeps distant woods cheap. */
const MIN_DETAILED_HEIGHT = 16;

export const tracePine: TreeTracer = ([x, y], height, random) => {
  const halfWidth = height * 0.22;
  if (height < MIN_DETAILED_HEIGHT)
    return tracePolygon([
      [x - halfWidth, y],
      [x, y - height],
      [x + halfWidth, y],
    ]);

  const getSide = (direction: number): Point[] =>
    sampleRange(Math.round(3 + height / 14), (fraction): Point[] => {
      const tierY = y - height * interpolate(0.8, 0.1, fraction) + random(-0.8, 0.8);
      const reach = direction * halfWidth * interpolate(0.28, 1, fraction) * random(0.85, 1.1);
      return [
        [x + reach, tierY],
        [x + reach * 0.45, tierY - height * 0.02],
      ];
    }).flat();
  const trunk = traceBlade([x, y + 2], [x, y - height / 2], height * 0.06);
  return tracePolygon([[x, y - height], ...getSide(1), ...getSide(-1).reverse()]) + trunk;
};

export const traceBroadleaf: TreeTracer = ([x, y], height, random) => {
  if (height < MIN_DETAILED_HEIGHT)
    return traceEllipse(x, y - height * 0.3, height * random(0.18, 0.42), height * 0.38);

  const crown = repeatPath(30, (fraction, index) => {
    const reach =
      Math.sin(interpolate(0.05, 2.6, fraction ** 1.2)) * random(0.06, 0.12) * (index % 2 ? 1 : -1);
    const radius = height * random(0.03, 0.05);
    return traceEllipse(
      x + reach * height,
      y - height * interpolate(0.93, 0.2, fraction),
      radius,
      radius * 1.5,
    );
  });
  const center = traceEllipse(x, y - height * 0.53, height * 0.09, height * 0.38);
  return crown + center + traceBlade([x, y + 2], [x, y - height * 0.7], height * 0.07);
};

export function traceGrassTuft([x, y]: Point, height: number, random: Random): string {
  return repeatPath(4, (fraction) => {
    const lean = (fraction - 0.45) * height;
    return traceBlade([x + lean * 0.3, y], [x + lean, y - height * random(0.6, 1)], 0.5 + height * 0.05);
  });
}
