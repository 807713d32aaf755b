import {
  interpolate,
  movePoint,
  type Point,
  repeatPath,
  sampleRange,
  traceBlade,
  traceEllipse,
  traceLens,
  traceLine,
} from '@/core/scene/drawing/paths';
import { createWake, type MotifArt } from '@/core/scene/motifs/motifArt';
import { createRandom } from '@/core/scene/random';

// prettier-ignore
const LEAF_CLUSTERS: Point[] = [[-27, -44], [-19, -60], [-2, -70], [17, -63], [28, -47], [-6, -51], [11, -48]];

function createTree(): MotifArt {
  const random = createRandom('tree');
  const traceFoliage = (radius: number, shift: number): string =>
    LEAF_CLUSTERS.map(([x, y]) => {
      const edge = repeatPath(10, (fraction) => {
        const [offsetX, offsetY] = movePoint([0, 0], fraction * 5.7, radius * random(0.75, 1.05));
        return traceEllipse(x + shift * 0.7 + offsetX, y - shift + offsetY * 0.7, radius * random(0.2, 0.36));
      });
      return traceEllipse(x + shift * 0.7, y - shift, radius * 0.9, radius * 0.62) + edge;
    }).join('');
  const trunk =
    'M-15 2.5Q-6 -1 -5 -10Q-4 -20 -6 -26Q-12 -33 -24 -38L-22 -41Q-10 -37 -3 -31L-3 -44H2L3 -30Q12 -34 21 -42L24 -39Q14 -30 5.5 -24Q4 -14 6 -7Q8 -1 16 2.5L5 1L1 3.5L-4 1Z';
  const swing = 'M19 -38H19.6V-10H19ZM27 -38H27.6V-10H27ZM17.5 -10.5H29V-8.7H17.5Z';
  return {
    habitat: 'land',
    bounds: { left: -42, top: -84, right: 43, bottom: 3 },
    parts: [
      { material: 'pine', opacity: 0.4, path: traceEllipse(-6, 1.5, 30, 3) },
      { material: 'woodShade', path: trunk + swing },
      { material: 'leafShade', path: traceFoliage(14.5, 0) },
      { material: 'leaf', path: traceFoliage(11, 3) },
      { material: 'leafHighlight', opacity: 0.85, path: traceFoliage(5.5, 6.5) },
    ],
  };
}

function tracePetals(center: Point, count: number, length: number, width: number): string {
  return repeatPath(count, (_, index) =>
    traceLens(center, movePoint(center, center[0] + (index / count) * Math.PI * 2, length), width),
  );
}

function traceLupin([x, y]: Point): string {
  return repeatPath(13, (fraction, index) =>
    traceEllipse(x + (index % 2 ? 1 : -1) * fraction * 2.6, y - 8 + fraction * 20, 1.2 + fraction * 1.4),
  );
}

function tracePoppy([x, y]: Point): string {
  return repeatPath(5, (_, index) => traceEllipse(...movePoint([x, y], x + index * 1.257, 2.9), 3));
}

function createWildflowers(): MotifArt {
  const random = createRandom('wildflowers');
  // prettier-ignore
  const [lupins, daisies, poppies]: Point[][] = [
    [[-40, -26], [-25, -42], [-6, -54], [19, -43], [35, -27]],
    [[-46, -11], [-32, -21], [-16, -38], [8, -35], [29, -16], [-8, -13], [43, -9]],
    [[-21, -16], [-3, -26], [19, -25], [8, -50], [11, -10]],
  ];
  const stems = [...lupins, ...daisies, ...poppies].map(([x, y]) =>
    traceBlade([x * 0.88, 2], [x, y - 2], 1.7),
  );
  const leaves = repeatPath(24, (fraction) => {
    const x = interpolate(-44, 40, fraction);
    return traceBlade([x, 3], [x + random(-9, 9), -random(6, 20)], 2.2);
  });
  const traceCenters = (centers: Point[]): string =>
    centers.map(([x, y]) => traceEllipse(x, y, 1.8)).join('');
  const buttercups = repeatPath(16, (fraction) =>
    traceEllipse(interpolate(-48, 44, fraction), random(-8, 4), 1.3),
  );
  return {
    habitat: 'land',
    bounds: { left: -44, top: -62, right: 42, bottom: 3 },
    parts: [
      { material: 'grassShade', path: stems.join('') + leaves },
      { material: 'lilac', path: lupins.map(traceLupin).join('') },
      { material: 'red', path: poppies.map(tracePoppy).join('') },
      { material: 'white', path: daisies.map((center) => tracePetals(center, 9, 7, 2.6)).join('') },
      { material: 'gold', path: traceCenters(daisies) + buttercups },
      { material: 'shadow', path: traceCenters(poppies) },
    ],
  };
}

function createReeds(): MotifArt {
  const random = createRandom('reeds');
  const stems = sampleRange(7, (fraction, index) => {
    const x = interpolate(-20, 14, fraction);
    const height = 38 + Math.sin(fraction * Math.PI) * 18 + (index % 2) * 9;
    return { x, tipX: x + 5 + fraction * 9, tipY: -height };
  });
  const traceLeaves = (count: number): string =>
    repeatPath(count, (fraction) => {
      const x = interpolate(-22, 18, fraction);
      return traceBlade([x, 0], [x * 1.3 + random(-6, 16), -random(18, 44)], 2.4);
    });
  return {
    habitat: 'water',
    bounds: { left: -28, top: -64, right: 32, bottom: 2 },
    parts: [
      createWake(66),
      {
        material: 'pine',
        path:
          traceLeaves(11) + stems.map(({ x, tipX, tipY }) => traceBlade([x, 0], [tipX, tipY], 1.8)).join(''),
      },
      { material: 'grassHighlight', path: traceLeaves(8) },
      {
        material: 'woodShade',
        strokeWidth: 3.6,
        path: stems
          .map(({ x, tipX, tipY }) =>
            traceLine([
              [interpolate(x, tipX, 0.42), tipY * 0.74],
              [interpolate(x, tipX, 0.75), tipY * 0.91],
            ]),
          )
          .join(''),
      },
    ],
  };
}

export const TREE = createTree();
export const WILDFLOWERS = createWildflowers();
export const REEDS = createReeds();
