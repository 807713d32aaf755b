import {
  type Point,
  repeatPath,
  traceDome,
  traceEllipse,
  tracePolygon,
  traceRectangle,
} from '@/core/scene/drawing/paths';
import type { MotifArt } from '@/core/scene/motifs/motifArt';

const ARCH_STONE_COUNT = 13;

const ARCH_STONES = repeatPath(ARCH_STONE_COUNT, (_, index) => {
  const getCorner = (position: number, depth: number): Point => {
    const angle = ((index + position) / ARCH_STONE_COUNT) * Math.PI;
    return [48 + Math.cos(angle) * (24.8 + depth), -Math.sin(angle) * (21.8 + depth)];
  };
  return tracePolygon([getCorner(0.06, 0), getCorner(0.94, 0), getCorner(0.94, 6.5), getCorner(0.06, 6.5)]);
});

export const BRIDGE: MotifArt = {
  habitat: 'shore',
  bounds: { left: 0, top: -38, right: 104, bottom: 4 },
  parts: [
    {
      material: 'red',
      strokeWidth: 1.6,
      path: 'M-8 -19C14 -23 26 -39 48 -39C70 -39 82 -22 102 -16M-8 -11V-21M6 -15V-25.5M20 -22V-33M34 -28V-39M48 -30V-41M62 -28V-38.5M76 -21V-31.5M89 -13V-23.5M102 -8V-18',
    },
    {
      material: 'stoneShade',
      path: 'M-12 0V-11C14 -15 26 -31.5 48 -31.5C70 -31.5 82 -14 106 -8V0H73A25 22 0 0 0 23 0Z',
    },
    {
      material: 'stone',
      path: ARCH_STONES + 'M3 -11h7v3h-7ZM8 -6.5h7v3h-7ZM11 -15.5h7v3h-7ZM80 -13h6v3h-6ZM82 -8h7v3h-7Z',
    },
    { material: 'grass', path: 'M84 0Q94 -11 106 -10Q118 -9 126 0Z' },
    {
      material: 'pine',
      path:
        'M80 0Q88 -5 100 -3.5Q116 -5 129 0Z' +
        traceDome(-12, 0, 11, 14) +
        traceDome(-1, 0, 8, 8) +
        traceEllipse(109, -12, 6, 5.5) +
        traceEllipse(115, -8, 5, 4.5),
    },
  ],
};

export const JETTY: MotifArt = {
  habitat: 'shore',
  bounds: { left: -4, top: -32, right: 92, bottom: 4 },
  parts: [
    {
      material: 'woodShade',
      path:
        repeatPath(4, (fraction) => traceRectangle(6 + fraction * 72, -22, 2.6, 20)) + 'M-10 -9H92V-6H-10Z',
    },
    { material: 'wood', path: 'M-18 -16H82L92 -9H-10Z' },
    {
      material: 'woodShade',
      strokeWidth: 0.5,
      path:
        repeatPath(16, (fraction) => `M${-12 + fraction * 90} -16l9 7`) +
        'M7 -20Q19 -15 31 -20Q43 -15 55 -20',
    },
    {
      material: 'woodShade',
      strokeWidth: 3.4,
      path: repeatPath(4, (fraction) => `M${15 + fraction * 75} -14V-1`),
    },
    {
      material: 'red',
      path: 'M58 -31H77V-28.6H58ZM58 -27.4H77V-25H58ZM57 -22.5H78L80 -20H58ZM59 -31H60.6V-13.5H59ZM75 -31H76.6V-13.5H75Z',
    },
    {
      material: 'ripple',
      opacity: 0.8,
      path: repeatPath(4, (fraction) => traceEllipse(15 + fraction * 75, 1, 6.5, 0.7)),
    },
  ],
};

/** A crossing that swings towards the viewer and then away to the far bank, listed furthest first. */
const STONES = [
  { x: 116, y: -17, radius: 5.5 },
  { x: 108, y: -11, radius: 7 },
  { x: 112, y: -2.5, radius: 9 },
  { x: 29, y: 2, radius: 8.5 },
  { x: 99, y: 7, radius: 10.5 },
  { x: 48, y: 9, radius: 10.5 },
  { x: 74, y: 13, radius: 12 },
];

/** Traces an ellipse for each stone. Every parameter is a multiple of the stone's radius. */
function traceStones(offsetY: number, radiusX: number, radiusY: number): string {
  return STONES.map(({ x, y, radius }) =>
    traceEllipse(x, y + offsetY * radius, radiusX * radius, radiusY * radius),
  ).join('');
}

export const STEPPING_STONES: MotifArt = {
  habitat: 'shore',
  bounds: { left: 20, top: -20, right: 122, bottom: 18 },
  hasOwnReflection: true,
  parts: [
    { material: 'ripple', opacity: 0.7, strokeWidth: 0.7, path: traceStones(0.14, 1.35, 0.38) },
    { material: 'pine', opacity: 0.35, path: traceStones(0.26, 0.96, 0.32) },
    { material: 'stoneShade', path: traceStones(0, 1, 0.3) + traceStones(-0.12, 0.96, 0.34) },
    { material: 'stone', path: traceStones(-0.22, 0.86, 0.25) },
  ],
};
