import type { DrawingContext } from '@/core/scene/drawing/context';
import type { Shape } from '@/core/scene/drawing/drawing';
import { LANDFORMS } from '@/core/scene/drawing/landforms';
import {
  interpolate,
  type Point,
  repeatPath,
  sampleRange,
  traceBand,
  traceDome,
  tracePolygon,
} from '@/core/scene/drawing/paths';
import { traceGrassTuft } from '@/core/scene/drawing/vegetation';

/** A low mound of land in the lake. One that is centred on an edge of the frame forms a headland. */
export interface Bank {
  centerX: number;
  halfWidth: number;
  height: number;
  waterline: number;
  /** The visible part, in half-widths from the centre. */
  extent: [from: number, to: number];
}

export const NEAR_BANK: Bank = {
  centerX: 0,
  halfWidth: 178,
  height: 24,
  waterline: 214,
  extent: [0, 1],
};
export const FAR_BANK: Bank = {
  centerX: 400,
  halfWidth: 138,
  height: 16,
  waterline: 192,
  extent: [0, -1],
};
export const ISLET: Bank = {
  centerX: 232,
  halfWidth: 40,
  height: 11,
  waterline: 226,
  extent: [-1, 1],
};

/** `offset` is in half-widths from the centre, and `elevation` runs from the waterline (0) to the crest (1). */
function getBankPoint(bank: Bank, offset: number, elevation: number): Point {
  const profile =
    (1 - Math.abs(offset) ** 5) ** 1.4 * (1 - Math.abs(offset) * 0.14 + Math.sin(offset * 9) * 0.04);
  return [bank.centerX + offset * bank.halfWidth, bank.waterline - bank.height * profile * elevation];
}

function getTreeCount(bank: Bank, isOccupied: boolean): number {
  if (bank === ISLET) return 0;
  return isOccupied ? 4 : 8;
}

/** Trees keep to the edge of the frame on a bank that a motif occupies. */
export function drawBank(
  bank: Bank,
  isOccupied: boolean,
  { scene, materials, random }: DrawingContext,
): Shape[] {
  const getPoint = (fraction: number, elevation: number): Point =>
    getBankPoint(bank, interpolate(...bank.extent, fraction), elevation);
  const crest = sampleRange(30, (fraction) => getPoint(fraction, 1));
  const turfEdge = sampleRange(30, (fraction) =>
    getPoint(fraction, 0.34 + Math.sin(fraction * 17) * 0.07 + random(-0.04, 0.04)),
  );
  const trees = repeatPath(getTreeCount(bank, isOccupied), (fraction, index) => {
    const height = bank.height * interpolate(3.3, 1.5, fraction) * random(0.7, 1.1);
    return LANDFORMS[scene.land].traceTree(
      getPoint(0.03 + index * 0.075 + random(-0.015, 0.015), 0.9),
      height,
      random,
    );
  });
  const traceTufts = (count: number, elevation: number): string =>
    repeatPath(count, () =>
      traceGrassTuft(getPoint(random(0.05, 0.9), elevation), bank.height * random(0.22, 0.4), random),
    );
  const rocks = repeatPath(4, (fraction) => {
    const [x, y] = getPoint(interpolate(0.18, 0.94, fraction) + random(-0.06, 0.06), 0);
    const size = bank.height * random(0.16, 0.28);
    return traceDome(x, y, size * 1.3, size) + traceDome(x + size * 1.9, y, size * 0.8, size * 0.55);
  });
  return [
    {
      path:
        traceBand(
          crest,
          sampleRange(2, (fraction) => getPoint(fraction, 0)),
        ) + traceTufts(9, 0.92),
      paint: materials.grass,
    },
    {
      path: tracePolygon([...turfEdge, getPoint(1, 0), getPoint(0, 0)]) + traceTufts(8, 0.28) + trees,
      paint: materials.pine,
    },
    { path: rocks, paint: materials.cliff },
  ];
}
