import type { DrawingContext } from '@/core/scene/drawing/context';
import { FRAME_HEIGHT, FRAME_WIDTH, type Shape } from '@/core/scene/drawing/drawing';
import {
  interpolate,
  movePoint,
  type Point,
  repeatPath,
  sampleRange,
  traceBand,
  traceDome,
  traceLens,
} from '@/core/scene/drawing/paths';
import { traceGrassTuft } from '@/core/scene/drawing/vegetation';
import type { Random } from '@/core/scene/random';

function traceGrassyCorner(cornerX: number, reach: number, random: Random): string {
  const height = Math.abs(reach) * 0.13;
  const tufts = repeatPath(9, (fraction) =>
    traceGrassTuft(
      [cornerX + reach * fraction, FRAME_HEIGHT],
      height * interpolate(3.4, 1, fraction) * random(0.7, 1.1),
      random,
    ),
  );
  return traceDome(cornerX, FRAME_HEIGHT + 1, Math.abs(reach), height) + tufts;
}

function createTwig([startX, startY]: Point, [endX, endY]: Point): Point[] {
  return sampleRange(11, (fraction): Point => [
    interpolate(startX, endX, fraction),
    interpolate(startY, endY, fraction ** 1.8),
  ]);
}

/** A leafy bough that reaches over a cove from the top of the frame. */
function drawBough({ materials, random }: DrawingContext): Shape[] {
  const limb = createTwig([-4, 6], [random(150, 175), random(20, 28)]);
  const twigs = [
    limb,
    createTwig(limb[0], [44, 52]),
    createTwig(limb[2], [92, 44]),
    createTwig(limb[4], [128, 0]),
  ];
  const traceLeaves = (side: number): string =>
    twigs
      .flat()
      .map((point) =>
        traceLens(point, movePoint(point, 0.6 + side * random(0.5, 1.2), random(10, 16)), random(4, 6)),
      )
      .join('');
  const wood = twigs.map((twig) =>
    traceBand(
      twig,
      twig.map(([x, y], index): Point => [x, y + 2.8 - index * 0.22]),
    ),
  );
  return [
    { path: traceLeaves(1.3) + traceLeaves(-1.2) + wood.join(''), paint: materials.leafShade },
    { path: traceLeaves(0.5), paint: materials.leaf },
  ];
}

export function drawForeground(context: DrawingContext): Shape[] {
  const { scene, materials, random } = context;
  const corners = traceGrassyCorner(0, 62, random) + traceGrassyCorner(FRAME_WIDTH, -104, random);
  return [{ path: corners, paint: materials.shadow }, ...(scene.water === 'cove' ? drawBough(context) : [])];
}
